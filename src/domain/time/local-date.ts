/** Milliseconds since the Unix epoch. */
export type Instant = number;

/** A calendar date with no zone, as `YYYY-MM-DD`. Sorts as text. */
export type LocalDate = string;

/** Inclusive at both ends. */
export type DateRange = Readonly<{ from: LocalDate; to: LocalDate }>;

export const MINUTE_MS = 60_000;
export const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MS = 24 * HOUR_MS;

export function padTwoDigits(value: number): string {
  return value < 10 ? `0${value}` : String(value);
}

/** The calendar date of `instant` in the device's current zone. */
export function toLocalDate(instant: Instant): LocalDate {
  const date = new Date(instant);
  return `${date.getFullYear()}-${padTwoDigits(date.getMonth() + 1)}-${padTwoDigits(date.getDate())}`;
}

/** Days since 1970-01-01. A date-only ISO string parses as UTC, so no zone applies. */
export function toEpochDay(localDate: LocalDate): number {
  return Date.parse(localDate) / DAY_MS;
}

function fromEpochDay(epochDay: number): LocalDate {
  return new Date(epochDay * DAY_MS).toISOString().slice(0, 10);
}

export function addLocalDays(
  localDate: LocalDate,
  dayCount: number,
): LocalDate {
  return fromEpochDay(toEpochDay(localDate) + dayCount);
}

/** Negative when `to` precedes `from`. */
export function countDaysBetween(from: LocalDate, to: LocalDate): number {
  return toEpochDay(to) - toEpochDay(from);
}

/** Whether `text` is a real calendar date from 1900 to 2199. */
export function isLocalDate(text: string): boolean {
  const epochDay = /^(19|20|21)\d\d-\d\d-\d\d$/.test(text)
    ? toEpochDay(text)
    : NaN;
  return !Number.isNaN(epochDay) && fromEpochDay(epochDay) === text;
}

/** The `dayCount` days that end on `lastDate`. */
export function getTrailingRange(
  lastDate: LocalDate,
  dayCount: number,
): DateRange {
  return { from: addLocalDays(lastDate, 1 - dayCount), to: lastDate };
}
