import type { Authorizer } from "@/api/authorizer";
import { createCompanyApi } from "@/api/companyApi";
import type { Company } from "@/domain/records";
import { openMediaService } from "@/media/openMediaService";
import { createLiveClient } from "@/sync/createLiveClient";
import { createSyncEngine } from "@/sync/createSyncEngine";

import { openCompanyStore } from "./companyStore";
import { createFlushRegistry } from "./flushRegistry";
import type { SessionContext } from "./SessionContext";
import type { WorkspaceServices } from "./Workspace";

export interface WorkspaceOptions {
  userId: string;
  company: Company;
  authorize: Authorizer;
  onMembershipEnded: () => void;
}

export interface OpenWorkspace {
  services: WorkspaceServices;
  /**
   * Stops sync and closes the store. It leaves out `media.close`, which clears
   * the cache that the active workspace's captures are in.
   */
  close(): Promise<void>;
}

/** Builds the services. They stay idle until `startSyncTriggers` is called. */
export const openWorkspace = async (
  context: SessionContext,
  { userId, company, authorize, onMembershipEnded }: WorkspaceOptions,
): Promise<OpenWorkspace> => {
  const { core, http, storage, preferences } = context;
  const api = createCompanyApi({
    http,
    authorize,
    companyId: company.id,
    onMembershipEnded,
  });
  const reportSyncError = (error: unknown) =>
    core.crashReporter.recordError(error, "sync");
  const keys = await storage.getOrCreateKeys(userId, company.id);
  const store = await openCompanyStore(context, userId, company);
  const media = await openMediaService({
    platform: context.media,
    store,
    api,
    directoryName: keys.storageName,
    keyHex: keys.mediaKeyHex,
    getQuality: () => preferences.store.getState().mediaQuality,
    reportError: reportSyncError,
    logError: (error) => core.errorLog.logError(error, "media"),
  }).catch(async (error: unknown) => {
    await store.close();
    throw error;
  });

  const requests = new AbortController();
  const { signal } = requests;
  const sync = createSyncEngine({
    store,
    media,
    transport: {
      pull: (query, epoch) => api.pullRecords(query, { epoch, signal }),
      push: (request, epoch) => api.pushChanges(request, { epoch, signal }),
    },
    isOnline: core.network.isOnline(),
    isAutomatic: false,
    reportError: reportSyncError,
  });
  const live = createLiveClient({
    url: `${api.baseUrl.replace(/^http/, "ws")}/live`,
    companyId: company.id,
    authorize,
    openSocket: (url) => core.network.openSocket(url),
    onChanged: () => sync.requestSync(),
  });
  const unsavedEdits = createFlushRegistry();

  return {
    services: { store, sync, live, media, api, unsavedEdits },
    async close() {
      live.disconnect();
      const stopped = sync.stop();
      requests.abort();
      await stopped;
      await store.close();
    },
  };
};
