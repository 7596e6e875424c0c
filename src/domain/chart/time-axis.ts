import type { DateFormatter } from '@/domain/time/date-formatter';
import {
  addLocalDays,
  countDaysBetween,
  DAY_MS,
  padTwoDigits,
  toEpochDay,
  type DateRange,
  type LocalDate,
} from '@/domain/time/local-date';

const DAY_STEPS = [1, 2, 7, 14];
const MONTH_STEPS = [1, 2, 3, 6, 12, 24, 60, 120];
const LONGEST_MONTH_STEP = 240;
const MIN_TICK_SPACING = 52;

export type TimeAxis = Readonly<{
  left: number;
  right: number;
  ticks: readonly Readonly<{ x: number; label: string }>[];
  /** `wallClockMs` is an instant plus its UTC offset, so that an entry plots on its own date. */
  toX(wallClockMs: number): number;
  /** The start of `localDate`. */
  toDateX(localDate: LocalDate): number;
}>;

function toMonthIndex(localDate: LocalDate): number {
  return Number(localDate.slice(0, 4)) * 12 + Number(localDate.slice(5, 7)) - 1;
}

function listTicks(
  { from, to }: DateRange,
  maxTickCount: number,
  formatter: DateFormatter,
) {
  const dayCount = countDaysBetween(from, to) + 1;
  const dayStep = DAY_STEPS.find((step) => dayCount / step <= maxTickCount);
  if (dayStep) {
    const dates = Array.from(
      { length: Math.ceil(dayCount / dayStep) },
      (_, index) => addLocalDays(from, index * dayStep),
    );
    return dates.map((date) => ({
      date,
      label: formatter.formatDayAndMonth(date),
    }));
  }

  const monthCount = toMonthIndex(to) - toMonthIndex(from);
  const monthStep =
    MONTH_STEPS.find((step) => monthCount / step <= maxTickCount) ??
    LONGEST_MONTH_STEP;
  const ticks = [];
  for (
    let index = Math.ceil(toMonthIndex(from) / monthStep) * monthStep;
    index <= toMonthIndex(to);
    index += monthStep
  ) {
    const year = String(Math.floor(index / 12));
    const date = `${year}-${padTwoDigits((index % 12) + 1)}-01`;
    if (date >= from)
      ticks.push({
        date,
        label: index % 12 === 0 ? year : formatter.formatMonth(date),
      });
  }
  return ticks;
}

/** A linear axis from the start of `range.from` at `left` to the end of `range.to` at `right`. */
export function buildTimeAxis(
  range: DateRange,
  left: number,
  right: number,
  formatter: DateFormatter,
): TimeAxis {
  const startMs = toEpochDay(range.from) * DAY_MS;
  const scale =
    (right - left) / ((countDaysBetween(range.from, range.to) + 1) * DAY_MS);
  const toX = (wallClockMs: number) => left + (wallClockMs - startMs) * scale;
  const toDateX = (localDate: LocalDate) => toX(toEpochDay(localDate) * DAY_MS);
  const ticks = listTicks(
    range,
    (right - left) / MIN_TICK_SPACING,
    formatter,
  ).map(({ date, label }) => ({ x: toDateX(date), label }));
  return { left, right, ticks, toX, toDateX };
}
