/* eslint-disable @typescript-eslint/require-await -- `async` turns a synchronous throw into a rejection. */
import { createHash } from "node:crypto";

import type {
  FileReader,
  FileStore,
  FileWriter,
} from "@/platform/media/FileStore";

const RECORDER_PREFIX = "file:///cache/recorder/";
const RETAINED_PREFIX = "file:///retained/";

export class MemoryFileStore implements FileStore {
  readonly documents = new Map<string, Buffer>();
  readonly cacheFiles = new Map<string, Buffer>();
  /** Writes fail once they would exceed this. */
  availableBytes = Number.MAX_SAFE_INTEGER;
  private captureCount = 0;

  /** Adds a file as the camera or the recorder would, and returns its URI. */
  addCacheFile(content: Uint8Array | string): string {
    const uri = `file:///cache/capture-${++this.captureCount}`;
    this.cacheFiles.set(uri, Buffer.from(content));
    return uri;
  }

  /** Adds a file as a recorder that was never stopped leaves it. */
  addRecorderFile(name: string, content: string) {
    this.cacheFiles.set(RECORDER_PREFIX + name, Buffer.from(content));
  }

  readCacheFile(uri: string): Buffer {
    return getContent(this.cacheFiles, uri);
  }

  async createDocument(path: string) {
    return this.createWriter(this.documents, path);
  }

  async openDocument(path: string) {
    return createReader(getContent(this.documents, path));
  }

  async listDocuments(directory: string) {
    return [...this.documents.keys()]
      .filter((path) => path.startsWith(`${directory}/`))
      .map((path) => path.slice(directory.length + 1));
  }

  async deleteDocument(path: string) {
    this.documents.delete(path);
  }

  async createCacheFile(fileName: string) {
    return this.createWriter(this.cacheFiles, `file:///cache/${fileName}`);
  }

  async openCacheFile(uri: string) {
    return createReader(this.readCacheFile(uri));
  }

  async hasCacheFile(uri: string) {
    return this.cacheFiles.has(uri);
  }

  async getCacheFileSize(uri: string) {
    return this.readCacheFile(uri).length;
  }

  async hashCacheFile(uri: string) {
    return createHash("sha256").update(this.readCacheFile(uri)).digest("hex");
  }

  async deleteCacheFile(uri: string) {
    this.cacheFiles.delete(uri);
  }

  async clearCache() {
    for (const uri of this.cacheFiles.keys()) {
      if (!uri.startsWith(RETAINED_PREFIX)) this.cacheFiles.delete(uri);
    }
  }

  async listRecorderFiles() {
    return this.listEntries(RECORDER_PREFIX);
  }

  async retainFile(uri: string, path: string) {
    this.cacheFiles.set(RETAINED_PREFIX + path, this.readCacheFile(uri));
    this.cacheFiles.delete(uri);
    return RETAINED_PREFIX + path;
  }

  async listRetainedFiles(directory: string) {
    return this.listEntries(`${RETAINED_PREFIX}${directory}/`);
  }

  async getAvailableBytes() {
    return this.availableBytes;
  }

  private listEntries(prefix: string) {
    return [...this.cacheFiles.keys()]
      .filter((uri) => uri.startsWith(prefix))
      .map((uri) => ({ uri, name: uri.slice(prefix.length) }));
  }

  private createWriter(files: Map<string, Buffer>, key: string): FileWriter {
    const chunks: Uint8Array[] = [];
    return {
      writeBytes: async (bytes) => {
        if (bytes.length > this.availableBytes) {
          throw new Error("ENOSPC: no space left on device");
        }
        this.availableBytes -= bytes.length;
        chunks.push(bytes);
      },
      commit: async () => {
        files.set(key, Buffer.concat(chunks));
        return key;
      },
      abort: async () => {
        this.availableBytes += Buffer.concat(chunks).length;
      },
    };
  }
}

function getContent(files: Map<string, Buffer>, key: string): Buffer {
  const content = files.get(key);
  if (!content) throw new Error(`ENOENT: no file at ${key}`);
  return content;
}

function createReader(content: Buffer): FileReader {
  let offset = 0;
  return {
    byteSize: content.length,
    async readBytes(byteCount) {
      offset += byteCount;
      return content.subarray(offset - byteCount, offset);
    },
    close: async () => {},
  };
}
