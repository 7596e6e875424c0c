import { valibotResolver } from '@hookform/resolvers/valibot';
import { useState } from 'react';
import { useForm, type Control } from 'react-hook-form';
import * as v from 'valibot';

import { askToDiscard } from '@/components/shared/forms/use-discard-guard';
import { useServices } from '@/components/shared/use-services';
import { sideEffectSchema } from '@/domain/check-in/effect-rules';
import { MOODS } from '@/domain/check-in/side-effects';
import { noteSchema } from '@/domain/logbook/text-rules';
import type { LocalDate } from '@/domain/time/local-date';
import { createPastDateSchema } from '@/domain/time/time-rules';
import { useTable } from '@/state/views/logbook-views';

const contentSchemas = {
  effects: v.array(sideEffectSchema),
  other: v.nullable(sideEffectSchema),
  mood: v.nullable(v.picklist(MOODS)),
  note: noteSchema,
};

export type CheckInValues = v.InferOutput<
  v.ObjectSchema<typeof contentSchemas, undefined>
> & { localDate: LocalDate };

export type CheckInFieldProps = Readonly<{ control: Control<CheckInValues> }>;

/** The date is fixed when the form opens, so a check-in begun before midnight stays on its day. */
export function useCheckInForm(initialDate: LocalDate) {
  const { clock } = useServices();
  const checkIns = useTable('checkIns');
  const findCheckIn = (date: LocalDate) =>
    checkIns.findLast(({ localDate }) => localDate === date);
  const [editedCheckIn, setEditedCheckIn] = useState(() =>
    findCheckIn(initialDate),
  );

  function buildValues(localDate: LocalDate): CheckInValues {
    const {
      effects = [],
      mood = null,
      note = '',
    } = findCheckIn(localDate) ?? {};
    return { localDate, effects: [...effects], other: null, mood, note };
  }

  const [defaultValues] = useState(() => buildValues(initialDate));
  const form = useForm<CheckInValues>({
    // After travel west, a stored check-in can be dated after today and must stay editable.
    resolver: valibotResolver(
      v.object({
        ...contentSchemas,
        localDate: editedCheckIn ? v.string() : createPastDateSchema(clock),
      }),
    ),
    defaultValues,
  });
  const { isDirty } = form.formState;

  /** New input moves to a day without a check-in. Otherwise the form loads the chosen day. */
  async function changeDate(localDate: LocalDate): Promise<void> {
    if (localDate === form.getValues('localDate')) return;
    const targetCheckIn = findCheckIn(localDate);
    if (!editedCheckIn && !targetCheckIn) {
      form.resetField('localDate', { defaultValue: localDate });
    } else if (!isDirty || (await askToDiscard())) {
      setEditedCheckIn(targetCheckIn);
      form.reset(buildValues(localDate));
    }
  }

  return { form, editedCheckIn, changeDate };
}
