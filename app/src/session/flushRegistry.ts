/** Tracks edits that are still in memory, such as text awaiting autosave. */
export interface FlushRegistry {
  /** Returns the function that unregisters `flush`. */
  register(flush: () => Promise<unknown>): () => void;
  /** Waits for every registered edit, then rejects if one was not written. */
  flushAll(): Promise<void>;
}

export const createFlushRegistry = (): FlushRegistry => {
  const callbacks = new Set<() => Promise<unknown>>();

  return {
    register(flush) {
      callbacks.add(flush);
      return () => callbacks.delete(flush);
    },
    async flushAll() {
      const flushes = [...callbacks].map((flush) => flush());
      // The caller may close the store next, so no flush may still be running.
      await Promise.allSettled(flushes);
      await Promise.all(flushes);
    },
  };
};
