import { hide as hideSplashScreen } from 'expo-splash-screen';
import { useEffect, useState, type ReactNode } from 'react';

import { LockCover } from '@/components/lock/lock-cover';
import { useServices } from '@/components/shared/use-services';
import { startRuntime, type Runtime } from '@/state/runtime';
import { RuntimeContext } from '@/state/views/use-runtime';
import { ConfirmDialogHost } from '@/ui/confirm-dialog';
import { loadFonts } from '@/ui/load-fonts';
import { ToastHost } from '@/ui/toast-host';

import { OpenFailedScreen } from './open-failed-screen';
import { RecoveryBoundary } from './recovery-boundary';

export type RuntimeProviderProps = Readonly<{
  /** Called once the logbook has loaded and the routes have mounted. */
  onReady?: (runtime: Runtime) => void;
  children: ReactNode;
}>;

type LoadState =
  | Readonly<{ status: 'loading' }>
  | Readonly<{ status: 'failed'; error: unknown }>
  | Readonly<{ status: 'ready'; runtime: Runtime }>;

/** Loads the logbook and the fonts behind the splash screen, then renders `children`. */
export function RuntimeProvider({ onReady, children }: RuntimeProviderProps) {
  const services = useServices();
  const [loadState, setLoadState] = useState<LoadState>({ status: 'loading' });
  const [attemptCount, setAttemptCount] = useState(1);

  useEffect(() => {
    let runtime: Runtime | undefined;
    let isCancelled = false;
    // A font that fails to load falls back to the system's; it must not block the logbook.
    void Promise.allSettled([services.storage.load(), loadFonts()]).then(
      ([result]) => {
        if (isCancelled) return;
        if (result.status === 'rejected') {
          setLoadState({ status: 'failed', error: result.reason });
          return;
        }
        runtime = startRuntime(services, result.value);
        setLoadState({ status: 'ready', runtime });
      },
    );
    return () => {
      isCancelled = true;
      runtime?.stop();
    };
  }, [services, attemptCount]);

  useEffect(() => {
    if (loadState.status !== 'loading') hideSplashScreen();
    if (loadState.status === 'ready') onReady?.(loadState.runtime);
  }, [loadState, onReady]);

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
