import { and, count, eq, inArray, type SQL, sql } from "drizzle-orm";

import { rebaseChange } from "@/domain/changes/rebaseChange";
import type { Audit, Change, RejectionReason } from "@/domain/records";
import { assertRule } from "@/domain/RuleError";

import type { LocalStore } from "../LocalStore";
import { queueChange } from "../replica/queueChange";
import { selectRecord } from "../replica/recordTables";
import { changes, mediaFiles } from "../schema/local";
import { audits } from "../schema/records";
import { isIn, markChanged, type Transaction } from "../Transaction";
import { isPendingMedia, MAX_ATTEMPTS, removeMediaRow } from "./media";
import { listRefusedTexts } from "./refusedTexts";

export interface QueueCounts {
  /** Pending changes plus unsent files: the number on the sync button. */
  pendingCount: number;
  /** The part of `pendingCount` that has failed `MAX_ATTEMPTS` times. */
  failedCount: number;
  /** Rejected changes plus the texts that this device's rules refused. */
  rejectedCount: number;
}

export interface QueueItem {
  id: string;
  /** `failed` is pending after `MAX_ATTEMPTS` failures. Sync still sends it. */
  state: "pending" | "failed" | "rejected";
  change: Change;
  auditId: string | null;
  /** Null without an audit, or when the user may no longer read it. */
  auditTitle: string | null;
  queuedAt: string;
  attempts: number;
  reason: RejectionReason | null;
  /** False when the server is certain to reject it again. */
  isRetryable: boolean;
}

type ChangeRow = typeof changes.$inferSelect;

const isPending = eq(changes.state, "pending");
const isRejected = eq(changes.state, "rejected");
const isUnsettled = inArray(changes.state, ["pending", "rejected"]);

function countWhere(condition: SQL): SQL<number> {
  return sql`count(*) filter (where ${condition})`;
}

export async function countQueue(store: LocalStore): Promise<QueueCounts> {
  const refusedTexts = await listRefusedTexts(store);
  return store.read(async ({ db }) => {
    const [queue = { pending: 0, failed: 0, rejected: 0 }] = await db
      .select({
        pending: countWhere(isPending),
        failed: countWhere(
          sql`${isPending} and ${changes.attempts} >= ${MAX_ATTEMPTS}`,
        ),
        rejected: countWhere(isRejected),
      })
      .from(changes)
      .where(isUnsettled);
    const [media = { pending: 0, failed: 0 }] = await db
      .select({
        pending: count(),
        failed: countWhere(sql`${mediaFiles.attempts} >= ${MAX_ATTEMPTS}`),
      })
      .from(mediaFiles)
      .where(isPendingMedia);
    return {
      pendingCount: queue.pending + media.pending,
      failedCount: queue.failed + media.failed,
      rejectedCount: queue.rejected + refusedTexts.length,
    };
  });
}

function getItemState(row: ChangeRow): QueueItem["state"] {
  if (row.state === "rejected") {
    return "rejected";
  }
  return row.attempts >= MAX_ATTEMPTS ? "failed" : "pending";
}

/** A frozen template version never changes, but a closed audit may reopen. */
function isRetryable(
  reason: RejectionReason | null,
  audit: Pick<Audit, "closedAt"> | null,
): boolean {
  return reason === "audit_closed"
    ? !audit?.closedAt
    : reason !== "question_changed";
}

/** Pending and rejected changes, in queue order. */
export async function listQueue(store: LocalStore): Promise<QueueItem[]> {
  const { title, closedAt } = audits;
  const rows = await store.read(({ db }) =>
    db
      .select({ row: changes, audit: { title, closedAt } })
      .from(changes)
      .leftJoin(audits, eq(audits.id, changes.auditId))
      .where(isUnsettled)
      .orderBy(changes.sequence),
  );
  return rows.map(({ row, audit }) => ({
    id: row.id,
    state: getItemState(row),
    change: row.change,
    auditId: row.auditId,
    auditTitle: audit?.title ?? null,
    queuedAt: row.queuedAt,
    attempts: row.attempts,
    reason: row.reason,
    isRetryable: isRetryable(row.reason, audit),
  }));
}

/** Removes the rejected changes among `ids` and returns them in queue order. */
async function removeRejectedChanges(
  tx: Transaction,
  ids: readonly string[],
): Promise<ChangeRow[]> {
  const rows = await tx.db
    .delete(changes)
    .where(and(isRejected, isIn(changes.id, ids)))
    .returning();
  rows.forEach(({ auditId }) => markChanged(tx, "queue", auditId));
  return rows.sort((left, right) => left.sequence - right.sequence);
}

async function requeueChange(tx: Transaction, row: ChangeRow): Promise<void> {
  const audit = await selectRecord(tx, "audits", row.auditId ?? "");
  assertRule(
    isRetryable(row.reason, audit),
    row.reason ?? "invalid_change",
    `change ${row.id} would be rejected again as ${row.reason}`,
  );
  const displayed = await selectRecord(tx, row.collection, row.recordKey);
  const change = rebaseChange(row.change, displayed, tx.timestamp);
  await queueChange(tx, displayed, change, row.templateVersion);
}

/**
 * Resets the attempts of the pending changes among `ids`, and queues the
 * rejected ones again, under new ids, on top of what is displayed. It
 * changes nothing if one of them is not retryable.
 */
export function retryChanges(
  store: LocalStore,
  ids: readonly string[],
): Promise<void> {
  return store.write(async (tx) => {
    await tx.db
      .update(changes)
      .set({ attempts: 0 })
      .where(and(isPending, isIn(changes.id, ids)));
    for (const row of await removeRejectedChanges(tx, ids)) {
      await requeueChange(tx, row);
    }
    markChanged(tx, "queue");
    tx.commit.isLocalEdit = true;
  });
}

/** Deletes rejected changes for good, with any file that only they hold. */
export function discardChanges(
  store: LocalStore,
  ids: readonly string[],
): Promise<void> {
  return store.write(async (tx) => {
    const rows = await removeRejectedChanges(tx, ids);
    for (const { collection, recordKey } of rows) {
      if (collection !== "evidence") {
        continue;
      }
      const remainingCount = await tx.db.$count(
        changes,
        and(
          eq(changes.collection, "evidence"),
          eq(changes.recordKey, recordKey),
        ),
      );
      const record = await selectRecord(tx, "evidence", recordKey);
      if (remainingCount === 0 && !record) {
        await removeMediaRow(tx, recordKey);
      }
    }
  });
}
