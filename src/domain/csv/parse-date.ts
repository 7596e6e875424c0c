import { isValid } from 'date-fns/isValid';
import { parse } from 'date-fns/parse';

import {
  DAY_MS,
  isLocalDate,
  toLocalDate,
  type Instant,
  type LocalDate,
} from '@/domain/time/local-date';

import { CellError, quoteCell, toWords } from './cell-text';

export type DateOrder = 'dayFirst' | 'monthFirst';

/** Spreadsheets count days from here. Five digits from 3 to 6 cover 1982 to 2091. */
const SERIAL_EPOCH_MS = Date.UTC(1899, 11, 30);
const SERIAL_PATTERN = /^[3-6]\d{4}([.,]\d+)?$/;

const TIME_START_PATTERN = /[T ]\d{1,2}:\d\d/i;
const FILLER_WORD_PATTERN = /\b((mon|tue|wed|thu|fri|sat|sun)[a-z]*|at|of)\b/g;
const NUMERIC_DATE_PATTERN = /^(\d\d?) (\d\d?) (\d\d|\d{4})$/;

/** The date-fns format for each shape of date. `Y` stands for a year of two or four digits. */
const FORMATS_BY_SHAPE: readonly (readonly [RegExp, string])[] = [
  [/^\d{4} \d\d? \d\d?$/, 'yyyy M d'],
  [/^\d{8}$/, 'yyyyMMdd'],
  [/^\d{4} [a-z]{3} \d\d?$/, 'yyyy MMM d'],
  [/^\d\d? [a-z]{3} (\d\d|\d{4})$/, 'd MMM Y'],
  [/^[a-z]{3} \d\d? (\d\d|\d{4})$/, 'MMM d Y'],
];

/** Separates the time from a cell that holds both. `timeText` is empty if there is none. */
export function splitDateCell(
  cell: string,
): Readonly<{ dateText: string; timeText: string }> {
  if (SERIAL_PATTERN.test(cell)) {
    const serial = Number(cell.replace(',', '.'));
    const isoText = new Date(
      SERIAL_EPOCH_MS + Math.round((serial * DAY_MS) / 1000) * 1000,
    ).toISOString();
    return {
      dateText: isoText.slice(0, 10),
      timeText: Number.isInteger(serial) ? '' : isoText.slice(11, 19),
    };
  }
  const timeIndex = cell.search(TIME_START_PATTERN);
  return timeIndex === -1
    ? { dateText: cell, timeText: '' }
    : {
        dateText: cell.slice(0, timeIndex),
        timeText: cell.slice(timeIndex + 1),
      };
}

/** "Monday, 2nd of March 2026" becomes "2 mar 2026". */
function toDateWords(dateText: string): string {
  return toWords(toWords(dateText).replace(FILLER_WORD_PATTERN, ''))
    .replace(/(\d)(st|nd|rd|th)\b/, '$1')
    .replace(/([a-z]{3})[a-z]+/, '$1');
}

/** The order that the file's own dates prove, or undefined if the user has to be asked. */
export function detectDateOrder(
  dateTexts: readonly string[],
): DateOrder | undefined {
  const provenOrders = new Set<DateOrder>();
  let hasAmbiguousDate = false;
  for (const dateText of dateTexts) {
    const match = /^\d{4}/.test(dateText)
      ? null
      : NUMERIC_DATE_PATTERN.exec(toDateWords(dateText));
    const [first, second] = [Number(match?.[1]), Number(match?.[2])];
    if (first > 12 && first <= 31 && second <= 12) provenOrders.add('dayFirst');
    if (second > 12 && second <= 31 && first <= 12)
      provenOrders.add('monthFirst');
    if (first <= 12 && second <= 12 && first !== second)
      hasAmbiguousDate = true;
  }
  if (provenOrders.size === 0) return hasAmbiguousDate ? undefined : 'dayFirst';
  return provenOrders.size === 1 ? [...provenOrders][0] : undefined;
}

/** A two-digit year resolves to the century nearest `now`. Throws CellError. */
export function parseDate(
  dateText: string,
  dateOrder: DateOrder,
  now: Instant,
): LocalDate {
  if (isLocalDate(dateText)) return dateText;
  if (dateText === '') throw new CellError('It has no date.');

  const words = toDateWords(dateText);
  const numericFormat = dateOrder === 'dayFirst' ? 'd M Y' : 'M d Y';
  const format = NUMERIC_DATE_PATTERN.test(words)
    ? numericFormat
    : FORMATS_BY_SHAPE.find(([shape]) => shape.test(words))?.[1];
  const date =
    format &&
    parse(
      words,
      format.replace('Y', /\d{4}$/.test(words) ? 'yyyy' : 'yy'),
      now,
    );
  const localDate = date && isValid(date) ? toLocalDate(date.getTime()) : '';
  if (!isLocalDate(localDate))
    throw new CellError(
      `${quoteCell(dateText)} is not a date. Write it like 2026-03-31.`,
    );
  return localDate;
}
