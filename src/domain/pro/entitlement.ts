import type { Entitlement } from '@/domain/logbook/logbook';
import { DAY_MS, type Instant } from '@/domain/time/local-date';

const GRACE_PERIOD_MS = 3 * DAY_MS;

/**
 * The instant at which the cached `entitlement` stops granting Pro: Infinity for
 * lifetime, -Infinity without Pro. The grace period applies only while the store
 * has not answered since `expiresAt`.
 */
export function getProEndsAt({
  pro,
  expiresAt,
  checkedAt,
}: Entitlement): Instant {
  if (!pro) return -Infinity;
  if (expiresAt === null) return Infinity;
  return checkedAt >= expiresAt ? expiresAt : expiresAt + GRACE_PERIOD_MS;
}

export function isProActive(entitlement: Entitlement, now: Instant): boolean {
  return now < getProEndsAt(entitlement);
}
