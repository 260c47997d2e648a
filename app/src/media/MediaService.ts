import type { StoreApi } from "zustand/vanilla";

import type { Evidence, Language } from "@/domain/records";
import type { ImageFile } from "@/platform/media/ImageProcessor";
import type { MediaPlatform } from "@/platform/media/MediaPlatform";
import type { Recording } from "@/platform/media/Recorders";

/** What new evidence belongs to. */
export interface EvidenceTarget {
  auditId: string;
  questionId: string | null;
  findingId: string | null;
  actionId: string | null;
}

/**
 * Each save encrypts a cache file, commits its record, deletes the cache file
 * and resolves to the evidence id. A failed save leaves no record. Its photo or
 * recording is kept as an unsaved capture.
 */
export interface MediaCaptures {
  /** Rejects with `storage_full` unless a capture of this size can be saved. */
  assertFreeSpace(byteSize: number): Promise<void>;
  savePhoto(target: EvidenceTarget, uri: string): Promise<string>;
  saveAnnotatedPhoto(original: Evidence, image: ImageFile): Promise<string>;
  saveRecording(target: EvidenceTarget, recording: Recording): Promise<string>;
  /** Call it before a recording starts, so that a kill does not lose it. */
  prepareRecording(target: EvidenceTarget, byteSize: number): Promise<void>;
  /** Keeps what a killed process was recording, then clears the cache. */
  recoverCache(): Promise<void>;
  listUnsavedCaptureIds(): Promise<string[]>;
  /** Tries all of them. Resolves to their count, or rejects if one failed. */
  saveUnsavedCaptures(): Promise<number>;
  discardCaptures(ids: string[]): Promise<void>;
}

export interface MediaReader {
  /** Resolves to null while the photo is not on this device. */
  getThumbnailUri(evidence: Evidence): Promise<string | null>;
  /**
   * Decrypts the file into the cache, after downloading it if necessary. The
   * caller deletes the copy with `platform.files.deleteCacheFile`.
   */
  createDecryptedCopy(evidence: Evidence): Promise<string>;
  /**
   * A JPEG of at most `maxSize` pixels on its long side, or null while the
   * photo is not on this device. Photos are decoded one at a time.
   */
  readPhotoBase64(
    evidence: Evidence,
    maxSize: number,
  ): Promise<{ base64: string; width: number; height: number } | null>;
}

/** The fraction, from 0 to 1, of each transfer under way, by evidence id. */
export type TransferProgress = StoreApi<ReadonlyMap<string, number>>;

/** The evidence files of one user in one company. */
export interface MediaService extends MediaCaptures, MediaReader {
  platform: MediaPlatform;
  progress: TransferProgress;
  transcribeFile(
    file: Pick<Recording, "uri" | "mimeType">,
    language: Language,
  ): Promise<string>;
  uploadPendingFiles(signal: AbortSignal): Promise<void>;
  reconcileFiles(signal: AbortSignal): Promise<void>;
  /** Aborts transfers, waits for saves, and deletes every decrypted copy. */
  close(): Promise<void>;
}
