import { ProFeatureRow } from '@/components/pro/pro-feature-row';
import { useDateFormatter } from '@/components/shared/use-services';
import { useToday } from '@/state/views/logbook-views';
import { RowGroup } from '@/ui/row-group';
import { Screen } from '@/ui/screen';

import { CheckInRow } from './check-in-row';
import { HomeNoticeList } from './home-notice-list';
import { LatestWeightRow } from './latest-weight-row';
import { LeastRecentRow } from './least-recent-row';
import { NextShotCard } from './next-shot-card';

export function HomeScreen() {
  const formatter = useDateFormatter();
  const today = useToday();
  return (
    <Screen title="Your week" overline={formatter.formatLongDay(today)}>
      <NextShotCard />
      <HomeNoticeList priority="high" />
      <RowGroup>
        <CheckInRow />
        <LeastRecentRow />
        <LatestWeightRow />
        <ProFeatureRow route="/report" />
      </RowGroup>
      <HomeNoticeList priority="low" />
    </Screen>
  );
}
