import { HistoryScreen } from '@/components/history/history-screen';

export default function HistoryRoute() {
  return <HistoryScreen />;
}
