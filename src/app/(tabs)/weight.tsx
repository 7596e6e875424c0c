import { WeightScreen } from '@/components/weight/weight-screen';

export default function WeightRoute() {
  return <WeightScreen />;
}
