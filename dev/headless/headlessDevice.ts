// The app below its screens, in Node: the real store, repositories, media
// service, sync engine and API client.
import { type AxiosAdapter, getAdapter } from "axios";
import { v7 as createUuid } from "uuid";

import { type Authorizer, createAuthorizer } from "@/api/authorizer";
import { type CompanyApi, createCompanyApi } from "@/api/companyApi";
import { createHttpClient } from "@/api/httpClient";
import { createPublicApi } from "@/api/publicApi";
import { type LocalStore, openLocalStore } from "@/database/LocalStore";
import type { Role } from "@/domain/records";
import type { MediaService } from "@/media/MediaService";
import { openMediaService } from "@/media/openMediaService";
import type { SqlConnection } from "@/platform/core/SqlConnection";
import type { MediaPlatform } from "@/platform/media/MediaPlatform";
import { createSyncEngine, type SyncEngine } from "@/sync/createSyncEngine";

import { openNodeSqlConnection } from "../../app/tests/support/nodeSqlConnection";
import { createTestMediaPlatform } from "../../app/tests/support/testMediaPlatform";
import type { Credentials } from "../seed/apiClient";

const KEY_HEX = "ab".repeat(32);

export interface HeadlessUser {
  id: string;
  authorize: Authorizer;
}

export interface HeadlessDeviceOptions {
  apiUrl: string;
  user: HeadlessUser;
  companyId: string;
  role: Role;
  /** Usually from `openEncryptedDatabase`. The device closes it. */
  connection: SqlConnection;
  /** Holds the media files. Pass the same one to reopen a device. */
  platform?: MediaPlatform;
  adapter?: AxiosAdapter;
  now?: () => number;
  createId?: () => string;
  reportError?: (error: unknown) => void;
}

export interface HeadlessDevice {
  store: LocalStore;
  api: CompanyApi;
  user: HeadlessUser;
  media: MediaService;
  /** Online, with automatic sync off. */
  engine: SyncEngine;
  /** Like `engine.sync`, but rejects if the sync fails. */
  sync: () => Promise<void>;
  close: () => Promise<void>;
}

/** Signs in, and does so again whenever the session token expires. */
export async function signInHeadlessUser(
  apiUrl: string,
  { email, password }: Credentials,
): Promise<HeadlessUser> {
  const api = createPublicApi(createHttpClient(apiUrl, getAdapter("http")));
  let session = await api.signIn({ email, password });
  return {
    id: session.user.id,
    authorize: createAuthorizer({
      getSessionToken: () => session.sessionToken,
      async renewSessionToken() {
        session = await api.signIn({ email, password });
        return session.sessionToken;
      },
    }),
  };
}

/** Opens a SQLCipher file, creating it if absent. */
export function openEncryptedDatabase(path: string): SqlConnection {
  return openNodeSqlConnection({ path, hexKey: KEY_HEX });
}

export async function openHeadlessDevice({
  apiUrl,
  user,
  companyId,
  role,
  connection,
  platform = createTestMediaPlatform(),
  adapter = getAdapter("http"),
  now = Date.now,
  createId = createUuid,
  reportError = console.error,
}: HeadlessDeviceOptions): Promise<HeadlessDevice> {
  const api = createCompanyApi({
    http: createHttpClient(apiUrl, adapter),
    authorize: user.authorize,
    companyId,
    onMembershipEnded: () => undefined,
  });
  const store = await openLocalStore({
    connection,
    userId: user.id,
    companyId,
    role,
    now,
    createId,
  });
  const media = await openMediaService({
    platform,
    store,
    api,
    directoryName: companyId,
    keyHex: KEY_HEX,
    getQuality: () => "standard",
    reportError,
    logError: reportError,
  });
  const engine = createSyncEngine({
    store,
    media,
    transport: {
      pull: (query, epoch) => api.pullRecords(query, { epoch }),
      push: (request, epoch) => api.pushChanges(request, { epoch }),
    },
    isOnline: true,
    isAutomatic: false,
    reportError,
  });

  return {
    store,
    api,
    user,
    media,
    engine,
    async sync() {
      await engine.sync();
      const { lastError } = engine.getState();
      if (lastError !== null) {
        throw new Error(`Sync failed with lastError=${lastError}.`);
      }
    },
    async close() {
      await engine.stop();
      await media.close();
      await store.close();
    },
  };
}
