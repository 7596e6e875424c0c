import * as v from 'valibot';

import type { Clock } from '@/domain/ports/device';

import { getEntryTime, resolveEntryTime, type EntryTime } from './entry-time';
import { isLocalDate, toLocalDate } from './local-date';
import { splitDateTime } from './wall-clock';

const INVALID_DATE_MESSAGE = 'Check the date and its year.';

export const localDateSchema = v.pipe(
  v.string(),
  v.check(isLocalDate, INVALID_DATE_MESSAGE),
);

export const localDateTimeSchema = v.pipe(
  v.string(),
  v.regex(/^.{10}T([01]\d|2[0-3]):[0-5]\d$/, INVALID_DATE_MESSAGE),
  v.check(
    (dateTime) => isLocalDate(splitDateTime(dateTime).date),
    INVALID_DATE_MESSAGE,
  ),
);

/** A picked LocalDateTime in, an EntryTime out. Null keeps `original`, or means now for a new entry. */
export function createEntryTimeSchema(clock: Clock, original?: EntryTime) {
  return v.pipe(
    v.nullable(localDateTimeSchema),
    v.transform((dateTime) => {
      const defaultTime = original ?? getEntryTime(clock.now());
      return dateTime === null
        ? defaultTime
        : resolveEntryTime(dateTime, defaultTime);
    }),
    v.check(
      ({ instant }) => instant <= clock.now(),
      'That is in the future. Choose now or earlier.',
    ),
  );
}

export function createPastDateSchema(clock: Clock) {
  return v.pipe(
    localDateSchema,
    v.check(
      (localDate) => localDate <= toLocalDate(clock.now()),
      'That is in the future. Choose today or earlier.',
    ),
  );
}
