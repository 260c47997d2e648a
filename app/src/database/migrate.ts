import type { SqlConnection } from "@/platform/core/SqlConnection";

import { migrationScripts } from "./migrations.gen";
import { runTransaction } from "./runTransaction";

/** Applies the missing migrations. `user_version` counts the applied ones. */
export async function migrate(connection: SqlConnection): Promise<void> {
  const [row] = await connection.query("PRAGMA user_version", []);
  const appliedCount = Number(row?.[0]);
  if (appliedCount > migrationScripts.length) {
    throw new Error(
      `Database user_version ${appliedCount} exceeds this build's ${migrationScripts.length}`,
    );
  }
  if (appliedCount === migrationScripts.length) {
    return;
  }
  await runTransaction(connection, async () => {
    await connection.execute(migrationScripts.slice(appliedCount).join("\n"));
    await connection.execute(
      `PRAGMA user_version = ${migrationScripts.length}`,
    );
  });
}
