import {
  applyChangeSet,
  invertChangeSet,
  isEmptyChangeSet,
} from '@/domain/logbook/change-set';
import { EMPTY_LOGBOOK, type Logbook } from '@/domain/logbook/logbook';
import type { Services } from '@/domain/ports/services';

import type { Action } from './actions/action';
import { toTimeState, type AppStore } from './app-store';

export type LogbookWriter = ReturnType<typeof createLogbookWriter>;

/** The one queue for writes. Each commits to SQLite first and only then updates the store. */
export function createLogbookWriter(
  { storage, clock, random }: Services,
  store: AppStore,
) {
  let fullLoad: Promise<void> | undefined;
  let queueTail: Promise<unknown> = Promise.resolve();

  /** Replaces the store's recent rows with the whole logbook, once. */
  function loadFully(): Promise<void> {
    fullLoad ??= storage
      .load()
      .then((logbook) => store.setState({ logbook, isFullyLoaded: true }));
    return fullLoad;
  }

  function enqueueTask<Result>(
    task: (logbook: Logbook) => Promise<Result>,
  ): Promise<Result> {
    // No task ever sees a partial logbook: after a failed load, every one rejects.
    const result = Promise.all([loadFully(), queueTail]).then(() =>
      task(store.getState().logbook),
    );
    // The caller receives the rejection; the queue goes on.
    queueTail = result.catch(() => undefined);
    return result;
  }

  function publishLogbook(logbook: Logbook): void {
    store.setState({ logbook, ...toTimeState(clock.now()) });
  }

  return {
    loadFully,

    /** Resolves with the action that undoes `action`. */
    dispatch: (action: Action): Promise<Action> =>
      enqueueTask(async (logbook) => {
        const changes = action(logbook, {
          now: clock.now(),
          createId: random.createId,
        });
        if (!isEmptyChangeSet(changes)) {
          const nextLogbook = applyChangeSet(logbook, changes);
          await storage.write({
            ...changes,
            settings: changes.settings && nextLogbook.settings,
          });
          publishLogbook(nextLogbook);
        }
        return () => invertChangeSet(logbook, changes);
      }),

    /** Replaces everything except the cached entitlement, which belongs to the store account. */
    replaceLogbook: (replacement: Logbook): Promise<void> =>
      enqueueTask(async ({ entitlement }) => {
        const nextLogbook = { ...replacement, entitlement };
        await storage.replace(nextLogbook);
        publishLogbook(nextLogbook);
      }),

    eraseLogbook: (): Promise<void> =>
      enqueueTask(async () => {
        await storage.erase();
        publishLogbook(EMPTY_LOGBOOK);
      }),

    waitUntilIdle: (): Promise<unknown> => queueTail,
  };
}
