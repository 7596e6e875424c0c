import { isSameDosage } from '@/domain/dose/regimens';
import type { Logbook, Shot } from '@/domain/logbook/logbook';
import { HOUR_MS } from '@/domain/time/local-date';
import { getWeekday } from '@/domain/time/weekday';

const DUPLICATE_WINDOW_MS = 48 * HOUR_MS;

/** The nearest other shot within 48 hours of `draft`, before or after it. */
export function findNearbyShot(
  shots: readonly Shot[],
  draft: Pick<Shot, 'id' | 'takenAt'>,
): Shot | undefined {
  const getDistance = (shot: Shot) => Math.abs(shot.takenAt - draft.takenAt);
  return shots
    .filter(
      (shot) =>
        getDistance(shot) <= DUPLICATE_WINDOW_MS && shot.id !== draft.id,
    )
    .sort((first, second) => getDistance(first) - getDistance(second))[0];
}

export type FollowUpQuestion = 'update-regimen' | 'move-shot-day';

/**
 * What to ask after the shot with `shotId` was saved. Only the latest shot
 * raises questions, and an edit of `previous` does not repeat an answered one.
 */
export function listFollowUpQuestions(
  { shots, regimens, settings }: Logbook,
  shotId: string,
  previous?: Shot,
): FollowUpQuestion[] {
  const shot = shots.at(-1);
  const activeRegimen = regimens.at(-1);
  if (shot?.id !== shotId || !activeRegimen) return [];

  const questions: FollowUpQuestion[] = [];
  const isNewDosage = !previous || !isSameDosage(shot, previous);
  if (
    isNewDosage &&
    shot.localDate >= activeRegimen.startedOn &&
    !isSameDosage(shot, activeRegimen)
  ) {
    questions.push('update-regimen');
  }
  const isNewDate = shot.localDate !== previous?.localDate;
  if (
    isNewDate &&
    !settings.paused &&
    getWeekday(shot.localDate) !== settings.shotWeekday
  ) {
    questions.push('move-shot-day');
  }
  return questions;
}
