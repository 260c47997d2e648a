import type { CompanyApi } from "@/api/companyApi";
import type { LocalStore } from "@/database/LocalStore";
import type { Company, User } from "@/domain/records";
import type { MediaService } from "@/media/MediaService";
import type { LiveClient } from "@/sync/createLiveClient";
import type { SyncEngine } from "@/sync/createSyncEngine";

import type { FlushRegistry } from "./flushRegistry";

/** The services of one user in one company. They last until it is closed. */
export interface WorkspaceServices {
  store: LocalStore;
  sync: SyncEngine;
  live: LiveClient;
  media: MediaService;
  api: CompanyApi;
  /** Flushed on backgrounding and before the workspace is closed. */
  unsavedEdits: FlushRegistry;
}

/** A new object, with the same services, whenever the user or role changes. */
export interface Workspace extends WorkspaceServices {
  user: User;
  company: Company;
}
