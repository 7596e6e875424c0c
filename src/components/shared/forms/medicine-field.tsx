import { Controller, type FieldValues } from 'react-hook-form';

import { MEDICINE_SUGGESTIONS } from '@/domain/dose/regimens';
import { Chip } from '@/ui/chip';
import { WrapRow } from '@/ui/wrap-row';

import type { FormFieldProps } from './form-field-props';
import { FormTextField } from './form-text-field';

export function MedicineField<Input extends FieldValues, Output>(
  fieldProps: FormFieldProps<Input, Output>,
) {
  return (
    <>
      <FormTextField
        {...fieldProps}
        label="Medicine"
        autoCapitalize="none"
        autoCorrect={false}
      />
      <Controller
        {...fieldProps}
        render={({ field }) => (
          <WrapRow>
            {MEDICINE_SUGGESTIONS.map((name) => (
              <Chip
                key={name}
                label={name}
                isSelected={field.value === name}
                onPress={() => field.onChange(name)}
              />
            ))}
          </WrapRow>
        )}
      />
    </>
  );
}
