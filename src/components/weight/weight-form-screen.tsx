import { valibotResolver } from '@hookform/resolvers/valibot';
import { useForm } from 'react-hook-form';
import * as v from 'valibot';

import { EntryTimeField } from '@/components/shared/forms/entry-time-field';
import { FormScreen } from '@/components/shared/forms/form-screen';
import { NoteField } from '@/components/shared/forms/note-field';
import { WeightField } from '@/components/shared/forms/weight-field';
import { useActions } from '@/components/shared/use-actions';
import { useRowId } from '@/components/shared/use-row-id';
import { useServices } from '@/components/shared/use-services';
import { getStoredEntryTime } from '@/domain/logbook/entries';
import type { WeightEntry } from '@/domain/logbook/logbook';
import { noteSchema } from '@/domain/logbook/text-rules';
import { createEntryTimeSchema } from '@/domain/time/time-rules';
import { toWeightInput, weightInputSchema } from '@/domain/weight/weight-rules';
import { deleteEntry } from '@/state/actions/entry-actions';
import { saveWeight } from '@/state/actions/weight-actions';
import { useSetting } from '@/state/views/logbook-views';
import { Text } from '@/ui/text';

/** Adds a weight, or edits `entry`. */
export function WeightFormScreen({ entry }: Readonly<{ entry?: WeightEntry }>) {
  const { clock, health } = useServices();
  const { saveWithUndo } = useActions();
  const id = useRowId(entry);
  const unit = useSetting('weightUnit');
  const originalTime = entry && getStoredEntryTime(entry);
  const form = useForm({
    resolver: valibotResolver(
      v.object({
        weight: weightInputSchema,
        time: createEntryTimeSchema(clock, originalTime),
        note: noteSchema,
      }),
    ),
    defaultValues: {
      weight: toWeightInput(unit, entry?.kg),
      time: null,
      note: entry?.note ?? '',
    },
  });
  const { control } = form;

  return (
    <FormScreen
      title={entry ? 'Edit weight' : 'Add weight'}
      form={form}
      onSave={({ weight, time: { instant, ...zone }, note }) => {
        // The field shows a rounded value, which must not replace an untouched one.
        const kg =
          entry && !form.getFieldState('weight').isDirty ? entry.kg : weight;
        return saveWithUndo(
          saveWeight({ id, measuredAt: instant, ...zone, kg, note }),
          'Weight saved',
        );
      }}
      onDelete={
        entry && (() => saveWithUndo(deleteEntry(entry), 'Weight deleted'))
      }
    >
      <WeightField control={control} name="weight" autoFocus={!entry} />
      <EntryTimeField control={control} name="time" original={originalTime} />
      <NoteField control={control} name="note" />
      {entry?.source === 'health' && (
        <Text variant="caption" color="softText">
          {`This came from your phone's health store. Changing or deleting it here does not change ${health.name}.`}
        </Text>
      )}
    </FormScreen>
  );
}
