import { useState } from 'react';

import { useServices } from '@/components/shared/use-services';
import { RestoreFlow } from '@/components/transfer/restore-flow';
import { NewerDatabaseError } from '@/domain/ports/logbook-storage';
import type { TransferContents } from '@/domain/transfer/payload';
import { Button } from '@/ui/button';
import { CoverScreen } from '@/ui/cover-screen';
import { ErrorText } from '@/ui/error-text';

type OpenFailedScreenProps = Readonly<{
  error: unknown;
  attemptCount: number;
  onRetry: () => void;
}>;

export function OpenFailedScreen({
  error,
  attemptCount,
  onRetry,
}: OpenFailedScreenProps) {
  const { storage } = useServices();
  const [isRestoring, setIsRestoring] = useState(false);

  /** The old database goes only here, after a valid file has been previewed and confirmed. */
  async function replaceDatabase({ logbook }: TransferContents): Promise<void> {
    await storage.discardUnreadable();
    await storage.replace(logbook);
    onRetry();
  }

  if (isRestoring)
    return (
      <RestoreFlow
        currentLogbook="unreadable"
        onConfirm={replaceDatabase}
        onBack={() => setIsRestoring(false)}
      />
    );
  return (
    <CoverScreen
      title="Your logbook did not open"
      message={
        error instanceof NewerDatabaseError
          ? 'It was saved by a newer version of Sennight. Update the app to open it. Nothing was changed or deleted.'
          : 'Nothing was changed or deleted. Check that your phone has free space, then try again.'
      }
      footer={
        <>
          <ErrorText
            message={
              attemptCount > 1
                ? `It has not opened after ${attemptCount} tries.`
                : undefined
            }
          />
          <Button label="Try again" onPress={onRetry} />
          <Button
            label="Restore from a transfer file"
            variant="plain"
            onPress={() => setIsRestoring(true)}
          />
        </>
      }
    />
  );
}
