import type { FieldValues } from 'react-hook-form';

import type { FormFieldProps } from '@/components/shared/forms/form-field-props';
import { FormTextField } from '@/components/shared/forms/form-text-field';
import { Button } from '@/ui/button';

export function PassphraseField<Input extends FieldValues, Output>({
  isVisible,
  ...fieldProps
}: FormFieldProps<Input, Output> &
  Readonly<{ label: string; isVisible: boolean }>) {
  return (
    <FormTextField
      {...fieldProps}
      secureTextEntry={!isVisible}
      autoCapitalize="none"
      autoCorrect={false}
      spellCheck={false}
    />
  );
}

export function VisibilityButton({
  isVisible,
  onChange,
}: Readonly<{ isVisible: boolean; onChange: (isVisible: boolean) => void }>) {
  return (
    <Button
      label={isVisible ? 'Hide what I type' : 'Show what I type'}
      icon={isVisible ? 'eye-off' : 'eye'}
      variant="plain"
      isCompact
      onPress={() => onChange(!isVisible)}
    />
  );
}
