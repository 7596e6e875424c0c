import { ActivityIndicator } from 'react-native';

import { Icon, type IconName } from './icon';
import { Text, type TextColor } from './text';
import { radii, spacing } from './theme';
import { Touchable } from './touchable';
import { createThemedStyles, useColors } from './use-theme';

const LABEL_COLORS = {
  primary: 'onBrand',
  tinted: 'brand',
  plain: 'brand',
  destructive: 'danger',
} as const satisfies Record<string, TextColor>;

type ButtonProps = Readonly<{
  label: string;
  onPress: () => void;
  variant?: keyof typeof LABEL_COLORS;
  icon?: IconName;
  /** A pill as wide as its label, for rows and headers. */
  isCompact?: boolean;
  /** Shows a spinner and ignores presses. */
  isBusy?: boolean;
  /** A fuller name for screen readers. It must contain `label`. */
  accessibleName?: string;
}>;

export function Button({
  label,
  onPress,
  variant = 'primary',
  icon,
  isCompact,
  isBusy,
  accessibleName = label,
}: ButtonProps) {
  const styles = useStyles();
  const colors = useColors();
  const color = LABEL_COLORS[variant];
  return (
    <Touchable
      label={accessibleName}
      onPress={() => onPress()}
      disabled={isBusy}
      aria-busy={isBusy}
      style={[
        styles.button,
        styles[variant],
        isCompact ? styles.compact : styles.fullWidth,
      ]}
    >
      {isBusy && <ActivityIndicator color={colors[color]} aria-hidden />}
      {icon && !isBusy && <Icon name={icon} color={color} size={18} />}
      <Text variant="label" color={color} isCentered>
        {label}
      </Text>
    </Touchable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
    maxWidth: '100%',
  },
  fullWidth: { alignSelf: 'stretch', minHeight: 54, borderRadius: radii.md },
  compact: { borderRadius: radii.lg + 2 },
  primary: { backgroundColor: colors.brand },
  tinted: { backgroundColor: colors.brandTint },
  plain: {},
  destructive: { borderWidth: 1, borderColor: colors.danger },
}));
