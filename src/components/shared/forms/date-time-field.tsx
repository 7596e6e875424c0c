import { useState } from 'react';
import { Keyboard } from 'react-native';

import {
  useDateFormatter,
  useServices,
} from '@/components/shared/use-services';
import { toLocalDate } from '@/domain/time/local-date';
import {
  joinDateTime,
  toInstant,
  toLocalDateTime,
  toLocalTime,
} from '@/domain/time/wall-clock';
import { useToday } from '@/state/views/logbook-views';
import { FieldButton } from '@/ui/field-button';

/** Any day without a clock change, on which every time of day exists. */
const REFERENCE_DATE = '2020-01-15';

const CODECS = {
  date: {
    toDateTime: (date: string) => joinDateTime(date, '12:00'),
    fromInstant: toLocalDate,
  },
  time: {
    toDateTime: (time: string) => joinDateTime(REFERENCE_DATE, time),
    fromInstant: toLocalTime,
  },
  datetime: {
    toDateTime: (dateTime: string) => dateTime,
    fromInstant: toLocalDateTime,
  },
};

export type DateTimeFieldOptions = Readonly<{
  label: string;
  mode: keyof typeof CODECS;
  isFutureAllowed?: boolean;
}>;

type DateTimeFieldProps = DateTimeFieldOptions &
  Readonly<{
    /** A LocalDate, LocalTime or LocalDateTime, according to `mode`. */
    value: string | null;
    onChange: (value: string) => void;
    error?: string;
  }>;

export function DateTimeField({
  label,
  mode,
  isFutureAllowed = mode === 'time',
  value,
  onChange,
  error,
}: DateTimeFieldProps) {
  const { DateTimePicker, clock } = useServices();
  const formatter = useDateFormatter();
  const today = useToday();
  const [pickerValue, setPickerValue] = useState<Date | null>(null);
  const { toDateTime, fromInstant } = CODECS[mode];
  const formatValue = {
    date: formatter.formatRelativeDay,
    time: formatter.formatTime,
    datetime: formatter.formatRelativeDateTime,
  }[mode];

  function openPicker(): void {
    Keyboard.dismiss();
    setPickerValue(
      new Date(value === null ? clock.now() : toInstant(toDateTime(value))),
    );
  }

  function handleConfirm(pickedDate: Date): void {
    setPickerValue(null);
    onChange(fromInstant(pickedDate.getTime()));
  }

  return (
    <>
      <FieldButton
        label={label}
        valueText={value && formatValue(value, today)}
        error={error}
        onPress={openPicker}
      />
      {pickerValue && (
        <DateTimePicker
          label={label}
          mode={mode}
          initialValue={pickerValue}
          maximumDate={
            isFutureAllowed
              ? undefined
              : new Date(toInstant(joinDateTime(today, '23:59')))
          }
          onConfirm={handleConfirm}
          onCancel={() => setPickerValue(null)}
        />
      )}
    </>
  );
}
