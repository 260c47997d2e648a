import type {
  DownloadRequest,
  FileTransfer,
  UploadRequest,
} from "@/platform/media/FileTransfer";

import type { MemoryFileStore } from "./memoryFileStore";

/** Keeps uploads in memory. The remote key is the evidence id. */
export class FakeMediaServer {
  readonly files = new Map<string, Buffer>();
  /** The evidence id of every upload that was begun, in order. */
  readonly attemptedIds: string[] = [];
  /** Runs before an upload. Throw to drop the connection, or return a reply. */
  interceptUpload: (
    request: UploadRequest,
  ) => Promise<{ status: number; body: string } | undefined> = () =>
    Promise.resolve(undefined);

  createTransfer(deviceFiles: MemoryFileStore): FileTransfer {
    return {
      uploadFile: async (request) => {
        const remoteKey = request.fields.evidenceId ?? "";
        this.attemptedIds.push(remoteKey);
        const reply = await this.interceptUpload(request);
        if (reply) return reply;
        this.files.set(remoteKey, deviceFiles.readCacheFile(request.uri));
        return { status: 200, body: JSON.stringify({ remoteKey }) };
      },
      downloadFile: ({ url }: DownloadRequest) => {
        const content = this.files.get(url.split("/").at(-1) ?? "");
        return Promise.resolve(
          content
            ? { status: 200, uri: deviceFiles.addCacheFile(content) }
            : { status: 404, uri: null },
        );
      },
    };
  }
}
