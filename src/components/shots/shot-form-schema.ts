import * as v from 'valibot';

import { doseTextSchema } from '@/domain/dose/dose-rules';
import { getStoredEntryTime } from '@/domain/logbook/entries';
import type { Shot } from '@/domain/logbook/logbook';
import { medNameSchema, noteSchema } from '@/domain/logbook/text-rules';
import type { Clock } from '@/domain/ports/device';
import { SITE_IDS } from '@/domain/sites/sites';
import { createEntryTimeSchema } from '@/domain/time/time-rules';

export function createShotFormSchema(
  clock: Clock,
  editedShot: Shot | undefined,
) {
  const isSiteOptional = editedShot?.siteId === null;
  return v.object({
    medName: medNameSchema,
    doseMcg: doseTextSchema,
    time: createEntryTimeSchema(
      clock,
      editedShot && getStoredEntryTime(editedShot),
    ),
    siteId: v.pipe(
      v.nullable(v.picklist(SITE_IDS)),
      v.check(
        (siteId) => siteId !== null || isSiteOptional,
        'Choose the site on the body map.',
      ),
    ),
    note: noteSchema,
  });
}

type ShotFormSchema = ReturnType<typeof createShotFormSchema>;
export type ShotFormInput = v.InferInput<ShotFormSchema>;
export type ShotFormOutput = v.InferOutput<ShotFormSchema>;
