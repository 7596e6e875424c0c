import { useLocalSearchParams } from 'expo-router';
import { useController } from 'react-hook-form';

import { DateTimeField } from '@/components/shared/forms/date-time-field';
import { FormScreen } from '@/components/shared/forms/form-screen';
import { NoteField } from '@/components/shared/forms/note-field';
import { useActions } from '@/components/shared/use-actions';
import { mergeEffects } from '@/domain/check-in/side-effects';
import { isLocalDate } from '@/domain/time/local-date';
import { saveCheckIn } from '@/state/actions/check-in-actions';
import { deleteEntry } from '@/state/actions/entry-actions';
import { useToday } from '@/state/views/logbook-views';

import { EffectsField } from './effects-field';
import { MoodField } from './mood-field';
import { useCheckInForm, type CheckInValues } from './use-check-in-form';

export function CheckInScreen() {
  const { date = '' } = useLocalSearchParams<{ date?: string }>();
  const today = useToday();
  const { saveWithUndo } = useActions();
  const { form, editedCheckIn, changeDate } = useCheckInForm(
    isLocalDate(date) ? date : today,
  );
  const { control } = form;
  const { field: dateField, fieldState: dateState } = useController({
    control,
    name: 'localDate',
  });

  function handleSave({ effects, other, ...values }: CheckInValues) {
    return saveWithUndo(
      saveCheckIn({
        ...values,
        effects: mergeEffects(other ? [...effects, other] : effects),
      }),
      'Check-in saved',
    );
  }

  return (
    <FormScreen
      title="Check-in"
      form={form}
      onSave={handleSave}
      onDelete={
        editedCheckIn &&
        (() => saveWithUndo(deleteEntry(editedCheckIn), 'Check-in deleted'))
      }
    >
      <DateTimeField
        label="Day"
        mode="date"
        value={dateField.value}
        onChange={changeDate}
        error={dateState.error?.message}
      />
      <EffectsField control={control} />
      <MoodField control={control} />
      <NoteField key={editedCheckIn?.id} control={control} name="note" />
    </FormScreen>
  );
}
