import { File, UploadType } from "expo-file-system";

import { getCacheFile } from "./expoFileStore";
import type { FileTransfer } from "./FileTransfer";

/** expo-file-system reports a download's HTTP status only in its message. */
const HTTP_STATUS_PATTERN = /response has status:? (\d{3})/;

export const expoFileTransfer: FileTransfer = {
  uploadFile: ({ url, uri, mimeType, fields, headers, signal, onProgress }) =>
    new File(uri).upload(url, {
      uploadType: UploadType.MULTIPART,
      fieldName: "file",
      mimeType,
      parameters: fields,
      headers,
      signal,
      onProgress: ({ bytesSent }) => onProgress(bytesSent),
    }),

  async downloadFile({ url, fileName, headers, signal, onProgress }) {
    const destination = getCacheFile(fileName);
    destination.parentDirectory.create({
      intermediates: true,
      idempotent: true,
    });
    try {
      const { uri } = await File.downloadFileAsync(url, destination, {
        idempotent: true,
        headers,
        signal,
        onProgress: ({ bytesWritten }) => onProgress(bytesWritten),
      });
      return { status: 200, uri };
    } catch (error) {
      const status = HTTP_STATUS_PATTERN.exec(String(error))?.[1];
      if (status === undefined) throw error;
      return { status: Number(status), uri: null };
    }
  },
};
