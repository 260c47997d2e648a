import { and, eq } from "drizzle-orm";

import { applyChange } from "@/domain/changes/applyChange";
import type { Collection, Records, SyncedRecord } from "@/domain/records";

import { baseRecords, changes } from "../schema/local";
import { isIn, type Transaction } from "../Transaction";
import { insertBaseRecords } from "./baseRecords";
import {
  COLLECTIONS,
  deleteRecords,
  getRecordKey,
  upsertRecords,
} from "./recordTables";

export interface RecordReference {
  collection: Collection;
  recordKey: string;
}

/**
 * Displays the server's version of each record with its pending changes on
 * top. That version is in `received` or, for `staleKeys`, in `baseRecords`.
 * A record keeps a base only while it has pending changes.
 */
async function rebaseCollection(
  tx: Transaction,
  collection: Collection,
  received: readonly SyncedRecord[],
  staleKeys: readonly string[],
): Promise<void> {
  const records = new Map<string, SyncedRecord | null>(
    received.map((record) => [getRecordKey(record), record]),
  );
  const bases = await tx.db
    .delete(baseRecords)
    .where(
      and(
        eq(baseRecords.collection, collection),
        isIn(baseRecords.recordKey, [...records.keys(), ...staleKeys]),
      ),
    )
    .returning({ key: baseRecords.recordKey, record: baseRecords.record });
  for (const { key, record } of bases) {
    records.set(key, records.get(key) ?? record);
  }

  const pendingChanges = await tx.db
    .select()
    .from(changes)
    .where(
      and(
        eq(changes.state, "pending"),
        eq(changes.collection, collection),
        isIn(changes.recordKey, [...records.keys()]),
      ),
    )
    .orderBy(changes.sequence);
  const pendingKeys = new Set(pendingChanges.map((row) => row.recordKey));
  await insertBaseRecords(
    tx,
    collection,
    [...records].filter(([key]) => pendingKeys.has(key)),
  );

  for (const { recordKey, change, ...row } of pendingChanges) {
    const current = records.get(recordKey) ?? null;
    const context = { ...row, userId: tx.userId };
    records.set(recordKey, applyChange(current, change, context));
  }

  const presentRecords = [...records.values()].filter((item) => item !== null);
  const absentKeys = [...records.keys()].filter((key) => !records.get(key));
  await upsertRecords(tx, collection, presentRecords);
  await deleteRecords(tx, collection, absentKeys);
}

/**
 * Stores records from the server without hiding a pending edit. `stale` names
 * further records to recompute, such as those of a rejected change.
 */
export async function storeServerRecords(
  tx: Transaction,
  records: Partial<Records>,
  stale: readonly RecordReference[] = [],
): Promise<void> {
  const collectionsWithBase = await tx.db
    .selectDistinct({ collection: baseRecords.collection })
    .from(baseRecords);

  for (const collection of COLLECTIONS) {
    const received = records[collection] ?? [];
    const staleKeys = stale
      .filter((reference) => reference.collection === collection)
      .map((reference) => reference.recordKey);
    if (!collectionsWithBase.some((row) => row.collection === collection)) {
      await upsertRecords(tx, collection, received);
    } else if (received.length > 0 || staleKeys.length > 0) {
      await rebaseCollection(tx, collection, received, staleKeys);
    }
  }
}
