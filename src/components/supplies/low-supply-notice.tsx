import { router } from 'expo-router';

import { formatCount } from '@/domain/shared/text';
import { Button } from '@/ui/button';
import { Notice } from '@/ui/notice';

export function LowSupplyNotice({
  dosesLeft,
}: Readonly<{ dosesLeft: number }>) {
  return (
    <Notice
      tone="warning"
      icon="package"
      title={
        dosesLeft === 0
          ? 'No doses left'
          : `${formatCount(dosesLeft, 'dose')} left`
      }
      message="Counted from the pens in your supply list."
    >
      <Button
        label="Open Supplies"
        variant="plain"
        isCompact
        onPress={() => router.navigate('/supplies')}
      />
    </Notice>
  );
}
