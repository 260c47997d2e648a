import { useEffect } from "react";

import { useServices } from "@/common/hooks/useServices";
import type { MediaService } from "@/media/MediaService";

import { retryUnsavedCaptures } from "../services/captureRetry";

/** Retries when the workspace opens, and when the user returns to the app. */
export function useCaptureRecovery(media: MediaService): void {
  const { lifecycle } = useServices().core;
  useEffect(() => {
    void retryUnsavedCaptures(media);
    return lifecycle.subscribe((isForeground) => {
      if (isForeground) void retryUnsavedCaptures(media);
    });
  }, [lifecycle, media]);
}
