import type { SaveResult } from '@/components/shared/forms/form-screen';
import { useActions } from '@/components/shared/use-actions';
import { useDateFormatter } from '@/components/shared/use-services';
import { formatDose } from '@/domain/dose/dose-format';
import type { Shot } from '@/domain/logbook/logbook';
import {
  findNearbyShot,
  listFollowUpQuestions,
  type FollowUpQuestion,
} from '@/domain/shots/shot-questions';
import { toLocalDate } from '@/domain/time/local-date';
import { getWeekday, WEEKDAY_NAMES } from '@/domain/time/weekday';
import type { Action } from '@/state/actions/action';
import { saveRegimen } from '@/state/actions/regimen-actions';
import { changeSchedule } from '@/state/actions/schedule-actions';
import { saveShot, type ShotDraft } from '@/state/actions/shot-actions';
import { previewNextShotAt } from '@/state/views/preview-next-shot';
import { useRuntime } from '@/state/views/use-runtime';
import { askConfirmation } from '@/ui/confirm-dialog';

/** Saves a shot, with the 48-hour question before it and the follow-up questions after. */
export function useSaveShot(
  editedShot: Shot | undefined,
): (draft: ShotDraft) => SaveResult {
  const runtime = useRuntime();
  const { store, writer, services } = runtime;
  const formatter = useDateFormatter();
  const { showUndoToast, reportWriteFailure } = useActions();

  async function confirmNearbyShot(draft: ShotDraft): Promise<boolean> {
    const { logbook, today } = store.getState();
    const nearbyShot = findNearbyShot(logbook.shots, draft);
    if (!nearbyShot || draft.takenAt === editedShot?.takenAt) return true;
    return askConfirmation({
      title: 'Another shot within 48 hours',
      message: `Already logged: ${formatter.formatEntryTime(nearbyShot.takenAt, nearbyShot.utcOffsetMinutes, today)} · ${formatDose(nearbyShot.doseMcg)}. Log this one as well?`,
      confirmLabel: 'Log it anyway',
    });
  }

  async function askToUpdateRegimen({
    medName,
    doseMcg,
    localDate,
  }: ShotDraft): Promise<Action | null> {
    const isConfirmed = await askConfirmation({
      title: 'Update your regimen?',
      message: `This shot was ${formatDose(doseMcg)} of ${medName}, which differs from your regimen. Updating pre-fills it from now on.`,
      confirmLabel: `Update to ${formatDose(doseMcg)}`,
      cancelLabel: 'Just this once',
      kind: 'optional',
    });
    return isConfirmed
      ? saveRegimen({
          id: services.random.createId(),
          medName,
          doseMcg,
          startedOn: localDate,
        })
      : null;
  }

  async function askToMoveShotDay({
    localDate,
  }: ShotDraft): Promise<Action | null> {
    const { shotWeekday: usualWeekday, shotTime } =
      store.getState().logbook.settings;
    const newWeekday = getWeekday(localDate);
    const [keptDate, movedDate] = [usualWeekday, newWeekday].map(
      (shotWeekday) => {
        const dueAt = previewNextShotAt(
          runtime,
          changeSchedule({ shotWeekday, shotTime }),
        );
        return dueAt === null
          ? 'paused'
          : formatter.formatLongDay(toLocalDate(dueAt));
      },
    );
    const isConfirmed = await askConfirmation({
      title: 'Keep your shot day?',
      message: `This shot is saved on a ${WEEKDAY_NAMES[newWeekday]}. The next one is on ${keptDate}, or on ${movedDate} if you change your day.`,
      confirmLabel: `Make ${WEEKDAY_NAMES[newWeekday]} my shot day`,
      cancelLabel: `Keep ${WEEKDAY_NAMES[usualWeekday]}s`,
      kind: 'optional',
    });
    return isConfirmed
      ? changeSchedule({ shotWeekday: newWeekday, shotTime })
      : null;
  }

  async function askFollowUps(
    draft: ShotDraft,
    undoSave: Action,
  ): Promise<void> {
    const askFunctionByQuestion: Record<
      FollowUpQuestion,
      typeof askToUpdateRegimen
    > = {
      'update-regimen': askToUpdateRegimen,
      'move-shot-day': askToMoveShotDay,
    };
    const undoActions = [undoSave];
    for (const question of listFollowUpQuestions(
      store.getState().logbook,
      draft.id,
      editedShot,
    )) {
      const action = await askFunctionByQuestion[question](draft);
      if (action) undoActions.push(await writer.dispatch(action));
    }
    showUndoToast('Shot saved', undoActions);
  }

  return async (draft) => {
    if (!(await confirmNearbyShot(draft))) return 'cancelled';
    const undoSave = await writer.dispatch(saveShot(draft));
    // Not awaited: the shot is stored, so the sheet closes under the questions.
    askFollowUps(draft, undoSave).catch(reportWriteFailure);
  };
}
