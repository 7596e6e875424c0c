import { router } from 'expo-router';

import { AppLockRow } from '@/components/lock/app-lock-row';
import { ProFeatureRow } from '@/components/pro/pro-feature-row';
import { SubscriptionRows } from '@/components/pro/subscription-rows';
import { useWeeklySlotText } from '@/components/schedule/use-weekly-slot-text';
import { useServices } from '@/components/shared/use-services';
import { formatDosage } from '@/domain/dose/dose-format';
import { DISCLAIMER_TEXT, DISCLAIMER_TITLE } from '@/domain/logbook/disclaimer';
import { SITE_IDS } from '@/domain/sites/sites';
import { WEIGHT_UNIT_LABELS } from '@/domain/weight/weight-units';
import { useTable } from '@/state/views/logbook-views';
import { useAppState } from '@/state/views/use-runtime';
import { ListRow } from '@/ui/list-row';
import { Notice } from '@/ui/notice';
import { RowGroup } from '@/ui/row-group';
import { Screen } from '@/ui/screen';
import { Section } from '@/ui/section';
import { Text } from '@/ui/text';

import { DataSection } from './data-section';
import { DeleteAllButton } from './delete-all-button';
import { DiagnosticsRow } from './diagnostics-row';

export function SettingsScreen() {
  const { appVersion, health, telemetry } = useServices();
  const { paused, enabledSiteIds, weightUnit, healthSync } = useAppState(
    (state) => state.logbook.settings,
  );
  const activeRegimen = useTable('regimens').at(-1);
  const slotText = useWeeklySlotText();
  return (
    <Screen title="Settings">
      <RowGroup>
        <ListRow
          icon="droplet"
          title="Dose and medicine"
          detail={activeRegimen && formatDosage(activeRegimen)}
          onPress={() => router.navigate('/regimens')}
        />
        <ListRow
          icon="bell"
          title="Shot day and reminder"
          detail={paused ? 'Paused' : slotText}
          onPress={() => router.navigate('/schedule')}
        />
        <ListRow
          icon="map-pin"
          title="Sites I use"
          detail={`${enabledSiteIds.length} of ${SITE_IDS.length}`}
          onPress={() => router.navigate('/sites')}
        />
        <ListRow
          icon="heart"
          title="Units and health"
          detail={`${WEIGHT_UNIT_LABELS[weightUnit]} · ${health.name} ${healthSync ? 'on' : 'off'}`}
          onPress={() => router.navigate('/units')}
        />
      </RowGroup>
      <RowGroup>
        <ProFeatureRow route="/supplies" />
        <ProFeatureRow route="/report" />
      </RowGroup>
      <SubscriptionRows />
      <DataSection />
      <Section title="Privacy">
        <RowGroup>
          <AppLockRow />
          {telemetry && <DiagnosticsRow />}
          <ListRow
            icon="shield"
            title="How your data is kept"
            onPress={() => router.navigate('/privacy')}
          />
          <ListRow
            icon="book-open"
            title="Terms of use"
            onPress={() => router.navigate('/terms')}
          />
        </RowGroup>
      </Section>
      <DeleteAllButton />
      <Notice title={DISCLAIMER_TITLE} message={DISCLAIMER_TEXT} />
      <Text variant="caption" color="softText" isCentered>
        {`Sennight ${appVersion}`}
      </Text>
    </Screen>
  );
}
