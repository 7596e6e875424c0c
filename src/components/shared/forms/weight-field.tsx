import { useController, type FieldValues } from 'react-hook-form';

import type { WeightInput } from '@/domain/weight/weight-rules';
import { ErrorText } from '@/ui/error-text';
import { FieldRow } from '@/ui/field-row';
import { TextField } from '@/ui/text-field';

import type { FormFieldProps } from './form-field-props';

/** The field for `weightInputSchema`: one input, or two for stones and pounds. */
export function WeightField<Input extends FieldValues, Output>({
  autoFocus,
  ...fieldProps
}: FormFieldProps<Input, Output> & Readonly<{ autoFocus?: boolean }>) {
  const {
    field: { value, onChange },
    fieldState: { error },
  } = useController(fieldProps);
  const input: WeightInput = value;
  const amountProps = {
    autoFocus,
    value: input.amount,
    onChangeText: (amount: string) => onChange({ ...input, amount }),
  };

  if (input.unit !== 'st') {
    return (
      <TextField
        {...amountProps}
        label="Weight"
        suffix={input.unit}
        inputMode="decimal"
        error={error?.message}
      />
    );
  }
  return (
    <>
      <FieldRow>
        <TextField
          {...amountProps}
          label="Stones"
          suffix="st"
          inputMode="numeric"
        />
        <TextField
          label="Pounds"
          suffix="lb"
          inputMode="decimal"
          value={input.pounds}
          onChangeText={(pounds) => onChange({ ...input, pounds })}
        />
      </FieldRow>
      <ErrorText message={error?.message} />
    </>
  );
}
