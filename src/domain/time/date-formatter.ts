import type { Locale } from '@/domain/ports/device';
import { formatCount } from '@/domain/shared/text';

import { toRecordedDateTime } from './entry-time';
import {
  countDaysBetween,
  type DateRange,
  type Instant,
  type LocalDate,
} from './local-date';
import {
  splitDateTime,
  toLocalDateTime,
  type LocalDateTime,
  type LocalTime,
} from './wall-clock';

/** "today", "yesterday" or "21 days ago". */
export function formatDaysAgo(localDate: LocalDate, today: LocalDate): string {
  const dayCount = countDaysBetween(localDate, today);
  if (dayCount <= 0) return 'today';
  return dayCount === 1 ? 'yesterday' : `${formatCount(dayCount, 'day')} ago`;
}

/**
 * Constructing an Intl formatter is slow, so it happens once, on first use. It
 * reads UTC because a cached formatter keeps the zone it was constructed in.
 */
function createLazyFormat(locale: Locale, options: Intl.DateTimeFormatOptions) {
  let format: Intl.DateTimeFormat | undefined;
  return (isoText: string): string => {
    format ??= new Intl.DateTimeFormat(locale.languageTag, {
      ...options,
      timeZone: 'UTC',
    });
    return format.format(Date.parse(isoText));
  };
}

function getClockOptions({
  uses24HourClock,
}: Locale): Intl.DateTimeFormatOptions {
  if (uses24HourClock === null) return { timeStyle: 'short' };
  return uses24HourClock
    ? { hour: '2-digit', minute: '2-digit', hourCycle: 'h23' }
    : { hour: 'numeric', minute: '2-digit', hourCycle: 'h12' };
}

export type DateFormatter = ReturnType<typeof createDateFormatter>;

/** The examples are for en-GB. */
export function createDateFormatter(locale: Locale) {
  const dayAndMonth = { day: 'numeric', month: 'short' } as const;
  const formatDate = createLazyFormat(locale, {
    ...dayAndMonth,
    year: 'numeric',
  });
  const formatShortDay = createLazyFormat(locale, {
    ...dayAndMonth,
    weekday: 'short',
  });
  const formatLongDay = createLazyFormat(locale, {
    weekday: 'long',
    day: 'numeric',
    month: 'long',
  });
  const formatClock = createLazyFormat(locale, getClockOptions(locale));

  function formatTime(time: LocalTime): string {
    return formatClock(`2000-01-01T${time}:00Z`);
  }

  function formatRelativeDay(localDate: LocalDate, today: LocalDate): string {
    const dayCount = countDaysBetween(localDate, today);
    if (dayCount === 0) return 'Today';
    if (dayCount === 1) return 'Yesterday';
    const isSameYear = localDate.slice(0, 4) === today.slice(0, 4);
    return isSameYear || Math.abs(dayCount) < 30
      ? formatShortDay(localDate)
      : formatDate(localDate);
  }

  function formatRelativeDateTime(
    dateTime: LocalDateTime,
    today: LocalDate,
  ): string {
    const { date, time } = splitDateTime(dateTime);
    return `${formatRelativeDay(date, today)}, ${formatTime(time)}`;
  }

  return {
    /** "7 Jan 2027" */
    formatDate,
    /** "1 Jan 2027 – 7 Jan 2027" */
    formatDateRange: ({ from, to }: DateRange) =>
      from === to
        ? formatDate(from)
        : `${formatDate(from)} – ${formatDate(to)}`,
    /** "Thu 7 Jan" */
    formatShortDay,
    /** "Thursday 7 January" */
    formatLongDay,
    /** "7 Jan" */
    formatDayAndMonth: createLazyFormat(locale, dayAndMonth),
    /** "Jan" */
    formatMonth: createLazyFormat(locale, { month: 'short' }),
    /** "09:00" */
    formatTime,
    /** "Today", "Yesterday", "Mon 4 Jan" or, in an earlier year, "4 Jan 2025" */
    formatRelativeDay,
    /** "Yesterday, 07:12" */
    formatRelativeDateTime,
    /** "Yesterday, 07:12", in the zone where the entry was recorded */
    formatEntryTime: (
      instant: Instant,
      utcOffsetMinutes: number,
      today: LocalDate,
    ) =>
      formatRelativeDateTime(
        toRecordedDateTime(instant, utcOffsetMinutes),
        today,
      ),
    /** "Monday 11 January, 09:00", in the device's current zone */
    formatSlot(instant: Instant): string {
      const { date, time } = splitDateTime(toLocalDateTime(instant));
      return `${formatLongDay(date)}, ${formatTime(time)}`;
    },
  };
}
