import { and, desc, eq, gt, sql } from "drizzle-orm";

import { applyChange } from "@/domain/changes/applyChange";
import {
  CHANGE_COLLECTIONS,
  getChangeAuditId,
} from "@/domain/changes/changeTarget";
import { mergeChanges } from "@/domain/changes/mergeChanges";
import type { Change, DeleteChange, SyncedRecord } from "@/domain/records";

import { definePreparedQuery } from "../preparedQuery";
import { changes } from "../schema/local";
import { markChanged, type Transaction } from "../Transaction";
import { insertBaseRecords } from "./baseRecords";
import { getRecordKey, upsertRecords } from "./recordTables";

type WithoutId<Union> = Union extends unknown ? Omit<Union, "id"> : never;

export type NewChange = WithoutId<Change>;

const getLastUnsentChangeQuery = definePreparedQuery((db) =>
  db
    .select({ sequence: changes.sequence, change: changes.change })
    .from(changes)
    .where(
      and(
        eq(changes.state, "pending"),
        gt(changes.sequence, sql.placeholder("sentSequence")),
      ),
    )
    .orderBy(desc(changes.sequence))
    .limit(1)
    .prepare(),
);

const getInsertChangeQuery = definePreparedQuery((db) =>
  db
    .insert(changes)
    .values({
      id: sql.placeholder("id"),
      state: "pending",
      collection: sql.placeholder("collection"),
      recordKey: sql.placeholder("recordKey"),
      auditId: sql.placeholder("auditId"),
      templateVersion: sql.placeholder("templateVersion"),
      queuedAt: sql.placeholder("queuedAt"),
      change: sql.placeholder("change"),
    })
    .prepare(),
);

/** Returns true if the last change of the queue now includes `change`. */
async function mergeIntoLastChange(
  tx: Transaction,
  change: Change,
): Promise<boolean> {
  const { sentSequence } = tx.memory;
  const last = await getLastUnsentChangeQuery(tx).get({ sentSequence });
  const merged = last && mergeChanges(last.change, change);
  if (!merged) {
    return false;
  }
  await tx.db
    .update(changes)
    .set({ change: merged })
    .where(eq(changes.sequence, last.sequence));
  return true;
}

/**
 * Appends a change to the queue and applies it to `displayed`, the record that
 * it writes, or null for a new one. Every synced edit goes through here.
 */
export async function queueChange(
  tx: Transaction,
  displayed: SyncedRecord | null,
  newChange: NewChange,
  templateVersion: number | null = null,
): Promise<void> {
  const change: Change = { ...newChange, id: tx.createId() };
  const collection = CHANGE_COLLECTIONS[change.entity];
  const recordKey = displayed ? getRecordKey(displayed) : change.entityId;
  const auditId = getChangeAuditId(change);
  const queuedAt = tx.timestamp;
  const next = applyChange(displayed, change, {
    userId: tx.userId,
    queuedAt,
    templateVersion,
  });

  await insertBaseRecords(tx, collection, [[recordKey, displayed]]);
  await upsertRecords(tx, collection, next ? [next] : []);
  if (!(await mergeIntoLastChange(tx, change))) {
    await getInsertChangeQuery(tx).run({
      id: change.id,
      collection,
      recordKey,
      auditId,
      templateVersion,
      queuedAt,
      change,
    });
  }
  markChanged(tx, "queue", auditId);
  tx.commit.isLocalEdit = true;
}

export function queueDelete(
  tx: Transaction,
  entity: DeleteChange["entity"],
  record: SyncedRecord,
  auditId: string | null,
): Promise<void> {
  return queueChange(tx, record, {
    entity,
    entityId: record.id,
    op: "delete",
    payload: { auditId },
  });
}
