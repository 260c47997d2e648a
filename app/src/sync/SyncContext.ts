import type { LocalStore } from "@/database/LocalStore";

import type { SyncTransport } from "./SyncTransport";

export interface SyncProgress {
  /** Changes sent, or records received. */
  completedCount: number;
  /** Null for a pull, whose size is unknown. */
  totalCount: number | null;
}

/** What the push and the pull need from the engine. */
export interface SyncContext {
  store: LocalStore;
  transport: SyncTransport;
  /** Aborted when the engine stops. */
  signal: AbortSignal;
  isOnline(): boolean;
  reportProgress(progress: SyncProgress): void;
}
