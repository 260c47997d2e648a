import pLimit from "p-limit";
import { createStore } from "zustand/vanilla";

import type { CompanyApi } from "@/api/companyApi";

import {
  discardPendingCaptures,
  saveAllPendingCaptures,
  saveAnnotatedPhoto,
  savePendingCapture,
} from "./captures";
import { deleteOrphanedMedia, repairMediaDirectory } from "./cleanup";
import { createDownloader } from "./downloads";
import { createEncryptedFiles } from "./encryptedFiles";
import {
  retainInterruptedRecordings,
  saveRecordingTarget,
} from "./interruptedRecordings";
import { createMediaApi } from "./mediaApi";
import type { MediaContext } from "./MediaContext";
import type { MediaService } from "./MediaService";
import { createMediaStorage } from "./mediaStorage";
import { createPendingCaptures, type PendingCapture } from "./pendingCaptures";
import { createPhotoReader } from "./photoReader";
import { uploadPendingFiles } from "./uploads";

interface MediaServiceOptions extends Pick<
  MediaContext,
  "platform" | "store" | "getQuality" | "reportError" | "logError"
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
  const { platform, store } = dependencies;
  const cipher = await platform.createCipher(keyHex);
  const storage = createMediaStorage(
    platform,
    createEncryptedFiles(platform.files, cipher, `media/${directoryName}`),
  );
  const pendingCaptures = createPendingCaptures(
    platform.files,
    `captures/${directoryName}`,
  );
  const mediaApi = createMediaApi(api, platform.transfer);
  const progress = createStore<ReadonlyMap<string, number>>(() => new Map());
  const context: MediaContext = {
    ...dependencies,
    storage,
    pendingCaptures,
    mediaApi,
    progress,
  };
  await repairMediaDirectory(context);

  const downloader = createDownloader(context);
  const photoReader = createPhotoReader(context);
  // Captures keep their order, and one is in progress at a time.
  const enqueue = pLimit(1);
  const closing = new AbortController();
  const withClosing = (signal: AbortSignal): AbortSignal =>
    AbortSignal.any([signal, closing.signal]);
  const operations = new Set<Promise<unknown>>();

  /** Makes `close` wait for `operation`, which may write to the cache. */
  function trackOperation<Result>(operation: Promise<Result>): Promise<Result> {
    operations.add(operation);
    return operation.finally(() => operations.delete(operation));
  }

  const runInOrder = <Result>(task: () => Promise<Result>): Promise<Result> =>
    trackOperation(enqueue(task));

  /** The file leaves the cache at once, not when its turn comes. */
  async function saveNewCapture(
    fields: Omit<PendingCapture, "id">,
  ): Promise<string> {
    const added = pendingCaptures.add({ ...fields, id: store.createId() });
    const [, id] = await Promise.all([
      added,
      runInOrder(async () => savePendingCapture(context, await added)),
    ]);
    return id;
  }

  // A capture and its encrypted copy exist together for a moment.
  const assertFreeSpace = (byteSize: number): Promise<void> =>
    storage.assertFreeSpace(2 * byteSize);

  return {
    platform,
    progress,
    assertFreeSpace,
    savePhoto: (target, uri) =>
      saveNewCapture({ target, uri, mimeType: "image/jpeg", durationMs: null }),
    saveAnnotatedPhoto: (original, image) =>
      trackOperation(saveAnnotatedPhoto(context, original, image)),
    saveRecording: (target, recording) =>
      saveNewCapture({ ...recording, target }),
    async prepareRecording(target, byteSize) {
      await assertFreeSpace(byteSize);
      await saveRecordingTarget(context, target);
    },
    async recoverCache() {
      await retainInterruptedRecordings(context);
      await platform.files.clearCache();
    },
    listUnsavedCaptureIds: () =>
      runInOrder(async () =>
        (await pendingCaptures.list()).map(({ id }) => id),
      ),
    saveUnsavedCaptures: () =>
      runInOrder(() => saveAllPendingCaptures(context)),
    discardCaptures: (ids) =>
      runInOrder(() => discardPendingCaptures(context, ids)),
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
