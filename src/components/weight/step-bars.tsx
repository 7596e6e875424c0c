import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { useServices } from '@/components/shared/use-services';
import { buildStepBars, computeMeanSteps } from '@/domain/chart/step-bars';
import type { WeightChart } from '@/domain/chart/weight-chart';
import { sliceByDateRange } from '@/domain/shared/sorted-list';
import { formatCount } from '@/domain/shared/text';
import type { DateRange } from '@/domain/time/local-date';
import { useTable } from '@/state/views/logbook-views';
import { Text } from '@/ui/text';
import { spacing } from '@/ui/theme';
import { useColors } from '@/ui/use-theme';

const HEIGHT = 44;
const BAR_WIDTH = 4;

/** Shares the time axis of `chart`. */
export function StepBars({
  chart,
  range,
}: Readonly<{ chart: WeightChart; range: DateRange }>) {
  const colors = useColors();
  const { locale } = useServices();
  const stepDays = sliceByDateRange(useTable('stepDays'), range);
  if (stepDays.length === 0) return null;

  const path = buildStepBars(stepDays, range, chart.timeAxis)
    .map(
      ({ x, fraction }) =>
        `M${x} ${HEIGHT - BAR_WIDTH}v${-fraction * (HEIGHT - 3 * BAR_WIDTH)}`,
    )
    .join('');
  return (
    <View style={styles.container}>
      <Text variant="smallBold" color="softText">
        {`Steps · ${computeMeanSteps(stepDays).toLocaleString(locale.languageTag)} a day over ${formatCount(stepDays.length, 'day')}`}
      </Text>
      <Svg width={chart.width} height={HEIGHT} aria-hidden>
        <Path
          d={path}
          stroke={colors.outline}
          strokeWidth={BAR_WIDTH}
          strokeLinecap="round"
        />
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { marginTop: spacing.md },
});
