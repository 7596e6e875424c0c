export const WEIGHT_UNITS = ['kg', 'lb', 'st'] as const;

/** `st` is stones and pounds. */
export type WeightUnit = (typeof WEIGHT_UNITS)[number];

export const KG_PER_LB = 0.45359237;
export const LB_PER_STONE = 14;

export const WEIGHT_UNIT_LABELS: Readonly<Record<WeightUnit, string>> = {
  kg: 'Kilograms',
  lb: 'Pounds',
  st: 'Stones and pounds',
};

/** The scalar that `unit` is plotted and compared in: kilograms for `kg`, otherwise pounds. */
export function toDisplayValue(kg: number, unit: WeightUnit): number {
  return unit === 'kg' ? kg : kg / KG_PER_LB;
}

function toDisplayTenths(kg: number, unit: WeightUnit): number {
  return Math.round(toDisplayValue(kg, unit) * 10);
}

/** Rounds before it splits, so the result is never "9 st 14 lb". */
export function splitStones(
  kg: number,
): Readonly<{ stones: number; pounds: number }> {
  const tenths = toDisplayTenths(kg, 'st');
  const tenthsPerStone = LB_PER_STONE * 10;
  return {
    stones: Math.floor(tenths / tenthsPerStone),
    pounds: (tenths % tenthsPerStone) / 10,
  };
}

export function formatWeightAmount(kg: number, unit: 'kg' | 'lb'): string {
  return (toDisplayTenths(kg, unit) / 10).toFixed(1);
}

/** "91.4 kg", "201.5 lb" or "14 st 5.5 lb". */
export function formatWeight(kg: number, unit: WeightUnit): string {
  if (unit !== 'st') return `${formatWeightAmount(kg, unit)} ${unit}`;
  const { stones, pounds } = splitStones(kg);
  return `${stones} st ${pounds} lb`;
}

function formatSignedTenths(tenths: number): string {
  const magnitude = (Math.abs(tenths) / 10).toFixed(1);
  if (tenths === 0) return magnitude;
  return `${tenths < 0 ? '−' : '+'}${magnitude}`;
}

/** "−6.8 kg (−6.9%)". Subtracts the displayed values, so the figures on screen add up. */
export function formatWeightChange(
  fromKg: number,
  toKg: number,
  unit: WeightUnit,
): string {
  const fromTenths = toDisplayTenths(fromKg, unit);
  const changeTenths = toDisplayTenths(toKg, unit) - fromTenths;
  const percentTenths =
    Math.sign(changeTenths) *
    Math.round((Math.abs(changeTenths) * 1000) / fromTenths);
  return `${formatSignedTenths(changeTenths)} ${unit === 'kg' ? 'kg' : 'lb'} (${formatSignedTenths(percentTenths)}%)`;
}
