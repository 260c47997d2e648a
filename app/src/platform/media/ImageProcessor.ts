import type { ViewInstance } from "react-native";

export interface ImageFile {
  uri: string;
  width: number;
  height: number;
}

export interface JpegOptions {
  /** The limit for the long side, in pixels. A smaller image keeps its size. */
  maxSize: number;
  /** From 0 to 1. */
  quality: number;
}

/** Encoding applies the source's EXIF orientation and drops its metadata. */
export interface ImageProcessor {
  /** Writes a new cache file. */
  encodeJpeg(uri: string, options: JpegOptions): Promise<ImageFile>;
  /** Like `encodeJpeg`, and also returns the new file's content. */
  encodeJpegBase64(
    uri: string,
    options: JpegOptions,
  ): Promise<ImageFile & { base64: string }>;
  /** Writes what `view` shows, at its size in pixels, to a new cache file. */
  captureView(view: ViewInstance, options: JpegOptions): Promise<ImageFile>;
  /** Returns what `view` shows as a PNG, without writing a file. */
  capturePngBase64(view: ViewInstance): Promise<string>;
}
