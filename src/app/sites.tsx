import { SitesScreen } from '@/components/settings/sites-screen';

export default function SitesRoute() {
  return <SitesScreen />;
}
