import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { IconButton } from './icon-button';
import { Text } from './text';
import { MIN_TARGET_SIZE, spacing } from './theme';

export type ScreenHeaderProps = Readonly<{
  title: string;
  /** A line above the title. */
  overline?: string;
  headerAction?: ReactNode;
  onBack?: () => void;
  onClose?: () => void;
}>;

export function ScreenHeader({
  title,
  overline,
  headerAction,
  onBack,
  onClose,
}: ScreenHeaderProps) {
  return (
    <View style={styles.header}>
      {onBack && (
        <IconButton icon="arrow-left" label="Go back" onPress={onBack} />
      )}
      <View style={styles.content}>
        <View style={styles.titles}>
          {!!overline && (
            <Text
              variant="caption"
              color="softText"
              maxFontSizeMultiplier={1.5}
            >
              {overline}
            </Text>
          )}
          <Text role="heading" aria-level={1} variant="title">
            {title}
          </Text>
        </View>
        {headerAction}
      </View>
      {onClose && <IconButton icon="x" label="Close" onPress={onClose} />}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.md,
    paddingBottom: spacing.sm,
  },
  content: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    alignContent: 'center',
    justifyContent: 'space-between',
    gap: spacing.sm,
    minHeight: MIN_TARGET_SIZE,
  },
  titles: { maxWidth: '100%' },
});
