import { useRecyclingState } from '@shopify/flash-list';
import { useLayoutEffect, useRef } from 'react';
import { View } from 'react-native';
import ReanimatedSwipeable, {
  type SwipeableMethods,
} from 'react-native-gesture-handler/ReanimatedSwipeable';

import {
  EntryRow,
  openEntryForm,
} from '@/components/shared/entry-list/entry-row';
import { useActions } from '@/components/shared/use-actions';
import type { Entry } from '@/domain/logbook/entries';
import { deleteEntry } from '@/state/actions/entry-actions';
import { Icon } from '@/ui/icon';
import { Touchable } from '@/ui/touchable';
import { createThemedStyles } from '@/ui/use-theme';

const ACTION_WIDTH = 68;

/** A swipe reveals Edit and Delete. A tap opens the form, which offers both too. */
export function SwipeableEntryRow({ entry }: Readonly<{ entry: Entry }>) {
  const styles = useStyles();
  const { runWithUndo } = useActions();
  const swipeable = useRef<SwipeableMethods>(null);
  // The buttons exist only while revealed, so that a screen reader does not stop on hidden ones.
  const [isRevealed, setIsRevealed] = useRecyclingState(false, [entry.id]);
  // The list reuses this row for other entries.
  useLayoutEffect(() => swipeable.current?.reset(), [entry.id]);

  function editEntry(): void {
    swipeable.current?.close();
    openEntryForm(entry);
  }

  function renderActions() {
    return (
      <View style={styles.actions}>
        {isRevealed && (
          <>
            <Touchable
              label="Edit"
              onPress={editEntry}
              style={[styles.action, styles.edit]}
            >
              <Icon name="edit-3" />
            </Touchable>
            <Touchable
              label="Delete"
              onPress={() => runWithUndo(deleteEntry(entry), 'Entry deleted')}
              style={[styles.action, styles.delete]}
            >
              <Icon name="trash-2" color="onBrand" />
            </Touchable>
          </>
        )}
      </View>
    );
  }

  return (
    <ReanimatedSwipeable
      ref={swipeable}
      overshootRight={false}
      renderRightActions={renderActions}
      onSwipeableOpenStartDrag={() => setIsRevealed(true)}
      onSwipeableClose={() => setIsRevealed(false)}
      childrenContainerStyle={styles.row}
    >
      <EntryRow
        entry={entry}
        onPress={() => !isRevealed && openEntryForm(entry)}
      />
    </ReanimatedSwipeable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  row: { backgroundColor: colors.surface },
  actions: { flexDirection: 'row', width: 2 * ACTION_WIDTH },
  action: { width: ACTION_WIDTH, alignItems: 'center' },
  edit: { backgroundColor: colors.brandTint },
  delete: { backgroundColor: colors.danger },
}));
