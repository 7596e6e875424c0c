import { useState } from 'react';

import { closeScreen } from '@/components/navigation/close-screen';
import type { SiteAppearance } from '@/components/shared/body-map/body-drawing';
import { BodyMap } from '@/components/shared/body-map/body-map';
import {
  EntryRow,
  openEntryForm,
} from '@/components/shared/entry-list/entry-row';
import { PagedRows } from '@/components/shared/paged-rows';
import { useDateFormatter } from '@/components/shared/use-services';
import { formatCount } from '@/domain/shared/text';
import { formatLastUse } from '@/domain/sites/site-usage';
import { getSiteLabel, SITE_IDS, type SiteId } from '@/domain/sites/sites';
import { countDaysBetween } from '@/domain/time/local-date';
import { useSiteUsage, useTable, useToday } from '@/state/views/logbook-views';
import { Button } from '@/ui/button';
import { Card } from '@/ui/card';
import { ListRow } from '@/ui/list-row';
import { RowGroup } from '@/ui/row-group';
import { Screen } from '@/ui/screen';
import { Section } from '@/ui/section';
import { Text } from '@/ui/text';

import { getRecencyFill, RecencyLegend } from './recency-legend';

function SiteShots({
  siteId,
  onShowAll,
}: Readonly<{ siteId: SiteId; onShowAll: () => void }>) {
  const shots = useTable('shots')
    .filter((shot) => shot.siteId === siteId)
    .reverse();
  return (
    <Section
      title={getSiteLabel(siteId)}
      detail={formatCount(shots.length, 'shot')}
    >
      {shots.length > 0 && (
        <PagedRows
          items={shots}
          renderRow={(shot) => (
            <EntryRow
              key={shot.id}
              entry={shot}
              showsDate
              onPress={() => openEntryForm(shot)}
            />
          )}
        />
      )}
      <Button label="Show all sites" variant="tinted" onPress={onShowAll} />
    </Section>
  );
}

export function SiteRotationScreen() {
  const formatter = useDateFormatter();
  const today = useToday();
  const { lastShots } = useSiteUsage();
  const [selectedSiteId, setSelectedSiteId] = useState<SiteId | null>(null);

  function getAppearance(siteId: SiteId): SiteAppearance {
    const lastShot = lastShots.get(siteId);
    const dayCount = lastShot
      ? Math.max(0, countDaysBetween(lastShot.localDate, today))
      : null;
    return {
      fill: getRecencyFill(dayCount),
      outline: siteId === selectedSiteId ? 'accent' : 'plain',
      badge: String(dayCount ?? '–'),
    };
  }

  function describeSite(siteId: SiteId): string {
    const lastShot = lastShots.get(siteId);
    return lastShot
      ? `${formatter.formatDate(lastShot.localDate)} · ${formatLastUse(lastShot, today)}`
      : 'Not used yet';
  }

  return (
    <Screen title="Site rotation" onBack={closeScreen}>
      <Card>
        <BodyMap
          selectedSiteId={selectedSiteId}
          onSelect={setSelectedSiteId}
          getAppearance={getAppearance}
          describeSite={describeSite}
        />
        <Text variant="label" isCentered>
          Days since each site was used
        </Text>
        <RecencyLegend />
      </Card>
      {selectedSiteId ? (
        <SiteShots
          key={selectedSiteId}
          siteId={selectedSiteId}
          onShowAll={() => setSelectedSiteId(null)}
        />
      ) : (
        <Section title="Last used" detail="Choose a site to see its shots.">
          <RowGroup>
            {SITE_IDS.map((siteId) => (
              <ListRow
                key={siteId}
                title={getSiteLabel(siteId)}
                detail={describeSite(siteId)}
                onPress={() => setSelectedSiteId(siteId)}
              />
            ))}
          </RowGroup>
        </Section>
      )}
    </Screen>
  );
}
