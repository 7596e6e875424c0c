import * as v from 'valibot';

import { createTextSchema, MAX_NOTE_LENGTH } from '@/domain/logbook/text-rules';

import {
  getEffectKey,
  SEVERITIES,
  STANDARD_EFFECT_TYPES,
} from './side-effects';

/** A standard effect in any letter case becomes its standard type; other text stays as typed. */
export const effectTypeSchema = v.pipe(
  createTextSchema(MAX_NOTE_LENGTH),
  v.nonEmpty('Name the side effect.'),
  v.transform((type) =>
    STANDARD_EFFECT_TYPES.includes(getEffectKey(type))
      ? getEffectKey(type)
      : type,
  ),
);

export const sideEffectSchema = v.object({
  type: effectTypeSchema,
  severity: v.picklist(SEVERITIES),
});
