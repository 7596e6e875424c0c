import { useState } from 'react';
import { View, type GestureResponderEvent } from 'react-native';
import Svg, { Circle, Path } from 'react-native-svg';

import { useDateFormatter } from '@/components/shared/use-services';
import type { WeightChart } from '@/domain/chart/weight-chart';
import { formatWeight, type WeightUnit } from '@/domain/weight/weight-units';
import { Text } from '@/ui/text';
import { radii, spacing } from '@/ui/theme';
import { createThemedStyles, useColors } from '@/ui/use-theme';

import { ChartDrawing } from './chart-drawing';

type ChartWithCursorProps = Readonly<{
  chart: WeightChart;
  unit: WeightUnit;
  summary: string;
}>;

/** Shows the date and value of the entry nearest to the finger. */
export function ChartWithCursor({
  chart,
  unit,
  summary,
}: ChartWithCursorProps) {
  const styles = useStyles();
  const colors = useColors();
  const formatter = useDateFormatter();
  // The cursor stays after the finger lifts, until the chart changes.
  const [touch, setTouch] = useState<Readonly<{
    chart: WeightChart;
    x: number;
  }> | null>(null);
  const entry =
    touch?.chart === chart ? chart.findNearestEntry(touch.x) : undefined;
  const point = entry && chart.toPoint(entry);

  function moveCursor(event: GestureResponderEvent): void {
    setTouch({ chart, x: event.nativeEvent.locationX });
  }

  return (
    <View
      accessible
      role="img"
      aria-label={summary}
      onStartShouldSetResponder={() => true}
      onResponderGrant={moveCursor}
      onResponderMove={moveCursor}
      onResponderTerminate={() => setTouch(null)}
      style={styles.chart}
    >
      <Svg width={chart.width} height={chart.height}>
        <ChartDrawing chart={chart} />
        {point && (
          <Path d={`M${point.x} 0V${chart.bottom}`} stroke={colors.text} />
        )}
        {point && (
          <Circle
            cx={point.x}
            cy={point.y}
            r={6}
            fill={colors.surface}
            stroke={colors.text}
            strokeWidth={2.5}
          />
        )}
      </Svg>
      {entry && point && (
        <View style={styles.tooltipTrack}>
          <View style={{ flexGrow: point.x }} />
          <Text variant="captionBold" color="ground" style={styles.tooltip}>
            {`${formatWeight(entry.kg, unit)} · ${formatter.formatDate(entry.localDate)}`}
          </Text>
          <View style={{ flexGrow: chart.width - point.x }} />
        </View>
      )}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  // `box-only` keeps locationX relative to the chart and not to a shape in it.
  chart: { pointerEvents: 'box-only', userSelect: 'none' },
  tooltipTrack: {
    position: 'absolute',
    top: 0,
    left: 0,
    right: 0,
    flexDirection: 'row',
  },
  tooltip: {
    overflow: 'hidden',
    paddingHorizontal: spacing.sm,
    paddingVertical: spacing.xs,
    borderRadius: radii.sm,
    backgroundColor: colors.text,
  },
}));
