import { PrivacyScreen } from '@/components/legal/privacy-screen';

export default function PrivacyRoute() {
  return <PrivacyScreen />;
}
