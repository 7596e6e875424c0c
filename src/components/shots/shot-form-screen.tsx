import { useWatch } from 'react-hook-form';

import { SitePicker } from '@/components/shared/body-map/site-picker';
import { DoseField } from '@/components/shared/forms/dose-field';
import { EntryTimeField } from '@/components/shared/forms/entry-time-field';
import { FormScreen } from '@/components/shared/forms/form-screen';
import { MedicineField } from '@/components/shared/forms/medicine-field';
import { NoteField } from '@/components/shared/forms/note-field';
import { useActions } from '@/components/shared/use-actions';
import { useRowId } from '@/components/shared/use-row-id';
import { getStoredEntryTime } from '@/domain/logbook/entries';
import type { Shot } from '@/domain/logbook/logbook';
import { deleteEntry } from '@/state/actions/entry-actions';
import { FieldRow } from '@/ui/field-row';

import { PenChoice, usePenChoice } from './pen-choice';
import type { ShotFormOutput } from './shot-form-schema';
import { useSaveShot } from './use-save-shot';
import { useShotForm } from './use-shot-form';

/** Logs a new shot, or edits `shot`. */
export function ShotFormScreen({ shot }: Readonly<{ shot?: Shot }>) {
  const id = useRowId(shot);
  const form = useShotForm(shot);
  const { control } = form;
  const medName = useWatch({ control, name: 'medName' });
  const penChoice = usePenChoice(control, shot);
  const saveDraft = useSaveShot(shot);
  const { saveWithUndo } = useActions();

  function handleSave({
    time: { instant, ...zone },
    ...values
  }: ShotFormOutput) {
    return saveDraft({
      id,
      takenAt: instant,
      ...zone,
      ...values,
      penId: penChoice.penId,
    });
  }

  return (
    <FormScreen
      title={shot ? 'Edit shot' : 'Log shot'}
      form={form}
      onSave={handleSave}
      onDelete={shot && (() => saveWithUndo(deleteEntry(shot), 'Shot deleted'))}
    >
      <FieldRow>
        <DoseField
          control={control}
          name="doseMcg"
          label={shot ? 'Dose' : `Dose · ${medName}`}
        />
        <EntryTimeField
          control={control}
          name="time"
          original={shot && getStoredEntryTime(shot)}
        />
      </FieldRow>
      <SitePicker control={control} name="siteId" />
      {shot && <MedicineField control={control} name="medName" />}
      <PenChoice {...penChoice} />
      <NoteField control={control} name="note" />
    </FormScreen>
  );
}
