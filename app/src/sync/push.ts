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

import { sendAndMeasureClock, type TimedResponse } from "./clockOffset";
import type { SyncContext } from "./SyncContext";
import type { PushResponse } from "./SyncTransport";

/**
 * The server accepts 1,000 changes and 16 MiB in one request. With smaller
 * batches, it applies one while the device stores the results of the last.
 */
const BATCH_LIMITS = { changeCount: 250, byteCount: 1024 * 1024 };

type Batch = readonly BatchItem[];

interface SentBatch extends TimedResponse<PushResponse> {
  batch: Batch;
}

async function sendBatch(
  { store, transport }: SyncContext,
  batch: Batch,
  epoch = store.getSyncState().epoch,
): Promise<SentBatch> {
  const request = {
    clientId: store.clientId,
    changes: batch.map((item) => item.change),
  };
  const send = () => transport.push(request, epoch);
  return { batch, ...(await sendAndMeasureClock(store, send)) };
}

/** Counts `error` as an attempt if it is one, and throws it. */
async function failBatch(
  context: SyncContext,
  batch: Batch,
  error: unknown,
): Promise<never> {
  const isAttempt =
    context.isOnline() &&
    !context.signal.aborted &&
    !hasErrorCode(error, "unauthenticated", "not_a_member", "epoch_changed");
  if (isAttempt) {
    await context.store.write((tx) => recordFailedAttempt(tx, batch));
  }
  throw error;
}

async function storeResults(
  context: SyncContext,
  sent: SentBatch | null,
): Promise<void> {
  if (!sent) {
    return;
  }
  const { batch, response, clockOffsetMs } = sent;
  await context.store
    .write(async (tx) => {
      await resetVisibilityForUnknownAudits(tx, batch);
      await settleBatch(tx, batch, response.results, response.records);
      await updateSyncState(tx, { epoch: response.epoch, clockOffsetMs });
    })
    .catch((error: unknown) => failBatch(context, batch, error));
}

/** A proxy may have a lower size limit, which must not block the queue. */
async function splitOversizedBatch(
  context: SyncContext,
  batch: Batch,
): Promise<void> {
  if (batch.length > 1) {
    const middleIndex = Math.ceil(batch.length / 2);
    const halves = [batch.slice(0, middleIndex), batch.slice(middleIndex)];
    for (const half of halves) {
      const sending = sendBatch(context, half);
      await storeResults(context, await receiveResults(context, half, sending));
    }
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

/** Resolves with null if `batch` was too large and is now settled in parts. */
async function receiveResults(
  context: SyncContext,
  batch: Batch,
  sending: Promise<SentBatch>,
): Promise<SentBatch | null> {
  try {
    return await sending;
  } catch (error) {
    if (!hasErrorCode(error, "body_too_large")) {
      return failBatch(context, batch, error);
    }
    await splitOversizedBatch(context, batch);
    return null;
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
  const takeBatchAfter = async (previous: Batch): Promise<Batch> =>
    completedCount + previous.length < totalCount
      ? store.read((tx) => takeBatch(tx, BATCH_LIMITS, previous.at(-1)))
      : [];

  let unstored: SentBatch | null = null;
  let batch = await takeBatchAfter([]);
  while (batch.length > 0 && !signal.aborted) {
    const current = batch;
    context.reportProgress({ completedCount, totalCount });
    // Only one request is in flight, which keeps the order. If storing fails,
    // its response is dropped, so that results are stored in order too.
    const sending = sendBatch(context, current, unstored?.response.epoch);
    const taking = storeResults(context, unstored).then(() =>
      takeBatchAfter(current),
    );
    await Promise.allSettled([sending, taking]);
    batch = await taking;
    unstored = await receiveResults(context, current, sending);
    completedCount += current.length;
  }
  await storeResults(context, unstored);
}
