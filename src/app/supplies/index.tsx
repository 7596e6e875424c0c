import { ProGate } from '@/components/pro/pro-gate';
import { SuppliesScreen } from '@/components/supplies/supplies-screen';

export default function SuppliesRoute() {
  return (
    <ProGate route="/supplies">
      <SuppliesScreen />
    </ProGate>
  );
}
