import { Controller, type FieldValues } from 'react-hook-form';

import { TextField, type TextFieldProps } from '@/ui/text-field';

import type { FormFieldProps } from './form-field-props';

export function FormTextField<Input extends FieldValues, Output>({
  control,
  name,
  ...fieldProps
}: FormFieldProps<Input, Output> & TextFieldProps) {
  return (
    <Controller
      control={control}
      name={name}
      render={({ field, fieldState }) => (
        <TextField
          {...fieldProps}
          ref={field.ref}
          value={field.value}
          onChangeText={field.onChange}
          error={fieldState.error?.message}
        />
      )}
    />
  );
}
