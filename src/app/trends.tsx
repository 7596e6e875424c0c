import { ProGate } from '@/components/pro/pro-gate';
import { TrendsScreen } from '@/components/trends/trends-screen';

export default function TrendsRoute() {
  return (
    <ProGate route="/trends">
      <TrendsScreen />
    </ProGate>
  );
}
