import { useEffect, useRef, useState, type Ref } from 'react';
import { Keyboard, TextInput, View, type TextInputProps } from 'react-native';

import { ErrorText } from './error-text';
import { useRevealView } from './revealing-scroll-view';
import { Text } from './text';
import { spacing, textVariants } from './theme';
import { useFieldStyles } from './use-field-styles';
import { createThemedStyles, useColors } from './use-theme';

export type TextFieldProps = Omit<
  TextInputProps,
  'style' | 'onFocus' | 'onBlur'
> &
  Readonly<{
    label: string;
    /** A unit, shown after the value. */
    suffix?: string;
    error?: string;
    ref?: Ref<TextInput>;
  }>;

export function TextField({
  label,
  suffix,
  error,
  ...inputProps
}: TextFieldProps) {
  const fieldStyles = useFieldStyles();
  const styles = useStyles();
  const colors = useColors();
  const [isFocused, setIsFocused] = useState(false);
  const containerRef = useRef<View>(null);
  const revealView = useRevealView();

  useEffect(() => {
    if (!isFocused) return;
    const subscription = Keyboard.addListener('keyboardDidShow', () =>
      revealView(containerRef.current),
    );
    return () => subscription.remove();
  }, [isFocused, revealView]);

  return (
    <View ref={containerRef} collapsable={false} style={fieldStyles.container}>
      <View
        style={[
          fieldStyles.frame,
          isFocused && fieldStyles.focused,
          !!error && fieldStyles.invalid,
        ]}
      >
        <Text variant="caption" color="softText" aria-hidden>
          {label}
        </Text>
        <View style={styles.valueRow}>
          <TextInput
            aria-label={label}
            aria-invalid={!!error}
            accessibilityHint={error ?? suffix}
            placeholderTextColor={colors.softText}
            cursorColor={colors.brand}
            autoComplete="off"
            {...inputProps}
            onFocus={() => setIsFocused(true)}
            onBlur={() => setIsFocused(false)}
            style={[
              styles.input,
              inputProps.multiline && styles.multilineInput,
            ]}
          />
          {!!suffix && (
            <Text
              variant="heading"
              color="softText"
              style={styles.suffix}
              aria-hidden
            >
              {suffix}
            </Text>
          )}
        </View>
      </View>
      <ErrorText message={error} />
    </View>
  );
}

/** The input extends over its label, so that a tap anywhere in the frame focuses it. */
const LABEL_OVERLAP = 28;

const useStyles = createThemedStyles((colors) => ({
  valueRow: {
    flexDirection: 'row',
    alignItems: 'flex-end',
    gap: spacing.xs,
    marginTop: -LABEL_OVERLAP,
    marginBottom: -spacing.sm,
  },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: LABEL_OVERLAP + textVariants.heading.lineHeight + spacing.sm,
    paddingTop: LABEL_OVERLAP,
    paddingBottom: spacing.sm,
    paddingHorizontal: 0,
    outlineWidth: 0,
    outlineStyle: 'solid',
    color: colors.text,
    fontFamily: textVariants.heading.fontFamily,
    fontSize: textVariants.heading.fontSize,
  },
  multilineInput: {
    ...textVariants.body,
    minHeight: 104,
    textAlignVertical: 'top',
  },
  suffix: {
    flexShrink: 0,
    marginTop: LABEL_OVERLAP,
    paddingBottom: spacing.sm,
  },
}));
