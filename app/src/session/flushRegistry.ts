/** Tracks edits that are still in memory, such as text awaiting autosave. */
export interface FlushRegistry {
  /** Returns the function that unregisters `flush`. */
  register(flush: () => Promise<unknown>): () => void;
  /** Writes every registered edit. Rejects if one cannot be written. */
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
      await Promise.all([...callbacks].map((flush) => flush()));
    },
  };
};
