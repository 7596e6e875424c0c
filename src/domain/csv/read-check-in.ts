import { effectTypeSchema } from '@/domain/check-in/effect-rules';
import type { CheckIn, SideEffect } from '@/domain/logbook/logbook';

import { CellError, quoteCell, validateCell } from './cell-text';
import { findStandardEffectType } from './csv-header';
import { getValue } from './csv-layout';
import {
  findMood,
  NO_EFFECTS_PATTERN,
  parseSeverity,
  splitEffectList,
  type ParsedSeverity,
} from './parse-effects';
import type { RowReader } from './row-reader';

type Mention = ParsedSeverity & Readonly<{ name: string }>;

function listColumnMentions({ row, layout }: RowReader): Mention[] {
  return layout.symptomColumns
    .filter((column) => getValue(row, column) !== '')
    .map((column) => ({
      name: column.label,
      ...parseSeverity(getValue(row, column), column.unit),
    }));
}

function listCellMentions({
  layout,
  readValue,
  readText,
}: RowReader): Mention[] {
  const cell = readValue('effects');
  if (cell === '' || NO_EFFECTS_PATTERN.test(cell)) return [];
  if (/^(yes|y|x|true|[\d.,]+)$/i.test(cell))
    throw new CellError(`${quoteCell(cell)} does not name a side effect.`);
  return splitEffectList(readText('effects')).map(({ name, severityText }) => ({
    name,
    ...parseSeverity(
      severityText || readValue('severity'),
      layout.columns.severity?.unit,
    ),
  }));
}

/** Null when the row says nothing about side effects, mood or the day. Throws CellError. */
export function readCheckIn(
  reader: RowReader,
): Omit<CheckIn, 'id' | 'note'> | null {
  const { layout, remarks, readValue } = reader;
  const mentions = [...listColumnMentions(reader), ...listCellMentions(reader)];
  const mood = findMood(readValue('mood')) ?? null;
  if (
    mentions.length === 0 &&
    mood === null &&
    readValue('effects') === '' &&
    readValue('dayNote') === ''
  )
    return null;

  const { localDate } = reader.readTime('');
  const effects: SideEffect[] = [];
  for (const { name, severity, basis } of mentions) {
    if (severity === 0) continue;
    const type =
      (layout.isOwnExport ? undefined : findStandardEffectType(name)) ?? name;
    effects.push({
      type: validateCell(effectTypeSchema, type, name),
      severity,
    });
    if (basis === 'number') remarks.add('numericSeverity');
    if (basis === 'missing') remarks.add('missingSeverity');
  }
  return { localDate, effects, mood };
}
