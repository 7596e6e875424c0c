import { Controller, type FieldValues } from 'react-hook-form';

import { WEEKDAY_NAMES, WEEKDAYS } from '@/domain/time/weekday';
import { Chip } from '@/ui/chip';
import { WrapRow } from '@/ui/wrap-row';

import type { FormFieldProps } from './form-field-props';

export function WeekdayField<Input extends FieldValues, Output>(
  fieldProps: FormFieldProps<Input, Output>,
) {
  return (
    <Controller
      {...fieldProps}
      render={({ field }) => (
        <WrapRow role="group" aria-label="Shot day">
          {WEEKDAYS.map((weekday) => (
            <Chip
              key={weekday}
              label={WEEKDAY_NAMES[weekday]}
              isSelected={field.value === weekday}
              onPress={() => field.onChange(weekday)}
            />
          ))}
        </WrapRow>
      )}
    />
  );
}
