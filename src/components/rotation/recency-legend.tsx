import { View } from 'react-native';

import { Text } from '@/ui/text';
import { spacing, type ColorRole } from '@/ui/theme';
import { createThemedStyles, useColors } from '@/ui/use-theme';
import { WrapRow } from '@/ui/wrap-row';

const RECENCY_BANDS: readonly Readonly<{
  belowDayCount: number;
  fill: ColorRole;
  label: string;
}>[] = [
  { belowDayCount: 14, fill: 'brand', label: 'Under 2 weeks' },
  { belowDayCount: 28, fill: 'brandMid', label: '2 to 4 weeks' },
  { belowDayCount: Infinity, fill: 'brandTint', label: '4 weeks or more' },
];

const UNUSED_BAND = { fill: 'surface', label: 'Not used yet' } as const;

/** `dayCount` is the days since the site's last use, or null if it has none. */
export function getRecencyFill(dayCount: number | null): ColorRole {
  const band =
    dayCount === null
      ? undefined
      : RECENCY_BANDS.find(({ belowDayCount }) => dayCount < belowDayCount);
  return (band ?? UNUSED_BAND).fill;
}

export function RecencyLegend() {
  const styles = useStyles();
  const colors = useColors();
  return (
    <WrapRow style={styles.legend}>
      {[...RECENCY_BANDS, UNUSED_BAND].map(({ fill, label }) => (
        <View key={label} style={styles.item}>
          <View style={[styles.swatch, { backgroundColor: colors[fill] }]} />
          <Text variant="caption" color="softText">
            {label}
          </Text>
        </View>
      ))}
    </WrapRow>
  );
}

const useStyles = createThemedStyles((colors) => ({
  legend: {
    justifyContent: 'center',
    columnGap: spacing.lg,
    rowGap: spacing.xs,
  },
  item: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    minWidth: 130,
    maxWidth: '100%',
  },
  swatch: {
    width: 14,
    height: 14,
    borderWidth: 1,
    borderRadius: spacing.xs,
    borderColor: colors.outline,
  },
}));
