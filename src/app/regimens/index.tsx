import { RegimenHistoryScreen } from '@/components/dose/regimen-history-screen';

export default function RegimenHistoryRoute() {
  return <RegimenHistoryScreen />;
}
