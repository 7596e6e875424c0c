import { ShotFormScreen } from '@/components/shots/shot-form-screen';

export default function ShotFormRoute() {
  return <ShotFormScreen />;
}
