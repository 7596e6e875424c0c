import { WeightSettingsScreen } from '@/components/settings/weight-settings-screen';

export default function WeightSettingsRoute() {
  return <WeightSettingsScreen />;
}
