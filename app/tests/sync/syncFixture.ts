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
import { buildPage, createPushResponse } from "../support/syncResponses";

const engines: SyncEngine[] = [];

afterEach(async () => {
  await Promise.all(engines.splice(0).map((engine) => engine.stop()));
  jest.useRealTimers();
});

/** A push handler that applies every change, or rejects it for `reason`. */
export function createPushHandler(
  records: Partial<Records> = {},
  reason?: RejectionReason,
) {
  return (request: PushRequest) =>
    Promise.resolve(createPushResponse(request, records, reason));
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
