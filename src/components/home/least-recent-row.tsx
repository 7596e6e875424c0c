import { router } from 'expo-router';

import { formatLastUse } from '@/domain/sites/site-usage';
import { getSiteLabel, getSiteSide, type SiteId } from '@/domain/sites/sites';
import { useSiteUsage, useToday } from '@/state/views/logbook-views';
import { useIsPro } from '@/state/views/pro-views';
import { ListRow } from '@/ui/list-row';

/** The arm labels already say "back". */
function formatSiteWithSide(siteId: SiteId): string {
  return getSiteSide(siteId) === 'front'
    ? `${getSiteLabel(siteId)} (front)`
    : getSiteLabel(siteId);
}

export function LeastRecentRow() {
  const today = useToday();
  const isPro = useIsPro();

  const { lastShots, leastRecentSiteId: siteId } = useSiteUsage();
  const detail = siteId
    ? `${formatSiteWithSide(siteId)}, ${formatLastUse(lastShots.get(siteId), today)}`
    : 'No site recorded so far';
  return (
    <ListRow
      icon="refresh-cw"
      title="Least recent"
      detail={detail}
      onPress={isPro ? () => router.navigate('/site-rotation') : undefined}
    />
  );
}
