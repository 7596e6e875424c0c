import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Icon, type IconName } from './icon';
import { Text } from './text';
import { radii, spacing } from './theme';
import { createThemedStyles } from './use-theme';
import { WrapRow } from './wrap-row';

type NoticeProps = Readonly<{
  title: string;
  message: string;
  icon?: IconName;
  tone?: 'info' | 'warning';
  /** Plain, compact buttons. */
  children?: ReactNode;
}>;

export function Notice({
  title,
  message,
  icon,
  tone = 'info',
  children,
}: NoticeProps) {
  const styles = useStyles();
  return (
    <View style={[styles.notice, styles[tone]]}>
      <View style={styles.titleRow}>
        {icon && (
          <Icon
            name={icon}
            color={tone === 'info' ? 'brand' : 'accent'}
            size={18}
          />
        )}
        <Text variant="label">{title}</Text>
      </View>
      <Text variant="caption">{message}</Text>
      {!!children && <WrapRow style={styles.actions}>{children}</WrapRow>}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  notice: { gap: spacing.xs, padding: spacing.lg, borderRadius: radii.lg },
  info: { backgroundColor: colors.brandTint },
  warning: {
    backgroundColor: colors.accentTint,
    boxShadow: `inset 0 0 0 1px ${colors.accent}55`,
  },
  titleRow: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  actions: { gap: 0, marginHorizontal: -spacing.lg, marginBottom: -spacing.md },
}));
