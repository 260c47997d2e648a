import { and, eq, inArray, lt, type SQL, sql } from "drizzle-orm";

import type { Evidence } from "@/domain/records";

import type { LocalStore } from "../LocalStore";
import { definePreparedQuery } from "../preparedQuery";
import { baseRecords, changes, mediaFiles } from "../schema/local";
import { evidence, lateChanges } from "../schema/records";
import { markChanged, type Transaction } from "../Transaction";

/** After this many failures a change or an upload shows as an error. */
export const MAX_ATTEMPTS = 5;

/** An evidence file that is on the device. */
export type MediaFile = typeof mediaFiles.$inferSelect;

type MediaUpdate = Partial<Omit<MediaFile, "attempts">> & {
  attempts?: number | SQL;
};

const isUnsent = inArray(mediaFiles.uploadState, [
  "local",
  "uploading",
  "failed",
]);

const isChangeOfEvidence = sql`${changes.collection} = 'evidence'
  and ${changes.recordKey} = ${mediaFiles.evidenceId}`;

/**
 * True, false, or null when the evidence is neither displayed nor acknowledged.
 * An unassigned auditor has no record, but still has a file to upload.
 */
const isEvidenceDeleted = sql`coalesce(
  (select ${evidence.deleted} from ${evidence}
    where ${evidence.id} = ${mediaFiles.evidenceId}),
  (select max(${changes.change} ->> 'op' = 'delete') from ${changes}
    where ${isChangeOfEvidence} and ${changes.state} = 'acknowledged'))`;

const isEvidenceOnServer = sql`not exists (select 1 from ${baseRecords}
  where ${baseRecords.collection} = 'evidence'
    and ${baseRecords.recordKey} = ${mediaFiles.evidenceId}
    and ${baseRecords.record} is null)`;

const evidenceChanges = sql`select 1 from ${changes} where ${isChangeOfEvidence}`;

/** The server keeps evidence that arrived after Close, with its file. */
const isLateEvidence = sql`exists (${evidenceChanges}
  and ${changes.reason} = 'audit_closed')`;

const hasUnappliedLateChange = sql`exists (select 1 from ${lateChanges}
  where ${lateChanges.auditId} = ${mediaFiles.auditId}
    and ${lateChanges.appliedAt} is null
    and ${lateChanges.changeJson} ->> 'entityId' = ${mediaFiles.evidenceId}
    and ${isEvidenceDeleted} is null)`;

/** Matches the `mediaFiles` rows that count as pending. */
export const isPendingMedia = sql`(${isUnsent}
  and (${isEvidenceDeleted} = 0 or ${isLateEvidence}))`;

/** Matches the `evidence` rows of photos that only the server has. */
export const isDownloadablePhoto = sql`(${evidence.kind} = 'photo'
  and not ${evidence.deleted} and ${evidence.remoteKey} is not null
  and ${evidence.id} not in (select evidenceId from ${mediaFiles}))`;

function defineMediaQuery(filter?: SQL) {
  return definePreparedQuery((db) =>
    db
      .select()
      .from(mediaFiles)
      .where(filter)
      .orderBy(mediaFiles.evidenceId)
      .prepare(),
  );
}

const getAllMediaQuery = defineMediaQuery();
const getMediaFileQuery = defineMediaQuery(
  eq(mediaFiles.evidenceId, sql.placeholder("evidenceId")),
);
const getPendingMediaQuery = defineMediaQuery(isPendingMedia);
const getUploadableMediaQuery = defineMediaQuery(
  and(
    isPendingMedia,
    isEvidenceOnServer,
    lt(mediaFiles.attempts, MAX_ATTEMPTS),
  ),
);
const getOrphanedMediaQuery = defineMediaQuery(
  sql`coalesce(${isEvidenceDeleted}, not ${isUnsent})
    and not exists (${evidenceChanges})
    and not ${hasUnappliedLateChange}`,
);
const getDownloadablePhotosQuery = definePreparedQuery((db) =>
  db
    .select()
    .from(evidence)
    .where(isDownloadablePhoto)
    .orderBy(sql`${evidence.id} desc`)
    .prepare(),
);

export function listMediaFiles(store: LocalStore): Promise<MediaFile[]> {
  return store.read((tx) => getAllMediaQuery(tx).all());
}

export async function getMediaFile(
  store: LocalStore,
  evidenceId: string,
): Promise<MediaFile | null> {
  const file = await store.read((tx) =>
    getMediaFileQuery(tx).get({ evidenceId }),
  );
  return file ?? null;
}

/** Every unsent file, those that failed included. */
export function listPendingMedia(store: LocalStore): Promise<MediaFile[]> {
  return store.read((tx) => getPendingMediaQuery(tx).all());
}

/** Unsent files whose record the server has, with attempts left. */
export function listUploadableMedia(store: LocalStore): Promise<MediaFile[]> {
  return store.read((tx) => getUploadableMediaQuery(tx).all());
}

/**
 * Files that no screen and no recovery needs: those of deleted evidence, and
 * uploaded files of an audit that the user may no longer read. A file that only
 * a late change names is still needed.
 */
export function listOrphanedMedia(store: LocalStore): Promise<MediaFile[]> {
  return store.read((tx) => getOrphanedMediaQuery(tx).all());
}

/** Newest first. */
export function listDownloadablePhotos(store: LocalStore): Promise<Evidence[]> {
  return store.read((tx) => getDownloadablePhotosQuery(tx).all());
}

export async function updateMediaRows(
  tx: Transaction,
  filter: SQL | undefined,
  update: MediaUpdate,
): Promise<void> {
  const rows = await tx.db
    .update(mediaFiles)
    .set(update)
    .where(filter)
    .returning({ auditId: mediaFiles.auditId });
  rows.forEach(({ auditId }) => markChanged(tx, "media", auditId));
}

function updateMediaRow(
  store: LocalStore,
  evidenceId: string,
  getUpdate: (tx: Transaction) => MediaUpdate,
): Promise<void> {
  return store.write((tx) =>
    updateMediaRows(tx, eq(mediaFiles.evidenceId, evidenceId), getUpdate(tx)),
  );
}

export function markMediaUploading(
  store: LocalStore,
  evidenceId: string,
): Promise<void> {
  return updateMediaRow(store, evidenceId, () => ({
    uploadState: "uploading",
  }));
}

export function markMediaUploaded(
  store: LocalStore,
  evidenceId: string,
): Promise<void> {
  return updateMediaRow(store, evidenceId, (tx) => ({
    uploadState: "uploaded",
    uploadedAt: tx.timestamp,
  }));
}

export function markMediaFailed(
  store: LocalStore,
  evidenceId: string,
): Promise<void> {
  return updateMediaRow(store, evidenceId, () => ({
    uploadState: "failed",
    attempts: sql`${mediaFiles.attempts} + 1`,
  }));
}

/** Ends an upload that was aborted or went offline, which is not an attempt. */
export function markMediaInterrupted(
  store: LocalStore,
  evidenceId: string,
): Promise<void> {
  return updateMediaRow(store, evidenceId, () => ({ uploadState: "local" }));
}

export function retryUpload(
  store: LocalStore,
  evidenceId: string,
): Promise<void> {
  return store.write(async (tx) => {
    await updateMediaRows(
      tx,
      and(eq(mediaFiles.evidenceId, evidenceId), isUnsent),
      { uploadState: "local", attempts: 0 },
    );
    tx.commit.isLocalEdit = true;
  });
}

/** Records a downloaded file. */
export function markMediaOnDevice(
  store: LocalStore,
  input: Pick<MediaFile, "evidenceId" | "auditId" | "questionId" | "file">,
): Promise<void> {
  const { evidenceId, auditId, questionId, file } = input;
  return store.write(async (tx) => {
    await tx.db
      .insert(mediaFiles)
      .values({
        evidenceId,
        auditId,
        questionId,
        file,
        uploadState: "uploaded",
      })
      .onConflictDoNothing();
    markChanged(tx, "media", auditId);
  });
}

export async function removeMediaRow(
  tx: Transaction,
  evidenceId: string,
): Promise<void> {
  const rows = await tx.db
    .delete(mediaFiles)
    .where(eq(mediaFiles.evidenceId, evidenceId))
    .returning({ auditId: mediaFiles.auditId });
  rows.forEach(({ auditId }) => markChanged(tx, "media", auditId));
}

export function deleteMediaRow(
  store: LocalStore,
  evidenceId: string,
): Promise<void> {
  return store.write((tx) => removeMediaRow(tx, evidenceId));
}
