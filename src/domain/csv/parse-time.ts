import {
  getEntryTime,
  MAX_UTC_OFFSET_MINUTES,
  type EntryTime,
} from '@/domain/time/entry-time';
import {
  MINUTE_MS,
  padTwoDigits,
  toLocalDate,
  type Instant,
  type LocalDate,
} from '@/domain/time/local-date';
import { joinDateTime, toInstant } from '@/domain/time/wall-clock';

import { CellError, quoteCell } from './cell-text';

const CLOCK_PATTERN =
  /^(\d\d?)(?:[:.h]([0-5]\d))?(?::([0-5]\d)(?:[.,]\d+)?)? ?(?:([ap])\.? ?m\.?)? ?(.*)$/i;
const OFFSET_PATTERN = /^(?:z|utc|gmt)?(?:([+-])(\d\d?):?([0-5]\d)?)?$/i;

/** "Z", "+01:00" or "UTC-5", as minutes east of UTC. NaN for anything else. */
function parseUtcOffset(text: string): number {
  const match = OFFSET_PATTERN.exec(text);
  if (!match) return NaN;
  const [, sign, hours = 0, minutes = 0] = match;
  const magnitude = 60 * Number(hours) + Number(minutes);
  if (magnitude > MAX_UTC_OFFSET_MINUTES) return NaN;
  return sign === '-' ? 0 - magnitude : magnitude;
}

export function formatUtcOffset(offsetMinutes: number): string {
  const magnitude = Math.abs(offsetMinutes);
  return `UTC${offsetMinutes < 0 ? '-' : '+'}${padTwoDigits(Math.floor(magnitude / 60))}:${padTwoDigits(magnitude % 60)}`;
}

function parseClock(
  timeText: string,
): Readonly<{ isoTime: string; zoneText: string }> {
  const [, hourText, minutes, seconds = '00', meridiem, zoneText = ''] =
    CLOCK_PATTERN.exec(timeText) ?? [];
  const writtenHour = Number(hourText);
  const isValid = meridiem
    ? writtenHour <= 12
    : minutes !== undefined && writtenHour < 24;
  if (!isValid || Number.isNaN(parseUtcOffset(zoneText)))
    throw new CellError(
      `${quoteCell(timeText)} is not a time. Write it like 08:30.`,
    );
  const hour = meridiem
    ? (writtenHour % 12) + (meridiem.toLowerCase() === 'p' ? 12 : 0)
    : writtenHour;
  return {
    isoTime: `${padTwoDigits(hour)}:${minutes ?? '00'}:${seconds}`,
    zoneText,
  };
}

type TimeCells = Readonly<{
  localDate: LocalDate;
  timeText: string;
  offsetText: string;
}>;

function resolveTime(
  { localDate, timeText, offsetText }: TimeCells,
  now: Instant,
): EntryTime {
  if (timeText === '') {
    const noon = toInstant(joinDateTime(localDate, '12:00'));
    return getEntryTime(
      localDate === toLocalDate(now) ? Math.min(noon, now) : noon,
    );
  }

  const { isoTime, zoneText } = parseClock(timeText);
  if (!zoneText && !offsetText)
    return getEntryTime(Date.parse(`${localDate}T${isoTime}`));

  const utcOffsetMinutes = parseUtcOffset(zoneText || offsetText);
  if (Number.isNaN(utcOffsetMinutes))
    throw new CellError(
      `${quoteCell(offsetText)} is not a UTC offset. Write it like UTC+01:00.`,
    );
  const instant =
    Date.parse(`${localDate}T${isoTime}Z`) - utcOffsetMinutes * MINUTE_MS;
  // A timestamp in UTC says when, not where, so it takes the device's zone.
  return zoneText && utcOffsetMinutes === 0
    ? getEntryTime(instant)
    : { instant, utcOffsetMinutes, localDate };
}

/** An entry without a time is placed at noon. Throws CellError, also for the future. */
export function parseEntryTime(cells: TimeCells, now: Instant): EntryTime {
  const time = resolveTime(cells, now);
  if (time.instant > now) throw new CellError('It is in the future.');
  return time;
}
