import { useState } from 'react';
import { useWatch, type FieldValues } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/ui/button';
import { spacing } from '@/ui/theme';

import type { FormFieldProps } from './form-field-props';
import { FormTextField } from './form-text-field';

/** Collapsed to "Add a note" until it is needed. */
export function NoteField<Input extends FieldValues, Output>(
  fieldProps: FormFieldProps<Input, Output>,
) {
  const note = useWatch(fieldProps);
  const [isExpanded, setIsExpanded] = useState(note !== '');
  if (isExpanded)
    return (
      <FormTextField
        {...fieldProps}
        label="Note"
        multiline
        autoFocus={note === ''}
      />
    );
  return (
    <View style={styles.collapsed}>
      <Button
        label="Add a note"
        icon="edit-3"
        variant="plain"
        isCompact
        onPress={() => setIsExpanded(true)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  collapsed: {
    alignItems: 'flex-start',
    marginLeft: -spacing.md,
    marginVertical: -spacing.sm,
  },
});
