import axios from "axios";

import type { FileTransfer } from "@/platform/media/FileTransfer";

import { addCacheFile, readCacheFile } from "./previewFileStore";

const acceptAnyStatus = () => true;

export const previewFileTransfer: FileTransfer = {
  async uploadFile(request) {
    const { url, uri, mimeType, fields, headers, signal, onProgress } = request;
    const file = new File([await readCacheFile(uri)], "upload", {
      type: mimeType,
    });
    const { status, data } = await axios.postForm<string>(
      url,
      { ...fields, file },
      {
        headers,
        signal,
        responseType: "text",
        validateStatus: acceptAnyStatus,
        onUploadProgress: ({ loaded }) => onProgress(loaded),
      },
    );
    return { status, body: data };
  },

  async downloadFile({ url, headers, signal, onProgress }) {
    const { status, data } = await axios.get<Blob>(url, {
      headers,
      signal,
      responseType: "blob",
      validateStatus: acceptAnyStatus,
      onDownloadProgress: ({ loaded }) => onProgress(loaded),
    });
    return { status, uri: status === 200 ? addCacheFile(data) : null };
  },
};
