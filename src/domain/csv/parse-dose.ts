import { doseTextSchema } from '@/domain/dose/dose-rules';

import { CellError, quoteCell, validateCell } from './cell-text';

const MAX_DESCRIPTION_LENGTH = 120;

export function normalizeMedName(text: string): string {
  // NFKC has already turned ™ into "TM".
  return text
    .replace(/®|(?<=[a-z])TM\b/g, '')
    .replace(/^[-–) ]+|[-–(.,: ]+$/g, '');
}

/** Splits "Mounjaro® 2.5 mg". Null unless `text` holds exactly one plain amount in milligrams. */
export function splitShotDescription(
  text: string,
): Readonly<{ medName: string; doseText: string }> | null {
  if (text.length > MAX_DESCRIPTION_LENGTH) return null;
  const [before = '', amount, after = '', secondAmount] =
    text.split(/([\d.,]+) ?mg\b/i);
  // "2.5-5 mg" is a range, "2 x 2.5 mg" a multiple and "10 mg/ml" a concentration.
  const followsNumber = /(^|[ (])[\d.,]+ ?([-–x×/]|to)? ?$/i.test(before);
  if (!amount || secondAmount || followsNumber || /[\d/]/.test(after))
    return null;
  return {
    medName: normalizeMedName(before) || normalizeMedName(after),
    doseText: `${amount} mg`,
  };
}

/** Micrograms. Any measure but milligrams is refused, never converted. Throws CellError. */
export function parseDose(cell: string, defaultUnit: string): number {
  const [, amount = cell, cellUnit] =
    /^([\d.,]+) ?([^\d.,][^\d]*)?$/.exec(cell) ?? [];
  const unit = cellUnit || defaultUnit;
  if (!/^(mgs?\.?|milligrams?|)$/i.test(unit)) {
    throw new CellError(
      `The dose is in ${quoteCell(unit)}. Sennight reads milligrams only, and converts nothing.`,
    );
  }
  return validateCell(doseTextSchema, amount, cell);
}
