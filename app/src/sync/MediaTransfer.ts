/** Moves evidence files between the device and the server. */
export interface MediaTransfer {
  /**
   * Uploads every file that `listUploadableMedia` returns and records each
   * result in the media table. The engine calls it after a push, never twice
   * at once, and does not wait for it before it pulls.
   */
  uploadPendingFiles(signal: AbortSignal): Promise<void>;

  /**
   * Downloads the files that the device keeps for offline use, and deletes the
   * files that `listOrphanedMedia` returns. The engine calls it after a pull,
   * never twice at once.
   */
  reconcileFiles(signal: AbortSignal): Promise<void>;
}
