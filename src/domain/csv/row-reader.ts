import { MAX_NOTE_LENGTH, noteSchema } from '@/domain/logbook/text-rules';
import { truncateText } from '@/domain/shared/text';
import type { EntryTime } from '@/domain/time/entry-time';
import type { Instant } from '@/domain/time/local-date';

import { unescapeFormula, validateCell } from './cell-text';
import { getValue, type Columns, type CsvLayout } from './csv-layout';
import type { CsvRow } from './csv-table';
import { parseDate, splitDateCell, type DateOrder } from './parse-date';
import { parseEntryTime } from './parse-time';

/** Every reading that goes beyond the file's own words. The preview lists the ones that applied. */
export const IMPORT_REMARKS = {
  missingTime: 'Entries without a time are placed at noon.',
  missingMedicine:
    'Shots that name no medicine take the one in your dose history.',
  unknownSite:
    'A site that is not on the body map becomes “not recorded”, and its words go in the note.',
  numericSeverity:
    'Severities out of 10: 1–3 is mild, 4–7 moderate and 8–10 severe. Other stated scales are read in proportion.',
  missingSeverity: 'Side effects without a severity are added as mild.',
  decimalStones:
    'Stones with a decimal are read as a fraction: 14.5 is 14 st 7 lb.',
  longNote: `Notes over ${MAX_NOTE_LENGTH} characters are shortened. The file keeps them whole.`,
} as const;

export type ImportRemark = keyof typeof IMPORT_REMARKS;

type ReadContext = Readonly<{
  layout: CsvLayout;
  dateOrder: DateOrder;
  now: Instant;
  remarks: Set<ImportRemark>;
}>;

export type RowReader = ReturnType<typeof createRowReader>;

/** Joins the distinct `parts` into one valid note. */
export function buildNote(
  parts: readonly string[],
  remarks: Set<ImportRemark>,
): string {
  const note = [...new Set(parts)].filter((part) => part !== '').join(' · ');
  if (note.length > MAX_NOTE_LENGTH) remarks.add('longNote');
  return (
    note && validateCell(noteSchema, truncateText(note, MAX_NOTE_LENGTH), note)
  );
}

/** Gives one row's cells by role. */
export function createRowReader(
  row: CsvRow,
  { layout, dateOrder, now, remarks }: ReadContext,
) {
  function readValue(role: keyof Columns): string {
    return getValue(row, layout.columns[role]);
  }

  return {
    row,
    layout,
    remarks,
    readValue,

    /** The user's own words, unchanged. */
    readText(role: keyof Columns): string {
      const column = layout.columns[role];
      return column
        ? unescapeFormula(row.cells[column.index]?.trim() ?? '')
        : '';
    },

    /** `timeCell` applies unless the date cell carries a time of its own. Throws CellError. */
    readTime(timeCell: string): EntryTime & Readonly<{ hasTime: boolean }> {
      const dateCell = splitDateCell(readValue('date'));
      // A spreadsheet pads a plain date with midnight, which must not hide the time column.
      const timeText = /^[0:]*$/.test(dateCell.timeText)
        ? timeCell || dateCell.timeText
        : dateCell.timeText;
      const localDate = parseDate(dateCell.dateText, dateOrder, now);
      return {
        ...parseEntryTime(
          { localDate, timeText, offsetText: readValue('utcOffset') },
          now,
        ),
        hasTime: timeText !== '',
      };
    },
  };
}
