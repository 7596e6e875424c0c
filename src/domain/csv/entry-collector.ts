import { mergeEffects } from '@/domain/check-in/side-effects';
import { findDosageFor } from '@/domain/dose/regimens';
import type { EntryTables } from '@/domain/logbook/entries';
import type {
  CheckIn,
  Regimen,
  Shot,
  WeightEntry,
} from '@/domain/logbook/logbook';
import { sortRows } from '@/domain/logbook/table-order';
import type { Instant, LocalDate } from '@/domain/time/local-date';
import type { WeightUnit } from '@/domain/weight/weight-units';

import { CellError } from './cell-text';
import { readCheckIn } from './read-check-in';
import { readShot, splitShotCells } from './read-shots';
import { readWeight } from './read-weight';
import { buildNote, type ImportRemark, type RowReader } from './row-reader';
import { isRowMisaligned } from './row-shape';

export type ImportContext = Readonly<{
  regimens: readonly Regimen[];
  now: Instant;
  createId: () => string;
}>;

/** What one row contributes to its day's check-in. */
type CheckInPart = Pick<CheckIn, 'effects' | 'mood'> &
  Readonly<{ notes: readonly string[] }>;

/** Gathers the entries of a file row by row. */
export function createEntryCollector(
  { regimens, now, createId }: ImportContext,
  answeredUnit: WeightUnit | undefined,
) {
  const shots: Shot[] = [];
  const weights: WeightEntry[] = [];
  const checkInPartsByDate = new Map<LocalDate, CheckInPart[]>();

  function findMedName(localDate: LocalDate): string {
    return findDosageFor(regimens, localDate)?.medName ?? 'Not recorded';
  }

  /** Returns why parts of the row were left out. One bad value does not cost the row's other entries. */
  function collectRow(reader: RowReader): string[] {
    if (isRowMisaligned(reader.row, reader.layout))
      return [
        'Its cells do not line up with the header. Put quotes around a value that contains the separator.',
      ];

    const problems: string[] = [];
    function tryReading<Result>(
      entryName: string,
      read: () => Result,
    ): Result | null {
      try {
        return read();
      } catch (error) {
        if (!(error instanceof CellError)) throw error;
        problems.push(`${entryName} left out. ${error.message}`);
        return null;
      }
    }

    const rowShots = splitShotCells(reader).flatMap(
      (cells) =>
        tryReading('Shot', () => readShot(reader, cells, findMedName)) ?? [],
    );
    const checkIn = tryReading('Check-in', () => readCheckIn(reader));
    const weight = tryReading('Weight', () => readWeight(reader, answeredUnit));

    // The row's general note goes to its shot, else to its check-in, else to its weight.
    const note = rowShots.length > 0 ? '' : reader.readText('note');
    for (const shot of rowShots)
      shots.push({ id: createId(), ...shot, createdAt: now });
    if (checkIn) {
      const parts = checkInPartsByDate.get(checkIn.localDate) ?? [];
      parts.push({ ...checkIn, notes: [reader.readText('dayNote'), note] });
      checkInPartsByDate.set(checkIn.localDate, parts);
    }
    if (weight)
      weights.push({
        id: createId(),
        ...weight,
        note: checkIn ? '' : buildNote([note], reader.remarks),
      });

    const hasOnlyText =
      rowShots.length === 0 && !checkIn && !weight && problems.length === 0;
    if (hasOnlyText && (note || reader.readValue('medicine')))
      problems.push('It has no dose, weight or side effect.');
    return problems;
  }

  function listEntries(remarks: Set<ImportRemark>): EntryTables {
    const checkIns = [...checkInPartsByDate].map(([localDate, parts]) => ({
      id: createId(),
      localDate,
      effects: mergeEffects(parts.flatMap(({ effects }) => effects)),
      mood: parts.findLast(({ mood }) => mood !== null)?.mood ?? null,
      note: buildNote(
        parts.flatMap(({ notes }) => notes),
        remarks,
      ),
    }));
    return {
      shots: sortRows('shots', shots),
      checkIns: sortRows('checkIns', checkIns),
      weights: sortRows('weights', weights),
    };
  }

  return { collectRow, listEntries };
}
