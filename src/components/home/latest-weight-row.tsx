import { router } from 'expo-router';

import { formatDaysAgo } from '@/domain/time/date-formatter';
import { formatWeight } from '@/domain/weight/weight-units';
import { useSetting, useTable, useToday } from '@/state/views/logbook-views';
import { IconButton } from '@/ui/icon-button';
import { ListRow } from '@/ui/list-row';

export function LatestWeightRow() {
  const today = useToday();
  const unit = useSetting('weightUnit');
  const latest = useTable('weights').at(-1);
  return (
    <ListRow
      icon="activity"
      title={latest ? formatWeight(latest.kg, unit) : 'Latest weight'}
      detail={
        latest
          ? `Latest weight, ${formatDaysAgo(latest.localDate, today)}`
          : 'None yet'
      }
      action={
        <IconButton
          icon="plus"
          label="Add weight"
          onPress={() => router.navigate('/weights/new')}
        />
      }
    />
  );
}
