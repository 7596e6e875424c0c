import { RegimenFormScreen } from '@/components/dose/regimen-form-screen';

export default function RegimenFormRoute() {
  return <RegimenFormScreen />;
}
