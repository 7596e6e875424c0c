import * as v from 'valibot';

import { sideEffectSchema } from '@/domain/check-in/effect-rules';
import { MOODS } from '@/domain/check-in/side-effects';
import { doseMcgSchema } from '@/domain/dose/dose-rules';
import {
  createTextSchema,
  MAX_NAME_LENGTH,
  medNameSchema,
  noteSchema,
} from '@/domain/logbook/text-rules';
import { MAX_QUESTIONS_LENGTH } from '@/domain/report/report-content';
import { SITE_IDS } from '@/domain/sites/sites';
import {
  initialDosesUsedSchema,
  penLabelSchema,
  totalDosesSchema,
} from '@/domain/supplies/pen-rules';
import { MAX_UTC_OFFSET_MINUTES } from '@/domain/time/entry-time';
import { localDateSchema, localDateTimeSchema } from '@/domain/time/time-rules';
import { WEEKDAYS } from '@/domain/time/weekday';
import { isValidWeightKg } from '@/domain/weight/weight-rules';
import { WEIGHT_UNITS } from '@/domain/weight/weight-units';

const idSchema = v.pipe(v.string(), v.regex(/^[ -~]{1,128}$/));

const instantSchema = v.pipe(
  v.number(),
  v.integer(),
  v.minValue(Date.UTC(1899, 11, 30)),
  v.maxValue(Date.UTC(2200, 0, 2)),
);

const zoneFields = {
  utcOffsetMinutes: v.pipe(
    v.number(),
    v.integer(),
    v.minValue(-MAX_UTC_OFFSET_MINUTES),
    v.maxValue(MAX_UTC_OFFSET_MINUTES),
  ),
  localDate: localDateSchema,
};

const dosageFields = { medName: medNameSchema, doseMcg: doseMcgSchema };

const settingsSchema = v.object({
  medName: medNameSchema,
  shotWeekday: v.picklist(WEEKDAYS),
  shotTime: v.pipe(v.string(), v.isoTime()),
  dueAfter: v.nullable(localDateTimeSchema),
  movedTo: v.nullable(localDateTimeSchema),
  movedAfterShotId: v.nullable(idSchema),
  paused: v.boolean(),
  weightUnit: v.picklist(WEIGHT_UNITS),
  healthSync: v.boolean(),
  disclaimerAcceptedAt: instantSchema,
  enabledSiteIds: v.pipe(
    v.array(v.picklist(SITE_IDS)),
    v.nonEmpty(),
    v.maxLength(SITE_IDS.length),
  ),
  reportName: createTextSchema(MAX_NAME_LENGTH),
  reportBirthDate: v.nullable(localDateSchema),
  reportQuestions: createTextSchema(MAX_QUESTIONS_LENGTH),
  lastReportOn: v.nullable(localDateSchema),
});

/** The plaintext of a version 1 transfer file, as docs/transfer-format.md describes it. */
export const payloadSchema = v.object({
  exportedAt: instantSchema,
  settings: settingsSchema,
  regimens: v.array(
    v.object({
      id: idSchema,
      ...dosageFields,
      startedOn: localDateSchema,
      endedOn: v.nullable(localDateSchema),
    }),
  ),
  pens: v.array(
    v.object({
      id: idSchema,
      label: penLabelSchema,
      ...dosageFields,
      totalDoses: totalDosesSchema,
      initialDosesUsed: initialDosesUsedSchema,
      finishedManually: v.boolean(),
      openedOn: localDateSchema,
      useBy: v.nullable(localDateSchema),
    }),
  ),
  shots: v.array(
    v.object({
      id: idSchema,
      takenAt: instantSchema,
      ...zoneFields,
      ...dosageFields,
      siteId: v.nullable(v.picklist(SITE_IDS)),
      penId: v.nullable(idSchema),
      note: noteSchema,
      createdAt: instantSchema,
    }),
  ),
  checkIns: v.array(
    v.object({
      id: idSchema,
      localDate: localDateSchema,
      effects: v.array(sideEffectSchema),
      mood: v.nullable(v.picklist(MOODS)),
      note: noteSchema,
    }),
  ),
  weights: v.array(
    v.object({
      id: idSchema,
      measuredAt: instantSchema,
      ...zoneFields,
      kg: v.pipe(v.number(), v.check(isValidWeightKg)),
      source: v.picklist(['manual', 'health']),
      healthUuid: v.nullable(idSchema),
      note: noteSchema,
    }),
  ),
  deletedHealthSamples: v.array(
    v.object({ healthUuid: idSchema, measuredAt: instantSchema }),
  ),
});

export type TransferPayload = v.InferOutput<typeof payloadSchema>;
