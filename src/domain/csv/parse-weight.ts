import { parseDecimal } from '@/domain/shared/decimal';
import {
  weightInputSchema,
  type WeightInput,
} from '@/domain/weight/weight-rules';
import { LB_PER_STONE, type WeightUnit } from '@/domain/weight/weight-units';

import {
  CellError,
  invertNameTable,
  quoteCell,
  toWords,
  validateCell,
} from './cell-text';

const UNIT_BY_NAME = invertNameTable<WeightUnit>({
  kg: 'kg, kgs, kilo, kilos, kilogram, kilograms',
  lb: 'lb, lbs, pound, pounds',
  st: 'st, stone, stones, st lb, st lbs',
});

const AMOUNT_PATTERN = /^([\d.,]+) ?([a-z]*)\.?$/i;
const STONES_AND_POUNDS_PATTERN =
  /^(\d+) ?(?:st|stones?)\.?,? ?([\d.,]+) ?(?:lbs?|pounds?)?\.?$/i;

export function findWeightUnit(text: string): WeightUnit | undefined {
  return text ? UNIT_BY_NAME.get(toWords(text))?.key : undefined;
}

/** A spreadsheet's scientific format: "8.13E+01" becomes "81.3". */
function expandExponent(cell: string): string {
  return /^\d([.,]\d+)?E\+\d\d$/i.test(cell)
    ? String(Number(cell.replace(',', '.')))
    : cell;
}

export function isBareNumber(cell: string): boolean {
  return !Number.isNaN(parseDecimal(expandExponent(cell)));
}

function readWeightInput(
  cell: string,
  poundsCell: string,
  defaultUnit: WeightUnit | undefined,
): WeightInput {
  const [, stones, pounds] = STONES_AND_POUNDS_PATTERN.exec(cell) ?? [];
  if (stones && pounds) return { unit: 'st', amount: stones, pounds };

  const [, amount = '', unitText] =
    AMOUNT_PATTERN.exec(expandExponent(cell)) ?? [];
  const unit = unitText ? findWeightUnit(unitText) : defaultUnit;
  if (!unit || !isBareNumber(amount))
    throw new CellError(`${quoteCell(cell)} is not a weight in kg, lb or st.`);
  if (unit !== 'st') return { unit, amount, pounds: '' };

  // A pounds column holds either the pounds over the stones or the whole weight again.
  if (parseDecimal(poundsCell) >= LB_PER_STONE)
    return { unit: 'lb', amount: poundsCell, pounds: '' };
  if (poundsCell) return { unit, amount, pounds: poundsCell };
  return {
    unit: 'lb',
    amount: String(parseDecimal(amount) * LB_PER_STONE),
    pounds: '',
  };
}

/** Kilograms. A unit in `cell` overrides `defaultUnit`. Throws CellError. */
export function parseWeight(
  cell: string,
  poundsCell: string,
  defaultUnit: WeightUnit | undefined,
): number {
  return validateCell(
    weightInputSchema,
    readWeightInput(cell, poundsCell, defaultUnit),
    cell,
  );
}
