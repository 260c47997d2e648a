const FIRST_DELAY_MS = 1000;
const MAX_DELAY_MS = 60_000;

/** Runs `retry` after a delay that doubles with each consecutive failure. */
export interface Backoff {
  schedule(): void;
  isScheduled(): boolean;
  /** Cancels the scheduled retry but keeps the failure count. */
  cancel(): void;
  reset(): void;
}

export function createBackoff(retry: () => void): Backoff {
  let failureCount = 0;
  let timer: ReturnType<typeof setTimeout> | undefined;

  function cancel(): void {
    clearTimeout(timer);
    timer = undefined;
  }

  return {
    schedule() {
      cancel();
      const delayMs = Math.min(
        FIRST_DELAY_MS * 2 ** failureCount,
        MAX_DELAY_MS,
      );
      failureCount += 1;
      // The jitter keeps devices from retrying in step after a server outage.
      const jitteredDelayMs = delayMs * (1 + Math.random() / 2);
      timer = setTimeout(() => {
        timer = undefined;
        retry();
      }, jitteredDelayMs);
    },
    isScheduled: () => timer !== undefined,
    cancel,
    reset() {
      cancel();
      failureCount = 0;
    },
  };
}
