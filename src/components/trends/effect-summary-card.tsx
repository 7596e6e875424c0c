import { StyleSheet, View } from 'react-native';

import type { EffectSummary } from '@/domain/check-in/effect-trends';
import { formatEffectType } from '@/domain/check-in/side-effects';
import { formatCount } from '@/domain/shared/text';
import { Card } from '@/ui/card';
import { FractionBar } from '@/ui/fraction-bar';
import { Text } from '@/ui/text';
import { spacing } from '@/ui/theme';
import { WrapRow } from '@/ui/wrap-row';

type EffectSummaryCardProps = Readonly<{
  title: string;
  period?: string;
  summary: EffectSummary;
}>;

export function EffectSummaryCard({
  title,
  period,
  summary: { checkInCount, effects },
}: EffectSummaryCardProps) {
  return (
    <Card>
      <View>
        <Text role="heading" aria-level={2} variant="heading">
          {title}
        </Text>
        <Text variant="caption" color="softText">
          {[period, `${formatCount(checkInCount, 'day')} checked in`]
            .filter(Boolean)
            .join(' · ')}
        </Text>
      </View>
      {checkInCount > 0 && effects.length === 0 && (
        <Text>No side effects recorded</Text>
      )}
      {effects.map(({ type, dayCount }) => (
        <View key={type} accessible style={styles.effect}>
          <WrapRow style={styles.labels}>
            <Text>{formatEffectType(type)}</Text>
            <Text variant="label">{`${dayCount} of ${checkInCount}`}</Text>
          </WrapRow>
          <FractionBar fraction={dayCount / checkInCount} />
        </View>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  effect: { gap: spacing.xs },
  labels: { justifyContent: 'space-between', rowGap: 0 },
});
