import { createContext, use, type ReactNode } from 'react';
import { Modal, ScrollView, View } from 'react-native';

import { Text } from './text';
import { radii, spacing } from './theme';
import { createThemedStyles } from './use-theme';

/** A dialog has its own native window, so hiding an ancestor view does not hide it. This does. */
export const DialogsHiddenContext = createContext(false);

type DialogProps = Readonly<{
  title: string;
  onDismiss: () => void;
  children: ReactNode;
}>;

/** Open while mounted. */
export function Dialog({ title, onDismiss, children }: DialogProps) {
  const styles = useStyles();
  const isHidden = use(DialogsHiddenContext);
  return (
    <Modal
      visible={!isHidden}
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={title}
      onRequestClose={onDismiss}
    >
      <View style={styles.scrim}>
        <ScrollView
          style={styles.dialog}
          contentContainerStyle={styles.content}
          onAccessibilityEscape={onDismiss}
        >
          <Text role="heading" aria-level={2} variant="heading">
            {title}
          </Text>
          {children}
        </ScrollView>
      </View>
    </Modal>
  );
}

const useStyles = createThemedStyles((colors) => ({
  scrim: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: spacing.lg,
    paddingVertical: 2 * spacing.xxl,
    backgroundColor: colors.scrim,
  },
  dialog: {
    flexGrow: 0,
    width: '100%',
    maxWidth: 400,
    borderRadius: radii.lg,
    backgroundColor: colors.surface,
  },
  content: { gap: spacing.md, padding: spacing.xl },
}));
