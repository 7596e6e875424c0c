import * as fc from 'fast-check';
import * as v from 'valibot';

import { effectTypeSchema } from '@/domain/check-in/effect-rules';
import {
  mergeEffects,
  MOODS,
  SEVERITIES,
  STANDARD_EFFECT_TYPES,
} from '@/domain/check-in/side-effects';
import { applyChangeSet } from '@/domain/logbook/change-set';
import { medNameSchema, noteSchema } from '@/domain/logbook/text-rules';
import { SITE_IDS } from '@/domain/sites/sites';
import { toRecordedDateTime } from '@/domain/time/entry-time';
import { toLocalDate } from '@/domain/time/local-date';
import { WEEKDAYS } from '@/domain/time/weekday';
import { WEIGHT_UNITS } from '@/domain/weight/weight-units';

import { buildLogbook, buildPen, createTestId } from './builders';

const SPECIAL_FRAGMENTS = [
  '"',
  "'",
  ',',
  ', ',
  ';',
  '|',
  '\n',
  '\t',
  '=',
  '+',
  '-',
  '@',
  '<b>',
  '\\',
  '%',
  '?',
  ' ',
  '😀',
  'שלום',
  'n/a',
  '5 mg',
  '(mild)',
  'none',
];

/** Awkward text, as it is stored after a form has applied `schema`. */
function createTextArbitrary(schema: v.GenericSchema<string>) {
  return fc
    .string({
      unit: fc.oneof(
        fc.constantFrom(...SPECIAL_FRAGMENTS),
        fc.string({ unit: 'grapheme', maxLength: 2 }),
      ),
      maxLength: 6,
    })
    .filter((text) => v.safeParse(schema, text).success)
    .map((text) => v.parse(schema, text));
}

/** Whole seconds from 2020 to 2026. */
const instantArbitrary = fc
  .integer({ min: 1_577_836_800, max: 1_798_000_000 })
  .map((seconds) => seconds * 1000);

const entryTimeArbitrary = fc
  .tuple(instantArbitrary, fc.constantFrom(-720, -300, 0, 345, 840))
  .map(([instant, utcOffsetMinutes]) => ({
    instant,
    zone: {
      utcOffsetMinutes,
      localDate: toRecordedDateTime(instant, utcOffsetMinutes).slice(0, 10),
    },
  }));

const noteArbitrary = createTextArbitrary(noteSchema);

export const localDateArbitrary = instantArbitrary.map(toLocalDate);

export const dosageArbitrary = fc.record({
  medName: createTextArbitrary(medNameSchema),
  doseMcg: fc.integer({ min: 1, max: 400 }).map((steps) => 50 * steps),
});

export const slotArbitrary = fc.record({
  shotWeekday: fc.constantFrom(...WEEKDAYS),
  shotTime: fc.constantFrom('00:00', '02:30', '09:00', '23:59'),
});

export const shotArbitrary = fc
  .tuple(
    entryTimeArbitrary,
    dosageArbitrary,
    fc.constantFrom(null, ...SITE_IDS),
    noteArbitrary,
  )
  .map(([{ instant, zone }, dosage, siteId, note]) => ({
    id: createTestId(),
    takenAt: instant,
    ...zone,
    ...dosage,
    siteId,
    penId: null,
    note,
    createdAt: instant,
  }));

export const weightArbitrary = fc
  .tuple(
    entryTimeArbitrary,
    fc.double({ min: 20, max: 400, noNaN: true }),
    noteArbitrary,
  )
  .map(([{ instant, zone }, kg, note]) => ({
    id: createTestId(),
    measuredAt: instant,
    ...zone,
    kg,
    source: 'manual' as const,
    healthUuid: null,
    note,
  }));

const effectArbitrary = fc
  .tuple(
    fc.oneof(
      fc.constantFrom(...STANDARD_EFFECT_TYPES),
      createTextArbitrary(effectTypeSchema),
    ),
    fc.constantFrom(...SEVERITIES),
  )
  .map(([type, severity]) => ({ type, severity }));

export const checkInArbitrary = fc
  .tuple(
    localDateArbitrary,
    fc.array(effectArbitrary, { maxLength: 3 }),
    fc.constantFrom(null, ...MOODS),
    noteArbitrary,
  )
  .map(([localDate, effects, mood, note]) => ({
    id: createTestId(),
    localDate,
    effects: mergeEffects(effects),
    mood,
    note,
  }));

export const logbookArbitrary = fc
  .record({
    shots: fc.array(shotArbitrary),
    weights: fc.array(weightArbitrary),
    checkIns: fc.uniqueArray(checkInArbitrary, {
      selector: ({ localDate }) => localDate,
    }),
    pens: fc.array(dosageArbitrary.map(buildPen), { maxLength: 2 }),
    slot: slotArbitrary,
    weightUnit: fc.constantFrom(...WEIGHT_UNITS),
    paused: fc.boolean(),
  })
  .map(({ shots, weights, checkIns, pens, slot, ...settings }) =>
    applyChangeSet(buildLogbook(), {
      settings: { ...slot, ...settings },
      pens: { put: pens },
      shots: {
        put: shots.map((shot, index) => ({
          ...shot,
          penId: pens[index]?.id ?? null,
        })),
      },
      weights: { put: weights },
      checkIns: { put: checkIns },
    }),
  );
