export interface TransferRequest {
  url: string;
  headers: Record<string, string>;
  signal: AbortSignal;
  onProgress: (transferredBytes: number) => void;
}

export interface UploadRequest extends TransferRequest {
  /** A cache file, sent as the multipart field `file`. */
  uri: string;
  mimeType: string;
  fields: Record<string, string>;
}

export interface DownloadRequest extends TransferRequest {
  fileName: string;
}

/** Both methods resolve for every HTTP status and reject without a response. */
export interface FileTransfer {
  uploadFile(request: UploadRequest): Promise<{ status: number; body: string }>;
  /** `uri` is a new cache file, or null if `status` is not a success. */
  downloadFile(
    request: DownloadRequest,
  ): Promise<{ status: number; uri: string | null }>;
}
