import type { Entitlement } from '@/domain/logbook/logbook';
import type { Plan } from '@/domain/ports/billing';
import type { DateFormatter } from '@/domain/time/date-formatter';
import {
  addLocalDays,
  toLocalDate,
  type Instant,
  type LocalDate,
} from '@/domain/time/local-date';

import { getProEndsAt, isProActive } from './entitlement';

/** The billed amount leads, and the terms state what is charged and when. */
export function describePlan(
  { id, localizedPrice, trialDays }: Plan,
  today: LocalDate,
  { formatDate }: DateFormatter,
) {
  if (id === 'lifetime') {
    return {
      title: `Lifetime · ${localizedPrice} once`,
      detail: 'One payment',
      terms: `${localizedPrice} is charged today, once. Nothing renews.`,
      actionLabel: 'Buy lifetime',
    };
  }

  const price = `${localizedPrice} a ${id === 'monthly' ? 'month' : 'year'}`;
  const title = `${id === 'monthly' ? 'Monthly' : 'Yearly'} · ${price}`;
  if (trialDays === null) {
    return {
      title,
      detail: 'Cancel at any time',
      terms: `${price}, charged from today until you cancel in the store.`,
      actionLabel: 'Subscribe',
    };
  }
  return {
    title,
    detail: `${trialDays}-day free trial`,
    terms: `Free until ${formatDate(addLocalDays(today, trialDays))}, then ${price} until you cancel. Cancel in the store at least a day before to pay nothing.`,
    actionLabel: 'Start free trial',
  };
}

export function describeEntitlement(
  entitlement: Entitlement,
  now: Instant,
  { formatDate }: DateFormatter,
): string {
  const { expiresAt, inTrial } = entitlement;
  const formatInstant = (instant: Instant) => formatDate(toLocalDate(instant));
  if (!isProActive(entitlement, now)) {
    return expiresAt !== null && expiresAt <= now
      ? `Ended on ${formatInstant(expiresAt)}`
      : 'Free plan';
  }
  if (expiresAt === null) return 'Lifetime';
  if (expiresAt <= now)
    return `Store not reached. Active until ${formatInstant(getProEndsAt(entitlement))}`;
  return `${inTrial ? 'Free trial' : 'Paid'} until ${formatInstant(expiresAt)}`;
}
