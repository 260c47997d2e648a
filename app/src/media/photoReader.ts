import pLimit from "p-limit";

import { getMediaFile } from "@/database/repositories/media";

import type { MediaContext } from "./MediaContext";
import type { MediaReader } from "./MediaService";

const BASE64_JPEG_QUALITY = 0.7;

export function createPhotoReader({
  platform: { files, images },
  store,
  storage,
}: MediaContext): Pick<MediaReader, "getThumbnailUri" | "readPhotoBase64"> {
  const thumbnailUris = new Map<string, string>();
  const enqueueThumbnail = pLimit(1);
  const enqueuePhoto = pLimit(1);

  return {
    getThumbnailUri: ({ id }) =>
      enqueueThumbnail(async () => {
        const cachedUri = thumbnailUris.get(id);
        // The system can clear the cache directory at any time.
        if (cachedUri && (await files.hasCacheFile(cachedUri)))
          return cachedUri;
        if (!(await getMediaFile(store, id))) return null;
        const uri = await storage.decryptThumbnail(id);
        thumbnailUris.set(id, uri);
        return uri;
      }),

    readPhotoBase64: ({ id }, maxSize) =>
      enqueuePhoto(async () => {
        const storedFile = await getMediaFile(store, id);
        if (!storedFile) return null;
        const sourceUri = await storage.decryptFile(id, storedFile.file);
        const { uri, base64, width, height } = await images
          .encodeJpegBase64(sourceUri, {
            maxSize,
            quality: BASE64_JPEG_QUALITY,
          })
          .finally(() => files.deleteCacheFile(sourceUri));
        await files.deleteCacheFile(uri);
        return { base64, width, height };
      }),
  };
}
