import { useIsSetUp } from '@/state/views/logbook-views';

import { ReminderStep } from './reminder-step';
import { SetupForm } from './setup-form';

export function SetupScreen() {
  return useIsSetUp() ? <ReminderStep /> : <SetupForm />;
}
