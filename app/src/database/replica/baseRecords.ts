import { sql } from "drizzle-orm";

import type { Collection, SyncedRecord } from "@/domain/records";

import { definePreparedQuery } from "../preparedQuery";
import { baseRecords } from "../schema/local";
import type { Transaction } from "../Transaction";

const getInsertBasesQuery = definePreparedQuery((db) =>
  db
    .insert(baseRecords)
    .select(
      sql`select ${sql.placeholder("collection")}, value ->> 0, value ->> 1
      from jsonb_each(${sql.placeholder("basesJson")}) where true`,
    )
    .onConflictDoNothing()
    .prepare(),
);

/** Stores each base by its record key, unless that record already has one. */
export async function insertBaseRecords(
  tx: Transaction,
  collection: Collection,
  bases: readonly (readonly [string, SyncedRecord | null])[],
): Promise<void> {
  if (bases.length === 0) {
    return;
  }
  const basesJson = JSON.stringify(bases);
  await getInsertBasesQuery(tx).run({ collection, basesJson });
}
