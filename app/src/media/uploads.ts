import { ApiError, hasErrorCode } from "@/api/ApiError";
import {
  listUploadableMedia,
  markMediaFailed,
  markMediaInterrupted,
  markMediaUploaded,
  markMediaUploading,
  type MediaFile,
} from "@/database/repositories/media";

import type { MediaContext } from "./MediaContext";
import { trackProgress } from "./trackProgress";

async function uploadFile(
  { platform, storage, mediaApi, progress }: MediaContext,
  { evidenceId: id, auditId, questionId, file }: MediaFile,
  signal: AbortSignal,
): Promise<void> {
  const uri = await storage.decryptFile(id, file);
  await trackProgress(progress, { id, byteSize: file.byteSize }, (onProgress) =>
    mediaApi.uploadFile(
      { id, auditId, questionId },
      { uri, mimeType: file.mimeType },
      { signal, onProgress },
    ),
  ).finally(() => platform.files.deleteCacheFile(uri));
}

/**
 * Uploads the smallest files first, so that a video does not delay photos. A
 * refused file does not stop the others. A lost connection or session does, so
 * that the files not yet tried keep their attempts.
 */
export async function uploadPendingFiles(
  context: MediaContext,
  signal: AbortSignal,
): Promise<void> {
  const { store, reportError } = context;
  const isAborted = (): boolean => signal.aborted;
  const pendingFiles = await listUploadableMedia(store);
  pendingFiles.sort((left, right) => left.file.byteSize - right.file.byteSize);

  for (const pendingFile of pendingFiles) {
    if (isAborted()) return;
    const { evidenceId } = pendingFile;
    await markMediaUploading(store, evidenceId);
    try {
      await uploadFile(context, pendingFile, signal);
      await markMediaUploaded(store, evidenceId);
    } catch (error) {
      if (isAborted()) return markMediaInterrupted(store, evidenceId);
      if (hasErrorCode(error, "unauthenticated", "not_a_member")) {
        await markMediaInterrupted(store, evidenceId);
        throw error;
      }
      await markMediaFailed(store, evidenceId);
      if (!(error instanceof ApiError)) reportError(error);
      else if (error.code === "network") throw error;
    }
  }
}
