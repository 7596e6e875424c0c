import { MoveReminderScreen } from '@/components/schedule/move-reminder-screen';

export default function MoveReminderRoute() {
  return <MoveReminderScreen />;
}
