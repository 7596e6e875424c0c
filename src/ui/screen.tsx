import type { ReactNode } from 'react';
import {
  KeyboardAvoidingView,
  ScrollView,
  StyleSheet,
  View,
} from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { ScreenFrame, type ScreenFrameProps } from './screen-frame';
import { spacing } from './theme';
import { useScrollToFocusedInput } from './use-scroll-to-focused-input';

type ScreenProps = ScreenFrameProps &
  Readonly<{
    /** Stays in view below the content and above the keyboard. */
    footer?: ReactNode;
  }>;

export function Screen({ footer, children, ...headerProps }: ScreenProps) {
  const { bottom } = useSafeAreaInsets();
  const { scrollRef, contentRef, handleViewportLayout } =
    useScrollToFocusedInput();
  return (
    // The keyboard covers the bottom inset, so the offset takes that padding back.
    <KeyboardAvoidingView
      behavior="padding"
      keyboardVerticalOffset={-bottom}
      style={styles.container}
    >
      <ScreenFrame {...headerProps}>
        <ScrollView
          ref={scrollRef}
          onLayout={handleViewportLayout}
          keyboardShouldPersistTaps="handled"
          tabIndex={0}
        >
          <View
            ref={contentRef}
            collapsable={false}
            style={[styles.content, !footer && { marginBottom: bottom }]}
          >
            {children}
          </View>
        </ScrollView>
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
