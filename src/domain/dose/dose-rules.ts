import * as v from 'valibot';

import { DECIMAL_FORMAT_MESSAGE, parseDecimal } from '@/domain/shared/decimal';

import { MCG_PER_MG } from './dose-format';

const MAX_DOSE_MCG = 20_000;
const DOSE_STEP_MCG = 50;

/** Removes binary rounding error only, so an off-step dose still fails `doseMcgSchema`. */
export function toMicrograms(doseMg: number): number {
  return Number((doseMg * MCG_PER_MG).toPrecision(12));
}

export const doseMcgSchema = v.pipe(
  v.number(DECIMAL_FORMAT_MESSAGE),
  v.gtValue(0, 'Enter a dose above 0 mg.'),
  v.maxValue(MAX_DOSE_MCG, 'Sennight records doses up to 20 mg.'),
  v.check(
    (doseMcg) => doseMcg % DOSE_STEP_MCG === 0,
    'Sennight records doses in steps of 0.05 mg.',
  ),
);

/** Typed milligrams in, whole micrograms out. */
export const doseTextSchema = v.pipe(
  v.string(),
  v.trim(),
  v.nonEmpty('Enter the dose in mg.'),
  v.transform((text) => toMicrograms(parseDecimal(text))),
  doseMcgSchema,
);
