import { createStore, type StoreApi } from 'zustand/vanilla';

/** Creates the observable state of one stand-in. */
export type StateFactory = <State extends object>(
  name: string,
  initialState: State,
) => StoreApi<State>;

export const createMemoryState: StateFactory = (_name, initialState) =>
  createStore(() => initialState);

/** Survives a page reload, as a phone's own state survives a restart. */
export const createBrowserState: StateFactory = (name, initialState) => {
  const storageKey = `sennight-dev/${name}`;
  const store = createStore(() => ({
    ...initialState,
    ...JSON.parse(localStorage.getItem(storageKey) ?? '{}'),
  }));
  store.subscribe((state) =>
    localStorage.setItem(storageKey, JSON.stringify(state)),
  );
  return store;
};
