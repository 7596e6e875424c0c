import { formatEffects, MOOD_LABELS } from '@/domain/check-in/side-effects';
import { formatDosage } from '@/domain/dose/dose-format';
import { formatCount } from '@/domain/shared/text';
import { getSiteLabel } from '@/domain/sites/sites';
import { toRecordedDateTime, type EntryTime } from '@/domain/time/entry-time';
import type { DateRange, Instant } from '@/domain/time/local-date';
import { splitDateTime, type LocalTime } from '@/domain/time/wall-clock';
import { formatWeight, type WeightUnit } from '@/domain/weight/weight-units';

import type { CheckIn, Shot, Tables, WeightEntry } from './logbook';

export type Entry = Shot | CheckIn | WeightEntry;

export type EntryTableName = 'shots' | 'checkIns' | 'weights';

export type EntryTables = Pick<Tables, EntryTableName>;

export function isShot(entry: Entry): entry is Shot {
  return 'takenAt' in entry;
}

export function isCheckIn(entry: Entry): entry is CheckIn {
  return 'effects' in entry;
}

export function getEntryInstant(entry: Shot | WeightEntry): Instant {
  return isShot(entry) ? entry.takenAt : entry.measuredAt;
}

export function getStoredEntryTime(entry: Shot | WeightEntry): EntryTime {
  const { utcOffsetMinutes, localDate } = entry;
  return { instant: getEntryInstant(entry), utcOffsetMinutes, localDate };
}

/** The time of day in the zone where `entry` was recorded. */
export function getRecordedTime(entry: Shot | WeightEntry): LocalTime {
  return splitDateTime(
    toRecordedDateTime(getEntryInstant(entry), entry.utcOffsetMinutes),
  ).time;
}

/** A check-in covers its whole day, so it counts as that day's newest entry. */
function compareNewestFirst(first: Entry, second: Entry): number {
  if (first.localDate !== second.localDate)
    return first.localDate < second.localDate ? 1 : -1;
  if (isCheckIn(first)) return -1;
  if (isCheckIn(second)) return 1;
  return getEntryInstant(second) - getEntryInstant(first);
}

/** The newest `limit` entries of all kinds, newest first. */
export function buildTimeline(
  { shots, checkIns, weights }: EntryTables,
  limit = Infinity,
): Entry[] {
  const entries: Entry[] = [];
  return entries
    .concat(shots.slice(-limit), checkIns.slice(-limit), weights.slice(-limit))
    .sort(compareNewestFirst)
    .slice(0, limit);
}

/** From the first entry's date to the last one's. Null when there are none. */
export function findDateSpan({
  shots,
  checkIns,
  weights,
}: EntryTables): DateRange | null {
  const dates = [shots, checkIns, weights]
    .flatMap((rows) => [...rows.slice(0, 1), ...rows.slice(-1)])
    .map((entry) => entry.localDate)
    .sort();
  const [from] = dates;
  return from === undefined ? null : { from, to: dates.at(-1) ?? from };
}

export function countEntries({
  shots,
  checkIns,
  weights,
}: EntryTables): number {
  return shots.length + checkIns.length + weights.length;
}

/** "3 shots, 1 check-in, 0 weights". */
export function formatEntryCounts({
  shots,
  checkIns,
  weights,
}: EntryTables): string {
  return [
    formatCount(shots.length, 'shot'),
    formatCount(checkIns.length, 'check-in'),
    formatCount(weights.length, 'weight'),
  ].join(', ');
}

/** The entry's own content in words, without its date, time or note. */
export function describeEntry(
  entry: Entry,
  unit: WeightUnit,
): Readonly<{ title: string; detail: string }> {
  if (isShot(entry))
    return { title: formatDosage(entry), detail: getSiteLabel(entry.siteId) };
  if (!isCheckIn(entry))
    return { title: formatWeight(entry.kg, unit), detail: '' };
  return {
    title: formatEffects(entry.effects),
    detail:
      entry.mood === null
        ? 'Check-in'
        : `Check-in · mood ${MOOD_LABELS[entry.mood].toLowerCase()}`,
  };
}
