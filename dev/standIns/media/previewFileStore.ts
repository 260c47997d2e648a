/* eslint-disable @typescript-eslint/require-await -- `async` turns a synchronous throw into a rejection. */
import { bytesToHex } from "@noble/hashes/utils.js";

import type {
  FileReader,
  FileStore,
  FileWriter,
} from "@/platform/media/FileStore";

/**
 * Documents are in the origin private file system, under URL-encoded paths.
 * Cache files are object URLs.
 */
const getRootDirectory = () => navigator.storage.getDirectory();
const cacheUris = new Set<string>();
/** The path of each retained file, by its URI. A reload loses them. */
const retainedPaths = new Map<string, string>();

export function addCacheFile(blob: Blob): string {
  const uri = URL.createObjectURL(blob);
  cacheUris.add(uri);
  return uri;
}

export async function readCacheFile(uri: string): Promise<Blob> {
  const response = await fetch(uri);
  return response.blob();
}

function createReader(blob: Blob): FileReader {
  let offset = 0;
  return {
    byteSize: blob.size,
    async readBytes(byteCount) {
      const slice = blob.slice(offset, offset + byteCount);
      offset += byteCount;
      return new Uint8Array(await slice.arrayBuffer());
    },
    close: async () => {},
  };
}

function createWriter(saveBlob: (blob: Blob) => Promise<string>): FileWriter {
  const parts: BlobPart[] = [];
  return {
    async writeBytes(bytes) {
      parts.push(bytes.slice());
    },
    commit: () => saveBlob(new Blob(parts)),
    abort: async () => {},
  };
}

async function deleteCacheFile(uri: string): Promise<void> {
  cacheUris.delete(uri);
  retainedPaths.delete(uri);
  URL.revokeObjectURL(uri);
}

async function listDocumentPaths(): Promise<string[]> {
  const names = await Array.fromAsync((await getRootDirectory()).keys());
  return names.map(decodeURIComponent);
}

export const previewFileStore: FileStore = {
  createDocument: async (path) =>
    createWriter(async (blob) => {
      const root = await getRootDirectory();
      const handle = await root.getFileHandle(encodeURIComponent(path), {
        create: true,
      });
      await blob.stream().pipeTo(await handle.createWritable());
      return path;
    }),
  async openDocument(path) {
    const root = await getRootDirectory();
    const handle = await root.getFileHandle(encodeURIComponent(path));
    return createReader(await handle.getFile());
  },
  async listDocuments(directory) {
    return (await listDocumentPaths())
      .filter((path) => path.startsWith(`${directory}/`))
      .map((path) => path.slice(directory.length + 1));
  },
  async deleteDocument(path) {
    if (!(await listDocumentPaths()).includes(path)) return;
    await (await getRootDirectory()).removeEntry(encodeURIComponent(path));
  },

  createCacheFile: async () => createWriter(async (blob) => addCacheFile(blob)),
  openCacheFile: async (uri) => createReader(await readCacheFile(uri)),
  hasCacheFile: async (uri) => cacheUris.has(uri),
  getCacheFileSize: async (uri) => (await readCacheFile(uri)).size,
  async hashCacheFile(uri) {
    const content = await (await readCacheFile(uri)).arrayBuffer();
    const digest = await crypto.subtle.digest("SHA-256", content);
    return bytesToHex(new Uint8Array(digest));
  },
  deleteCacheFile,
  async clearCache() {
    await Promise.all([...cacheUris].map(deleteCacheFile));
  },
  listRecorderFiles: async () => [],

  async retainFile(uri, path) {
    cacheUris.delete(uri);
    retainedPaths.set(uri, path);
    return uri;
  },
  listRetainedFiles: async (directory) =>
    [...retainedPaths]
      .filter(([, path]) => path.startsWith(`${directory}/`))
      .map(([uri, path]) => ({ uri, name: path.slice(directory.length + 1) })),

  async getAvailableBytes() {
    const { quota = 0, usage = 0 } = await navigator.storage.estimate();
    return quota - usage;
  },
};
