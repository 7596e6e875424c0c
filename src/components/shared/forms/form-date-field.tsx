import { Controller, type FieldPath, type FieldValues } from 'react-hook-form';

import { Button } from '@/ui/button';

import { DateTimeField, type DateTimeFieldOptions } from './date-time-field';
import type { FormFieldProps } from './form-field-props';

type FormDateFieldProps<Input extends FieldValues> = DateTimeFieldOptions &
  Readonly<{
    /** Another field to validate again when this one changes. */
    dependentField?: FieldPath<Input>;
    /** Labels a button that sets an optional field back to null. */
    clearLabel?: string;
  }>;

export function FormDateField<Input extends FieldValues, Output>({
  control,
  name,
  clearLabel,
  dependentField,
  ...options
}: FormFieldProps<Input, Output> & FormDateFieldProps<Input>) {
  return (
    <Controller
      control={control}
      name={name}
      rules={{ deps: dependentField }}
      render={({ field, fieldState }) => (
        <>
          <DateTimeField
            {...options}
            value={field.value}
            onChange={field.onChange}
            error={fieldState.error?.message}
          />
          {!!clearLabel && field.value !== null && (
            <Button
              label={clearLabel}
              variant="plain"
              isCompact
              onPress={() => field.onChange(null)}
            />
          )}
        </>
      )}
    />
  );
}
