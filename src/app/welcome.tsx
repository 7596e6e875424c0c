import { WelcomeScreen } from '@/components/onboarding/welcome-screen';

export default function WelcomeRoute() {
  return <WelcomeScreen />;
}
