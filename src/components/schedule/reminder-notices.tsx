import { useSystemLinks } from '@/components/shared/use-system-links';
import { useRuntime } from '@/state/views/use-runtime';
import { Button } from '@/ui/button';
import { Notice } from '@/ui/notice';

import { useRequestNotifications } from './use-request-notifications';

export function RemindersOffNotice({
  canRequest,
}: Readonly<{ canRequest: boolean }>) {
  const { openAppSettings } = useSystemLinks();
  const requestNotifications = useRequestNotifications();
  return (
    <Notice
      icon="bell-off"
      title="Reminders off"
      message="Sennight needs your permission to remind you on your shot day."
    >
      {canRequest && (
        <Button
          label="Turn on"
          variant="plain"
          isCompact
          onPress={requestNotifications}
        />
      )}
      <Button
        label="Open system settings"
        variant="plain"
        isCompact
        onPress={openAppSettings}
      />
    </Notice>
  );
}

export function ReminderFailedNotice() {
  const { syncDevice } = useRuntime();
  return (
    <Notice
      tone="warning"
      icon="alert-circle"
      title="Reminder not set"
      message="Your entries are saved, but your phone did not accept the reminder."
    >
      <Button
        label="Try again"
        variant="plain"
        isCompact
        onPress={syncDevice}
      />
    </Notice>
  );
}
