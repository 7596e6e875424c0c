import { RestoreScreen } from '@/components/transfer/restore-screen';

export default function RestoreRoute() {
  return <RestoreScreen />;
}
