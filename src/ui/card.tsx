import { View, type ViewProps } from 'react-native';

import { radii, spacing } from './theme';
import { createThemedStyles } from './use-theme';

export function Card({ style, ...viewProps }: ViewProps) {
  const styles = useStyles();
  return <View {...viewProps} style={[styles.card, style]} />;
}

const useStyles = createThemedStyles((colors) => ({
  card: {
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.lg,
    borderRadius: radii.lg,
    backgroundColor: colors.surface,
    boxShadow: '0 1px 3px rgba(14, 26, 25, 0.08)',
  },
}));
