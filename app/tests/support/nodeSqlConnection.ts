import Database from "better-sqlite3-multiple-ciphers";

import type { SqlConnection, SqlValue } from "@/platform/core/SqlConnection";

/** Turns the driver's synchronous result or exception into a promise. */
function runAsync<Result>(task: () => Result): Promise<Result> {
  return new Promise((resolve) => {
    resolve(task());
  });
}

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

  function runStatement(sql: string, parameters: SqlValue[]): SqlValue[][] {
    const statement = database.prepare<SqlValue[], SqlValue[]>(sql);
    if (statement.reader) {
      return statement.raw().all(...parameters);
    }
    statement.run(...parameters);
    return [];
  }

  return {
    execute: (script) => runAsync(() => void database.exec(script)),
    query: (sql, parameters) => runAsync(() => runStatement(sql, parameters)),
    close: () => runAsync(() => void database.close()),
  };
}
