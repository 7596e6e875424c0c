import { valibotResolver } from '@hookform/resolvers/valibot';
import { useEffect } from 'react';
import { useForm, useWatch } from 'react-hook-form';

import { useServices } from '@/components/shared/use-services';
import { toDosageInput } from '@/domain/dose/dose-format';
import { findDosageFor } from '@/domain/dose/regimens';
import type { Shot } from '@/domain/logbook/logbook';
import { splitDateTime } from '@/domain/time/wall-clock';
import { useTable, useToday } from '@/state/views/logbook-views';

import {
  createShotFormSchema,
  type ShotFormInput,
  type ShotFormOutput,
} from './shot-form-schema';

/** A new shot is pre-filled from the regimen of its date, until the user types over the dose. */
export function useShotForm(editedShot: Shot | undefined) {
  const { clock } = useServices();
  const regimens = useTable('regimens');
  const today = useToday();
  const form = useForm<ShotFormInput, unknown, ShotFormOutput>({
    resolver: valibotResolver(createShotFormSchema(clock, editedShot)),
    defaultValues: {
      ...toDosageInput(editedShot ?? findDosageFor(regimens, today)),
      time: null,
      siteId: editedShot?.siteId ?? null,
      note: editedShot?.note ?? '',
    },
  });

  const { control, getFieldState, resetField } = form;
  const pickedTime = useWatch({ control, name: 'time' });
  useEffect(() => {
    if (editedShot || pickedTime === null) return;
    const prefill = toDosageInput(
      findDosageFor(regimens, splitDateTime(pickedTime).date),
    );
    form.setValue('medName', prefill.medName);
    if (!getFieldState('doseMcg').isDirty)
      resetField('doseMcg', { defaultValue: prefill.doseMcg });
  }, [editedShot, pickedTime, regimens, form, getFieldState, resetField]);

  return form;
}
