import { valibotResolver } from '@hookform/resolvers/valibot';
import { useForm, useWatch } from 'react-hook-form';
import * as v from 'valibot';

import { DoseField } from '@/components/shared/forms/dose-field';
import { FormDateField } from '@/components/shared/forms/form-date-field';
import { FormScreen } from '@/components/shared/forms/form-screen';
import { MedicineField } from '@/components/shared/forms/medicine-field';
import { useActions } from '@/components/shared/use-actions';
import { useRowId } from '@/components/shared/use-row-id';
import { useServices } from '@/components/shared/use-services';
import { formatDosage, toDosageInput } from '@/domain/dose/dose-format';
import { doseTextSchema } from '@/domain/dose/dose-rules';
import type { Regimen } from '@/domain/logbook/logbook';
import { medNameSchema } from '@/domain/logbook/text-rules';
import { createPastDateSchema } from '@/domain/time/time-rules';
import { deleteRegimen, saveRegimen } from '@/state/actions/regimen-actions';
import { useTable, useToday } from '@/state/views/logbook-views';
import { Notice } from '@/ui/notice';

/** Starts a new regimen, or corrects `regimen`. */
export function RegimenFormScreen({
  regimen,
}: Readonly<{ regimen?: Regimen }>) {
  const { clock } = useServices();
  const { saveWithUndo } = useActions();
  const id = useRowId(regimen);
  const regimens = useTable('regimens');
  const today = useToday();
  const form = useForm({
    resolver: valibotResolver(
      v.object({
        medName: medNameSchema,
        doseMcg: doseTextSchema,
        startedOn: createPastDateSchema(clock),
      }),
    ),
    defaultValues: {
      ...toDosageInput(regimen ?? regimens.at(-1)),
      startedOn: regimen?.startedOn ?? today,
    },
  });
  const { control } = form;
  const startedOn = useWatch({ control, name: 'startedOn' });
  const replacedRegimen = regimens.find(
    (other) => other.startedOn === startedOn && other.id !== id,
  );

  return (
    <FormScreen
      title={regimen ? 'Correct period' : 'Change dose'}
      form={form}
      onSave={(values) =>
        saveWithUndo(saveRegimen({ id, ...values }), 'Dose saved')
      }
      onDelete={
        regimen && regimens.length > 1
          ? () => saveWithUndo(deleteRegimen(id), 'Period deleted')
          : undefined
      }
    >
      <MedicineField control={control} name="medName" />
      <DoseField control={control} name="doseMcg" />
      <FormDateField
        control={control}
        name="startedOn"
        label="From"
        mode="date"
      />
      {replacedRegimen && (
        <Notice
          icon="info"
          title="One change a day"
          message={`This replaces ${formatDosage(replacedRegimen)}, which starts on the same day.`}
        />
      )}
    </FormScreen>
  );
}
