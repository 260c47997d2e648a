import Database from "better-sqlite3-multiple-ciphers";

import type { SqlConnection, SqlValue } from "@/platform/core/SqlConnection";

/**
 * Opens a SQLCipher 4 file with a raw 256-bit `hexKey`, or an in-memory
 * database when `file` is absent.
 */
export function openNodeSqlConnection(file?: {
  path: string;
  hexKey: string;
}): SqlConnection {
  const database = new Database(file?.path ?? ":memory:");
  if (file) {
    database.pragma("cipher = 'sqlcipher'");
    database.pragma("legacy = 4");
    database.pragma(`key = "x'${file.hexKey}'"`);
  }

  return {
    async execute(script) {
      database.exec(script);
    },
    async query(sql, parameters) {
      const statement = database.prepare<SqlValue[], SqlValue[]>(sql);
      if (statement.reader) {
        return statement.raw().all(...parameters);
      }
      statement.run(...parameters);
      return [];
    },
    async close() {
      database.close();
    },
  };
}
