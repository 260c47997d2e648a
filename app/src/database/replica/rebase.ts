import { and, eq, sql } from "drizzle-orm";

import { applyChange } from "@/domain/changes/applyChange";
import type { Collection, Records, SyncedRecord } from "@/domain/records";

import { definePreparedQuery } from "../preparedQuery";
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

const getCollectionsWithBaseQuery = definePreparedQuery((db) =>
  db
    .selectDistinct({ collection: baseRecords.collection })
    .from(baseRecords)
    .prepare(),
);

const getTakeBasesQuery = definePreparedQuery((db) =>
  db
    .delete(baseRecords)
    .where(
      and(
        eq(baseRecords.collection, sql.placeholder("collection")),
        isIn(baseRecords.recordKey, sql.placeholder("keysJson")),
      ),
    )
    .returning({ key: baseRecords.recordKey, record: baseRecords.record })
    .prepare(),
);

const getPendingChangesQuery = definePreparedQuery((db) =>
  db
    .select()
    .from(changes)
    .where(
      and(
        eq(changes.state, "pending"),
        eq(changes.collection, sql.placeholder("collection")),
        isIn(changes.recordKey, sql.placeholder("keysJson")),
      ),
    )
    .orderBy(changes.sequence)
    .prepare(),
);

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
  const bases = await getTakeBasesQuery(tx).all({
    collection,
    keysJson: JSON.stringify([...records.keys(), ...staleKeys]),
  });
  for (const { key, record } of bases) {
    records.set(key, records.get(key) ?? record);
  }

  const pendingChanges = await getPendingChangesQuery(tx).all({
    collection,
    keysJson: JSON.stringify([...records.keys()]),
  });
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
  const collectionsWithBase = await getCollectionsWithBaseQuery(tx).all();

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
