import type { LocalDate } from './local-date';

/** ISO weekdays: 1 is Monday and 7 is Sunday. */
export const WEEKDAYS = [1, 2, 3, 4, 5, 6, 7] as const;

export type Weekday = (typeof WEEKDAYS)[number];

export const WEEKDAY_NAMES: Readonly<Record<Weekday, string>> = {
  1: 'Monday',
  2: 'Tuesday',
  3: 'Wednesday',
  4: 'Thursday',
  5: 'Friday',
  6: 'Saturday',
  7: 'Sunday',
};

export function getWeekday(localDate: LocalDate): Weekday {
  const sundayBasedDay = new Date(localDate).getUTCDay();
  return (sundayBasedDay === 0 ? 7 : sundayBasedDay) as Weekday;
}
