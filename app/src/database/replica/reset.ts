// Giving up server records: after lost access, and after a server restore.
// Pending changes always stay.
import { and, count, eq, gte, isNull, not, type SQL, sql } from "drizzle-orm";
import type { SQLiteColumn } from "drizzle-orm/sqlite-core";

import type { Collection } from "@/domain/records";

import { definePreparedQuery } from "../preparedQuery";
import { updateMediaRows } from "../repositories/media";
import {
  baseRecords,
  changes,
  historySnapshots,
  mediaFiles,
} from "../schema/local";
import { answers, audits } from "../schema/records";
import {
  isIn,
  markChanged,
  type Transaction,
  updateSyncState,
} from "../Transaction";
import { getRetentionStart } from "./maintenance";
import { type RecordReference, storeServerRecords } from "./rebase";
import { COLLECTIONS, RECORD_TABLES } from "./recordTables";

/** The sync state that makes the next pull start from the beginning. */
export const EMPTY_CURSOR = {
  cursor: null,
  visibilityHash: null,
  hasAllRecords: false,
} as const;

/**
 * Notes that the server is not known to have the matching records. They stay
 * displayed until they are rebased or received again.
 */
async function clearBases(
  tx: Transaction,
  collection: Collection,
  filter: SQL = sql`true`,
): Promise<RecordReference[]> {
  const { table, keyColumn } = RECORD_TABLES[collection];
  const rows = await tx.db.values<[string]>(sql`
    insert into ${baseRecords} (collection, recordKey, record)
    select ${collection}, ${keyColumn}, null from ${table} where ${filter}
    on conflict do update set record = null
    returning recordKey`);
  return rows.map(([recordKey]) => ({ collection, recordKey }));
}

async function clearAllBases(tx: Transaction): Promise<void> {
  for (const collection of COLLECTIONS) {
    await clearBases(tx, collection);
  }
}

/** Drops each record that the server has not sent since `clearAllBases`. */
export async function dropUnconfirmedRecords(tx: Transaction): Promise<void> {
  const { collection, recordKey } = baseRecords;
  const stale = await tx.db.select({ collection, recordKey }).from(baseRecords);
  await storeServerRecords(tx, {}, stale);
}

/**
 * Like `not in`, but steps through the index of `column` one audit at a time
 * instead of reading every row.
 */
function matchOtherAudits(column: SQLiteColumn, auditIds: string[]): SQL {
  return sql`${column} in (
    with recursive stored (storedId) as (
      select min(${column}) from ${column.table}
      union all
      select (select min(${column}) from ${column.table} where ${column} > storedId)
      from stored where storedId is not null
    )
    select storedId from stored where not ${isIn(sql`storedId`, auditIds)})`;
}

/** Drops the server records and History of all but `visibleAuditIds`. */
export async function dropHiddenAudits(
  tx: Transaction,
  visibleAuditIds: readonly string[],
): Promise<void> {
  const unsyncedAudits = await tx.db
    .select({ id: baseRecords.recordKey })
    .from(baseRecords)
    .where(
      and(eq(baseRecords.collection, "audits"), isNull(baseRecords.record)),
    );
  const keptIds = [...visibleAuditIds, ...unsyncedAudits.map(({ id }) => id)];
  await tx.db
    .delete(historySnapshots)
    .where(not(isIn(historySnapshots.auditId, keptIds)));

  for (const collection of COLLECTIONS) {
    const { auditIdColumn } = RECORD_TABLES[collection];
    if (auditIdColumn) {
      const isHidden = matchOtherAudits(auditIdColumn, keptIds);
      const stale = await clearBases(tx, collection, isHidden);
      await storeServerRecords(tx, {}, stale);
    }
  }
}

const getAuditCountQuery = definePreparedQuery((db) =>
  db
    .select({ count: count() })
    .from(audits)
    .where(isIn(audits.id, sql.placeholder("idsJson")))
    .prepare(),
);

/**
 * A push response can bring records of an audit that the last pull did not
 * list. The next pull must then list the audits even if they are the same
 * again, or those records would stay after access has ended.
 */
export async function resetVisibilityForUnknownAudits(
  tx: Transaction,
  sentChanges: readonly { auditId: string | null }[],
): Promise<void> {
  const auditIds = new Set(sentChanges.flatMap(({ auditId }) => auditId ?? []));
  const idsJson = JSON.stringify([...auditIds]);
  const known = await getAuditCountQuery(tx).get({ idsJson });
  if (known?.count !== auditIds.size) {
    await updateSyncState(tx, { visibilityHash: null });
  }
}

/** For a user who is no longer a member of the company. */
export async function dropAllServerRecords(tx: Transaction): Promise<void> {
  await tx.db.delete(historySnapshots);
  await clearAllBases(tx);
  await dropUnconfirmedRecords(tx);
  await updateSyncState(tx, EMPTY_CURSOR);
}

/**
 * Prepares to send again the work that a restored server may have lost. Revs
 * are zeroed because the restored server reuses their numbers.
 */
export async function startEpochRecovery(tx: Transaction): Promise<void> {
  await tx.db
    .update(changes)
    .set({ state: "pending", attempts: 0, settledAt: null })
    .where(eq(changes.state, "acknowledged"));
  await tx.db
    .update(changes)
    .set({ change: sql`json_set(${changes.change}, '$.payload.baseRev', 0)` })
    .where(eq(changes.collection, "answers"));
  await tx.db.update(answers).set({ rev: 0 });
  await updateMediaRows(tx, gte(mediaFiles.uploadedAt, getRetentionStart(tx)), {
    uploadState: "local",
    attempts: 0,
    uploadedAt: null,
  });
  await clearAllBases(tx);
  await updateSyncState(tx, {
    ...EMPTY_CURSOR,
    epoch: null,
    isRecovering: true,
  });
  markChanged(tx, "queue");
}
