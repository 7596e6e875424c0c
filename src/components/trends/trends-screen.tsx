import { router } from 'expo-router';
import { useMemo, useState } from 'react';

import { closeScreen } from '@/components/navigation/close-screen';
import { useDateFormatter } from '@/components/shared/use-services';
import {
  summarizeByDaySinceShot,
  summarizeByDosePeriod,
} from '@/domain/check-in/effect-trends';
import { formatDosage, formatRegimenPeriod } from '@/domain/dose/dose-format';
import { DAYS_PER_WEEK } from '@/domain/schedule/countdown';
import { formatCount } from '@/domain/shared/text';
import { useTable } from '@/state/views/logbook-views';
import { Button } from '@/ui/button';
import { EmptyState } from '@/ui/empty-state';
import { Screen } from '@/ui/screen';
import { SegmentedControl } from '@/ui/segmented-control';
import { Text } from '@/ui/text';

import { EffectSummaryCard } from './effect-summary-card';

const GROUPINGS = [
  { value: 'dose', label: 'By dose' },
  { value: 'day', label: 'By day since shot' },
];

function formatDaySinceShot(dayCount: number): string {
  if (dayCount === 0) return 'Shot day';
  return `${formatCount(dayCount, 'day')}${dayCount === DAYS_PER_WEEK ? ' or more' : ''} after`;
}

function DosePeriodCards() {
  const formatter = useDateFormatter();
  const regimens = useTable('regimens');
  const checkIns = useTable('checkIns');
  const periods = useMemo(
    () => summarizeByDosePeriod({ regimens, checkIns }),
    [regimens, checkIns],
  );
  return periods.map(({ regimen, ...summary }) => (
    <EffectSummaryCard
      key={regimen.id}
      title={formatDosage(regimen)}
      period={formatRegimenPeriod(regimen, formatter)}
      summary={summary}
    />
  ));
}

function DaySinceShotCards() {
  const shots = useTable('shots');
  const checkIns = useTable('checkIns');
  const summaries = useMemo(
    () => summarizeByDaySinceShot({ shots, checkIns }),
    [shots, checkIns],
  );
  return summaries.map((summary, dayCount) => (
    <EffectSummaryCard
      key={dayCount}
      title={formatDaySinceShot(dayCount)}
      summary={summary}
    />
  ));
}

export function TrendsScreen() {
  const hasCheckIns = useTable('checkIns').length > 0;
  const [grouping, setGrouping] = useState('dose');
  return (
    <Screen title="Side-effect counts" onBack={closeScreen}>
      {hasCheckIns ? (
        <>
          <Text color="softText">
            The days on which you recorded each one. These are counts, and say
            nothing about cause.
          </Text>
          <SegmentedControl
            label="Group"
            segments={GROUPINGS}
            value={grouping}
            onChange={setGrouping}
          />
          {grouping === 'dose' ? <DosePeriodCards /> : <DaySinceShotCards />}
        </>
      ) : (
        <EmptyState
          icon="bar-chart-2"
          title="No check-ins yet"
          message="Your check-ins are counted here, by dose and by day since the shot."
        >
          <Button
            label="Check in"
            onPress={() => router.navigate('/check-in')}
          />
        </EmptyState>
      )}
    </Screen>
  );
}
