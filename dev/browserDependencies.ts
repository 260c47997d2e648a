import "@expo/metro-runtime";
import "./preview.css";

import type { AppDependencies } from "@/app/createApp";

import { createPreviewCorePlatform } from "./standIns/core/previewCorePlatform";
import { createPreviewDocumentPlatform } from "./standIns/documents/previewDocumentPlatform";
import { createPreviewMediaPlatform } from "./standIns/media/previewMediaPlatform";

/** The API is on the page's host, unless the URL has an `apiUrl` parameter. */
export function createDependencies(apiPort: string): AppDependencies {
  return {
    apiUrl:
      new URLSearchParams(location.search).get("apiUrl") ??
      `http://${location.hostname}:${apiPort}`,
    core: createPreviewCorePlatform(),
    media: createPreviewMediaPlatform(),
    documents: createPreviewDocumentPlatform(),
  };
}
