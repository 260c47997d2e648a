import { sql } from "drizzle-orm";

import type { Collection, SyncedRecord } from "@/domain/records";

import { baseRecords } from "../schema/local";
import type { Transaction } from "../Transaction";

/** Stores each base by its record key, unless that record already has one. */
export async function insertBaseRecords(
  tx: Transaction,
  collection: Collection,
  bases: readonly (readonly [string, SyncedRecord | null])[],
): Promise<void> {
  if (bases.length === 0) {
    return;
  }
  await tx.db.run(sql`
    insert into ${baseRecords} (collection, recordKey, record)
    select ${collection}, value ->> 0, value ->> 1
    from jsonb_each(${JSON.stringify(bases)}) where true
    on conflict do nothing`);
}
