import {
  MOOD_LABELS,
  MOODS,
  SEVERITIES,
  SEVERITY_LABELS,
} from '@/domain/check-in/side-effects';
import type { Mood, Severity, SideEffect } from '@/domain/logbook/logbook';
import { parseDecimal } from '@/domain/shared/decimal';
import { equalsIgnoringCase } from '@/domain/shared/text';

import { CellError, quoteCell } from './cell-text';

export const NO_EFFECTS_PATTERN =
  /^(none|no|n|false|nil|nothing|nothing today|no side effects|0)\.?$/i;
const PRESENT_PATTERN = /^(yes|y|x|true|)$/i;

const LIST_SEPARATOR_PATTERN = /[;,|\n"]/;
const LIST_ITEM_PATTERN = /(?:"[^"]*"|[^;,|\n])+/g;
const TRAILING_SEVERITY_PATTERN =
  /(?: ?\(|: ?| [-–] | )(mild|moderate|severe|\d+(?:\/\d+)?)\)?$/i;
const LEADING_SEVERITY_PATTERN = /^(mild|moderate|severe) /i;

/** Null for a blank cell, undefined for a value that is not one of Sennight's mood words. */
export function findMood(cell: string): Mood | null | undefined {
  return cell === ''
    ? null
    : MOODS.find((mood) => equalsIgnoringCase(MOOD_LABELS[mood], cell));
}

/** `basis` tells the preview how the severity came about. A severity of 0 means absent. */
export type ParsedSeverity = Readonly<{
  severity: Severity | 0;
  basis: 'word' | 'number' | 'missing';
}>;

/** Numbers run to 10, unless the cell ("2/5") or `headingUnit` ("1 3") gives another top. Throws CellError. */
export function parseSeverity(cell: string, headingUnit = ''): ParsedSeverity {
  if (NO_EFFECTS_PATTERN.test(cell)) return { severity: 0, basis: 'word' };
  if (PRESENT_PATTERN.test(cell)) return { severity: 1, basis: 'missing' };
  const namedSeverity = SEVERITIES.find((severity) =>
    equalsIgnoringCase(SEVERITY_LABELS[severity], cell),
  );
  if (namedSeverity) return { severity: namedSeverity, basis: 'word' };

  const [valueText = '', maximumText = /\d+$/.exec(headingUnit)?.[0] ?? '10'] =
    cell.split('/');
  const fraction = parseDecimal(valueText) / parseDecimal(maximumText);
  if (Number.isNaN(fraction) || fraction > 1) {
    throw new CellError(
      `${quoteCell(cell)} is not a severity. Use mild, moderate, severe or 0 to 10.`,
    );
  }
  if (fraction === 0) return { severity: 0, basis: 'number' };
  if (fraction > 0.7) return { severity: 3, basis: 'number' };
  return { severity: fraction > 1 / 3 ? 2 : 1, basis: 'number' };
}

/** Splits "nausea (mild); severe headache, fatigue". A name in quotes may contain separators. */
export function splitEffectList(
  cell: string,
): Readonly<{ name: string; severityText: string }>[] {
  const items = (cell.match(LIST_ITEM_PATTERN) ?? [])
    .map((item) => item.trim())
    .filter((item) => item !== '');
  return items.map((item) => {
    const pattern = TRAILING_SEVERITY_PATTERN.test(item)
      ? TRAILING_SEVERITY_PATTERN
      : LEADING_SEVERITY_PATTERN;
    const name = item.replace(pattern, '');
    const isQuoted = name.startsWith('"') && name.endsWith('"');
    return {
      name: isQuoted ? name.slice(1, -1).replaceAll('""', '"') : name,
      severityText: pattern.exec(item)?.[1] ?? '',
    };
  });
}

/** The inverse of `splitEffectList`. */
export function formatEffectList(effects: readonly SideEffect[]): string {
  const items = effects.map(({ type, severity }) => {
    const name = LIST_SEPARATOR_PATTERN.test(type)
      ? `"${type.replaceAll('"', '""')}"`
      : type;
    return `${name} (${SEVERITY_LABELS[severity].toLowerCase()})`;
  });
  return items.join('; ') || 'None';
}
