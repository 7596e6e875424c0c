import Papa from 'papaparse';

import { InputError } from '@/domain/shared/input-error';

import { scoreHeaderRow } from './csv-header';

export const MAX_CSV_BYTE_COUNT = 16 * 1024 * 1024;
const MAX_ROW_COUNT = 200_000;
const MAX_LINE_LENGTH = 64 * 1024;
const HEADER_SEARCH_ROW_COUNT = 50;
const MAX_COLUMN_COUNT = 256;
const DELIMITERS = [',', ';', '\t', '|'];

/** ZIP (xlsx, ods, Numbers) and OLE (xls). */
const WORKBOOK_SIGNATURES = [
  [0x50, 0x4b, 0x03, 0x04],
  [0xd0, 0xcf, 0x11, 0xe0],
];

export const CSV_MESSAGES = {
  tooLarge:
    'That file is over 16 MiB. Split it into smaller files and import each.',
  tooManyRows:
    'That file has more than 200,000 rows. Split it into smaller files and import each.',
  lineTooLong:
    'That file has a line over 64 KiB, so it is not a table. Save it again as “CSV UTF-8”.',
  workbook:
    'That is a workbook or a ZIP archive, not a CSV file. Open it and save the sheet as “CSV UTF-8”.',
  notUtf8:
    'That file is not UTF-8 text. Open it in a spreadsheet and save it as “CSV UTF-8”.',
  empty: 'That file is empty. Export it again from the app it came from.',
  noDateColumn:
    'No date column was found. Put a row of column names above the entries, with one called “Date”.',
  noDataColumn:
    'No dose, weight or side-effect column was found. Name one “Dose (mg)”, “Weight (kg)” or “Side effects”.',
} as const;

/** `lineNumber` is the row's first line in the file, counted from 1. */
export type CsvRow = Readonly<{ lineNumber: number; cells: readonly string[] }>;

export type CsvTable = Readonly<{
  /** The text above the header: a title, or details of the export. */
  preamble: string;
  header: readonly string[];
  /** Blank rows are left out. */
  rows: readonly CsvRow[];
}>;

function decodeText(bytes: Uint8Array): string {
  if (bytes.length > MAX_CSV_BYTE_COUNT)
    throw new InputError(CSV_MESSAGES.tooLarge);
  if (
    WORKBOOK_SIGNATURES.some((signature) =>
      signature.every((byte, index) => bytes[index] === byte),
    )
  ) {
    throw new InputError(CSV_MESSAGES.workbook);
  }
  try {
    return new TextDecoder('utf-8', { fatal: true }).decode(bytes);
  } catch {
    throw new InputError(CSV_MESSAGES.notUtf8);
  }
}

function hasOverlongLine(text: string): boolean {
  let lineStart = 0;
  while (text.length - lineStart > MAX_LINE_LENGTH) {
    const lastBreak = text.lastIndexOf('\n', lineStart + MAX_LINE_LENGTH);
    if (lastBreak < lineStart) return true;
    lineStart = lastBreak + 1;
  }
  return false;
}

function splitRows(text: string, delimiter: string, maxRowCount: number) {
  // papaparse sees a quote only directly after the delimiter, so spaces there are dropped first.
  const unpaddedText = text.includes(`${delimiter} `)
    ? text.replace(
        new RegExp(`(^|[${delimiter}]) *((?:"[^"]*")+)`, 'gm'),
        '$1$2',
      )
    : text;
  // Without `newline`, papaparse guesses it with a regular expression that is quadratic on Hermes.
  return Papa.parse<string[]>(unpaddedText, {
    delimiter,
    newline: '\n',
    preview: maxRowCount,
    fastMode: false,
  });
}

/** Tries each delimiter on the first rows, and keeps the row with the most known column names. */
function locateHeader(text: string) {
  let best = { delimiter: ',', rowIndex: 0, score: 0 };
  for (const delimiter of DELIMITERS) {
    const { data } = splitRows(
      text.slice(0, MAX_LINE_LENGTH),
      delimiter,
      HEADER_SEARCH_ROW_COUNT,
    );
    for (const [rowIndex, cells] of data.entries()) {
      const score = scoreHeaderRow(cells.slice(0, MAX_COLUMN_COUNT));
      if (score > best.score) best = { delimiter, rowIndex, score };
    }
  }
  if (best.score === 0) throw new InputError(CSV_MESSAGES.noDateColumn);
  return best;
}

function numberRows(data: readonly string[][]): CsvRow[] {
  let nextLineNumber = 1;
  return data.map((cells) => {
    const lineNumber = nextLineNumber;
    nextLineNumber += cells.join('').split('\n').length;
    return { lineNumber, cells };
  });
}

/** Throws InputError for a file that is not a table within the limits. */
export function readCsvTable(bytes: Uint8Array): CsvTable {
  const text = decodeText(bytes).replace(/\r\n?/g, '\n');
  if (text.trim() === '') throw new InputError(CSV_MESSAGES.empty);
  if (hasOverlongLine(text)) throw new InputError(CSV_MESSAGES.lineTooLong);

  const { delimiter, rowIndex } = locateHeader(text);
  const rowLimit = rowIndex + 1 + MAX_ROW_COUNT;
  const { data, errors } = splitRows(text.trimEnd(), delimiter, rowLimit + 1);
  if (data.length > rowLimit) throw new InputError(CSV_MESSAGES.tooManyRows);

  const rows = numberRows(data);
  if (errors[0]) {
    // An unbalanced quote swallows the rows after it, so nothing past it can be trusted.
    throw new InputError(
      `A quotation mark on line ${rows[errors[0].row ?? 0]?.lineNumber} is not closed properly. Fix or remove it, then try again.`,
    );
  }
  return {
    preamble: data.slice(0, rowIndex).flat().join(' '),
    header: data[rowIndex]?.slice(0, MAX_COLUMN_COUNT) ?? [],
    rows: rows
      .slice(rowIndex + 1)
      .filter(({ cells }) => cells.some((cell) => cell.trim() !== '')),
  };
}
