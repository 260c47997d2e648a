import type { LocalStore } from "@/database/LocalStore";
import type { MediaPlatform } from "@/platform/media/MediaPlatform";

import type { MediaApi } from "./mediaApi";
import type { TransferProgress } from "./MediaService";
import type { MediaStorage } from "./mediaStorage";
import type { PendingCaptures } from "./pendingCaptures";
import type { MediaQuality } from "./quality";

/** What the parts of the media service share. */
export interface MediaContext {
  platform: MediaPlatform;
  store: LocalStore;
  storage: MediaStorage;
  pendingCaptures: PendingCaptures;
  mediaApi: MediaApi;
  progress: TransferProgress;
  getQuality: () => MediaQuality;
  /** Receives the defects of uploads and downloads, which are part of sync. */
  reportError: (error: unknown) => void;
  /** Receives other handled errors, which stay on the device. */
  logError: (error: unknown) => void;
}
