import { router } from 'expo-router';

import { useActions } from '@/components/shared/use-actions';
import { formatEffects } from '@/domain/check-in/side-effects';
import { sliceByDateRange } from '@/domain/shared/sorted-list';
import { saveNothingToday } from '@/state/actions/check-in-actions';
import { useTable, useToday } from '@/state/views/logbook-views';
import { Button } from '@/ui/button';
import { ListRow } from '@/ui/list-row';

export function CheckInRow() {
  const { runWithUndo } = useActions();
  const today = useToday();
  const [checkIn] = sliceByDateRange(useTable('checkIns'), {
    from: today,
    to: today,
  });
  return (
    <ListRow
      icon={checkIn ? 'check' : 'sun'}
      title="Check-in"
      detail={checkIn ? formatEffects(checkIn.effects) : 'Not yet today'}
      onPress={() => router.navigate('/check-in')}
      action={
        !checkIn && (
          <Button
            label="Nothing today"
            variant="tinted"
            isCompact
            onPress={() => runWithUndo(saveNothingToday, 'Check-in saved')}
          />
        )
      }
    />
  );
}
