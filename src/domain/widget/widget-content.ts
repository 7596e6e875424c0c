import { describeCountdown } from '@/domain/schedule/countdown';
import { findNextShotAt } from '@/domain/schedule/next-shot';
import type { DateFormatter } from '@/domain/time/date-formatter';
import { toLocalDate, type Instant } from '@/domain/time/local-date';
import { toLocalTime } from '@/domain/time/wall-clock';

import type { WidgetPayload } from './widget-payload';

/** Strings and numbers only: iOS stores it as a property list. */
export type WidgetContent = Readonly<{
  caption: string;
  headline: string;
  detail: string;
  /** The due day and time, which stays true however stale the widget is. */
  footer: string;
  /** How many of the seven dots are filled. */
  elapsedDayCount: number;
  url: string;
}>;

const BASE_CONTENT = {
  caption: 'Sennight',
  detail: '',
  footer: '',
  elapsedDayCount: 0,
  url: 'sennight://log-shot',
};

export const EMPTY_WIDGET_CONTENT: WidgetContent = {
  ...BASE_CONTENT,
  headline: 'Open the app',
};

/** The one wording for both widgets. It does not reveal what the app is for. */
export function describeWidget(
  payload: WidgetPayload,
  now: Instant,
  formatter: DateFormatter,
): WidgetContent {
  if (payload.status === 'empty') return EMPTY_WIDGET_CONTENT;
  if (
    payload.status === 'pro-needed' ||
    now >= (payload.proEndsAt ?? Infinity)
  ) {
    return { ...BASE_CONTENT, headline: 'Pro needed' };
  }

  const dueAt = findNextShotAt(payload.schedule, now);
  if (dueAt === null) return { ...BASE_CONTENT, headline: 'Paused' };

  const { status, ...countdown } = describeCountdown(dueAt, now);
  return {
    ...BASE_CONTENT,
    ...countdown,
    caption: status === 'upcoming' ? 'Next in' : BASE_CONTENT.caption,
    footer: `${formatter.formatShortDay(toLocalDate(dueAt))}, ${formatter.formatTime(toLocalTime(dueAt))}`,
  };
}

export function listWidgetLines({
  caption,
  headline,
  detail,
  footer,
}: WidgetContent): string[] {
  return [caption, headline, detail, footer].filter((line) => line !== '');
}
