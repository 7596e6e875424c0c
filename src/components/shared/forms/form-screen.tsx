import { useEffect, useRef, useState, type ReactNode } from 'react';
import {
  useFormState,
  type FieldValues,
  type UseFormReturn,
} from 'react-hook-form';

import { closeScreen } from '@/components/navigation/close-screen';
import { WRITE_FAILED_MESSAGE } from '@/components/shared/use-actions';
import { useSingleFlight } from '@/components/shared/use-single-flight';
import { Button } from '@/ui/button';
import { ErrorText } from '@/ui/error-text';
import { IconButton } from '@/ui/icon-button';
import { Screen } from '@/ui/screen';
import { removeToast } from '@/ui/toast';

import { useDiscardGuard } from './use-discard-guard';

/** `cancelled` keeps the form open. */
export type SaveResult = Promise<'cancelled' | void>;

type FormScreenProps<Input extends FieldValues, Output> = Readonly<{
  title: string;
  form: UseFormReturn<Input, unknown, Output>;
  /** A rejection shows the failure and leaves the form filled. */
  onSave: (values: Output) => SaveResult;
  onDelete?: () => SaveResult;
  children: ReactNode;
}>;

/** A sheet with a Save button. It closes after a save, and asks before it discards input. */
export function FormScreen<Input extends FieldValues, Output>({
  title,
  form,
  onSave,
  onDelete,
  children,
}: FormScreenProps<Input, Output>) {
  const { isDirty } = useFormState({ control: form.control });
  const [hasWriteFailed, setHasWriteFailed] = useState(false);
  const isClosing = useRef(false);

  useDiscardGuard(isDirty, isClosing);
  // An earlier Undo must not change rows under an open form.
  useEffect(removeToast, []);

  const writeAndClose = useSingleFlight(async (write: () => SaveResult) => {
    // The sheet still receives taps while it slides out.
    if (isClosing.current) return;
    setHasWriteFailed(false);
    try {
      if ((await write()) === 'cancelled') return;
    } catch {
      setHasWriteFailed(true);
      return;
    }
    isClosing.current = true;
    closeScreen();
  });

  return (
    <Screen
      title={title}
      onClose={closeScreen}
      headerAction={
        onDelete && (
          <IconButton
            icon="trash-2"
            label="Delete"
            onPress={() => writeAndClose(onDelete)}
          />
        )
      }
      footer={
        <>
          <ErrorText
            message={hasWriteFailed ? WRITE_FAILED_MESSAGE : undefined}
          />
          <Button
            label="Save"
            onPress={form.handleSubmit((values) =>
              writeAndClose(() => onSave(values)),
            )}
          />
        </>
      }
    >
      {children}
    </Screen>
  );
}
