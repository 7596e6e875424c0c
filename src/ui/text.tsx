import {
  Text as NativeText,
  StyleSheet,
  type TextProps as NativeTextProps,
} from 'react-native';

import { textVariants, type TextVariant } from './theme';
import { createThemedStyles } from './use-theme';

export type TextColor = keyof ReturnType<typeof useColorStyles>;

type TextProps = NativeTextProps &
  Readonly<{ variant?: TextVariant; color?: TextColor; isCentered?: boolean }>;

/** Large type grows less than body text, as the system's own titles do. */
const MAX_FONT_SCALES: Partial<Record<TextVariant, number>> = {
  display: 1.5,
  title: 1.5,
};

export function Text({
  variant = 'body',
  color = 'text',
  isCentered,
  style,
  ...textProps
}: TextProps) {
  const colorStyles = useColorStyles();
  return (
    <NativeText
      maxFontSizeMultiplier={MAX_FONT_SCALES[variant]}
      {...textProps}
      style={[
        styles.base,
        styles[variant],
        colorStyles[color],
        isCentered && styles.centered,
        style,
      ]}
    />
  );
}

const styles = StyleSheet.create({
  ...textVariants,
  base: { flexShrink: 1, minWidth: 0, maxWidth: '100%' },
  centered: { textAlign: 'center' },
});

const useColorStyles = createThemedStyles((colors) => ({
  text: { color: colors.text },
  softText: { color: colors.softText },
  brand: { color: colors.brand },
  onBrand: { color: colors.onBrand },
  accent: { color: colors.accent },
  danger: { color: colors.danger },
  ground: { color: colors.ground },
}));
