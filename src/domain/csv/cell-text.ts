import * as v from 'valibot';

import { truncateText } from '@/domain/shared/text';

/** A value that cannot be read. `message` tells the user why its line is skipped. */
export class CellError extends Error {}

/** Spreadsheets run a cell that starts with one of these as a formula, unless an apostrophe leads. */
export const FORMULA_PATTERN = /^'*[=+\-@\t\r]/;

/** Reverses the apostrophe that export puts before a would-be formula. */
export function unescapeFormula(text: string): string {
  return text.startsWith("'") && FORMULA_PATTERN.test(text)
    ? text.slice(1)
    : text;
}

/** For values, never for notes: folds full-width forms, and blanks placeholders such as "n/a". */
export function normalizeValue(text: string): string {
  const value = text.normalize('NFKC').replaceAll('\0', '').trim();
  return /^([-–—]+|n\/a)$/i.test(value) ? '' : value;
}

/** Lower-case words without accents or punctuation: "Injection-Site:" becomes "injection site". */
export function toWords(text: string): string {
  return text
    .normalize('NFKD')
    .replace(/[\u0300-\u036f]/g, '')
    .toLowerCase()
    .replace(/[^a-z0-9\u00c0-\u1fff\u3040-\ud7ff]+/g, ' ')
    .trim();
}

/** Maps each name in a table of comma-separated names to its key. */
export function invertNameTable<Key extends string>(
  namesByKey: Readonly<Record<Key, string>>,
) {
  const entries = Object.entries<string>(namesByKey).flatMap(([key, names]) =>
    names
      .split(', ')
      .map((name, rank) => [name, { key: key as Key, rank }] as const),
  );
  return new Map(entries);
}

export function quoteCell(cell: string): string {
  return `“${truncateText(cell, 40)}”`;
}

/** Applies one of the forms' schemas to `input`, and reports a failure against `cell`. */
export function validateCell<Schema extends v.GenericSchema>(
  schema: Schema,
  input: v.InferInput<Schema>,
  cell: string,
): v.InferOutput<Schema> {
  const result = v.safeParse(schema, input, { abortEarly: true });
  if (!result.success)
    throw new CellError(`${quoteCell(cell)}: ${result.issues[0].message}`);
  return result.output;
}
