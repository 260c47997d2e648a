import { utf8ToBytes } from "@noble/hashes/utils.js";

import { type Cipher, CIPHER_OVERHEAD_BYTES } from "@/platform/media/Cipher";
import type {
  FileReader,
  FileStore,
  FileWriter,
} from "@/platform/media/FileStore";

/**
 * A file is a sequence of ciphertexts, one for each chunk of plaintext. Every
 * step on a chunk is an asynchronous native call, so a long video needs little
 * memory and does not block the JavaScript thread.
 */
export const CHUNK_BYTE_SIZE = 1024 * 1024;

/** The encrypted files of one directory. */
export interface EncryptedFiles {
  /** Encrypts the cache file at `uri`. */
  encryptFile(uri: string, name: string): Promise<void>;
  /** Returns the URI of a new cache file named `cacheFileName`. */
  decryptFile(name: string, cacheFileName: string): Promise<string>;
  listFiles(): Promise<string[]>;
  deleteFile(name: string): Promise<void>;
}

interface ChunkCopy {
  name: string;
  reader: FileReader;
  createWriter: () => Promise<FileWriter>;
  inputChunkSize: number;
  transformChunk: Cipher["encrypt"];
}

/**
 * The additional data authenticates the file name, the chunk index and the end
 * of the file, so chunks cannot be exchanged, reordered or dropped unnoticed.
 */
async function copyChunks(copy: ChunkCopy): Promise<string> {
  const { name, reader, inputChunkSize, transformChunk } = copy;
  const chunkCount = Math.ceil(reader.byteSize / inputChunkSize);
  let writer: FileWriter | undefined;
  try {
    if (chunkCount === 0) throw new Error(`Input for file ${name} is empty`);
    writer = await copy.createWriter();
    for (let index = 0; index < chunkCount; index++) {
      const isLast = index === chunkCount - 1;
      const additionalData = utf8ToBytes(`${name}:${index}:${Number(isLast)}`);
      const chunk = await reader.readBytes(inputChunkSize);
      await writer.writeBytes(await transformChunk(chunk, additionalData));
    }
    return await writer.commit();
  } catch (error) {
    await writer?.abort();
    throw error;
  } finally {
    await reader.close();
  }
}

export function createEncryptedFiles(
  files: FileStore,
  cipher: Cipher,
  directory: string,
): EncryptedFiles {
  const getPath = (name: string): string => `${directory}/${name}`;
  return {
    async encryptFile(uri, name) {
      await copyChunks({
        name,
        reader: await files.openCacheFile(uri),
        createWriter: () => files.createDocument(getPath(name)),
        inputChunkSize: CHUNK_BYTE_SIZE,
        transformChunk: (chunk, data) => cipher.encrypt(chunk, data),
      });
    },
    decryptFile: async (name, cacheFileName) =>
      copyChunks({
        name,
        reader: await files.openDocument(getPath(name)),
        createWriter: () => files.createCacheFile(cacheFileName),
        inputChunkSize: CHUNK_BYTE_SIZE + CIPHER_OVERHEAD_BYTES,
        transformChunk: (chunk, data) => cipher.decrypt(chunk, data),
      }),
    listFiles: () => files.listDocuments(directory),
    deleteFile: (name) => files.deleteDocument(getPath(name)),
  };
}
