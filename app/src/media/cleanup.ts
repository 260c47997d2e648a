import {
  deleteMediaRow,
  listMediaFiles,
  listOrphanedMedia,
} from "@/database/repositories/media";

import type { MediaContext } from "./MediaContext";

/** Deletes the files of removed evidence and of audits no longer readable. */
export async function deleteOrphanedMedia({
  store,
  storage,
}: MediaContext): Promise<void> {
  for (const { evidenceId } of await listOrphanedMedia(store)) {
    await deleteMediaRow(store, evidenceId);
    await storage.deleteFiles(evidenceId);
  }
}

/**
 * Deletes the files that a kill left without a row, and makes an uploaded file
 * that has vanished downloadable again. No save may be under way.
 */
export async function repairMediaDirectory({
  store,
  storage,
}: MediaContext): Promise<void> {
  const rows = await listMediaFiles(store);
  const storedIds = await storage.retainFiles(
    new Set(rows.map(({ evidenceId }) => evidenceId)),
  );
  for (const { evidenceId, uploadState } of rows) {
    if (uploadState === "uploaded" && !storedIds.has(evidenceId)) {
      await deleteMediaRow(store, evidenceId);
    }
  }
}
