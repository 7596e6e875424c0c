import NativeDateTimePicker from '@react-native-community/datetimepicker';
import { useState } from 'react';
import { StyleSheet } from 'react-native';

import { Button } from '@/ui/button';
import type { DateTimePickerProps } from '@/ui/date-time-picker';
import { Dialog } from '@/ui/dialog';

export function IosDateTimePicker({
  label,
  mode,
  initialValue,
  maximumDate,
  onConfirm,
  onCancel,
}: DateTimePickerProps) {
  const [value, setValue] = useState(initialValue);
  return (
    <Dialog title={label} onDismiss={onCancel}>
      <NativeDateTimePicker
        accessibilityLabel={label}
        mode={mode}
        display="spinner"
        value={value}
        maximumDate={maximumDate}
        onValueChange={(_event, date) => setValue(date)}
        style={styles.picker}
      />
      <Button label="Done" onPress={() => onConfirm(value)} />
      <Button label="Cancel" variant="plain" onPress={onCancel} />
    </Dialog>
  );
}

const styles = StyleSheet.create({
  picker: { alignSelf: 'center' },
});
