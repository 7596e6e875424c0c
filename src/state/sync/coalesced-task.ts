type CoalescedTask = Readonly<{
  /** Resolves after a run that started after this call. */
  requestRun(): Promise<void>;
  waitUntilIdle(): Promise<void>;
}>;

/** Runs `task` one run at a time. Any number of requests during a run cause one more. */
export function createCoalescedTask(task: () => Promise<void>): CoalescedTask {
  let activeLoop: Promise<void> | null = null;
  let isRunRequested = false;

  async function runLoop(): Promise<void> {
    try {
      while (isRunRequested) {
        isRunRequested = false;
        await task();
      }
    } finally {
      activeLoop = null;
    }
  }

  return {
    requestRun() {
      isRunRequested = true;
      // Starting in a microtask sets `activeLoop` before `task` can request a run itself.
      activeLoop ??= Promise.resolve().then(runLoop);
      return activeLoop;
    },
    async waitUntilIdle() {
      await activeLoop;
    },
  };
}
