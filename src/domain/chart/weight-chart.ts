import type { Regimen, WeightEntry } from '@/domain/logbook/logbook';
import { findLowerBound } from '@/domain/shared/sorted-list';
import type { DateFormatter } from '@/domain/time/date-formatter';
import { toWallClockMs } from '@/domain/time/entry-time';
import type { DateRange } from '@/domain/time/local-date';
import type { WeightUnit } from '@/domain/weight/weight-units';

import { buildDoseMarkers } from './dose-markers';
import { buildTimeAxis } from './time-axis';
import { buildWeightAxis } from './weight-axis';

const MARGINS = { left: 38, leftForStones: 54, right: 16, top: 10, bottom: 24 };

export type WeightSeries = Readonly<{
  /** Oldest first, all within `range`, and at least one. */
  weights: readonly WeightEntry[];
  regimens: readonly Regimen[];
  range: DateRange;
  unit: WeightUnit;
}>;

export type WeightChart = ReturnType<typeof buildWeightChart>;

export function findWeightExtent(weights: readonly WeightEntry[]) {
  let minKg = Infinity;
  let maxKg = -Infinity;
  for (const { kg } of weights) {
    if (kg < minKg) minKg = kg;
    if (kg > maxKg) maxKg = kg;
  }
  return { minKg, maxKg };
}

/** Keeps the lowest and highest entry of each one-point column, and the last entry. */
function downsampleWeights(
  weights: readonly WeightEntry[],
  toX: (entry: WeightEntry) => number,
): WeightEntry[] {
  const columns: {
    index: number;
    lowest: WeightEntry;
    highest: WeightEntry;
  }[] = [];
  let column: (typeof columns)[number] | undefined;
  for (const entry of weights) {
    const index = Math.floor(toX(entry));
    if (column?.index !== index) {
      column = { index, lowest: entry, highest: entry };
      columns.push(column);
    } else if (entry.kg < column.lowest.kg) column.lowest = entry;
    else if (entry.kg > column.highest.kg) column.highest = entry;
  }
  const extremes = columns.flatMap(({ lowest, highest }) =>
    lowest.measuredAt < highest.measuredAt
      ? [lowest, highest]
      : [highest, lowest],
  );
  return [...new Set(extremes.concat(weights.slice(-1)))];
}

/** The geometry that the Weight tab and the report both draw. */
export function buildWeightChart(
  { weights, regimens, range, unit }: WeightSeries,
  { width, height }: Readonly<{ width: number; height: number }>,
  formatter: DateFormatter,
) {
  const timeAxis = buildTimeAxis(
    range,
    unit === 'st' ? MARGINS.leftForStones : MARGINS.left,
    width - MARGINS.right,
    formatter,
  );
  const toX = (entry: WeightEntry) =>
    timeAxis.toX(toWallClockMs(entry.measuredAt, entry.utcOffsetMinutes));
  const plottedWeights = downsampleWeights(weights, toX);

  const markers = buildDoseMarkers(regimens, range, timeAxis);
  const top =
    MARGINS.top + Math.max(0, ...markers.map(({ label }) => label?.y ?? 0));
  const bottom = height - MARGINS.bottom;
  const weightAxis = buildWeightAxis(
    findWeightExtent(plottedWeights),
    unit,
    top,
    bottom,
  );

  const toPoint = (entry: WeightEntry) => ({
    x: Math.round(toX(entry) * 10) / 10,
    y: Math.round(weightAxis.toY(entry.kg) * 10) / 10,
  });
  const points = plottedWeights.map(toPoint);
  const linePath = `M${points.map(({ x, y }) => `${x} ${y}`).join('L')}`;

  function findNearestEntry(x: number): WeightEntry | undefined {
    const index = findLowerBound(weights, (entry) => toX(entry) >= x);
    const neighbors = weights.slice(Math.max(0, index - 1), index + 1);
    return neighbors.sort(
      (first, second) => Math.abs(toX(first) - x) - Math.abs(toX(second) - x),
    )[0];
  }

  return {
    width,
    height,
    top,
    bottom,
    timeAxis,
    weightAxis,
    markers,
    linePath,
    areaPath: `${linePath}V${bottom}H${points[0]?.x}Z`,
    /** Every entry of a sparse series; otherwise only the latest. */
    dots: points.length <= 16 ? points : points.slice(-1),
    toPoint,
    findNearestEntry,
  };
}
