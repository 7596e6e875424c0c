import { ProGate } from '@/components/pro/pro-gate';
import { SiteRotationScreen } from '@/components/rotation/site-rotation-screen';

export default function SiteRotationRoute() {
  return (
    <ProGate route="/site-rotation">
      <SiteRotationScreen />
    </ProGate>
  );
}
