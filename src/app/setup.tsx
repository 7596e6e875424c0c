import { SetupScreen } from '@/components/onboarding/setup-screen';

export default function SetupRoute() {
  return <SetupScreen />;
}
