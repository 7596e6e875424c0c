import { router } from 'expo-router';

import { useActions } from '@/components/shared/use-actions';
import { pauseSchedule, skipWeek } from '@/state/actions/schedule-actions';
import { Button } from '@/ui/button';
import { Notice } from '@/ui/notice';

export function OverdueNotice() {
  const { runWithUndo } = useActions();
  return (
    <Notice
      tone="warning"
      icon="clock"
      title="Shot overdue"
      message="If you took it, log it with its time. For a question about a missed dose, ask your doctor or pharmacist."
    >
      <Button
        label="Skip this week"
        variant="plain"
        isCompact
        onPress={() => runWithUndo(skipWeek, 'Week skipped')}
      />
      <Button
        label="Move"
        accessibleName="Move this reminder"
        variant="plain"
        isCompact
        onPress={() => router.navigate('/move-reminder')}
      />
      <Button
        label="Pause"
        variant="plain"
        isCompact
        onPress={() => runWithUndo(pauseSchedule, 'Reminder paused')}
      />
    </Notice>
  );
}
