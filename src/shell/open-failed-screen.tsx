import { NewerDatabaseError } from '@/domain/ports/logbook-storage';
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
        </>
      }
    />
  );
}
