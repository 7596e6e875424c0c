import { View } from 'react-native';

import { useDateFormatter } from '@/components/shared/use-services';
import type { WeightSeries } from '@/domain/chart/weight-chart';
import { formatWeight, formatWeightChange } from '@/domain/weight/weight-units';
import { Text } from '@/ui/text';

export function WeightHeadline({
  series: { weights, unit },
}: Readonly<{ series: WeightSeries }>) {
  const { formatDate } = useDateFormatter();
  const [first] = weights;
  const latest = weights.at(-1);
  if (!first || !latest)
    return <Text variant="heading">No weights in this range</Text>;
  return (
    <View accessible>
      <Text variant="display">{formatWeight(latest.kg, unit)}</Text>
      <Text variant="caption" color="softText">
        {first === latest
          ? formatDate(first.localDate)
          : `${formatWeightChange(first.kg, latest.kg, unit)} since ${formatDate(first.localDate)}`}
      </Text>
    </View>
  );
}
