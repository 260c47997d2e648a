// The queue as the push sees it.
import { and, count, eq, gt, lte, or, sql } from "drizzle-orm";

import type { ChangeResult, Records } from "@/domain/records";

import { definePreparedQuery } from "../preparedQuery";
import { baseRecords, changes } from "../schema/local";
import { answers } from "../schema/records";
import { isIn, markChanged, type Transaction } from "../Transaction";
import { type RecordReference, storeServerRecords } from "./rebase";

export type BatchItem = Pick<
  typeof changes.$inferSelect,
  "sequence" | "collection" | "recordKey" | "auditId" | "change"
>;

export interface BatchLimits {
  changeCount: number;
  byteCount: number;
}

const isPending = eq(changes.state, "pending");

const getPendingCountQuery = definePreparedQuery((db) =>
  db.select({ count: count() }).from(changes).where(isPending).prepare(),
);

export async function countPendingChanges(tx: Transaction): Promise<number> {
  const row = await getPendingCountQuery(tx).get();
  return row?.count ?? 0;
}

const getBatchQuery = definePreparedQuery((db) => {
  const { sequence, collection, recordKey, auditId, change } = changes;
  const head = db
    .select({
      sequence,
      byteOffset: sql`sum(octet_length(${change})) over (
        order by ${sequence} rows between unbounded preceding and 1 preceding
      )`.as("byteOffset"),
    })
    .from(changes)
    .where(and(isPending, gt(sequence, sql.placeholder("afterSequence"))))
    .orderBy(sequence)
    .limit(sql.placeholder("changeCount"))
    .as("head");
  return db
    .select({ sequence, collection, recordKey, auditId, change })
    .from(head)
    .innerJoin(changes, eq(sequence, head.sequence))
    .where(
      or(
        sql`${head.byteOffset} is null`,
        lte(head.byteOffset, sql.placeholder("byteCount")),
      ),
    )
    .orderBy(sequence)
    .prepare();
});

/**
 * Returns the head of the queue, or what follows `after`, and closes it to
 * merging. The first change is included even if it alone exceeds
 * `limits.byteCount`.
 */
export async function takeBatch(
  tx: Transaction,
  limits: BatchLimits,
  after?: BatchItem,
): Promise<BatchItem[]> {
  const afterSequence = after?.sequence ?? 0;
  const batch = await getBatchQuery(tx).all({ ...limits, afterSequence });
  tx.memory.sentSequence = Math.max(
    tx.memory.sentSequence,
    batch.at(-1)?.sequence ?? 0,
  );
  return batch;
}

export async function recordFailedAttempt(
  tx: Transaction,
  batch: readonly BatchItem[],
): Promise<void> {
  const sequences = batch.map((item) => item.sequence);
  await tx.db
    .update(changes)
    .set({ attempts: sql`${changes.attempts} + 1` })
    .where(isIn(changes.sequence, sequences));
  batch.forEach((item) => markChanged(tx, "queue", item.auditId));
}

/** The blanks that a local Start created, which the server's own replace. */
async function selectLocalBlanks(
  tx: Transaction,
  settled: readonly BatchItem[],
): Promise<RecordReference[]> {
  const auditIds = settled
    .filter(({ change }) => change.entity === "auditStart")
    .map(({ recordKey }) => recordKey);
  if (auditIds.length === 0) {
    return [];
  }
  const { collection, recordKey } = baseRecords;
  return tx.db
    .select({ collection, recordKey })
    .from(answers)
    .innerJoin(
      baseRecords,
      and(eq(collection, "answers"), eq(recordKey, answers.id)),
    )
    .where(
      and(isIn(answers.auditId, auditIds), sql`${answers.updatedBy} is null`),
    );
}

/** `outcomesJson` holds one `[sequence, state, reason]` per change. */
const getSettleQuery = definePreparedQuery((db) =>
  db
    .update(changes)
    .set({
      state: sql`value ->> 1`,
      reason: sql`value ->> 2`,
      settledAt: sql`${sql.placeholder("settledAt")}`,
    })
    .from(sql`jsonb_each(${sql.placeholder("outcomesJson")})`)
    .where(eq(changes.sequence, sql`value ->> 0`))
    .prepare(),
);

/** Takes each change that has a result out of the queue and stores `records`. */
export async function settleBatch(
  tx: Transaction,
  batch: readonly BatchItem[],
  results: readonly ChangeResult[],
  records: Partial<Records>,
): Promise<void> {
  const resultsById = new Map(results.map((result) => [result.id, result]));
  const settled = batch.filter(({ change }) => resultsById.has(change.id));
  const outcomes = settled.map(({ sequence, change }) => {
    const result = resultsById.get(change.id);
    return result?.status === "rejected"
      ? [sequence, "rejected", result.reason ?? "invalid_change"]
      : [sequence, "acknowledged", null];
  });
  await getSettleQuery(tx).run({
    outcomesJson: JSON.stringify(outcomes),
    settledAt: tx.timestamp,
  });
  settled.forEach((item) => markChanged(tx, "queue", item.auditId));

  const localBlanks = await selectLocalBlanks(tx, settled);
  await storeServerRecords(tx, records, [...settled, ...localBlanks]);
  await acknowledgeAppliedLateChanges(tx, records);
}

/** Removes from the error list each late change that a planner has applied. */
export async function acknowledgeAppliedLateChanges(
  tx: Transaction,
  { lateChanges = [] }: Partial<Records>,
): Promise<void> {
  const appliedIds = lateChanges
    .filter((lateChange) => lateChange.appliedAt !== null)
    .map((lateChange) => lateChange.id);
  if (appliedIds.length === 0) {
    return;
  }
  const rows = await tx.db
    .update(changes)
    .set({ state: "acknowledged", reason: null, settledAt: tx.timestamp })
    .where(and(eq(changes.state, "rejected"), isIn(changes.id, appliedIds)))
    .returning({ auditId: changes.auditId });
  rows.forEach(({ auditId }) => markChanged(tx, "queue", auditId));
}
