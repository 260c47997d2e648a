import { hasErrorCode } from "@/api/ApiError";
import {
  type BatchItem,
  countPendingChanges,
  recordFailedAttempt,
  settleBatch,
  takeBatch,
} from "@/database/replica/outgoing";
import { resetVisibilityForUnknownAudits } from "@/database/replica/reset";
import { updateSyncState } from "@/database/Transaction";

import { sendAndMeasureClock } from "./clockOffset";
import type { SyncContext } from "./SyncContext";

/** The server accepts 1,000 changes and 16 MiB in one request. */
const BATCH_LIMITS = { changeCount: 1000, byteCount: 1024 * 1024 };

async function sendBatch(
  { store, transport }: SyncContext,
  batch: readonly BatchItem[],
): Promise<void> {
  const request = {
    clientId: store.clientId,
    changes: batch.map((item) => item.change),
  };
  const { response, clockOffsetMs } = await sendAndMeasureClock(store, () =>
    transport.push(request, store.getSyncState().epoch),
  );
  await store.write(async (tx) => {
    await resetVisibilityForUnknownAudits(tx, batch);
    await settleBatch(tx, batch, response.results, response.records);
    await updateSyncState(tx, { epoch: response.epoch, clockOffsetMs });
  });
}

/** A proxy may have a lower size limit, which must not block the queue. */
async function splitOversizedBatch(
  context: SyncContext,
  batch: readonly BatchItem[],
): Promise<void> {
  if (batch.length > 1) {
    const middleIndex = Math.ceil(batch.length / 2);
    await pushBatch(context, batch.slice(0, middleIndex));
    await pushBatch(context, batch.slice(middleIndex));
    return;
  }
  const results = batch.map(
    ({ change }) =>
      ({
        id: change.id,
        status: "rejected",
        reason: "invalid_change",
      }) as const,
  );
  await context.store.write((tx) => settleBatch(tx, batch, results, {}));
}

async function pushBatch(
  context: SyncContext,
  batch: readonly BatchItem[],
): Promise<void> {
  try {
    await sendBatch(context, batch);
  } catch (error) {
    if (hasErrorCode(error, "body_too_large")) {
      await splitOversizedBatch(context, batch);
      return;
    }
    const isAttempt =
      context.isOnline() &&
      !context.signal.aborted &&
      !hasErrorCode(error, "unauthenticated", "not_a_member", "epoch_changed");
    if (isAttempt) {
      await context.store.write((tx) => recordFailedAttempt(tx, batch));
    }
    throw error;
  }
}

/**
 * Sends the changes that are pending now, in queue order. Later ones may wait
 * for the next sync, so that a stream of edits cannot hold back the pull.
 */
export async function pushChanges(context: SyncContext): Promise<void> {
  const { store, signal } = context;
  const totalCount = await store.read(countPendingChanges);
  let completedCount = 0;
  while (completedCount < totalCount && !signal.aborted) {
    context.reportProgress({ completedCount, totalCount });
    const batch = await store.read((tx) => takeBatch(tx, BATCH_LIMITS));
    if (batch.length === 0) {
      return;
    }
    await pushBatch(context, batch);
    completedCount += batch.length;
  }
}
