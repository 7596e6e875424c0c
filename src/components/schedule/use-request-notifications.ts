import { useRuntime } from '@/state/views/use-runtime';

/** Shows the system prompt, then schedules the reminder. Home reports a refusal or a failure. */
export function useRequestNotifications(): () => Promise<void> {
  const { services, syncDevice, trackEvent } = useRuntime();
  return async () => {
    await services.push
      .requestPermission()
      .catch(() =>
        trackEvent({ name: 'operation_failed', operation: 'reminder' }),
      );
    await syncDevice();
  };
}
