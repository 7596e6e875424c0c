import { nextDay } from 'date-fns/nextDay';

import type { Shot } from '@/domain/logbook/logbook';
import type { ScheduleSettings } from '@/domain/logbook/settings';
import { HOUR_MS, toLocalDate, type Instant } from '@/domain/time/local-date';
import { joinDateTime, toInstant } from '@/domain/time/wall-clock';
import { getWeekday } from '@/domain/time/weekday';

/**
 * A shot taken up to this long before a slot counts for that slot. This is
 * bookkeeping, and no screen may present it as a safe interval.
 */
const EARLY_SHOT_WINDOW_MS = 72 * HOUR_MS;

export type WeeklySlot = Pick<ScheduleSettings, 'shotWeekday' | 'shotTime'>;

/** The part of a logbook that determines the next shot. */
export type Schedule = Readonly<{
  settings: ScheduleSettings;
  shots: readonly Pick<Shot, 'id' | 'takenAt'>[];
}>;

/** The first occurrence of the slot strictly after `instant`, in the device's current zone. */
export function findSlotAfter(
  instant: Instant,
  { shotWeekday, shotTime }: WeeklySlot,
): Instant {
  const localDate = toLocalDate(instant);
  const sameDaySlot = toInstant(joinDateTime(localDate, shotTime));
  if (getWeekday(localDate) === shotWeekday && sameDaySlot > instant)
    return sameDaySlot;
  // Counting from noon keeps a clock change near midnight from shifting the date.
  const noon = toInstant(joinDateTime(localDate, '12:00'));
  const slotDay = nextDay(noon, shotWeekday === 7 ? 0 : shotWeekday);
  return toInstant(joinDateTime(toLocalDate(slotDay.getTime()), shotTime));
}

/** The weekly slot that is due next, ignoring a pause and a moved reminder. */
export function findDueSlot(
  { settings, shots }: Schedule,
  now: Instant,
): Instant {
  const latestShot = shots.at(-1);
  const coveredUntil = latestShot
    ? latestShot.takenAt + EARLY_SHOT_WINDOW_MS
    : now;
  const dueAfter =
    settings.dueAfter === null ? -Infinity : toInstant(settings.dueAfter);
  return findSlotAfter(Math.max(coveredUntil, dueAfter), settings);
}

/** Whether a slot that is still ahead has been skipped. */
export function isWeekSkipped(
  { dueAfter }: ScheduleSettings,
  now: Instant,
): boolean {
  return dueAfter !== null && toInstant(dueAfter) > now;
}

/** The time that this one reminder was moved to. A later shot ends the move. */
export function findMovedTime({ settings, shots }: Schedule): Instant | null {
  const latestShotId = shots.at(-1)?.id ?? null;
  return settings.movedTo !== null && settings.movedAfterShotId === latestShotId
    ? toInstant(settings.movedTo)
    : null;
}

/**
 * When the next shot is due: in the past while overdue, null while paused. The
 * countdown, reminder, widget and run-out date all derive from this.
 */
export function findNextShotAt(
  schedule: Schedule,
  now: Instant,
): Instant | null {
  if (schedule.settings.paused) return null;
  return findMovedTime(schedule) ?? findDueSlot(schedule, now);
}
