import { ApiError, hasErrorCode } from "@/api/ApiError";
import { hasLateChange } from "@/database/repositories/lateChanges";
import {
  getMediaFile,
  listDownloadablePhotos,
  markMediaOnDevice,
} from "@/database/repositories/media";
import type { Evidence, EvidenceFile } from "@/domain/records";

import type { MediaContext } from "./MediaContext";
import { MediaError } from "./MediaError";
import { trackProgress } from "./trackProgress";

export interface Downloader {
  /** Downloads the file unless it is on the device. */
  ensureFile(evidence: Evidence, signal: AbortSignal): Promise<EvidenceFile>;
  /** Downloads colleagues' photos, so that the report works offline. */
  downloadPhotos(signal: AbortSignal): Promise<void>;
}

function createNotUploadedError(id: string): MediaError {
  return new MediaError("file_not_uploaded", `Evidence ${id} has no file yet`);
}

async function downloadMissingFile(
  { platform: { files }, store, storage, mediaApi, progress }: MediaContext,
  { id, auditId, questionId, file, remoteKey }: Evidence,
  signal: AbortSignal,
): Promise<EvidenceFile> {
  const storedFile = await getMediaFile(store, id);
  if (storedFile) return storedFile.file;
  // A late change has no `remoteKey`. The server holds its file under its id.
  const key = remoteKey ?? ((await hasLateChange(store, id)) ? id : null);
  if (!file || key === null) throw createNotUploadedError(id);
  // The download and its encrypted copy exist together for a moment.
  await storage.assertFreeSpace(2 * file.byteSize);
  const uri = await trackProgress(
    progress,
    { id, byteSize: file.byteSize },
    (onProgress) =>
      mediaApi.downloadFile(key, `${id}.download`, {
        signal,
        onProgress,
      }),
  ).catch((error: unknown) => {
    const isLateFileMissing =
      remoteKey === null && hasErrorCode(error, "not_found");
    throw isLateFileMissing ? createNotUploadedError(id) : error;
  });
  try {
    if ((await files.hashCacheFile(uri)) !== file.sha256) {
      throw new ApiError("hash_mismatch");
    }
    await storage.storeFile(id, uri, file);
    await markMediaOnDevice(store, {
      evidenceId: id,
      auditId,
      questionId,
      file,
    });
    return file;
  } finally {
    await files.deleteCacheFile(uri);
  }
}

export function createDownloader(context: MediaContext): Downloader {
  const activeDownloads = new Map<string, Promise<EvidenceFile>>();

  const ensureFile: Downloader["ensureFile"] = (evidence, signal) => {
    const download =
      activeDownloads.get(evidence.id) ??
      downloadMissingFile(context, evidence, signal).finally(() =>
        activeDownloads.delete(evidence.id),
      );
    activeDownloads.set(evidence.id, download);
    return download;
  };

  return {
    ensureFile,
    async downloadPhotos(signal) {
      for (const photo of await listDownloadablePhotos(context.store)) {
        if (signal.aborted) return;
        try {
          await ensureFile(photo, signal);
        } catch (error) {
          // The next sync tries again, and the viewer shows the reason.
          if (hasErrorCode(error, "network", "unauthenticated")) return;
          if (error instanceof MediaError && error.code === "storage_full") {
            return;
          }
          if (!(error instanceof ApiError)) context.reportError(error);
        }
      }
    },
  };
}
