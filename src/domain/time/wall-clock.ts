import {
  padTwoDigits,
  toLocalDate,
  type Instant,
  type LocalDate,
} from './local-date';

/** A time of day as `HH:mm`. */
export type LocalTime = string;

/** `YYYY-MM-DDTHH:mm` with no zone: it follows the device across zones. */
export type LocalDateTime = string;

export function toLocalTime(instant: Instant): LocalTime {
  const date = new Date(instant);
  return `${padTwoDigits(date.getHours())}:${padTwoDigits(date.getMinutes())}`;
}

export function joinDateTime(date: LocalDate, time: LocalTime): LocalDateTime {
  return `${date}T${time}`;
}

export function splitDateTime(
  dateTime: LocalDateTime,
): Readonly<{ date: LocalDate; time: LocalTime }> {
  return { date: dateTime.slice(0, 10), time: dateTime.slice(11) };
}

export function toLocalDateTime(instant: Instant): LocalDateTime {
  return joinDateTime(toLocalDate(instant), toLocalTime(instant));
}

/**
 * Resolves `dateTime` in the device's current zone. As ECMAScript specifies, a
 * time that a clock change skips moves forward and a repeated time takes its
 * first instance.
 */
export function toInstant(dateTime: LocalDateTime): Instant {
  return Date.parse(`${dateTime}:00`);
}
