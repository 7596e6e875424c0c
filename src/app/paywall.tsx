import { PaywallScreen } from '@/components/pro/paywall-screen';

export default function PaywallRoute() {
  return <PaywallScreen />;
}
