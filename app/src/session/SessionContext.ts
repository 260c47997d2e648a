import type { HttpClient } from "@/api/httpClient";
import type { CorePlatform } from "@/platform/core/CorePlatform";
import type { MediaPlatform } from "@/platform/media/MediaPlatform";

import type { AccountStorage } from "./accountStorage";
import type { PreferencesManager } from "./preferences";

/** What every session on this device shares. */
export interface SessionContext {
  core: CorePlatform;
  media: MediaPlatform;
  http: HttpClient;
  storage: AccountStorage;
  preferences: PreferencesManager;
}
