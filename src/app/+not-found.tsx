import { NotFoundScreen } from '@/components/navigation/not-found-screen';

export default function NotFoundRoute() {
  return <NotFoundScreen />;
}
