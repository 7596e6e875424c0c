import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { use, useEffect, useEffectEvent } from 'react';

import type { DateTimePickerProps } from '@/ui/date-time-picker';
import { DialogsHiddenContext } from '@/ui/dialog';

/** Resolves with null when the user cancels or the dialog cannot open. */
function openDialog(
  mode: 'date' | 'time',
  value: Date,
  maximumDate?: Date,
): Promise<Date | null> {
  return new Promise((resolve) => {
    DateTimePickerAndroid.open({
      mode,
      value,
      maximumDate,
      onValueChange: (_event, date) => resolve(date),
      onDismiss: () => resolve(null),
      onError: () => resolve(null),
    });
  });
}

/** Android has no combined picker, so `datetime` is a date dialog followed by a time dialog. */
export function AndroidDateTimePicker({
  mode,
  initialValue,
  maximumDate,
  onConfirm,
  onCancel,
}: DateTimePickerProps) {
  const isHidden = use(DialogsHiddenContext);

  const pickValue = useEffectEvent(async () => {
    const date =
      mode === 'time'
        ? initialValue
        : await openDialog('date', initialValue, maximumDate);
    const value =
      date && mode !== 'date' ? await openDialog('time', date) : date;
    if (value) onConfirm(value);
    else onCancel();
  });

  useEffect(() => {
    if (isHidden) return;
    void pickValue();
    return () => {
      void Promise.allSettled([
        DateTimePickerAndroid.dismiss('date'),
        DateTimePickerAndroid.dismiss('time'),
      ]);
    };
  }, [isHidden]);

  return null;
}
