import { useController, type FieldValues } from 'react-hook-form';

import { toRecordedDateTime, type EntryTime } from '@/domain/time/entry-time';
import { toLocalDateTime } from '@/domain/time/wall-clock';
import { useAppState } from '@/state/views/use-runtime';

import { DateTimeField } from './date-time-field';
import type { FormFieldProps } from './form-field-props';

/** The field for `createEntryTimeSchema`. Until a time is picked it shows `original`, or now. */
export function EntryTimeField<Input extends FieldValues, Output>({
  original,
  ...fieldProps
}: FormFieldProps<Input, Output> &
  Readonly<{ original: EntryTime | undefined }>) {
  const {
    field: { value, onChange },
    fieldState,
  } = useController(fieldProps);
  const defaultDateTime = useAppState(({ now }) =>
    original
      ? toRecordedDateTime(original.instant, original.utcOffsetMinutes)
      : toLocalDateTime(now),
  );
  return (
    <DateTimeField
      label="When"
      mode="datetime"
      value={value ?? defaultDateTime}
      onChange={onChange}
      error={fieldState.error?.message}
    />
  );
}
