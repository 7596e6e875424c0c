import type { FieldValues } from 'react-hook-form';

import type { FormFieldProps } from './form-field-props';
import { FormTextField } from './form-text-field';

export function DoseField<Input extends FieldValues, Output>({
  label = 'Dose',
  ...fieldProps
}: FormFieldProps<Input, Output> & Readonly<{ label?: string }>) {
  return (
    <FormTextField
      {...fieldProps}
      label={label}
      suffix="mg"
      inputMode="decimal"
      selectTextOnFocus
    />
  );
}
