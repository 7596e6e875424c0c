import {
  MINUTE_MS,
  toLocalDate,
  type Instant,
  type LocalDate,
} from './local-date';
import { splitDateTime, toInstant, type LocalDateTime } from './wall-clock';

export const MAX_UTC_OFFSET_MINUTES = 14 * 60;

/** Stored beside an entry's instant, so that travel never moves it to another day. */
export type EntryZone = Readonly<{
  /** Minutes east of UTC. */
  utcOffsetMinutes: number;
  localDate: LocalDate;
}>;

export type EntryTime = EntryZone & Readonly<{ instant: Instant }>;

export function getUtcOffsetMinutes(instant: Instant): number {
  // Subtraction, because negating an offset of 0 gives -0.
  return 0 - Math.round(new Date(instant).getTimezoneOffset());
}

/** The offset and date of `instant` in the device's current zone. */
export function getEntryZone(instant: Instant): EntryZone {
  return {
    utcOffsetMinutes: getUtcOffsetMinutes(instant),
    localDate: toLocalDate(instant),
  };
}

export function getEntryTime(instant: Instant): EntryTime {
  return { instant, ...getEntryZone(instant) };
}

/** `instant` shifted so that reading it as UTC gives the wall clock at `utcOffsetMinutes`. */
export function toWallClockMs(
  instant: Instant,
  utcOffsetMinutes: number,
): number {
  return instant + utcOffsetMinutes * MINUTE_MS;
}

/** The wall-clock reading at `instant` in the zone where the entry was recorded. */
export function toRecordedDateTime(
  instant: Instant,
  utcOffsetMinutes: number,
): LocalDateTime {
  return new Date(toWallClockMs(instant, utcOffsetMinutes))
    .toISOString()
    .slice(0, 16);
}

/**
 * Applies a form's `dateTime` to `original`. An unchanged value keeps the exact
 * instant, and an entry recorded in another zone is corrected in that zone.
 */
export function resolveEntryTime(
  dateTime: LocalDateTime,
  original: EntryTime,
): EntryTime {
  const { instant, utcOffsetMinutes } = original;
  if (dateTime === toRecordedDateTime(instant, utcOffsetMinutes)) {
    return original;
  }
  if (utcOffsetMinutes === getUtcOffsetMinutes(instant)) {
    return getEntryTime(toInstant(dateTime));
  }
  return {
    instant: Date.parse(`${dateTime}:00Z`) - utcOffsetMinutes * MINUTE_MS,
    utcOffsetMinutes,
    localDate: splitDateTime(dateTime).date,
  };
}
