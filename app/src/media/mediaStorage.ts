import pLimit from "p-limit";

import type { EvidenceFile, MediaType } from "@/domain/records";
import type { ImageFile, JpegOptions } from "@/platform/media/ImageProcessor";
import type { MediaPlatform } from "@/platform/media/MediaPlatform";

import type { EncryptedFiles } from "./encryptedFiles";
import { MediaError } from "./MediaError";

const THUMBNAIL: JpegOptions = { maxSize: 360, quality: 0.7 };
const THUMBNAIL_SUFFIX = ".thumbnail";
/** Media leaves this much free, so that answers can still be saved. */
const RESERVED_BYTES = 32 * 1024 * 1024;

/** Players choose a decoder by the file's extension. */
export const EXTENSIONS: Record<MediaType, string> = {
  "image/jpeg": "jpg",
  "video/mp4": "mp4",
  "video/quicktime": "mov",
  "video/webm": "webm",
  "audio/mp4": "m4a",
  "audio/webm": "weba",
};

/** The encrypted file of each evidence record, and the thumbnail of a photo. */
export interface MediaStorage {
  assertFreeSpace(byteSize: number): Promise<void>;
  /** Decodes one image at a time, which bounds memory. */
  encodeJpeg(uri: string, options: JpegOptions): Promise<ImageFile>;
  /** Stores everything or nothing, and leaves the cache file at `uri`. */
  storeFile(id: string, uri: string, file: EvidenceFile): Promise<void>;
  /** Each call returns a new cache file. */
  decryptFile(id: string, file: EvidenceFile): Promise<string>;
  decryptThumbnail(id: string): Promise<string>;
  deleteFiles(id: string): Promise<void>;
  /** Deletes the files of all other ids. Returns the ids that have a file. */
  retainFiles(ids: ReadonlySet<string>): Promise<Set<string>>;
}

export function createMediaStorage(
  { files, images }: Pick<MediaPlatform, "files" | "images">,
  encryptedFiles: EncryptedFiles,
): MediaStorage {
  const enqueueDecoding = pLimit(1);
  let copyCount = 0;

  async function assertFreeSpace(byteSize: number): Promise<void> {
    const availableBytes = await files.getAvailableBytes();
    if (availableBytes < byteSize + RESERVED_BYTES) {
      throw new MediaError(
        "storage_full",
        `Cannot store byteSize=${byteSize} with availableBytes=${availableBytes}`,
      );
    }
  }

  async function encodeJpeg(
    uri: string,
    options: JpegOptions,
  ): Promise<ImageFile> {
    try {
      return await enqueueDecoding(() => images.encodeJpeg(uri, options));
    } catch (cause) {
      await assertFreeSpace(0);
      throw new MediaError("unreadable_image", "encodeJpeg failed", { cause });
    }
  }

  /** If the encoder fails, the photo serves as its own thumbnail. */
  async function storeThumbnail(id: string, photoUri: string): Promise<void> {
    const name = id + THUMBNAIL_SUFFIX;
    const thumbnail = await encodeJpeg(photoUri, THUMBNAIL).catch(() => null);
    if (!thumbnail) return encryptedFiles.encryptFile(photoUri, name);
    await encryptedFiles
      .encryptFile(thumbnail.uri, name)
      .finally(() => files.deleteCacheFile(thumbnail.uri));
  }

  async function deleteFiles(id: string): Promise<void> {
    await encryptedFiles.deleteFile(id);
    await encryptedFiles.deleteFile(id + THUMBNAIL_SUFFIX);
  }

  function decryptCopy(name: string, mimeType: MediaType): Promise<string> {
    const cacheFileName = `${name}-${++copyCount}.${EXTENSIONS[mimeType]}`;
    return encryptedFiles.decryptFile(name, cacheFileName);
  }

  return {
    assertFreeSpace,
    encodeJpeg,
    deleteFiles,
    async storeFile(id, uri, { mimeType, byteSize }) {
      await assertFreeSpace(byteSize);
      try {
        await encryptedFiles.encryptFile(uri, id);
        if (mimeType === "image/jpeg") await storeThumbnail(id, uri);
      } catch (error) {
        await deleteFiles(id);
        // A native write error does not say reliably that the disk filled up.
        await assertFreeSpace(byteSize);
        throw error;
      }
    },
    decryptFile: (id, { mimeType }) => decryptCopy(id, mimeType),
    decryptThumbnail: (id) => decryptCopy(id + THUMBNAIL_SUFFIX, "image/jpeg"),
    async retainFiles(ids) {
      const names = await encryptedFiles.listFiles();
      for (const name of names) {
        if (!ids.has(name.replace(THUMBNAIL_SUFFIX, ""))) {
          await encryptedFiles.deleteFile(name);
        }
      }
      return new Set(names.filter((name) => ids.has(name)));
    },
  };
}
