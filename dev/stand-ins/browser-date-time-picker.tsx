import { useState } from 'react';

import {
  joinDateTime,
  splitDateTime,
  toInstant,
  toLocalDateTime,
} from '@/domain/time/wall-clock';
import { Button } from '@/ui/button';
import type { DateTimePickerProps } from '@/ui/date-time-picker';
import { Dialog } from '@/ui/dialog';
import { fontFamilies, radii, spacing } from '@/ui/theme';
import { useColors } from '@/ui/use-theme';

export function BrowserDateTimePicker({
  label,
  mode,
  initialValue,
  onConfirm,
  onCancel,
}: DateTimePickerProps) {
  const colors = useColors();
  const [value, setValue] = useState(
    splitDateTime(toLocalDateTime(initialValue.getTime())),
  );
  const parts = mode === 'datetime' ? (['date', 'time'] as const) : [mode];

  function confirmValue(): void {
    const instant = toInstant(joinDateTime(value.date, value.time));
    if (!Number.isNaN(instant)) onConfirm(new Date(instant));
  }

  return (
    <Dialog title={label} onDismiss={onCancel}>
      {parts.map((part) => (
        <input
          key={part}
          type={part}
          aria-label={`Picked ${part}`}
          value={value[part]}
          onChange={(event) =>
            setValue({ ...value, [part]: event.target.value })
          }
          style={{
            padding: spacing.md,
            border: `1px solid ${colors.outline}`,
            borderRadius: radii.md,
            background: colors.surface,
            color: colors.text,
            colorScheme: 'light dark',
            font: `19px ${fontFamilies.bold}`,
          }}
        />
      ))}
      <Button label="Done" onPress={confirmValue} />
      <Button label="Cancel" variant="plain" onPress={onCancel} />
    </Dialog>
  );
}
