import { scoreHeaderRow } from './csv-header';
import { getValue, type CsvLayout } from './csv-layout';
import type { CsvRow } from './csv-table';

/** Some exports stack several tables in one file, each under its own header. */
export function classifyRow(
  row: CsvRow,
  { columns, headings }: CsvLayout,
): 'data' | 'same-header' | 'other-header' {
  if (
    /\d/.test(getValue(row, columns.date)) ||
    row.cells.some((cell) => /^\s*\d/.test(cell)) ||
    scoreHeaderRow(row.cells) === 0
  )
    return 'data';
  return headings.every((heading) => getValue(row, heading) === heading.text)
    ? 'same-header'
    : 'other-header';
}

/** Whether an unquoted separator has shifted the row's cells, so that "93,5" would be read as 93. */
export function isRowMisaligned(
  { cells }: CsvRow,
  { columns, headings }: CsvLayout,
): boolean {
  const surplusCells = cells.slice(headings.length);
  if (surplusCells.some((cell) => cell.trim() !== '')) return true;

  return [columns.weight, columns.dose].some((column) => {
    if (!column) return false;
    const nextIndex = column.index + 1;
    const isNumberUnexpected =
      surplusCells.length > 0 ||
      nextIndex === columns.note?.index ||
      nextIndex === columns.site?.index;
    return (
      isNumberUnexpected &&
      /^\s*\d+,\d\d?\s*$/.test(`${cells[column.index]},${cells[nextIndex]}`)
    );
  });
}
