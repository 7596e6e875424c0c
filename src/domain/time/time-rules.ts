import * as v from 'valibot';

import type { Clock } from '@/domain/ports/device';

import { getEntryTime, resolveEntryTime, type EntryTime } from './entry-time';
import { toLocalDate } from './local-date';

/** A picked LocalDateTime in, an EntryTime out. Null keeps `original`, or means now for a new entry. */
export function createEntryTimeSchema(clock: Clock, original?: EntryTime) {
  return v.pipe(
    v.nullable(v.string()),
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
    v.string(),
    v.check(
      (localDate) => localDate <= toLocalDate(clock.now()),
      'That is in the future. Choose today or earlier.',
    ),
  );
}
