import { useEffect, useState } from 'react';

import { useServices } from '@/components/shared/use-services';
import { startRuntime, type Runtime } from '@/state/runtime';
import { loadFonts } from '@/ui/load-fonts';

type LoadState =
  | Readonly<{ status: 'loading' }>
  | Readonly<{ status: 'failed'; error: unknown }>
  | Readonly<{ status: 'ready'; runtime: Runtime }>;

/** Opens the logbook, again each time `attemptCount` changes. `onLoaded` is called once all of it is in the store. */
export function useRuntimeLoader(
  attemptCount: number,
  onLoaded?: (runtime: Runtime) => void,
): LoadState {
  const services = useServices();
  const [loadState, setLoadState] = useState<LoadState>({ status: 'loading' });

  useEffect(() => {
    let runtime: Runtime | undefined;
    let isCancelled = false;

    async function loadRuntime(): Promise<void> {
      // A font that fails to load falls back to the system's; it must not block the logbook.
      const [result] = await Promise.allSettled([
        services.storage.loadRecent(),
        loadFonts(),
      ]);
      if (isCancelled) return;
      if (result.status === 'rejected') throw result.reason;
      runtime = startRuntime(services, result.value);
      setLoadState({ status: 'ready', runtime });
    }

    loadRuntime().catch((error: unknown) =>
      setLoadState({ status: 'failed', error }),
    );
    return () => {
      isCancelled = true;
      runtime?.stop();
    };
  }, [services, attemptCount]);

  useEffect(() => {
    if (loadState.status !== 'ready') return;
    const { runtime } = loadState;
    runtime.finishLaunch().then(
      () => onLoaded?.(runtime),
      (error: unknown) => {
        runtime.stop();
        setLoadState({ status: 'failed', error });
      },
    );
  }, [loadState, onLoaded]);

  return loadState;
}
