import { ProGate } from '@/components/pro/pro-gate';
import { PenFormScreen } from '@/components/supplies/pen-form-screen';

export default function PenFormRoute() {
  return (
    <ProGate route="/supplies">
      <PenFormScreen />
    </ProGate>
  );
}
