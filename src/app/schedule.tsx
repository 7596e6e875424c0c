import { ScheduleScreen } from '@/components/schedule/schedule-screen';

export default function ScheduleRoute() {
  return <ScheduleScreen />;
}
