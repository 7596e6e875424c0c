import { router } from 'expo-router';

import { closeScreen } from '@/components/navigation/close-screen';
import { useActions } from '@/components/shared/use-actions';
import { useDateFormatter } from '@/components/shared/use-services';
import { findMovedTime, isWeekSkipped } from '@/domain/schedule/next-shot';
import {
  pauseSchedule,
  resetNextShot,
  resumeSchedule,
  skipWeek,
} from '@/state/actions/schedule-actions';
import { useNextShotAt } from '@/state/views/logbook-views';
import { useAppState } from '@/state/views/use-runtime';
import { ListRow } from '@/ui/list-row';
import { Notice } from '@/ui/notice';
import { RowGroup } from '@/ui/row-group';
import { Screen } from '@/ui/screen';

import { useWeeklySlotText } from './use-weekly-slot-text';

export function ScheduleScreen() {
  const formatter = useDateFormatter();
  const { runWithUndo } = useActions();
  const dueAt = useNextShotAt();
  const slotText = useWeeklySlotText();
  const isAdjusted = useAppState(
    ({ logbook, now }) =>
      findMovedTime(logbook) !== null || isWeekSkipped(logbook.settings, now),
  );

  return (
    <Screen title="Shot day and reminder" onBack={closeScreen}>
      {dueAt === null ? (
        <Notice
          icon="pause-circle"
          title="Paused"
          message="There is no countdown and no reminder. You can still log."
        />
      ) : (
        <Notice
          icon="bell"
          title="Next shot"
          message={formatter.formatSlot(dueAt)}
        />
      )}
      <RowGroup>
        <ListRow
          icon="calendar"
          title="Day and time"
          detail={slotText}
          onPress={() => router.navigate('/shot-day')}
        />
      </RowGroup>
      {dueAt === null ? (
        <RowGroup>
          <ListRow
            icon="play"
            title="Resume"
            detail="From your next shot day"
            onPress={() => runWithUndo(resumeSchedule, 'Resumed')}
          />
        </RowGroup>
      ) : (
        <RowGroup>
          <ListRow
            icon="skip-forward"
            title="Skip this week"
            detail="Count down to the shot day after"
            onPress={() => runWithUndo(skipWeek, 'Week skipped')}
          />
          <ListRow
            icon="clock"
            title="Move this reminder"
            detail="Only this once"
            onPress={() => router.navigate('/move-reminder')}
          />
          {isAdjusted && (
            <ListRow
              icon="rotate-ccw"
              title="Back to the usual day"
              detail="Takes back the skip or move"
              onPress={() => runWithUndo(resetNextShot, 'Usual day restored')}
            />
          )}
          <ListRow
            icon="pause"
            title="Pause"
            detail="No countdown or reminder until you resume"
            onPress={() => runWithUndo(pauseSchedule, 'Reminder paused')}
          />
        </RowGroup>
      )}
    </Screen>
  );
}
