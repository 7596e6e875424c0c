import type { ReactNode } from 'react';
import { View, type AccessibilityProps } from 'react-native';

import { Icon, type IconName } from './icon';
import { Text } from './text';
import { radii, spacing } from './theme';
import { Touchable } from './touchable';
import { createThemedStyles } from './use-theme';

export type ListRowProps = Pick<AccessibilityProps, 'role' | 'aria-checked'> &
  Readonly<{
    title: string;
    detail?: string;
    icon?: IconName;
    /** A short label at the end of the row, such as "Pro". */
    tag?: string;
    /** Replaces the chevron. It may be a control only when the row has no `onPress`. */
    trailing?: ReactNode;
    onPress?: () => void;
  }>;

export function ListRow({
  title,
  detail,
  icon,
  tag,
  trailing,
  onPress,
  ...accessibilityProps
}: ListRowProps) {
  const styles = useStyles();
  const content = (
    <>
      {icon && (
        <View style={styles.iconTile}>
          <Icon name={icon} />
        </View>
      )}
      <View style={styles.text}>
        <Text variant="label">{title}</Text>
        {!!detail && (
          <Text variant="caption" color="softText">
            {detail}
          </Text>
        )}
      </View>
      {!!tag && (
        <Text variant="smallBold" color="brand" style={styles.tag}>
          {tag}
        </Text>
      )}
    </>
  );

  if (!onPress) {
    return (
      <View style={[styles.row, styles.wrapping]}>
        <View accessible style={styles.staticContent}>
          {content}
        </View>
        {trailing}
      </View>
    );
  }
  return (
    <Touchable
      label={tag ? `${title}, ${tag}` : title}
      accessibilityValue={{ text: detail }}
      onPress={() => onPress()}
      style={styles.row}
      {...accessibilityProps}
    >
      {content}
      {trailing ?? (!tag && <Icon name="chevron-right" color="softText" />)}
    </Touchable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: 60,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
  },
  wrapping: { flexWrap: 'wrap', justifyContent: 'flex-end' },
  staticContent: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    flexGrow: 1,
    flexBasis: 150,
  },
  iconTile: {
    width: 40,
    height: 40,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.sm,
    backgroundColor: colors.brandTint,
  },
  text: { flex: 1 },
  tag: {
    flexShrink: 0,
    overflow: 'hidden',
    paddingHorizontal: spacing.sm,
    paddingVertical: spacing.xs,
    borderRadius: radii.sm,
    backgroundColor: colors.brandTint,
  },
}));
