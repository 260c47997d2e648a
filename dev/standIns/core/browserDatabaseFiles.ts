import { Asset } from "expo-asset";
import { type IDBPDatabase, openDB } from "idb";
import type { Database } from "sql.js";
import initSqlJs from "sql.js/dist/sql-wasm-browser.js";
import wasmAsset from "sql.js/dist/sql-wasm-browser.wasm";

import type { DatabaseFiles } from "@/platform/core/DatabaseFiles";
import type { SqlConnection, SqlValue } from "@/platform/core/SqlConnection";

type FileStorage = IDBPDatabase<{ files: Uint8Array }>;

const TRANSACTION_STATEMENT = /(?:^|;)\s*(BEGIN|COMMIT|ROLLBACK(?!\s+TO))\b/gi;

const readValue = (database: Database, sql: string) =>
  String(database.exec(sql)[0]?.values[0]);

/** Changes whenever a row, the schema or `user_version` is written. */
const readWriteMarker = (database: Database) =>
  readValue(
    database,
    "SELECT total_changes(), * FROM pragma_schema_version, pragma_user_version",
  );

/** `export` reopens the connection, which resets `foreign_keys`. */
function exportDatabase(database: Database): Uint8Array {
  const foreignKeys = readValue(database, "PRAGMA foreign_keys");
  const bytes = database.export();
  database.run(`PRAGMA foreign_keys = ${foreignKeys}`);
  return bytes;
}

function createConnection(
  database: Database,
  saveFile: (bytes: Uint8Array) => Promise<unknown>,
): SqlConnection {
  let isInTransaction = false;
  let savedMarker = readWriteMarker(database);

  async function saveIfCommitted(sql: string): Promise<void> {
    const keyword = [...sql.matchAll(TRANSACTION_STATEMENT)].at(-1)?.[1];
    if (keyword) isInTransaction = keyword.toUpperCase() === "BEGIN";
    if (isInTransaction || readWriteMarker(database) === savedMarker) return;
    await saveFile(exportDatabase(database));
    savedMarker = readWriteMarker(database);
  }

  return {
    async execute(script) {
      database.exec(script);
      await saveIfCommitted(script);
    },
    async query(sql, parameters) {
      const statement = database.prepare(sql);
      const rows: SqlValue[][] = [];
      try {
        statement.bind(parameters);
        while (statement.step()) rows.push(statement.get() as SqlValue[]);
      } finally {
        statement.free();
      }
      await saveIfCommitted(sql);
      return rows;
    },
    close() {
      database.close();
      return Promise.resolve();
    },
  };
}

/**
 * Runs SQLite in memory and copies the file to IndexedDB before a commit
 * resolves. sql.js has no SQLCipher, so the key is unused.
 */
export const browserDatabaseFiles: DatabaseFiles = {
  async open(name) {
    const sqlJs = await initSqlJs({
      locateFile: () => Asset.fromModule(wasmAsset).uri,
    });
    const storage: FileStorage = await openDB("clausemark-databases", 1, {
      upgrade: (created) => void created.createObjectStore("files"),
    });
    const bytes = (await storage.get("files", name)) as Uint8Array | undefined;
    return createConnection(new sqlJs.Database(bytes), (file) =>
      storage.put("files", file, name),
    );
  },
};
