import type { ReactNode } from 'react';
import {
  useWindowDimensions,
  View,
  type AccessibilityProps,
} from 'react-native';

import { Icon, type IconName } from './icon';
import { Text } from './text';
import { radii, spacing } from './theme';
import { Touchable } from './touchable';
import { createThemedStyles } from './use-theme';

/** From this font scale the icon is hidden and the tag moves under the text. */
const LARGE_FONT_SCALE = 1.6;

/** The narrowest the text may get before `action` wraps under it. */
const MIN_CONTENT_WIDTH = 170;

export type ListRowProps = Pick<AccessibilityProps, 'role' | 'aria-checked'> &
  Readonly<{
    title: string;
    detail?: string;
    icon?: IconName;
    /** A short label in place of the chevron, such as "Pro". */
    tag?: string;
    /** A state indicator in place of the chevron. */
    indicator?: ReactNode;
    /** A separate control at the end of the row. */
    action?: ReactNode;
    onPress?: () => void;
  }>;

export function ListRow({
  title,
  detail,
  icon,
  tag,
  indicator,
  action,
  onPress,
  ...accessibilityProps
}: ListRowProps) {
  const styles = useStyles();
  const { fontScale } = useWindowDimensions();
  const isLargeText = fontScale >= LARGE_FONT_SCALE;
  const tagLabel = !!tag && (
    <Text variant="smallBold" color="brand" style={styles.tag}>
      {tag}
    </Text>
  );
  const content = (
    <>
      {icon && !isLargeText && (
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
        {isLargeText && tagLabel}
      </View>
      {!isLargeText && tagLabel}
      {indicator}
      {onPress && !tag && !indicator && !action && (
        <Icon name="chevron-right" color="softText" />
      )}
    </>
  );

  const row = onPress ? (
    <Touchable
      label={[title, detail, tag].filter(Boolean).join(', ')}
      onPress={() => onPress()}
      style={styles.row}
      {...accessibilityProps}
    >
      {content}
    </Touchable>
  ) : (
    <View accessible style={styles.row}>
      {content}
    </View>
  );

  if (!action) return row;
  return (
    <View style={styles.rowWithAction}>
      <View
        style={[styles.content, { flexBasis: MIN_CONTENT_WIDTH * fontScale }]}
      >
        {row}
      </View>
      <View style={styles.action}>{action}</View>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: 56,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
  },
  rowWithAction: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'flex-end',
  },
  content: { flexGrow: 1, flexShrink: 1 },
  action: {
    maxWidth: '100%',
    paddingRight: spacing.lg,
    paddingVertical: spacing.sm,
  },
  iconTile: {
    width: 40,
    height: 40,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.sm,
    backgroundColor: colors.brandTint,
  },
  text: { flex: 1, alignItems: 'flex-start' },
  tag: {
    flexShrink: 0,
    overflow: 'hidden',
    paddingHorizontal: spacing.sm,
    paddingVertical: spacing.xs,
    borderRadius: radii.sm,
    backgroundColor: colors.brandTint,
  },
}));
