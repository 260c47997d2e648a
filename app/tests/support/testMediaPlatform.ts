/* eslint-disable @typescript-eslint/require-await -- `async` turns a synchronous throw into a rejection. */
import { createCipheriv, createDecipheriv, randomBytes } from "node:crypto";

import type { Cipher } from "@/platform/media/Cipher";
import type { FileTransfer } from "@/platform/media/FileTransfer";
import type { ImageProcessor } from "@/platform/media/ImageProcessor";
import type { MediaPlatform } from "@/platform/media/MediaPlatform";
import type { MediaPermission } from "@/platform/media/Permissions";
import type { AudioRecorder, Recording } from "@/platform/media/Recorders";
import { createServerDictation } from "@/platform/media/serverDictation";

import { MemoryFileStore } from "./memoryFileStore";

const NONCE_LENGTH = 12;
const TAG_LENGTH = 16;

async function createNodeCipher(hexKey: string): Promise<Cipher> {
  const key = Buffer.from(hexKey, "hex");
  return {
    async encrypt(plaintext, additionalData) {
      const nonce = randomBytes(NONCE_LENGTH);
      const cipher = createCipheriv("aes-256-gcm", key, nonce);
      cipher.setAAD(additionalData);
      const parts = [nonce, cipher.update(plaintext), cipher.final()];
      return Buffer.concat([...parts, cipher.getAuthTag()]);
    },
    async decrypt(ciphertext, additionalData) {
      const nonce = ciphertext.subarray(0, NONCE_LENGTH);
      const decipher = createDecipheriv("aes-256-gcm", key, nonce);
      decipher.setAAD(additionalData);
      decipher.setAuthTag(ciphertext.subarray(-TAG_LENGTH));
      const body = ciphertext.subarray(NONCE_LENGTH, -TAG_LENGTH);
      return Buffer.concat([decipher.update(body), decipher.final()]);
    },
  };
}

/** Copies the bytes unchanged and reports a 4:3 image at the size limit. */
function createImageProcessor(files: MemoryFileStore): ImageProcessor {
  const encodeJpeg: ImageProcessor["encodeJpeg"] = async (uri, options) => ({
    uri: files.addCacheFile(files.readCacheFile(uri)),
    width: options.maxSize,
    height: Math.round(options.maxSize * 0.75),
  });
  return {
    encodeJpeg,
    captureView: async (_view, { maxSize }) => ({
      uri: files.addCacheFile("annotated photo"),
      width: maxSize,
      height: Math.round(maxSize * 0.75),
    }),
    capturePngBase64: async () => Buffer.from("drawing").toString("base64"),
    encodeJpegBase64: async (uri, options) => ({
      ...(await encodeJpeg(uri, options)),
      base64: files.readCacheFile(uri).toString("base64"),
    }),
  };
}

/** Transfers over real HTTP. Tests without a server replace these methods. */
function createFetchTransfer(files: MemoryFileStore): FileTransfer {
  return {
    async uploadFile({ url, uri, mimeType, fields, headers, signal }) {
      const body = new FormData();
      Object.entries(fields).forEach(([name, text]) => body.append(name, text));
      const content = new Uint8Array(files.readCacheFile(uri));
      body.append("file", new Blob([content], { type: mimeType }));
      const options = { method: "POST", body, headers, signal };
      const response = await fetch(url, options);
      return { status: response.status, body: await response.text() };
    },
    async downloadFile({ url, headers, signal }) {
      const response = await fetch(url, { headers, signal });
      const content = new Uint8Array(await response.arrayBuffer());
      const uri = response.ok ? files.addCacheFile(content) : null;
      return { status: response.status, uri };
    },
  };
}

export function createTestMediaPlatform() {
  const files = new MemoryFileStore();
  const deniedPermissions = new Set<MediaPermission>();
  /** What the audio recorder reports. Tests change it. */
  const microphone = { isRecording: false, durationMs: 5000, levelDb: -20 };

  function createAudioRecorder(): AudioRecorder {
    let recording: Recording | undefined;
    return {
      async start() {
        microphone.isRecording = true;
      },
      getStatus: () => ({ ...microphone }),
      async stop() {
        microphone.isRecording = false;
        return (recording ??= {
          uri: files.addCacheFile("audio content"),
          mimeType: "audio/mp4",
          durationMs: microphone.durationMs,
        });
      },
    };
  }

  const platform = {
    files,
    transfer: createFetchTransfer(files),
    images: createImageProcessor(files),
    permissions: {
      requestPermission: async (name) => !deniedPermissions.has(name),
      openSettings: async () => {},
    },
    photoLibrary: {
      pickPhotos: async () => [files.addCacheFile("library photo")],
    },
    createCipher: createNodeCipher,
    createAudioRecorder,
    startVideoRecording() {
      const { promise, resolve } = Promise.withResolvers<Recording>();
      const stop = () =>
        resolve({
          uri: files.addCacheFile("video content"),
          mimeType: "video/mp4",
          durationMs: 24_000,
        });
      return { result: promise, stop };
    },
    createDictation: createServerDictation,
    readDurationMs: async (uri) =>
      files.readCacheFile(uri).toString() === "truncated" ? null : 31_000,
  } satisfies MediaPlatform;
  return { ...platform, deniedPermissions, microphone };
}
