import { formatCount } from '@/domain/shared/text';
import {
  countDaysBetween,
  DAY_MS,
  HOUR_MS,
  toLocalDate,
  type Instant,
} from '@/domain/time/local-date';

export const DAYS_PER_WEEK = 7;

export type Countdown = Readonly<{
  status: 'upcoming' | 'due' | 'overdue';
  /** "3 days", "21 hours", "Under 1 hour", "Due today" or "Due 2 days ago". */
  headline: string;
  /** The hours beyond whole days, such as "21 hours", or empty. */
  detail: string;
  /** Days of the week before the due time that have passed, from 0 to 7. */
  elapsedDayCount: number;
}>;

/** The one wording of the countdown, for Home and both widgets. */
export function describeCountdown(dueAt: Instant, now: Instant): Countdown {
  if (dueAt <= now) {
    const overdueDayCount = countDaysBetween(
      toLocalDate(dueAt),
      toLocalDate(now),
    );
    const isOverdue = overdueDayCount > 0;
    return {
      status: isOverdue ? 'overdue' : 'due',
      headline: isOverdue
        ? `Due ${formatCount(overdueDayCount, 'day')} ago`
        : 'Due today',
      detail: '',
      elapsedDayCount: DAYS_PER_WEEK,
    };
  }

  const dayCount = Math.floor((dueAt - now) / DAY_MS);
  const hourCount = Math.floor(((dueAt - now) % DAY_MS) / HOUR_MS);
  const [headline = 'Under 1 hour', detail = ''] = [
    ...(dayCount > 0 ? [formatCount(dayCount, 'day')] : []),
    ...(hourCount > 0 ? [formatCount(hourCount, 'hour')] : []),
  ];
  return {
    status: 'upcoming',
    headline,
    detail,
    elapsedDayCount: Math.max(0, DAYS_PER_WEEK - 1 - dayCount),
  };
}

/** The countdown as one sentence, for screen readers. */
export function formatCountdown({
  status,
  headline,
  detail,
}: Countdown): string {
  return status === 'upcoming'
    ? `Next shot in ${headline.toLowerCase()} ${detail}`.trim()
    : headline;
}
