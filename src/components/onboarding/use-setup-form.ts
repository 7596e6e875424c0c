import { valibotResolver } from '@hookform/resolvers/valibot';
import { useForm, type Control } from 'react-hook-form';
import * as v from 'valibot';

import { useServices } from '@/components/shared/use-services';
import { doseTextSchema } from '@/domain/dose/dose-rules';
import { DEFAULT_SETTINGS } from '@/domain/logbook/settings';
import { medNameSchema } from '@/domain/logbook/text-rules';
import type { Clock } from '@/domain/ports/device';
import { SITE_IDS } from '@/domain/sites/sites';
import { createEntryTimeSchema } from '@/domain/time/time-rules';
import { getWeekday, WEEKDAYS } from '@/domain/time/weekday';
import {
  optionalWeightInputSchema,
  toWeightInput,
} from '@/domain/weight/weight-rules';
import { useToday } from '@/state/views/logbook-views';

function createSetupSchema(clock: Clock) {
  return v.object({
    dosage: v.object({ medName: medNameSchema, doseMcg: doseTextSchema }),
    slot: v.object({ shotWeekday: v.picklist(WEEKDAYS), shotTime: v.string() }),
    startWeight: optionalWeightInputSchema,
    hasLastShot: v.boolean(),
    lastShotTime: createEntryTimeSchema(clock),
    lastShotSiteId: v.nullable(v.picklist(SITE_IDS)),
  });
}

type SetupSchema = ReturnType<typeof createSetupSchema>;
export type SetupInput = v.InferInput<SetupSchema>;
export type SetupOutput = v.InferOutput<SetupSchema>;
export type SetupStepProps = Readonly<{
  control: Control<SetupInput, unknown, SetupOutput>;
}>;

export function useSetupForm() {
  const { clock, locale } = useServices();
  const today = useToday();
  return useForm<SetupInput, unknown, SetupOutput>({
    resolver: valibotResolver(createSetupSchema(clock)),
    defaultValues: {
      dosage: { medName: '', doseMcg: '' },
      slot: {
        shotWeekday: getWeekday(today),
        shotTime: DEFAULT_SETTINGS.shotTime,
      },
      startWeight: toWeightInput(locale.regionCode === 'US' ? 'lb' : 'kg'),
      hasLastShot: false,
      lastShotTime: null,
      lastShotSiteId: null,
    },
  });
}
