import { createContext, use } from 'react';
import { useStore } from 'zustand';

import type { AppState } from '@/state/app-store';
import type { Runtime } from '@/state/runtime';

export const RuntimeContext = createContext<Runtime | null>(null);

export function useRuntime(): Runtime {
  const runtime = use(RuntimeContext);
  if (!runtime)
    throw new Error('useRuntime requires a RuntimeContext provider');
  return runtime;
}

/** `selector` must return a primitive or a stable reference; otherwise wrap it in `useShallow`. */
export function useAppState<Selected>(
  selector: (state: AppState) => Selected,
): Selected {
  return useStore(useRuntime().store, selector);
}
