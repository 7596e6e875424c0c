import { useDateFormatter } from '@/components/shared/use-services';
import { useToday } from '@/state/views/logbook-views';
import { RowGroup } from '@/ui/row-group';
import { Screen } from '@/ui/screen';

import { HomeNoticeList } from './home-notice-list';
import { LeastRecentRow } from './least-recent-row';
import { NextShotCard } from './next-shot-card';

export function HomeScreen() {
  const formatter = useDateFormatter();
  const today = useToday();
  return (
    <Screen title="Your week" overline={formatter.formatLongDay(today)}>
      <NextShotCard />
      <HomeNoticeList />
      <RowGroup>
        <LeastRecentRow />
      </RowGroup>
    </Screen>
  );
}
