import { toast } from '@backpackapp-io/react-native-toast';
import { AccessibilityInfo, View } from 'react-native';

import { Text } from './text';
import { MIN_TARGET_SIZE, radii, spacing } from './theme';
import { Touchable } from './touchable';
import { createThemedStyles } from './use-theme';

const DURATION_MS = 5000;
const DURATION_WITH_UNDO_MS = 8000;

type ToastProps = Readonly<{ message: string; onUndo?: () => void }>;

export function removeToast(): void {
  toast.remove();
}

/** Replaces the visible toast, so only the latest change can be undone. */
export function showToast(
  message: string,
  onUndo?: () => void,
  durationMs = onUndo ? DURATION_WITH_UNDO_MS : DURATION_MS,
): void {
  removeToast();
  toast(<Toast message={message} onUndo={onUndo} />, {
    duration: durationMs,
  });
  AccessibilityInfo.announceForAccessibility(
    onUndo ? `${message}. Undo is available.` : message,
  );
}

function Toast({ message, onUndo }: ToastProps) {
  const styles = useStyles();

  function handleUndo(): void {
    removeToast();
    onUndo?.();
  }

  return (
    <View style={styles.toast}>
      <Text color="ground" style={styles.message}>
        {message}
      </Text>
      {onUndo && (
        <Touchable label="Undo" onPress={handleUndo} style={styles.undoButton}>
          <Text variant="label" color="ground" style={styles.undoLabel}>
            Undo
          </Text>
        </Touchable>
      )}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  toast: {
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: MIN_TARGET_SIZE + spacing.xs,
    borderRadius: radii.md,
    backgroundColor: colors.text,
    pointerEvents: 'box-none',
  },
  message: {
    flex: 1,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
    pointerEvents: 'none',
  },
  undoButton: { paddingHorizontal: spacing.lg },
  undoLabel: { textDecorationLine: 'underline' },
}));
