import type { Shot } from '@/domain/logbook/logbook';
import { medNameSchema } from '@/domain/logbook/text-rules';
import type { LocalDate } from '@/domain/time/local-date';

import {
  CellError,
  normalizeValue,
  quoteCell,
  validateCell,
} from './cell-text';
import {
  parseDose,
  splitShotDescription,
  normalizeMedName,
} from './parse-dose';
import { parseSite } from './parse-site';
import { findWeightUnit, isBareNumber } from './parse-weight';
import { buildNote, type RowReader } from './row-reader';

/** Shotsy puts the shots of one day in one row, with these between their values. */
const SHOT_SEPARATOR_PATTERN = /[|\n]/;

const TAKEN_PATTERN = /^(|yes|y|x|true|1|taken|done|✓|✔|ja|oui|sí|si)$/i;
const NOT_TAKEN_PATTERN = /^(no|n|false|0|skipped|missed|nein|non)$/i;

type ShotRole =
  'shot' | 'medicine' | 'dose' | 'site' | 'time' | 'taken' | 'shotNote';

/** Returns one shot's part of a cell. */
type ShotCells = (role: ShotRole) => string;

export function splitShotCells({
  readValue,
  readText,
  layout,
}: RowReader): ShotCells[] {
  const hasDose = layout.columns.dose
    ? readValue('dose') !== ''
    : /\d/.test(readValue('medicine'));
  if (!hasDose && readValue('shot') === '' && readValue('site') === '')
    return [];

  const shotCount = readValue('shot').split(SHOT_SEPARATOR_PATTERN).length;
  return Array.from({ length: shotCount }, (_, index) => (role) => {
    const text = readText(role);
    const parts = text.split(text.includes('|') ? '|' : '\n');
    return parts.length === shotCount ? (parts[index]?.trim() ?? '') : text;
  });
}

function assertTaken(getCell: ShotCells): void {
  const takenCell = normalizeValue(getCell('taken'));
  if ([takenCell, getCell('shot')].some((cell) => NOT_TAKEN_PATTERN.test(cell)))
    throw new CellError('It is marked as not taken.');
  if (!TAKEN_PATTERN.test(takenCell))
    throw new CellError(
      `${quoteCell(takenCell)} does not say whether it was taken. Use Yes or No.`,
    );
}

/** The dose is in its own column, or with the medicine in one cell. `medName` is empty if the row names none. */
function readDosage({ layout, readValue }: RowReader, getCell: ShotCells) {
  const [shotCell = '', medicineCell = '', doseCell = ''] = (
    ['shot', 'medicine', 'dose'] as const
  ).map((role) => normalizeValue(getCell(role)));
  const medicineDescription = splitShotDescription(medicineCell);
  const description = splitShotDescription(shotCell) ?? medicineDescription;

  const doseText =
    doseCell ||
    description?.doseText ||
    (layout.columns.shot?.unit === 'mg' ? shotCell : '');
  if (!doseText) throw new CellError('It has no dose in mg.');
  const doseMcg = parseDose(
    doseText,
    readValue('doseUnit') ||
      layout.columns.dose?.unit ||
      readDoseUnit(readValue('unit')),
  );

  if (layout.isOwnExport) return { doseMcg, medName: getCell('medicine') };
  const isShotCellName =
    /^\D+$/.test(shotCell) && !TAKEN_PATTERN.test(shotCell);
  const medName =
    (medicineDescription?.medName ?? normalizeMedName(medicineCell)) ||
    description?.medName ||
    (isShotCellName ? normalizeMedName(shotCell) : '');
  return { doseMcg, medName };
}

/** A column called "Unit" may give the weight's unit, or a count of syringe units beside the dose. */
function readDoseUnit(unitCell: string): string {
  return findWeightUnit(unitCell) || isBareNumber(unitCell) ? '' : unitCell;
}

/** Throws CellError. */
export function readShot(
  reader: RowReader,
  getCell: ShotCells,
  findMedName: (localDate: LocalDate) => string,
): Omit<Shot, 'id' | 'createdAt'> {
  const { remarks } = reader;
  const { instant, hasTime, ...zone } = reader.readTime(
    normalizeValue(getCell('time')),
  );
  assertTaken(getCell);
  const dosage = readDosage(reader, getCell);
  const medName = validateCell(
    medNameSchema,
    dosage.medName || findMedName(zone.localDate),
    dosage.medName,
  );

  const siteText = normalizeValue(getCell('site'));
  const siteId = parseSite(siteText);
  const unknownSite = siteId === null ? siteText : '';

  if (!hasTime) remarks.add('missingTime');
  if (!dosage.medName) remarks.add('missingMedicine');
  if (unknownSite) remarks.add('unknownSite');
  const note = buildNote(
    [unknownSite, getCell('shotNote'), reader.readText('note')],
    remarks,
  );
  return {
    takenAt: instant,
    ...zone,
    medName,
    doseMcg: dosage.doseMcg,
    siteId,
    penId: null,
    note,
  };
}
