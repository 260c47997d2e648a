import { ApiError, createResponseError } from "@/api/ApiError";
import type { CompanyApi } from "@/api/companyApi";
import type { Language } from "@/domain/records";
import type {
  FileTransfer,
  TransferRequest,
} from "@/platform/media/FileTransfer";

/** A transfer of any length fails after this long without progress. */
const IDLE_TIMEOUT_MS = 60_000;
/** The server sends nothing while it recognizes a long recording. */
const TRANSCRIPTION_TIMEOUT_MS = 360_000;

export interface TransferOptions {
  signal: AbortSignal;
  onProgress?: (transferredBytes: number) => void;
}

interface CacheFile {
  uri: string;
  mimeType: string;
}

interface EvidenceIds {
  id: string;
  auditId: string;
  questionId: string | null;
}

/** The operations that send or receive a file. They reject with `ApiError`. */
export interface MediaApi {
  /** Resolves to the `remoteKey`. */
  uploadFile(
    evidence: EvidenceIds,
    file: CacheFile,
    options: TransferOptions,
  ): Promise<string>;
  /** Resolves to the URI of a new cache file named `fileName`. */
  downloadFile(
    remoteKey: string,
    fileName: string,
    options: TransferOptions,
  ): Promise<string>;
  transcribeFile(
    file: CacheFile,
    language: Language,
    options: TransferOptions,
  ): Promise<string>;
}

function parseBody(body: string): Record<string, unknown> | null {
  try {
    return JSON.parse(body) as Record<string, unknown> | null;
  } catch {
    return null;
  }
}

/** A captive portal answers 200 with a page, which has no such field. */
function readField(
  { status, body }: { status: number; body: string },
  fieldName: string,
): string {
  const content = parseBody(body);
  const value = content?.[fieldName];
  if (status === 200 && typeof value === "string") return value;
  throw createResponseError(status, content);
}

/** A native download does not expose the body of a refusal. */
function createDownloadError(status: number): ApiError {
  if (status === 401) return new ApiError("unauthenticated", status);
  if (status === 403) return new ApiError("forbidden", status);
  return new ApiError(status === 404 ? "not_found" : "unavailable", status);
}

export function createMediaApi(
  api: Pick<CompanyApi, "baseUrl" | "withHeaders">,
  transfer: FileTransfer,
): MediaApi {
  function sendRequest<Result>(
    path: string,
    options: TransferOptions & { timeoutMs?: number },
    send: (request: TransferRequest) => Promise<Result>,
  ): Promise<Result> {
    const { signal, onProgress, timeoutMs = IDLE_TIMEOUT_MS } = options;
    return api.withHeaders(async (headers) => {
      if (signal.aborted) throw new ApiError("network");
      const controller = new AbortController();
      const abortRequest = (): void => controller.abort();
      let timeout = setTimeout(abortRequest, timeoutMs);
      signal.addEventListener("abort", abortRequest);
      try {
        return await send({
          url: api.baseUrl + path,
          headers,
          signal: controller.signal,
          onProgress(transferredBytes) {
            clearTimeout(timeout);
            timeout = setTimeout(abortRequest, timeoutMs);
            onProgress?.(transferredBytes);
          },
        });
      } catch (error) {
        throw error instanceof ApiError ? error : new ApiError("network");
      } finally {
        clearTimeout(timeout);
        signal.removeEventListener("abort", abortRequest);
      }
    });
  }

  return {
    uploadFile: ({ id, auditId, questionId }, { uri, mimeType }, options) =>
      sendRequest("/media", options, async (request) => {
        const fields = {
          evidenceId: id,
          auditId,
          ...(questionId === null ? {} : { questionId }),
        };
        const upload = { ...request, uri, mimeType, fields };
        return readField(await transfer.uploadFile(upload), "remoteKey");
      }),

    downloadFile: (remoteKey, fileName, options) =>
      sendRequest(
        `/media/${encodeURIComponent(remoteKey)}`,
        options,
        async (request) => {
          const download = { ...request, fileName };
          const { status, uri } = await transfer.downloadFile(download);
          if (uri === null) throw createDownloadError(status);
          return uri;
        },
      ),

    transcribeFile: ({ uri, mimeType }, language, options) =>
      sendRequest(
        "/transcribe",
        { ...options, timeoutMs: TRANSCRIPTION_TIMEOUT_MS },
        async (request) => {
          const upload = { ...request, uri, mimeType, fields: { language } };
          return readField(await transfer.uploadFile(upload), "text");
        },
      ),
  };
}
