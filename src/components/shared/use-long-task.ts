import { useEffect, useRef, useState } from 'react';
import { createStore, useStore } from 'zustand';

import { describeError } from '@/domain/shared/input-error';
import { removeToast } from '@/ui/toast';

import { useSingleFlight } from './use-single-flight';

/** Takes a fraction from 0 to 1, and throws once the task is cancelled. */
export type ProgressReporter = (fraction: number) => void;

export type LongTask = ReturnType<typeof useLongTask>;

/**
 * Runs one task at a time, with progress, cancellation and a message for its
 * failure. Leaving the screen cancels it. `percent` is null until it reports.
 */
export function useLongTask(fallbackErrorMessage: string) {
  // An external store renders synchronously, so the task cannot starve its own progress bar.
  const [progressStore] = useState(() =>
    createStore<{ percent: number | null }>(() => ({ percent: null })),
  );
  const percent = useStore(progressStore, (state) => state.percent);
  const [errorMessage, setErrorMessage] = useState<string>();
  const [isRunning, setIsRunning] = useState(false);
  const isCancelled = useRef(false);

  function cancelTask(): void {
    isCancelled.current = true;
  }
  useEffect(() => cancelTask, []);

  function reportProgress(fraction: number): void {
    if (isCancelled.current) throw new Error('The task was cancelled');
    progressStore.setState({ percent: Math.floor(100 * fraction) });
  }

  const runTask = useSingleFlight(
    async (task: (reportProgress: ProgressReporter) => Promise<void>) => {
      isCancelled.current = false;
      // A toast would cover the progress bar and the error.
      removeToast();
      setErrorMessage(undefined);
      setIsRunning(true);
      try {
        await task(reportProgress);
      } catch (error) {
        if (!isCancelled.current)
          setErrorMessage(describeError(error, fallbackErrorMessage));
      }
      progressStore.setState({ percent: null });
      setIsRunning(false);
    },
  );

  return { runTask, cancelTask, isRunning, percent, errorMessage };
}
