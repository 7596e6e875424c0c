import type { ComponentType } from 'react';

export type DateTimePickerProps = Readonly<{
  label: string;
  mode: 'date' | 'time' | 'datetime';
  initialValue: Date;
  maximumDate?: Date;
  onConfirm: (value: Date) => void;
  onCancel: () => void;
}>;

/** The platform's picker, which an entry point supplies. It is open while mounted. */
export type DateTimePicker = ComponentType<DateTimePickerProps>;
