/* eslint-disable @typescript-eslint/require-await -- `async` turns a synchronous throw into a rejection. */
import { Directory, File, FileMode, Paths } from "expo-file-system";

import type { FileReader, FileStore, FileWriter } from "./fileStore";

const DECRYPTED_DIRECTORY = "decrypted";

/** The other names are where Expo's modules write captures and upload bodies. */
const UNENCRYPTED_DIRECTORIES = [
  DECRYPTED_DIRECTORY,
  "Audio",
  "Camera",
  "ExpoAudio",
  "ImageManipulator",
  "ImagePicker",
  "Print",
  "uploads",
];

function deleteIfPresent(entry: File | Directory): void {
  if (entry.exists) entry.delete();
}

function openReader(file: File): FileReader {
  const handle = file.open(FileMode.ReadOnly);
  return {
    byteSize: file.size,
    readBytes: (byteCount) => handle.readBytes(byteCount),
    close: async () => handle.close(),
  };
}

function openWriter(destination: File): FileWriter {
  const partialFile = new File(`${destination.uri}.partial`);
  partialFile.create({ intermediates: true, overwrite: true });
  const handle = partialFile.open(FileMode.WriteOnly);
  return {
    writeBytes: (bytes) => handle.writeBytes(bytes),
    async commit() {
      handle.close();
      await partialFile.move(destination, { overwrite: true });
      return destination.uri;
    },
    async abort() {
      handle.close();
      deleteIfPresent(partialFile);
    },
  };
}

export function getCacheFile(fileName: string): File {
  return new File(Paths.cache, DECRYPTED_DIRECTORY, fileName);
}

export const expoFileStore: FileStore = {
  createDocument: async (path) => openWriter(new File(Paths.document, path)),
  openDocument: async (path) => openReader(new File(Paths.document, path)),
  async listDocuments(path) {
    const directory = new Directory(Paths.document, path);
    return directory.exists ? directory.list().map(({ name }) => name) : [];
  },
  deleteDocument: async (path) =>
    deleteIfPresent(new File(Paths.document, path)),

  createCacheFile: async (fileName) => openWriter(getCacheFile(fileName)),
  openCacheFile: async (uri) => openReader(new File(uri)),
  hasCacheFile: async (uri) => new File(uri).exists,
  getCacheFileSize: async (uri) => new File(uri).size,
  hashCacheFile: (uri) => new File(uri).digest("SHA-256"),
  deleteCacheFile: async (uri) => deleteIfPresent(new File(uri)),
  async clearCache() {
    for (const name of UNENCRYPTED_DIRECTORIES) {
      deleteIfPresent(new Directory(Paths.cache, name));
    }
  },

  getAvailableBytes: async () => Paths.availableDiskSpace,
};
