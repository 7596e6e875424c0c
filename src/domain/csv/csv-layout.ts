import { InputError } from '@/domain/shared/input-error';
import type { WeightUnit } from '@/domain/weight/weight-units';

import { normalizeValue, toWords } from './cell-text';
import {
  IGNORED_NAME_PATTERN,
  NAMES_BY_ROLE,
  type ColumnRole,
} from './column-names';
import {
  findRole,
  isKnownSymptom,
  listCandidates,
  parseHeading,
  type Heading,
} from './csv-header';
import { CSV_MESSAGES, type CsvRow, type CsvTable } from './csv-table';
import { findMood } from './parse-effects';
import { findWeightUnit } from './parse-weight';

export type Columns = Partial<Record<ColumnRole | 'extraPounds', Heading>>;

/** A table with its columns identified. */
export type CsvLayout = Readonly<{
  headings: readonly Heading[];
  rows: readonly CsvRow[];
  columns: Readonly<Columns>;
  /** One column per side effect, holding its severity. */
  symptomColumns: readonly Heading[];
  /** The unit that the header or the text above it gives for weights. */
  weightUnit: WeightUnit | undefined;
  /** Sennight's own export, whose names need no normalising. */
  isOwnExport: boolean;
}>;

const UNIT_CELL_PATTERN =
  /^(|units?|kgs?|lbs?|pounds|st|stones?|mg|mcg|ml|iu|clicks)$/;

export function getValue(
  { cells }: CsvRow,
  column: Heading | undefined,
): string {
  const cell = column && cells[column.index];
  return cell ? normalizeValue(cell) : '';
}

/** Moves a row of units under the header into the headings. */
function mergeUnitRow({ header, rows }: CsvTable) {
  const headings = header.map(parseHeading);
  const [firstRow] = rows;
  const getUnit = (heading: Heading) =>
    firstRow ? toWords(getValue(firstRow, heading)) : '';
  const keyUnits = (['date', 'dose', 'weight'] as const)
    .flatMap((role) => listCandidates(headings, role))
    .map(getUnit);
  const isUnitRow =
    keyUnits.length > 0 &&
    keyUnits.every(
      (unit) => UNIT_CELL_PATTERN.test(unit) || /^[dmy ]+$/.test(unit),
    );
  if (!isUnitRow || keyUnits.join('') === '') return { headings, rows };
  return {
    headings: headings.map((heading) => ({
      ...heading,
      unit: heading.unit || getUnit(heading),
    })),
    rows: rows.slice(1),
  };
}

function findHeadingUnit(heading: Heading | undefined): WeightUnit | undefined {
  return heading && findWeightUnit(heading.unit || heading.name);
}

/** A stones column beside a pounds column is one weight. */
function pickWeightColumns(headings: readonly Heading[]): Columns {
  // The brackets can hold a qualifier in place of a unit: "Weight (7-day average)".
  const candidates = headings.filter(
    ({ unit }) => !IGNORED_NAME_PATTERN.test(unit),
  );
  const stones = candidates.find(
    (heading) => findHeadingUnit(heading) === 'st',
  );
  const pounds = candidates.find(
    (heading) => findHeadingUnit(heading) === 'lb',
  );
  return stones && pounds
    ? { weight: stones, extraPounds: pounds }
    : { weight: candidates[0] };
}

function hasOnlyValues(
  rows: readonly CsvRow[],
  column: Heading,
  isAccepted: (value: string) => boolean,
): boolean {
  const isBlankOrAccepted = (value: string) =>
    value === '' || isAccepted(value);
  return (
    rows.every((row) => isBlankOrAccepted(getValue(row, column))) &&
    rows.some((row) => getValue(row, column) !== '')
  );
}

/** Throws InputError when no column holds a dose, a weight or side effects. */
export function identifyColumns(table: CsvTable): CsvLayout {
  const { headings, rows } = mergeUnitRow(table);
  const roles = Object.keys(NAMES_BY_ROLE) as ColumnRole[];
  const namedColumns: Columns = Object.fromEntries(
    roles.map((role) => [role, listCandidates(headings, role)[0]]),
  );

  // Shotsy translates its weight and symptom headers, so in its layout they are known by unit and values.
  const isShotsyLayout =
    namedColumns.shot && (namedColumns.shotNote || namedColumns.dayNote);
  const translatedHeadings = headings.filter(
    (heading) =>
      isShotsyLayout &&
      heading.name &&
      !findRole(heading) &&
      !IGNORED_NAME_PATTERN.test(heading.name),
  );
  const translatedWeights = translatedHeadings.filter(findHeadingUnit);
  const translatedSymptoms = translatedHeadings.filter(
    (heading) =>
      !heading.unit &&
      hasOnlyValues(rows, heading, (value) => /^(\d|10)([.,]0)?$/.test(value)),
  );

  const columns: Columns = {
    ...namedColumns,
    ...(!namedColumns.date && { date: namedColumns.time, time: undefined }),
    ...pickWeightColumns([
      ...listCandidates(headings, 'weight'),
      ...(translatedWeights.length === 1 ? translatedWeights : []),
    ]),
    // Numbers could be on any scale, so only Sennight's own mood words are read.
    mood: listCandidates(headings, 'mood').find((heading) =>
      rows.every((row) => findMood(getValue(row, heading)) !== undefined),
    ),
  };
  const symptomColumns = headings.filter(
    (heading) =>
      isKnownSymptom(heading) || translatedSymptoms.includes(heading),
  );

  const hasDoseInMedicine = rows.some((row) =>
    /mg/i.test(getValue(row, columns.medicine)),
  );
  if (!(
    columns.shot ||
    columns.dose ||
    hasDoseInMedicine ||
    columns.weight ||
    columns.effects ||
    symptomColumns[0]
  )) {
    throw new InputError(CSV_MESSAGES.noDataColumn);
  }

  const preambleUnit =
    /\bunits?\s*[:=]\s*(\w+)/i.exec(table.preamble)?.[1] ?? '';
  return {
    headings,
    rows,
    columns,
    symptomColumns,
    weightUnit: findHeadingUnit(columns.weight) ?? findWeightUnit(preambleUnit),
    isOwnExport: columns.utcOffset !== undefined,
  };
}

export function listUnusedColumns({
  headings,
  columns,
  symptomColumns,
}: CsvLayout): string[] {
  const usedHeadings = new Set([...Object.values(columns), ...symptomColumns]);
  return headings
    .filter((heading) => heading.text !== '' && !usedHeadings.has(heading))
    .map(({ text }) => text);
}
