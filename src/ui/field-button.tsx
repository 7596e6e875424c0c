import { View } from 'react-native';

import { ErrorText } from './error-text';
import { Text } from './text';
import { Touchable } from './touchable';
import { useFieldStyles } from './use-field-styles';

type FieldButtonProps = Readonly<{
  label: string;
  /** Null shows "Not set". */
  valueText: string | null;
  error?: string;
  onPress: () => void;
}>;

/** A field whose value is chosen in a picker. */
export function FieldButton({
  label,
  valueText,
  error,
  onPress,
}: FieldButtonProps) {
  const styles = useFieldStyles();
  const displayedText = valueText ?? 'Not set';
  return (
    <View style={styles.container}>
      <Touchable
        label={`${label}: ${displayedText}`}
        onPress={onPress}
        style={[styles.frame, !!error && styles.invalid]}
      >
        <Text variant="caption" color="softText">
          {label}
        </Text>
        <Text
          variant={valueText === null ? 'lead' : 'heading'}
          color={valueText === null ? 'softText' : 'text'}
        >
          {displayedText}
        </Text>
      </Touchable>
      <ErrorText message={error} />
    </View>
  );
}
