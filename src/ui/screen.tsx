import type { ReactNode } from 'react';
import { KeyboardAvoidingView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { RevealingScrollView } from './revealing-scroll-view';
import { ScreenFrame, type ScreenFrameProps } from './screen-frame';
import { spacing } from './theme';

type ScreenProps = ScreenFrameProps &
  Readonly<{
    /** Stays in view below the content and above the keyboard. */
    footer?: ReactNode;
  }>;

export function Screen({ footer, children, ...headerProps }: ScreenProps) {
  const { bottom } = useSafeAreaInsets();
  return (
    // The keyboard covers the bottom inset, so the offset takes that padding back.
    <KeyboardAvoidingView
      behavior="padding"
      keyboardVerticalOffset={-bottom}
      style={styles.container}
    >
      <ScreenFrame {...headerProps}>
        <RevealingScrollView
          contentStyle={[styles.content, !footer && { marginBottom: bottom }]}
        >
          {children}
        </RevealingScrollView>
        {!!footer && (
          <View style={[styles.footer, { marginBottom: bottom }]}>
            {footer}
          </View>
        )}
      </ScreenFrame>
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1 },
  content: { gap: spacing.md, padding: spacing.lg, paddingTop: spacing.xs },
  footer: { gap: spacing.sm, padding: spacing.lg, paddingTop: spacing.sm },
});
