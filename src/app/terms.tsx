import { TermsScreen } from '@/components/legal/terms-screen';

export default function TermsRoute() {
  return <TermsScreen />;
}
