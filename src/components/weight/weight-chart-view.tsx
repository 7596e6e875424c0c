import { useMemo, useState } from 'react';
import { useWindowDimensions, View } from 'react-native';

import { useDateFormatter } from '@/components/shared/use-services';
import { summarizeWeightSeries } from '@/domain/chart/chart-summary';
import {
  buildWeightChart,
  type WeightSeries,
} from '@/domain/chart/weight-chart';
import { MAX_CONTENT_WIDTH, spacing } from '@/ui/theme';

import { ChartWithCursor } from './chart-with-cursor';
import { StepBars } from './step-bars';

const CHART_HEIGHT = 220;

/** The screen's and the card's padding, on both sides. */
const HORIZONTAL_PADDING = 4 * spacing.lg;

export function WeightChartView({
  series,
}: Readonly<{ series: WeightSeries }>) {
  const formatter = useDateFormatter();
  // Starts from the window's width, so that the chart is in the first frame.
  const windowWidth = useWindowDimensions().width;
  const [width, setWidth] = useState(
    Math.min(windowWidth, MAX_CONTENT_WIDTH) - HORIZONTAL_PADDING,
  );
  const chart = useMemo(
    () => buildWeightChart(series, { width, height: CHART_HEIGHT }, formatter),
    [series, width, formatter],
  );
  const summary = useMemo(
    () => summarizeWeightSeries(series, formatter),
    [series, formatter],
  );
  return (
    <View onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}>
      <ChartWithCursor chart={chart} unit={series.unit} summary={summary} />
      <StepBars chart={chart} range={series.range} />
    </View>
  );
}
