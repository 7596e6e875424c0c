import { useMemo } from 'react';
import { useSafeAreaFrame } from 'react-native-safe-area-context';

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
  // Computed, not measured, so that the chart is in the first frame.
  const width =
    Math.min(useSafeAreaFrame().width, MAX_CONTENT_WIDTH) - HORIZONTAL_PADDING;
  const chart = useMemo(
    () => buildWeightChart(series, { width, height: CHART_HEIGHT }, formatter),
    [series, width, formatter],
  );
  const summary = useMemo(
    () => summarizeWeightSeries(series, formatter),
    [series, formatter],
  );
  return (
    <>
      <ChartWithCursor chart={chart} unit={series.unit} summary={summary} />
      <StepBars chart={chart} range={series.range} />
    </>
  );
}
