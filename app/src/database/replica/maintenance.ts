import { and, eq, lt, notInArray } from "drizzle-orm";

import { isPendingMedia } from "../repositories/media";
import { changes, mediaFiles } from "../schema/local";
import type { Transaction } from "../Transaction";

const RETENTION_MS = 30 * 24 * 60 * 60 * 1000;

/** Work that the server acknowledged before this time is never sent again. */
export function getRetentionStart(tx: Transaction): string {
  return new Date(Date.parse(tx.timestamp) - RETENTION_MS).toISOString();
}

export async function runStartupMaintenance(tx: Transaction): Promise<void> {
  await tx.db
    .update(mediaFiles)
    .set({ uploadState: "local" })
    .where(eq(mediaFiles.uploadState, "uploading"));
  // Without its evidence record, a file is pending only through its changes.
  const pendingFileIds = tx.db
    .select({ evidenceId: mediaFiles.evidenceId })
    .from(mediaFiles)
    .where(isPendingMedia);
  await tx.db
    .delete(changes)
    .where(
      and(
        eq(changes.state, "acknowledged"),
        lt(changes.settledAt, getRetentionStart(tx)),
        notInArray(changes.recordKey, pendingFileIds),
      ),
    );
}
