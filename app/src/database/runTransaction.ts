import type { SqlConnection } from "@/platform/core/SqlConnection";

/** Runs `task` in one SQLite transaction. */
export async function runTransaction<Result>(
  connection: SqlConnection,
  task: () => Promise<Result>,
): Promise<Result> {
  await connection.execute("BEGIN IMMEDIATE");
  try {
    const result = await task();
    await connection.execute("COMMIT");
    return result;
  } catch (error) {
    // After an error such as SQLITE_FULL, SQLite has already rolled back and
    // ROLLBACK fails. The first error is the one to report.
    await connection.execute("ROLLBACK").catch(() => undefined);
    throw error;
  }
}
