import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppMark } from './app-mark';
import { Screen } from './screen';
import { Text } from './text';
import { spacing } from './theme';

type CoverScreenProps = Readonly<{
  title: string;
  message: string;
  footer: ReactNode;
  children?: ReactNode;
}>;

/** A screen led by the app's mark: welcome, lock and recovery. */
export function CoverScreen({
  title,
  message,
  footer,
  children,
}: CoverScreenProps) {
  return (
    <Screen footer={footer}>
      <View style={styles.introduction}>
        <AppMark />
        <Text role="heading" aria-level={1} variant="display">
          {title}
        </Text>
        <Text variant="lead" color="softText">
          {message}
        </Text>
      </View>
      {children}
    </Screen>
  );
}

const styles = StyleSheet.create({
  introduction: {
    gap: spacing.sm,
    marginTop: spacing.xxl + spacing.lg,
    marginBottom: spacing.sm,
  },
});
