import {
  findDueSlot,
  findMovedTime,
  isWeekSkipped,
  type WeeklySlot,
} from '@/domain/schedule/next-shot';
import {
  joinDateTime,
  splitDateTime,
  toLocalDateTime,
  type LocalDateTime,
} from '@/domain/time/wall-clock';

import type { Action } from './action';

const NOT_MOVED = { movedTo: null, movedAfterShotId: null } as const;

/** No slot before now becomes due. A skipped week stays skipped when only the time changes. */
export function changeSchedule(slot: WeeklySlot): Action {
  return ({ settings }, { now }) => {
    const isSameWeekday = slot.shotWeekday === settings.shotWeekday;
    if (isSameWeekday && slot.shotTime === settings.shotTime) return {};
    const dueAfter =
      isSameWeekday &&
      settings.dueAfter !== null &&
      isWeekSkipped(settings, now)
        ? joinDateTime(splitDateTime(settings.dueAfter).date, slot.shotTime)
        : toLocalDateTime(now);
    return { settings: { ...slot, ...NOT_MOVED, dueAfter } };
  };
}

/** Skips the slot that is due next or, while overdue, every slot that has passed. */
export const skipWeek: Action = (logbook, { now }) => {
  // With no shots the due slot rolls forward by itself, past a move that is still pending.
  const hasRolledForward =
    logbook.shots.length === 0 && (findMovedTime(logbook) ?? Infinity) <= now;
  const skippedUntil = hasRolledForward
    ? now
    : Math.max(findDueSlot(logbook, now), now);
  return {
    settings: { ...NOT_MOVED, dueAfter: toLocalDateTime(skippedUntil) },
  };
};

/** Takes back a skip of a future week, or a move. */
export const resetNextShot: Action = ({ settings }, { now }) => ({
  settings: {
    ...NOT_MOVED,
    dueAfter: isWeekSkipped(settings, now)
      ? toLocalDateTime(now)
      : settings.dueAfter,
  },
});

export function moveReminder(movedTo: LocalDateTime): Action {
  return ({ shots }) => ({
    settings: { movedTo, movedAfterShotId: shots.at(-1)?.id ?? null },
  });
}

export const pauseSchedule: Action = () => ({ settings: { paused: true } });

/** Slots that passed during the pause are not due. */
export const resumeSchedule: Action = (_logbook, { now }) => ({
  settings: { ...NOT_MOVED, paused: false, dueAfter: toLocalDateTime(now) },
});
