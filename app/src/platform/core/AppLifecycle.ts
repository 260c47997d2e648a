export interface AppLifecycle {
  isForeground(): boolean;
  /** Reports each transition. Returns the function that unsubscribes. */
  subscribe(listener: (isForeground: boolean) => void): () => void;
}
