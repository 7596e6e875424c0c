import { resolveValue, useToaster } from '@backpackapp-io/react-native-toast';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { spacing } from './theme';

/** Clears the tab bar and a form's Save button. */
const BOTTOM_OFFSET = 84;

/**
 * Mount once, at the root. The library's own <Toasts> is not used: it hides
 * itself from screen readers and nests the Undo button in an unnamed one.
 */
export function ToastHost() {
  const { toasts } = useToaster();
  const { bottom } = useSafeAreaInsets();
  const visibleToast = toasts.find((toast) => toast.visible);
  return (
    <View
      role="status"
      style={[styles.host, { bottom: bottom + BOTTOM_OFFSET }]}
    >
      {visibleToast && resolveValue(visibleToast.message, visibleToast)}
    </View>
  );
}

const styles = StyleSheet.create({
  host: {
    position: 'absolute',
    alignSelf: 'center',
    width: '100%',
    maxWidth: 480,
    paddingHorizontal: spacing.lg,
    pointerEvents: 'box-none',
  },
});
