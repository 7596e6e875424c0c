import { useNavigation } from 'expo-router';
import { usePreventRemove } from 'expo-router/react-navigation';
import type { RefObject } from 'react';

import { askConfirmation } from '@/ui/confirm-dialog';

export function askToDiscard(): Promise<boolean> {
  return askConfirmation({
    title: 'Discard your changes?',
    message: 'What you entered here has not been saved.',
    confirmLabel: 'Discard',
    cancelLabel: 'Keep editing',
    kind: 'destructive',
  });
}

/** Asks before the screen closes with unsaved input, by button, back key or gesture. */
export function useDiscardGuard(
  isDirty: boolean,
  isSaved?: RefObject<boolean>,
): void {
  const navigation = useNavigation();
  usePreventRemove(isDirty, async ({ data }) => {
    if (isSaved?.current || (await askToDiscard()))
      navigation.dispatch(data.action);
  });
}
