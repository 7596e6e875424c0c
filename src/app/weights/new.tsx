import { WeightFormScreen } from '@/components/weight/weight-form-screen';

export default function WeightFormRoute() {
  return <WeightFormScreen />;
}
