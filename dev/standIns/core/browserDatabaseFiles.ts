import { Asset } from "expo-asset";
import type { Database } from "sql.js";
import initSqlJs from "sql.js/dist/sql-wasm-browser.js";
import wasmAsset from "sql.js/dist/sql-wasm-browser.wasm";

import type { DatabaseFiles } from "@/platform/core/DatabaseFiles";
import type { SqlConnection, SqlValue } from "@/platform/core/SqlConnection";

import { openDatabaseJournal, type Statement } from "./databaseJournal";

const TRANSACTION_STATEMENT = /(?:^|;)\s*(BEGIN|COMMIT|ROLLBACK(?!\s+TO))\b/gi;
const READ_STATEMENT = /^\s*SELECT\b/i;

function runStatement(
  database: Database,
  { sql, parameters }: Statement,
): SqlValue[][] {
  if (parameters === null) {
    database.exec(sql);
    return [];
  }
  const statement = database.prepare(sql);
  const rows: SqlValue[][] = [];
  try {
    statement.bind(parameters);
    while (statement.step()) rows.push(statement.get() as SqlValue[]);
  } finally {
    statement.free();
  }
  return rows;
}

function createConnection(
  database: Database,
  saveTransaction: (statements: Statement[]) => Promise<void>,
): SqlConnection {
  let isInTransaction = false;
  let unsavedStatements: Statement[] = [];

  async function runAndSave(statement: Statement): Promise<SqlValue[][]> {
    const { sql } = statement;
    const keyword = [...sql.matchAll(TRANSACTION_STATEMENT)]
      .at(-1)?.[1]
      ?.toUpperCase();
    if (keyword) isInTransaction = keyword === "BEGIN";
    if (keyword === "ROLLBACK") unsavedStatements = [];

    const rows = runStatement(database, statement);
    if (keyword === "ROLLBACK" || READ_STATEMENT.test(sql)) return rows;
    unsavedStatements.push(statement);
    if (!isInTransaction) await saveTransaction(unsavedStatements.splice(0));
    return rows;
  }

  return {
    async execute(script) {
      await runAndSave({ sql: script, parameters: null });
    },
    query: (sql, parameters) => runAndSave({ sql, parameters }),
    close() {
      database.close();
      return Promise.resolve();
    },
  };
}

/**
 * Runs SQLite in memory and writes each transaction to IndexedDB before its
 * commit resolves. sql.js has no SQLCipher, so the key is unused.
 */
export const browserDatabaseFiles: DatabaseFiles = {
  async open(name) {
    const sqlJs = await initSqlJs({
      locateFile: () => Asset.fromModule(wasmAsset).uri,
    });
    const journal = await openDatabaseJournal(name, () => database.export());
    const database: Database = new sqlJs.Database(journal.file);
    for (const statement of journal.statements) {
      runStatement(database, statement);
    }
    return createConnection(database, async (statements) => {
      const start = performance.now();
      await journal.append(statements);
      // The screen benchmark reports this cost apart, since a device lacks it.
      performance.measure("databaseWrite", { start });
    });
  },
};
