import { doseTextSchema } from '@/domain/dose/dose-rules';

import { CellError, quoteCell, validateCell } from './cell-text';

/** One amount in mg that stands apart from other digits and is not a concentration such as mg/ml. */
const EMBEDDED_DOSE_PATTERN =
  /^(|.*[a-z®™]|.*[a-z][^ ]* [-–(]? ?)(\d[\d.,]*|[.,]\d+) ?mg\b\)?([^\d/]*)$/i;
const MAX_DESCRIPTION_LENGTH = 120;

export function tidyMedName(text: string): string {
  // NFKC has already turned ™ into "TM".
  return text
    .replace(/®|(?<=[a-z])TM\b/g, '')
    .replace(/[.,:]$/, '')
    .trim();
}

/** Splits "Mounjaro® 2.5 mg". Null unless `text` holds exactly one amount in milligrams. */
export function splitShotDescription(
  text: string,
): Readonly<{ medName: string; doseText: string }> | null {
  const match =
    text.length > MAX_DESCRIPTION_LENGTH
      ? null
      : EMBEDDED_DOSE_PATTERN.exec(text);
  const [, before = '', amount, after = ''] = match ?? [];
  if (amount === undefined || /\d ?mg/i.test(before)) return null;
  return {
    medName: tidyMedName(before.replace(/[-–( ]+$/, '') || after),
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
