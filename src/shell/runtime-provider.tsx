import { hide as hideSplashScreen } from 'expo-splash-screen';
import { useEffect, useState, type ReactNode } from 'react';

import { LockCover } from '@/components/lock/lock-cover';
import type { Runtime } from '@/state/runtime';
import { RuntimeContext } from '@/state/views/use-runtime';
import { ConfirmDialogHost } from '@/ui/confirm-dialog';
import { ToastHost } from '@/ui/toast-host';

import { OpenFailedScreen } from './open-failed-screen';
import { RecoveryBoundary } from './recovery-boundary';
import { useRuntimeLoader } from './use-runtime-loader';

export type RuntimeProviderProps = Readonly<{
  /** Called once the whole logbook has loaded. It must keep its identity. */
  onReady?: (runtime: Runtime) => void;
  children: ReactNode;
}>;

/** Keeps the splash screen up until the logbook has opened, then renders `children`. */
export function RuntimeProvider({ onReady, children }: RuntimeProviderProps) {
  const [attemptCount, setAttemptCount] = useState(1);
  const loadState = useRuntimeLoader(attemptCount, onReady);

  useEffect(() => {
    if (loadState.status !== 'loading') hideSplashScreen();
  }, [loadState.status]);

  if (loadState.status === 'loading') return null;
  if (loadState.status === 'failed') {
    return (
      <OpenFailedScreen
        error={loadState.error}
        attemptCount={attemptCount}
        onRetry={() => setAttemptCount(attemptCount + 1)}
      />
    );
  }
  return (
    <RuntimeContext value={loadState.runtime}>
      <RecoveryBoundary
        onError={() =>
          loadState.runtime.trackEvent({
            name: 'operation_failed',
            operation: 'render',
          })
        }
      >
        <LockCover>
          {children}
          <ToastHost />
          <ConfirmDialogHost />
        </LockCover>
      </RecoveryBoundary>
    </RuntimeContext>
  );
}
