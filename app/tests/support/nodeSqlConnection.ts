import Database from "better-sqlite3-multiple-ciphers";

import type { SqlConnection, SqlValue } from "@/platform/core/SqlConnection";
import {
  createCachingQuery,
  type PreparedStatement,
} from "@/platform/core/statementCache";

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

  function prepareStatement(sql: string): PreparedStatement {
    const statement = database.prepare<SqlValue[], SqlValue[]>(sql);
    const runStatement = (parameters: SqlValue[]): SqlValue[][] => {
      if (statement.reader) {
        return statement.raw().all(...parameters);
      }
      statement.run(...parameters);
      return [];
    };
    return {
      run: (parameters) => runAsync(() => runStatement(parameters)),
      // The driver finalizes a statement when it is garbage collected.
      finalize: () => Promise.resolve(),
    };
  }

  return {
    execute: (script) => runAsync(() => void database.exec(script)),
    query: createCachingQuery((sql) => runAsync(() => prepareStatement(sql))),
    close: () => runAsync(() => void database.close()),
  };
}
