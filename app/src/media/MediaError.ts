type MediaErrorCode =
  | "storage_full"
  | "file_not_uploaded"
  | "unreadable_image"
  | "unplayable_recording";

export class MediaError extends Error {
  override readonly name = "MediaError";

  constructor(
    readonly code: MediaErrorCode,
    message: string,
    options?: ErrorOptions,
  ) {
    super(message, options);
  }
}
