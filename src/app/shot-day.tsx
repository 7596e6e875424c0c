import { ShotDayScreen } from '@/components/schedule/shot-day-screen';

export default function ShotDayRoute() {
  return <ShotDayScreen />;
}
