import { findNextShotAt } from '@/domain/schedule/next-shot';
import type { DateFormatter } from '@/domain/time/date-formatter';
import {
  addLocalDays,
  HOUR_MS,
  toLocalDate,
  type Instant,
} from '@/domain/time/local-date';
import { joinDateTime, toInstant } from '@/domain/time/wall-clock';

import {
  describeWidget,
  EMPTY_WIDGET_CONTENT,
  type WidgetContent,
} from './widget-content';
import type { WidgetPayload } from './widget-payload';

/** WidgetKit renders every entry ahead of time. This covers a 10-day countdown and 60 overdue days. */
const MAX_COUNTDOWN_ENTRIES = 300;

type WidgetTimelineEntry = Readonly<{
  at: Instant;
  content: WidgetContent;
}>;

/** The first instant after `now` at which the countdown to `dueAt` reads differently. */
function findNextWordingChange(dueAt: Instant | null, now: Instant): Instant {
  if (dueAt === null) return Infinity;
  if (dueAt <= now)
    return toInstant(joinDateTime(addLocalDays(toLocalDate(now), 1), '00:00'));
  const wholeHoursLeft = Math.floor((dueAt - now) / HOUR_MS);
  return wholeHoursLeft === 0 ? dueAt : dueAt - wholeHoursLeft * HOUR_MS + 1;
}

/** One entry for each change of wording from `now`. The last entry stays true for ever. */
export function buildWidgetTimeline(
  payload: WidgetPayload,
  now: Instant,
  formatter: DateFormatter,
): WidgetTimelineEntry[] {
  const buildEntry = (at: Instant) => ({
    at,
    content: describeWidget(payload, at, formatter),
  });
  if (payload.status !== 'active') return [buildEntry(now)];

  const entries: WidgetTimelineEntry[] = [];
  const endsAt = payload.proEndsAt ?? Infinity;
  let at = now;
  while (at < endsAt && entries.length < MAX_COUNTDOWN_ENTRIES) {
    entries.push(buildEntry(at));
    at = findNextWordingChange(findNextShotAt(payload.schedule, at), at);
  }
  if (at < endsAt) entries.push({ at, content: EMPTY_WIDGET_CONTENT });
  if (payload.proEndsAt !== null)
    entries.push(buildEntry(Math.max(endsAt, now)));
  return entries;
}
