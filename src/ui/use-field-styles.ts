import { radii, spacing } from './theme';
import { createThemedStyles } from './use-theme';

/** The frame that TextField and FieldButton share. */
export const useFieldStyles = createThemedStyles((colors) => ({
  container: { gap: spacing.xs },
  frame: {
    minHeight: 64,
    justifyContent: 'center',
    paddingHorizontal: spacing.md + 2,
    paddingVertical: spacing.sm,
    borderWidth: 1,
    borderRadius: radii.md,
    borderColor: colors.outline,
    backgroundColor: colors.surface,
  },
  focused: {
    borderColor: colors.brand,
    boxShadow: `0 0 0 1px ${colors.brand}`,
  },
  invalid: {
    borderColor: colors.danger,
    boxShadow: `0 0 0 1px ${colors.danger}`,
  },
}));
