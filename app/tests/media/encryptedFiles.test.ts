import { randomBytes } from "node:crypto";

import { CHUNK_BYTE_SIZE, createEncryptedFiles } from "@/media/encryptedFiles";
import { CIPHER_OVERHEAD_BYTES } from "@/platform/media/Cipher";

import { createTestMediaPlatform } from "../support/testMediaPlatform";

const STORED_CHUNK_SIZE = CHUNK_BYTE_SIZE + CIPHER_OVERHEAD_BYTES;

async function encryptContent(content: Buffer) {
  const { files, createCipher } = createTestMediaPlatform();
  const cipher = await createCipher("11".repeat(32));
  const encryptSpy = jest.spyOn(cipher, "encrypt");
  const encryptedFiles = createEncryptedFiles(files, cipher, "media");
  await encryptedFiles.encryptFile(files.addCacheFile(content), "original");
  await files.clearCache();
  const stored = files.documents.get("media/original") ?? Buffer.alloc(0);
  return { files, createCipher, encryptedFiles, encryptSpy, stored };
}

test.each([1, CHUNK_BYTE_SIZE, CHUNK_BYTE_SIZE + 1, 2 * CHUNK_BYTE_SIZE])(
  "a file of %d bytes decrypts to its content",
  async (byteSize) => {
    const content = randomBytes(byteSize);
    const { files, encryptedFiles } = await encryptContent(content);

    const uri = await encryptedFiles.decryptFile("original", "copy");

    expect(files.readCacheFile(uri).equals(content)).toBe(true);
  },
);

test("the stored file does not contain the plaintext", async () => {
  const { stored } = await encryptContent(Buffer.from("gauge PG-204"));

  expect(stored).toHaveLength(12 + CIPHER_OVERHEAD_BYTES);
  expect(stored.includes("PG-204")).toBe(false);
});

test("a large file is encrypted one chunk at a time", async () => {
  const { encryptSpy } = await encryptContent(
    randomBytes(2 * CHUNK_BYTE_SIZE + 5),
  );

  const chunkSizes = encryptSpy.mock.calls.map(([chunk]) => chunk.length);
  expect(chunkSizes).toEqual([CHUNK_BYTE_SIZE, CHUNK_BYTE_SIZE, 5]);
});

test.each<[string, (stored: Buffer) => Buffer]>([
  ["emptied", () => Buffer.alloc(0)],
  [
    "cut at a chunk boundary",
    (stored) => stored.subarray(0, STORED_CHUNK_SIZE),
  ],
  [
    "reordered",
    (stored) =>
      Buffer.concat([
        stored.subarray(STORED_CHUNK_SIZE, 2 * STORED_CHUNK_SIZE),
        stored.subarray(0, STORED_CHUNK_SIZE),
        stored.subarray(2 * STORED_CHUNK_SIZE),
      ]),
  ],
])("a file that was %s is refused and leaves no copy", async (_, damage) => {
  const { files, encryptedFiles, stored } = await encryptContent(
    randomBytes(2 * CHUNK_BYTE_SIZE + 5),
  );
  files.documents.set("media/original", damage(stored));

  await expect(
    encryptedFiles.decryptFile("original", "copy"),
  ).rejects.toThrow();
  expect(files.cacheFiles.size).toBe(0);
});

test("a file under another name is refused", async () => {
  const { files, encryptedFiles, stored } = await encryptContent(
    randomBytes(10),
  );
  files.documents.set("media/renamed", stored);

  await expect(encryptedFiles.decryptFile("renamed", "copy")).rejects.toThrow(
    "authenticate",
  );
});

test("another key cannot decrypt the file", async () => {
  const { files, createCipher } = await encryptContent(randomBytes(10));
  const otherCipher = await createCipher("22".repeat(32));

  await expect(
    createEncryptedFiles(files, otherCipher, "media").decryptFile(
      "original",
      "copy",
    ),
  ).rejects.toThrow("authenticate");
});
