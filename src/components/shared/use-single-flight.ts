import { useRef } from 'react';

/** Wraps `task` so that a call is ignored while an earlier one is pending. */
export function useSingleFlight<Arguments extends unknown[]>(
  task: (...taskArguments: Arguments) => Promise<void>,
): (...taskArguments: Arguments) => Promise<void> {
  const isPending = useRef(false);
  return async (...taskArguments) => {
    if (isPending.current) return;
    isPending.current = true;
    try {
      await task(...taskArguments);
    } finally {
      isPending.current = false;
    }
  };
}
