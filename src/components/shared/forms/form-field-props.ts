import type { Control, FieldPath, FieldValues } from 'react-hook-form';

export type FormFieldProps<Input extends FieldValues, Output> = Readonly<{
  control: Control<Input, unknown, Output>;
  name: FieldPath<Input>;
}>;
