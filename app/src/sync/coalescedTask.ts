/** A task that never runs twice at once. */
export interface CoalescedTask {
  /**
   * Resolves after a run that starts after this call. Calls during a run share
   * the one run that follows it.
   */
  run(): Promise<void>;
  waitUntilIdle(): Promise<void>;
}

/** `task` must not reject. */
export function createCoalescedTask(task: () => Promise<void>): CoalescedTask {
  let lastRun = Promise.resolve();
  let isQueued = false;

  return {
    run() {
      if (!isQueued) {
        isQueued = true;
        lastRun = lastRun.then(() => {
          isQueued = false;
          return task();
        });
      }
      return lastRun;
    },
    waitUntilIdle: () => lastRun,
  };
}
