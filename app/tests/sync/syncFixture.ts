import { COLLECTIONS } from "@/database/replica/recordTables";
import {
  listUploadableMedia,
  markMediaUploaded,
} from "@/database/repositories/media";
import type { Records, RejectionReason } from "@/domain/records";
import { createSyncEngine, type SyncEngine } from "@/sync/createSyncEngine";
import type {
  PullQuery,
  PushRequest,
  PushResponse,
  SyncPage,
} from "@/sync/SyncTransport";

import { openAuditFixture } from "../support/auditFixture";

export const EPOCH = "00000000-0000-7000-8000-0000000000e1";

const emptyRecords = Object.fromEntries(
  COLLECTIONS.map((collection) => [collection, []]),
) as Record<keyof Records, never[]>;

const engines: SyncEngine[] = [];

afterEach(async () => {
  await Promise.all(engines.splice(0).map((engine) => engine.stop()));
  jest.useRealTimers();
});

export function buildPage(fields: Partial<SyncPage> = {}): SyncPage {
  return {
    ...emptyRecords,
    cursor: "2027-01-04T09:00:00.000001Z",
    hasMore: false,
    epoch: EPOCH,
    role: "planner",
    serverTime: new Date().toISOString(),
    ...fields,
  };
}

/** A push handler that applies every change, or rejects it for `reason`. */
export function createPushHandler(
  records: Partial<Records> = {},
  reason?: RejectionReason,
) {
  const status = reason ? "rejected" : "applied";
  return ({ changes }: PushRequest): Promise<PushResponse> =>
    Promise.resolve({
      results: changes.map(({ id }) => ({ id, status, reason })),
      records: { ...emptyRecords, ...records },
      epoch: EPOCH,
      serverTime: new Date().toISOString(),
    });
}

export function waitForState(
  engine: SyncEngine,
  isExpected: (state: ReturnType<SyncEngine["getState"]>) => boolean,
) {
  return new Promise<void>((resolve) => {
    const unsubscribe = engine.subscribe(() => {
      if (isExpected(engine.getState())) {
        unsubscribe();
        resolve();
      }
    });
  });
}

/** An audit fixture with an engine, automatic sync off, on mock transports. */
export async function openSyncFixture(
  ...options: Parameters<typeof openAuditFixture>
) {
  const fixture = await openAuditFixture(...options);
  const { store } = fixture;
  const push = jest.fn<Promise<PushResponse>, [PushRequest, string | null]>(
    createPushHandler(),
  );
  const pull = jest.fn<Promise<SyncPage>, [PullQuery, string | null]>(() =>
    Promise.resolve(buildPage({ role: store.getRole() })),
  );
  const uploadPendingFiles = jest.fn<Promise<void>, [AbortSignal]>(async () => {
    for (const { evidenceId } of await listUploadableMedia(store)) {
      await markMediaUploaded(store, evidenceId);
    }
  });
  const reportError = jest.fn();
  const engine = createSyncEngine({
    store,
    transport: { push, pull },
    media: { uploadPendingFiles, reconcileFiles: () => Promise.resolve() },
    isOnline: true,
    isAutomatic: false,
    reportError,
  });
  engines.push(engine);
  const listSentBatches = () => push.mock.calls.map(([it]) => it.changes);
  return {
    ...fixture,
    engine,
    push,
    pull,
    uploadPendingFiles,
    reportError,
    listSentBatches,
  };
}
