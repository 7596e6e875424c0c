import { useEffect, useState, type ReactNode } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';

import { useAppState, useRuntime } from '@/state/views/use-runtime';
import { Button } from '@/ui/button';
import { CoverScreen } from '@/ui/cover-screen';
import { DialogsHiddenContext } from '@/ui/dialog';

/**
 * Sits above the router, so no deep link or reminder tap can pass it. `children`
 * mount at the first unlock and then stay mounted, which keeps a half-filled form.
 */
export function LockCover({ children }: Readonly<{ children: ReactNode }>) {
  const { appLock } = useRuntime();
  const isHidden = useAppState(
    ({ isLocked, isCovered }) => isLocked || isCovered,
  );
  const [hasBeenShown, setHasBeenShown] = useState(!isHidden);
  if (!isHidden && !hasBeenShown) setHasBeenShown(true);

  useEffect(() => {
    if (isHidden) Keyboard.dismiss();
  }, [isHidden]);

  return (
    <>
      <View
        aria-hidden={isHidden}
        collapsable={false}
        style={[styles.content, { opacity: isHidden ? 0 : 1 }]}
      >
        <DialogsHiddenContext value={isHidden}>
          {hasBeenShown && children}
        </DialogsHiddenContext>
      </View>
      {isHidden && (
        <View style={StyleSheet.absoluteFill}>
          <CoverScreen
            title="Sennight is locked"
            message="Open it the way you open your phone."
            footer={
              <Button
                label="Unlock"
                icon="unlock"
                onPress={appLock.requestUnlock}
              />
            }
          />
        </View>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  content: { flex: 1 },
});
