export interface FileReader {
  readonly byteSize: number;
  /** Reads the next `byteCount` bytes. */
  readBytes(byteCount: number): Promise<Uint8Array>;
  close(): Promise<void>;
}

export interface FileWriter {
  writeBytes(bytes: Uint8Array): Promise<void>;
  /** Completes the file and returns its URI. */
  commit(): Promise<string>;
  /** Deletes the bytes that were written. */
  abort(): Promise<void>;
}

export interface FileEntry {
  name: string;
  uri: string;
}

/**
 * A document is permanent and is named by a relative path, because the
 * absolute location changes when iOS updates the app. A cache file is named by
 * a URI that image views, players and uploads accept.
 */
export interface FileStore {
  /** The document appears at `path` only after `commit`. */
  createDocument(path: string): Promise<FileWriter>;
  openDocument(path: string): Promise<FileReader>;
  /** Returns the file names in `directory`, or none if it does not exist. */
  listDocuments(directory: string): Promise<string[]>;
  deleteDocument(path: string): Promise<void>;

  createCacheFile(fileName: string): Promise<FileWriter>;
  openCacheFile(uri: string): Promise<FileReader>;
  hasCacheFile(uri: string): Promise<boolean>;
  getCacheFileSize(uri: string): Promise<number>;
  /** Returns the SHA-256 of the file as lower-case hexadecimal. */
  hashCacheFile(uri: string): Promise<string>;
  deleteCacheFile(uri: string): Promise<void>;
  /** Deletes every unencrypted copy and capture, except retained files. */
  clearCache(): Promise<void>;
  /** Returns the files that the camera and the audio recorder have written. */
  listRecorderFiles(): Promise<FileEntry[]>;

  /**
   * Moves a cache file to `path`, where neither `clearCache` nor the system
   * deletes it. The cache file methods accept the returned URI.
   */
  retainFile(uri: string, path: string): Promise<string>;
  listRetainedFiles(directory: string): Promise<FileEntry[]>;

  getAvailableBytes(): Promise<number>;
}
