import { invertNameTable, normalizeValue, toWords } from './cell-text';
import {
  NAMES_BY_EFFECT_TYPE,
  NAMES_BY_ROLE,
  OTHER_SYMPTOM_NAMES,
  type ColumnRole,
} from './column-names';

const ROLE_BY_NAME = invertNameTable(NAMES_BY_ROLE);
const EFFECT_TYPE_BY_NAME = invertNameTable(NAMES_BY_EFFECT_TYPE);
const OTHER_SYMPTOMS = new Set(OTHER_SYMPTOM_NAMES.split(', '));

const MAX_HEADING_LENGTH = 100;
const BRACKETED_UNIT_PATTERN = /[([]([^()[\]]*)[)\]]/;
const TRAILING_UNIT_PATTERN =
  /^(.+?) ?(?:in )?(kgs?|lbs?|pounds|st|stones?|mg|mcg|ml|iu|clicks)$/;

export type Heading = Readonly<{
  index: number;
  /** As written in the file. */
  text: string;
  /** `text` without its unit. */
  label: string;
  /** `label` as words, for lookup. */
  name: string;
  /** As words, or empty. */
  unit: string;
}>;

export function parseHeading(cell: string, index: number): Heading {
  const text = normalizeValue(cell).slice(0, MAX_HEADING_LENGTH);
  const label = text.replace(BRACKETED_UNIT_PATTERN, '').trim();
  const name = toWords(label);
  const bracketedUnit = toWords(
    BRACKETED_UNIT_PATTERN.exec(text)?.[1] ?? '',
  ).replace(/^in /, '');
  const [, stem = '', trailingUnit = ''] =
    TRAILING_UNIT_PATTERN.exec(name) ?? [];
  return !ROLE_BY_NAME.has(name) && ROLE_BY_NAME.has(stem)
    ? { index, text, label, name: stem, unit: trailingUnit }
    : { index, text, label, name, unit: bracketedUnit };
}

export function findRole({ name }: Heading): ColumnRole | undefined {
  return ROLE_BY_NAME.get(name)?.key;
}

/** The headings that answer to `role`, best first. */
export function listCandidates(
  headings: readonly Heading[],
  role: ColumnRole,
): Heading[] {
  const getRank = ({ name }: Heading) => ROLE_BY_NAME.get(name)?.rank ?? 0;
  return headings
    .filter((heading) => findRole(heading) === role)
    .sort((first, second) => getRank(first) - getRank(second));
}

export function findStandardEffectType(text: string): string | undefined {
  return EFFECT_TYPE_BY_NAME.get(toWords(text))?.key;
}

export function isKnownSymptom({ name }: Heading): boolean {
  return EFFECT_TYPE_BY_NAME.has(name) || OTHER_SYMPTOMS.has(name);
}

/** How many of `cells` are known column names, or 0 if none of them can hold the date. */
export function scoreHeaderRow(cells: readonly string[]): number {
  const headings = cells.map(parseHeading);
  const hasDate = headings
    .map(findRole)
    .some((role) => role === 'date' || role === 'time');
  return hasDate
    ? headings.filter((heading) => findRole(heading) || isKnownSymptom(heading))
        .length
    : 0;
}
