import { randomBytes } from "node:crypto";

import { v7 as createUuidV7 } from "uuid";
import { createStore } from "zustand/vanilla";

import type { CorePlatform } from "@/platform/core/CorePlatform";
import type { ErrorSource } from "@/platform/core/CrashReporter";
import type { HandledErrorSource } from "@/platform/core/ErrorLog";
import type { DatabaseFiles } from "@/platform/core/DatabaseFiles";
import type { HapticFeedback } from "@/platform/core/Haptics";
import type { SqlConnection } from "@/platform/core/SqlConnection";

import { FakeHttpServer } from "./fakeHttpServer";
import { openNodeSqlConnection } from "./nodeSqlConnection";

function createMemoryStore() {
  const items = new Map<string, string>();
  return {
    items,
    getItem: (key: string) => Promise.resolve(items.get(key) ?? null),
    setItem: (key: string, value: string) =>
      Promise.resolve(void items.set(key, value)),
    removeItem: (key: string) => Promise.resolve(void items.delete(key)),
  };
}

/** In-memory databases that keep their content when closed, as files do. */
function createMemoryDatabases(returnedRowCounts: number[]): DatabaseFiles {
  const files = new Map<string, { keyHex: string; sql: SqlConnection }>();
  return {
    open(name, keyHex) {
      const file = files.get(name) ?? { keyHex, sql: openNodeSqlConnection() };
      files.set(name, file);
      if (file.keyHex !== keyHex) throw new Error(`Wrong key for ${name}`);
      let isOpen = true;
      const getConnection = () => {
        if (!isOpen) throw new Error(`Database ${name} is closed`);
        return file.sql;
      };
      return Promise.resolve<SqlConnection>({
        execute: async (script) => getConnection().execute(script),
        async query(sql, parameters) {
          const rows = await getConnection().query(sql, parameters);
          returnedRowCounts.push(rows.length);
          return rows;
        },
        close: () => Promise.resolve(void (isOpen = false)),
      });
    },
  };
}

/** A socket that never opens. */
function createIdleSocket(): WebSocket {
  const socket: Partial<WebSocket> = { close: () => undefined };
  return socket as WebSocket;
}

export function createTestCorePlatform() {
  const server = new FakeHttpServer();
  const onlineState = createStore(() => true);
  const foregroundState = createStore(() => true);
  /** One entry for each SQL query. */
  const returnedRowCounts: number[] = [];
  const playedHaptics: HapticFeedback[] = [];
  const systemThemes: string[] = [];
  const loggedErrors: { error: unknown; source: HandledErrorSource }[] = [];
  const reportedErrors: { error: unknown; source: ErrorSource }[] = [];

  const platform = {
    databases: createMemoryDatabases(returnedRowCounts),
    secureStore: createMemoryStore(),
    preferenceStore: createMemoryStore(),
    random: {
      getBytes: (byteCount) => Uint8Array.from(randomBytes(byteCount)),
      createId: () => createUuidV7(),
    },
    network: {
      isOnline: onlineState.getState,
      subscribe: (listener) => onlineState.subscribe(listener),
      httpAdapter: (config) =>
        onlineState.getState()
          ? server.adapter(config)
          : Promise.reject(new Error("The device is offline")),
      openSocket: createIdleSocket,
    },
    lifecycle: {
      isForeground: foregroundState.getState,
      subscribe: (listener) => foregroundState.subscribe(listener),
    },
    haptics: { play: (feedback) => void playedHaptics.push(feedback) },
    crashReporter: {
      recordError: (error, source) =>
        void reportedErrors.push({ error, source }),
    },
    errorLog: {
      logError: (error, source) => void loggedErrors.push({ error, source }),
    },
    device: {
      getLocale: () => "en-US",
      getFirstWeekday: (): number => 1,
      getAppVersion: () => "1.2.3",
    },
    appearance: { setTheme: (theme) => void systemThemes.push(theme) },
  } satisfies CorePlatform;

  return {
    ...platform,
    server,
    returnedRowCounts,
    playedHaptics,
    systemThemes,
    reportedErrors,
    loggedErrors,
    setOnline: (isOnline: boolean) => onlineState.setState(isOnline),
    setForeground: (isForeground: boolean) =>
      foregroundState.setState(isForeground),
  };
}
