/* eslint-disable @typescript-eslint/require-await -- `async` turns a synchronous throw into a rejection. */
import { Directory, File, FileMode, Paths } from "expo-file-system";

import type { FileEntry, FileReader, FileStore, FileWriter } from "./FileStore";

const DECRYPTED_DIRECTORY = "decrypted";

/** Android's and iOS's directories for audio, and the camera's. */
const RECORDER_DIRECTORIES = ["Audio", "ExpoAudio", "Camera"];

/** The other names are where Expo's modules and sharing write their files. */
const UNENCRYPTED_DIRECTORIES = [
  DECRYPTED_DIRECTORY,
  ...RECORDER_DIRECTORIES,
  "DocumentPicker",
  "ImageManipulator",
  "ImagePicker",
  "Print",
  "shared",
  "uploads",
];

function deleteIfPresent(entry: File | Directory): void {
  if (entry.exists) entry.delete();
}

function listEntries(directory: Directory): FileEntry[] {
  if (!directory.exists) return [];
  return directory.list().map(({ name, uri }) => ({ name, uri }));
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
  listDocuments: async (path) =>
    listEntries(new Directory(Paths.document, path)).map(({ name }) => name),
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
  listRecorderFiles: async () =>
    RECORDER_DIRECTORIES.flatMap((name) =>
      listEntries(new Directory(Paths.cache, name)),
    ),

  async retainFile(uri, path) {
    const destination = new File(Paths.document, path);
    destination.parentDirectory.create({
      intermediates: true,
      idempotent: true,
    });
    await new File(uri).move(destination);
    return destination.uri;
  },
  listRetainedFiles: async (path) =>
    listEntries(new Directory(Paths.document, path)),

  getAvailableBytes: async () => Paths.availableDiskSpace,
};
