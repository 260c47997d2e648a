import { acknowledgeAppliedLateChanges } from "@/database/replica/outgoing";
import { storeServerRecords } from "@/database/replica/rebase";
import { COLLECTIONS } from "@/database/replica/recordTables";
import {
  dropHiddenAudits,
  dropUnconfirmedRecords,
  EMPTY_CURSOR,
} from "@/database/replica/reset";
import { type Transaction, updateSyncState } from "@/database/Transaction";

import { sendAndMeasureClock, type TimedResponse } from "./clockOffset";
import type { SyncContext } from "./SyncContext";
import type { PullQuery, SyncPage } from "./SyncTransport";

async function storePage(
  tx: Transaction,
  { response: page, clockOffsetMs }: TimedResponse<SyncPage>,
): Promise<void> {
  await storeServerRecords(tx, page);
  await acknowledgeAppliedLateChanges(tx, page);
  const { cursor, epoch, role } = page;
  const position = { cursor, epoch, role, clockOffsetMs };

  if (page.hasMore) {
    // Access may be gained and lost between pages, so the last page must list
    // the visible audits even if they are the same as before this pull.
    await updateSyncState(tx, { ...EMPTY_CURSOR, ...position });
    return;
  }
  if (tx.syncState.isRecovering) {
    await dropUnconfirmedRecords(tx);
  }
  if (page.visibleAuditIds) {
    await dropHiddenAudits(tx, page.visibleAuditIds);
  }
  await updateSyncState(tx, {
    ...position,
    visibilityHash: page.visibilityHash ?? null,
    hasAllRecords: true,
    isRecovering: false,
    lastSyncAt: page.serverTime,
  });
}

function countRecords(page: SyncPage): number {
  return COLLECTIONS.reduce((sum, name) => sum + page[name].length, 0);
}

/** Stores every record that changed since the cursor, a page at a time. */
export async function pullRecords(context: SyncContext): Promise<void> {
  const { store, transport, signal } = context;
  const requestPage = (query: PullQuery, epoch: string | null) =>
    sendAndMeasureClock(store, () => transport.pull(query, epoch));

  const { cursor, visibilityHash, epoch } = store.getSyncState();
  let page: TimedResponse<SyncPage> | null = await requestPage(
    { since: cursor ?? undefined, visibilityHash: visibilityHash ?? undefined },
    epoch,
  );
  let completedCount = 0;

  while (page && !signal.aborted) {
    const current: TimedResponse<SyncPage> = page;
    const { response } = current;
    const state = store.getSyncState();
    if (state.cursor !== null && state.role !== response.role) {
      // The new role may read records from before the cursor.
      await store.write((tx) =>
        updateSyncState(tx, { ...EMPTY_CURSOR, role: response.role }),
      );
      page = await requestPage({}, response.epoch);
      continue;
    }

    // The next page downloads while this one is stored. Both finish before an
    // error is thrown, so that the next sync starts from the stored cursor.
    const nextPage = response.hasMore
      ? requestPage({ since: response.cursor }, response.epoch)
      : null;
    const storing = store.write((tx) => storePage(tx, current));
    await Promise.allSettled([nextPage, storing]);
    await storing;
    completedCount += countRecords(response);
    context.reportProgress({ completedCount, totalCount: null });
    page = await nextPage;
  }
}
