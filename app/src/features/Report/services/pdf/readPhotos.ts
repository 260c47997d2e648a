import type { Evidence } from "@/domain/records";
import type { MediaReader } from "@/media/MediaService";

const MAX_PHOTO_SIZE = 1200;
/** The pixel count of all photos together: 100 squares of 720 pixels. */
const PIXEL_BUDGET = 100 * 720 * 720;

/** Base64 JPEG content by evidence id. A missing photo has no entry. */
export type PhotoContents = ReadonlyMap<string, string>;

interface ReadOptions {
  media: Pick<MediaReader, "readPhotoBase64">;
  signal: AbortSignal;
  onProgress: (readCount: number) => void;
  logError: (error: unknown) => void;
}

/**
 * Decodes one photo at a time, at a size that keeps the total within
 * `PIXEL_BUDGET`. A photo that cannot be read counts as missing, so that it
 * does not prevent the export.
 */
export async function readPhotos(
  photos: readonly Evidence[],
  { media, signal, onProgress, logError }: ReadOptions,
): Promise<PhotoContents> {
  const maxSize = Math.min(
    MAX_PHOTO_SIZE,
    Math.floor(Math.sqrt(PIXEL_BUDGET / photos.length)),
  );
  const contents = new Map<string, string>();
  for (const [index, photo] of photos.entries()) {
    if (signal.aborted) break;
    onProgress(index);
    try {
      const image = await media.readPhotoBase64(photo, maxSize);
      if (image) contents.set(photo.id, image.base64);
    } catch (error) {
      logError(error);
    }
  }
  return contents;
}
