import {
  LB_PER_STONE,
  toDisplayValue,
  type WeightUnit,
} from '@/domain/weight/weight-units';

const DECIMAL_STEPS = [1, 2, 5, 10, 20, 50, 100];
const STONE_STEPS_LB = [2, 7, 14, 28, 70];
const LARGEST_STEP = 280;
const MAX_INTERVAL_COUNT = 5;

/** Keeps ordinary day-to-day variation from filling the chart. */
const MIN_SPAN_KG = 3;

type WeightAxis = Readonly<{
  ticks: readonly Readonly<{ y: number; label: string }>[];
  toY(kg: number): number;
}>;

function formatTick(value: number, unit: WeightUnit): string {
  return unit === 'st'
    ? `${Math.floor(value / LB_PER_STONE)} st ${value % LB_PER_STONE}`
    : String(value);
}

/** Round ticks that enclose the data. The axis does not start at zero, which would flatten the curve. */
export function buildWeightAxis(
  { minKg, maxKg }: Readonly<{ minKg: number; maxKg: number }>,
  unit: WeightUnit,
  top: number,
  bottom: number,
): WeightAxis {
  const paddingKg = Math.max(0, MIN_SPAN_KG - (maxKg - minKg)) / 2;
  const minimum = toDisplayValue(minKg - paddingKg, unit);
  const maximum = toDisplayValue(maxKg + paddingKg, unit);
  const steps = unit === 'st' ? STONE_STEPS_LB : DECIMAL_STEPS;
  const step =
    steps.find(
      (candidate) => (maximum - minimum) / candidate <= MAX_INTERVAL_COUNT,
    ) ?? LARGEST_STEP;
  const lowest = (Math.ceil(minimum / step) - 1) * step;
  const highest = (Math.floor(maximum / step) + 1) * step;

  const toValueY = (value: number) =>
    bottom - ((value - lowest) / (highest - lowest)) * (bottom - top);
  const values = Array.from(
    { length: (highest - lowest) / step + 1 },
    (_, index) => lowest + index * step,
  );
  return {
    ticks: values.map((value) => ({
      y: toValueY(value),
      label: formatTick(value, unit),
    })),
    toY: (kg) => toValueY(toDisplayValue(kg, unit)),
  };
}
