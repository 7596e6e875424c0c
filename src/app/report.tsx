import { ProGate } from '@/components/pro/pro-gate';
import { ReportScreen } from '@/components/report/report-screen';

export default function ReportRoute() {
  return (
    <ProGate route="/report">
      <ReportScreen />
    </ProGate>
  );
}
