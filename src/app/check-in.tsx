import { CheckInScreen } from '@/components/check-in/check-in-screen';

export default function CheckInRoute() {
  return <CheckInScreen />;
}
