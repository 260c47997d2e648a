export type SqlValue = string | number | null;

/**
 * One open SQLite connection, with its key already set. The caller issues
 * `BEGIN` and `COMMIT` itself and never runs two statements at once.
 */
export interface SqlConnection {
  /** Runs one or more statements that have no parameters and no result. */
  execute(script: string): Promise<void>;

  /**
   * Runs one statement with positional `?` parameters. Each row is an array of
   * values in column order. A statement without a result gives no rows.
   */
  query(sql: string, parameters: SqlValue[]): Promise<SqlValue[][]>;

  close(): Promise<void>;
}
