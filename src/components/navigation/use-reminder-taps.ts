import { router } from 'expo-router';
import { useEffect } from 'react';

import { useServices } from '@/components/shared/use-services';
import { useIsSetUp } from '@/state/views/logbook-views';

/** Opens Log Shot when the reminder is tapped, from a cold start too. */
export function useReminderTaps(): void {
  const { push } = useServices();
  const isSetUp = useIsSetUp();
  useEffect(() => {
    if (isSetUp)
      return push.subscribeToTaps(() => router.navigate('/log-shot'));
  }, [push, isSetUp]);
}
