import { createStore } from "zustand/vanilla";

import { ApiError, type ApiErrorCode, hasErrorCode } from "@/api/ApiError";
import type { LocalStore } from "@/database/LocalStore";
import {
  dropAllServerRecords,
  startEpochRecovery,
} from "@/database/replica/reset";
import { listUploadableMedia } from "@/database/repositories/media";

import { createBackoff } from "./backoff";
import { type CoalescedTask, createCoalescedTask } from "./coalescedTask";
import type { MediaTransfer } from "./MediaTransfer";
import { pullRecords } from "./pull";
import { pushChanges } from "./push";
import type { SyncContext, SyncProgress } from "./SyncContext";
import type { SyncTransport } from "./SyncTransport";

export interface SyncState {
  phase: "idle" | "pushing" | "pulling";
  /** Uploads run beside the pull and may outlast it. */
  isUploading: boolean;
  progress: SyncProgress | null;
  /** The end of the last complete pull, on the server's clock. */
  lastSyncAt: string | null;
  /** Why the last sync failed. A failure on the device is `internal`. */
  lastError: ApiErrorCode | null;
  isOnline: boolean;
  isAutomatic: boolean;
}

export interface SyncEngine {
  getState: () => SyncState;
  subscribe: (listener: () => void) => () => void;
  /**
   * Pushes, uploads and pulls, and resolves when all three have ended. It
   * reports a failure in `lastError` and never rejects.
   */
  sync: () => Promise<void>;
  /** Starts a sync if the device is online and automatic sync is on. */
  requestSync: () => void;
  setOnline: (isOnline: boolean) => void;
  setAutomatic: (isAutomatic: boolean) => void;
  /** Resolves once the engine no longer uses the store. */
  stop: () => Promise<void>;
}

export interface SyncEngineOptions {
  store: LocalStore;
  transport: SyncTransport;
  media: MediaTransfer;
  isOnline: boolean;
  isAutomatic: boolean;
  /** Receives the errors that point to a defect. They hold no audit content. */
  reportError: (error: unknown) => void;
}

function isDefect(error: unknown): boolean {
  return (
    !(error instanceof ApiError) ||
    hasErrorCode(error, "internal", "invalid_request")
  );
}

export function createSyncEngine(options: SyncEngineOptions): SyncEngine {
  const { store, transport, media } = options;
  const { getState, setState, subscribe } = createStore<SyncState>(() => ({
    phase: "idle",
    isUploading: false,
    progress: null,
    lastSyncAt: store.getSyncState().lastSyncAt,
    lastError: null,
    isOnline: options.isOnline,
    isAutomatic: options.isAutomatic,
  }));
  const abortController = new AbortController();
  const { signal } = abortController;
  const context: SyncContext = {
    store,
    transport,
    signal,
    isOnline: () => getState().isOnline,
    reportProgress: (progress) => setState({ progress }),
  };
  const recordSync = createTask(syncRecords);
  const upload = createTask(uploadFiles);
  const reconciliation = createTask(() => media.reconcileFiles(signal));
  const syncBackoff = createBackoff(requestSync);
  const uploadBackoff = createBackoff(requestSync);
  let uploadRunCount = 0;
  let uploadController = new AbortController();

  function reportDefect(error: unknown): void {
    if (!signal.aborted && isDefect(error)) {
      options.reportError(error);
    }
  }

  function createTask(task: () => Promise<void>): CoalescedTask {
    return createCoalescedTask(async () => {
      if (!signal.aborted) {
        await task().catch(reportDefect);
      }
    });
  }

  function canSyncAutomatically(): boolean {
    const { isOnline, isAutomatic } = getState();
    return isOnline && isAutomatic && !signal.aborted;
  }

  async function uploadFiles(): Promise<void> {
    // Without the delay, a few quick saves would use up a file's attempts.
    const files = uploadBackoff.isScheduled()
      ? []
      : await listUploadableMedia(store);
    if (files.length === 0 || signal.aborted) {
      return;
    }
    uploadRunCount += 1;
    setState({ isUploading: true });
    uploadController = new AbortController();
    await media.uploadPendingFiles(uploadController.signal).catch(reportDefect);
    setState({ isUploading: false });
    await scheduleUploadRetry(new Set(files.map((file) => file.evidenceId)));
  }

  async function scheduleUploadRetry(attemptedIds: Set<string>): Promise<void> {
    const remainingFiles = await listUploadableMedia(store);
    const hasFailed = remainingFiles.some((file) =>
      attemptedIds.has(file.evidenceId),
    );
    if (hasFailed && !uploadController.signal.aborted) {
      uploadBackoff.schedule();
    } else {
      uploadBackoff.reset();
    }
  }

  async function pushAndPull(): Promise<void> {
    setState({ phase: "pushing", progress: null });
    await pushChanges(context);
    if (signal.aborted) {
      return;
    }
    void upload.run();
    setState({ phase: "pulling", progress: null });
    await pullRecords(context);
    void reconciliation.run();
  }

  async function pushAndPullWithRecovery(): Promise<void> {
    try {
      await pushAndPull();
    } catch (error) {
      if (hasErrorCode(error, "not_a_member")) {
        await store.write(dropAllServerRecords);
      }
      if (!hasErrorCode(error, "epoch_changed")) {
        throw error;
      }
      await store.write(startEpochRecovery);
      await pushAndPull();
    }
  }

  async function syncRecords(): Promise<void> {
    let lastError: ApiErrorCode | null = null;
    try {
      await pushAndPullWithRecovery();
      syncBackoff.reset();
    } catch (error) {
      lastError = error instanceof ApiError ? error.code : "internal";
      reportDefect(error);
      const needsSignIn = hasErrorCode(
        error,
        "unauthenticated",
        "not_a_member",
      );
      if (canSyncAutomatically() && !needsSignIn) {
        syncBackoff.schedule();
      }
    }
    const { lastSyncAt } = store.getSyncState();
    setState({ phase: "idle", progress: null, lastSyncAt, lastError });
  }

  function requestSync(): void {
    if (canSyncAutomatically()) {
      void recordSync.run();
    }
  }

  function resetBackoffs(): void {
    syncBackoff.reset();
    uploadBackoff.reset();
  }

  function setCondition(name: "isOnline" | "isAutomatic", value: boolean) {
    if (getState()[name] !== value) {
      setState({ [name]: value });
      resetBackoffs();
      requestSync();
    }
  }

  // A save syncs at once; those made during a sync share the next one. After a
  // failure, saves wait for the retry and so do not use up the attempts.
  const unsubscribe = store.subscribe(({ isLocalEdit }) => {
    if (isLocalEdit && !syncBackoff.isScheduled()) {
      requestSync();
    }
  });

  return {
    getState,
    subscribe,
    requestSync,
    setOnline(isOnline) {
      if (!isOnline) {
        // An aborted upload is not an attempt.
        uploadController.abort();
      }
      setCondition("isOnline", isOnline);
    },
    setAutomatic: (isAutomatic) => setCondition("isAutomatic", isAutomatic),
    async sync() {
      const initialRunCount = uploadRunCount;
      uploadBackoff.cancel();
      await recordSync.run();
      await upload.waitUntilIdle();
      if (uploadRunCount > initialRunCount) {
        // Pulls the `remoteKey` of each uploaded file.
        await recordSync.run();
      }
    },
    async stop() {
      abortController.abort();
      uploadController.abort();
      unsubscribe();
      resetBackoffs();
      await recordSync.waitUntilIdle();
      await upload.waitUntilIdle();
      await reconciliation.waitUntilIdle();
    },
  };
}
