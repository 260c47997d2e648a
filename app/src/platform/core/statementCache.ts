import type { SqlConnection, SqlValue } from "./SqlConnection";

const MAX_STATEMENT_COUNT = 100;

export interface PreparedStatement {
  /** Resets the statement, binds `parameters` and returns all rows. */
  run(parameters: SqlValue[]): Promise<SqlValue[][]>;
  finalize(): Promise<void>;
}

/**
 * Returns a `query` function that reuses the most recently run statements.
 * Closing the connection must finalize those that are still cached.
 */
export function createCachingQuery(
  prepare: (sql: string) => Promise<PreparedStatement>,
): SqlConnection["query"] {
  // In insertion order, so the least recently used statement is first.
  const statements = new Map<string, PreparedStatement>();

  async function evictOldestStatement(): Promise<void> {
    const [oldestEntry] = statements;
    if (oldestEntry) {
      const [sql, statement] = oldestEntry;
      statements.delete(sql);
      await statement.finalize();
    }
  }

  return async (sql, parameters) => {
    const cachedStatement = statements.get(sql);
    statements.delete(sql);
    if (statements.size >= MAX_STATEMENT_COUNT) {
      await evictOldestStatement();
    }
    const statement = cachedStatement ?? (await prepare(sql));
    try {
      const rows = await statement.run(parameters);
      statements.set(sql, statement);
      return rows;
    } catch (error) {
      // sqlite3_finalize repeats the error of the failed run.
      await statement.finalize().catch(() => undefined);
      throw error;
    }
  };
}
