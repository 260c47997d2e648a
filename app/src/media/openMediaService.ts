import { createStore } from "zustand/vanilla";

import type { CompanyApi } from "@/api/companyApi";

import { saveAnnotatedPhoto, savePhoto, saveRecording } from "./captures";
import { deleteOrphanedMedia, repairMediaDirectory } from "./cleanup";
import { createDownloader } from "./downloads";
import { createEncryptedFiles } from "./encryptedFiles";
import { createMediaApi } from "./mediaApi";
import type { MediaContext } from "./MediaContext";
import type { MediaService } from "./MediaService";
import { createMediaStorage } from "./mediaStorage";
import { createPhotoReader } from "./photoReader";
import { createSerialQueue } from "./serialQueue";
import { uploadPendingFiles } from "./uploads";

interface MediaServiceOptions extends Pick<
  MediaContext,
  "platform" | "store" | "getQuality" | "reportError"
> {
  api: Pick<CompanyApi, "baseUrl" | "withHeaders">;
  /** Unique to the user and the company, like `keyHex`. */
  directoryName: string;
  keyHex: string;
}

export async function openMediaService({
  api,
  directoryName,
  keyHex,
  ...dependencies
}: MediaServiceOptions): Promise<MediaService> {
  const { platform } = dependencies;
  const cipher = await platform.createCipher(keyHex);
  const storage = createMediaStorage(
    platform,
    createEncryptedFiles(platform.files, cipher, `media/${directoryName}`),
  );
  const mediaApi = createMediaApi(api, platform.transfer);
  const progress = createStore<ReadonlyMap<string, number>>(() => new Map());
  const context: MediaContext = {
    ...dependencies,
    storage,
    mediaApi,
    progress,
  };
  await repairMediaDirectory(context);

  const downloader = createDownloader(context);
  const photoReader = createPhotoReader(context);
  // Photos keep their capture order, and one photo is in progress at a time.
  const enqueuePhoto = createSerialQueue();
  const closing = new AbortController();
  const withClosing = (signal: AbortSignal): AbortSignal =>
    AbortSignal.any([signal, closing.signal]);
  const operations = new Set<Promise<unknown>>();

  /** Makes `close` wait for `operation`, which may write to the cache. */
  function trackOperation<Result>(operation: Promise<Result>): Promise<Result> {
    operations.add(operation);
    return operation.finally(() => operations.delete(operation));
  }

  return {
    platform,
    progress,
    assertFreeSpace: (byteSize) => storage.assertFreeSpace(2 * byteSize),
    savePhoto: (target, uri) =>
      trackOperation(enqueuePhoto(() => savePhoto(context, target, uri))),
    saveAnnotatedPhoto: (original, image) =>
      trackOperation(saveAnnotatedPhoto(context, original, image)),
    saveRecording: (target, recording) =>
      trackOperation(saveRecording(context, target, recording)),
    getThumbnailUri: (evidence) =>
      trackOperation(photoReader.getThumbnailUri(evidence)),
    readPhotoBase64: (evidence, maxSize) =>
      trackOperation(photoReader.readPhotoBase64(evidence, maxSize)),
    createDecryptedCopy: (evidence) =>
      trackOperation(
        downloader
          .ensureFile(evidence, closing.signal)
          .then((file) => storage.decryptFile(evidence.id, file)),
      ),
    transcribeFile: (file, language) =>
      mediaApi.transcribeFile(file, language, { signal: closing.signal }),
    uploadPendingFiles: (signal) =>
      trackOperation(uploadPendingFiles(context, withClosing(signal))),
    reconcileFiles: (signal) =>
      trackOperation(
        deleteOrphanedMedia(context).then(() =>
          downloader.downloadPhotos(withClosing(signal)),
        ),
      ),
    async close() {
      closing.abort();
      await Promise.allSettled([...operations]);
      await platform.files.clearCache();
    },
  };
}
