import { valibotResolver } from '@hookform/resolvers/valibot';
import { useLocalSearchParams } from 'expo-router';
import { useForm } from 'react-hook-form';
import * as v from 'valibot';

import { DoseField } from '@/components/shared/forms/dose-field';
import { FormDateField } from '@/components/shared/forms/form-date-field';
import { FormScreen } from '@/components/shared/forms/form-screen';
import { FormTextField } from '@/components/shared/forms/form-text-field';
import { MedicineField } from '@/components/shared/forms/medicine-field';
import { useActions } from '@/components/shared/use-actions';
import { useRowId } from '@/components/shared/use-row-id';
import { toDosageInput } from '@/domain/dose/dose-format';
import { doseTextSchema } from '@/domain/dose/dose-rules';
import type { Pen } from '@/domain/logbook/logbook';
import { medNameSchema } from '@/domain/logbook/text-rules';
import { parseDecimal } from '@/domain/shared/decimal';
import {
  initialDosesUsedSchema,
  penLabelSchema,
  totalDosesSchema,
} from '@/domain/supplies/pen-rules';
import { localDateSchema } from '@/domain/time/time-rules';
import { deletePen, savePen } from '@/state/actions/pen-actions';
import { useTable, useToday } from '@/state/views/logbook-views';
import { FieldRow } from '@/ui/field-row';
import { Text } from '@/ui/text';

const penFormSchema = v.pipe(
  v.object({
    label: penLabelSchema,
    medName: medNameSchema,
    doseMcg: doseTextSchema,
    totalDoses: v.pipe(v.string(), v.transform(parseDecimal), totalDosesSchema),
    initialDosesUsed: v.pipe(
      v.string(),
      v.transform(parseDecimal),
      initialDosesUsedSchema,
    ),
    useBy: v.nullable(localDateSchema),
  }),
  v.forward(
    v.check(
      ({ initialDosesUsed, totalDoses }) => initialDosesUsed <= totalDoses,
      'That is more than its total doses.',
    ),
    ['initialDosesUsed'],
  ),
);

/** Adds a pen, or edits `pen`. The route's `like` names a pen to copy. */
export function PenFormScreen({ pen }: Readonly<{ pen?: Pen }>) {
  const { like } = useLocalSearchParams<{ like?: string }>();
  const { saveWithUndo } = useActions();
  const id = useRowId(pen);
  const today = useToday();
  const pens = useTable('pens');
  const activeRegimen = useTable('regimens').at(-1);
  const template = pen ?? pens.find((other) => other.id === like);
  const form = useForm({
    resolver: valibotResolver(penFormSchema),
    defaultValues: {
      ...toDosageInput(template ?? activeRegimen),
      label: pen?.label ?? `Pen ${pens.length + 1}`,
      totalDoses: String(template?.totalDoses ?? ''),
      initialDosesUsed: String(pen?.initialDosesUsed ?? 0),
      useBy: pen?.useBy ?? null,
    },
  });
  const { control } = form;

  return (
    <FormScreen
      title={pen ? 'Edit pen' : 'Add a pen'}
      form={form}
      onSave={(values) =>
        saveWithUndo(
          savePen({
            id,
            openedOn: today,
            finishedManually: false,
            ...pen,
            ...values,
          }),
          'Pen saved',
        )
      }
      onDelete={
        pen &&
        (() => saveWithUndo(deletePen(id), 'Pen deleted, its shots are kept'))
      }
    >
      <FormTextField
        control={control}
        name="label"
        label="Label"
        selectTextOnFocus
      />
      <FieldRow>
        <FormTextField
          control={control}
          name="totalDoses"
          label="Total doses"
          inputMode="numeric"
        />
        <FormTextField
          control={control}
          name="initialDosesUsed"
          label="Already used"
          inputMode="numeric"
          selectTextOnFocus
        />
      </FieldRow>
      <Text variant="caption" color="softText">
        A vial or a box of single-dose pens is one item, with its number of
        doses. “Already used” is for doses taken before you added it.
      </Text>
      <MedicineField control={control} name="medName" />
      <DoseField
        control={control}
        name="doseMcg"
        label="Strength of one dose"
      />
      <FormDateField
        control={control}
        name="useBy"
        label="Use by (optional)"
        mode="date"
        isFutureAllowed
        clearLabel="Remove the use-by date"
      />
    </FormScreen>
  );
}
