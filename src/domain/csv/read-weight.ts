import type { WeightEntry } from '@/domain/logbook/logbook';
import type { WeightUnit } from '@/domain/weight/weight-units';

import { getValue, type CsvLayout } from './csv-layout';
import type { CsvRow } from './csv-table';
import { findWeightUnit, parseWeight } from './parse-weight';
import type { RowReader } from './row-reader';

/** The unit that the file gives for the weight on `row`, apart from one in the cell itself. */
export function findRowWeightUnit(
  row: CsvRow,
  { columns, weightUnit }: CsvLayout,
): WeightUnit | undefined {
  return (
    findWeightUnit(getValue(row, columns.weightUnit ?? columns.unit)) ??
    weightUnit
  );
}

/** Null when the row has no weight. Throws CellError. */
export function readWeight(
  reader: RowReader,
  answeredUnit: WeightUnit | undefined,
): Omit<WeightEntry, 'id' | 'note'> | null {
  const { row, layout, remarks, readValue } = reader;
  const [cell, poundsCell] = [readValue('weight'), readValue('extraPounds')];
  if (cell === '' && poundsCell === '') return null;

  // Beside a shot column, the time column is the shot's.
  const { instant, hasTime, ...zone } = reader.readTime(
    layout.columns.shot ? '' : readValue('time'),
  );
  const unit = findRowWeightUnit(row, layout) ?? answeredUnit;
  const kg =
    cell === ''
      ? parseWeight(poundsCell, '', 'lb')
      : parseWeight(cell, poundsCell, unit);

  if (!hasTime) remarks.add('missingTime');
  if (/^\d+[.,]\d+ ?st/i.test(`${cell} ${unit}`)) remarks.add('decimalStones');
  return {
    measuredAt: instant,
    ...zone,
    kg,
    source: 'manual',
    healthUuid: null,
  };
}
