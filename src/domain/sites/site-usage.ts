import type { Shot } from '@/domain/logbook/logbook';
import { formatDaysAgo } from '@/domain/time/date-formatter';
import type { LocalDate } from '@/domain/time/local-date';

import { SITE_IDS, type SiteId } from './sites';

/** Has no entry for a site that was never used. */
type LastShotBySite = ReadonlyMap<SiteId, Shot>;

export function findLastShotBySite(shots: readonly Shot[]): LastShotBySite {
  const lastShots = new Map<SiteId, Shot>();
  for (
    let index = shots.length - 1;
    index >= 0 && lastShots.size < SITE_IDS.length;
    index--
  ) {
    const shot = shots[index];
    if (shot?.siteId && !lastShots.has(shot.siteId))
      lastShots.set(shot.siteId, shot);
  }
  return lastShots;
}

/**
 * The enabled site with the oldest last use. A never-used site is oldest and
 * ties follow SITE_IDS. Null until some shot has a site.
 */
export function findLeastRecentSite(
  lastShots: LastShotBySite,
  enabledSiteIds: readonly SiteId[],
): SiteId | null {
  if (lastShots.size === 0) return null;
  const getLastUse = (siteId: SiteId) =>
    lastShots.get(siteId)?.takenAt ?? -Infinity;
  const candidates = SITE_IDS.filter((siteId) =>
    enabledSiteIds.includes(siteId),
  );
  const oldestUse = Math.min(...candidates.map(getLastUse));
  return candidates.find((siteId) => getLastUse(siteId) === oldestUse) ?? null;
}

/** "21 days ago" or "not used yet". */
export function formatLastUse(
  lastShot: Shot | undefined,
  today: LocalDate,
): string {
  return lastShot ? formatDaysAgo(lastShot.localDate, today) : 'not used yet';
}
