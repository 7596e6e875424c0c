import * as v from 'valibot';

import { DECIMAL_FORMAT_MESSAGE, parseDecimal } from '@/domain/shared/decimal';

import {
  formatWeightAmount,
  KG_PER_LB,
  LB_PER_STONE,
  splitStones,
  WEIGHT_UNITS,
  type WeightUnit,
} from './weight-units';

const MIN_WEIGHT_KG = 20;
const MAX_WEIGHT_KG = 400;

/** Keeps a limit valid after a round trip through pounds. */
const CONVERSION_ERROR_KG = 1e-9;

const RANGE_MESSAGES: Readonly<Record<WeightUnit, string>> = {
  kg: 'Enter a weight from 20 to 400 kg.',
  lb: 'Enter a weight from 44.1 to 881.8 lb.',
  st: 'Enter a weight from 3 st 2.1 lb to 62 st 13.8 lb.',
};

/** A typed weight. `amount` is in `unit`; `pounds` is read only when `unit` is `st`. */
export type WeightInput = Readonly<{
  unit: WeightUnit;
  amount: string;
  pounds: string;
}>;

export function isValidWeightKg(kg: number): boolean {
  return (
    kg >= MIN_WEIGHT_KG - CONVERSION_ERROR_KG &&
    kg <= MAX_WEIGHT_KG + CONVERSION_ERROR_KG
  );
}

/** Blank when `kg` is omitted. */
export function toWeightInput(unit: WeightUnit, kg?: number): WeightInput {
  if (kg === undefined) return { unit, amount: '', pounds: '' };
  if (unit !== 'st')
    return { unit, amount: formatWeightAmount(kg, unit), pounds: '' };
  const { stones, pounds } = splitStones(kg);
  return { unit, amount: String(stones), pounds: String(pounds) };
}

function parseExtraPounds({ unit, pounds }: WeightInput): number {
  return unit === 'st' && pounds.trim() !== '' ? parseDecimal(pounds) : 0;
}

function parseKilograms(input: WeightInput): number {
  const amount = parseDecimal(input.amount);
  if (input.unit === 'kg') return amount;
  const pounds =
    input.unit === 'lb'
      ? amount
      : amount * LB_PER_STONE + parseExtraPounds(input);
  return pounds * KG_PER_LB;
}

function isBlankInput(input: WeightInput): boolean {
  return input.amount.trim() === '' && parseExtraPounds(input) === 0;
}

function findWeightError(input: WeightInput): string | undefined {
  if (input.amount.trim() === '') return RANGE_MESSAGES[input.unit];
  const kg = parseKilograms(input);
  if (Number.isNaN(kg)) return DECIMAL_FORMAT_MESSAGE;
  if (input.unit === 'st' && !Number.isInteger(parseDecimal(input.amount))) {
    return 'Enter whole stones, and the rest as pounds.';
  }
  if (parseExtraPounds(input) >= LB_PER_STONE)
    return 'Enter fewer than 14 pounds.';
  return isValidWeightKg(kg) ? undefined : RANGE_MESSAGES[input.unit];
}

/** `WeightInput` in; unrounded kilograms out, or null for a blank input. */
export const optionalWeightInputSchema = v.pipe(
  v.object({
    unit: v.picklist(WEIGHT_UNITS),
    amount: v.string(),
    pounds: v.string(),
  }),
  v.rawTransform(({ dataset: { value: input }, addIssue }) => {
    if (isBlankInput(input)) return null;
    const message = findWeightError(input);
    if (message) addIssue({ message });
    return parseKilograms(input);
  }),
);

/** `WeightInput` in, unrounded kilograms out. */
export const weightInputSchema = v.pipe(
  optionalWeightInputSchema,
  v.number('Enter your weight.'),
);
