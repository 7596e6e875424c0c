import {
  Pressable,
  StyleSheet,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';

import { MIN_TARGET_SIZE } from './theme';

type TouchableProps = Omit<PressableProps, 'style'> &
  Readonly<{
    /** The accessible name. */
    label: string;
    /** For a button that stays selected, such as a chip. */
    isSelected?: boolean;
    style?: StyleProp<ViewStyle>;
  }>;

/** The base of every control: a required name, a 48-point target and a pressed state. */
export function Touchable({
  label,
  isSelected,
  style,
  ...pressableProps
}: TouchableProps) {
  return (
    <Pressable
      role="button"
      aria-label={label}
      aria-pressed={isSelected}
      accessibilityState={{ selected: isSelected }}
      {...pressableProps}
      style={({ pressed }) => [
        styles.target,
        style,
        (pressed || pressableProps.disabled) && styles.dimmed,
      ]}
    />
  );
}

const styles = StyleSheet.create({
  target: {
    minHeight: MIN_TARGET_SIZE,
    minWidth: MIN_TARGET_SIZE,
    justifyContent: 'center',
  },
  dimmed: { opacity: 0.6 },
});
