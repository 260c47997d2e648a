import { and, desc, eq, lte, sql } from "drizzle-orm";

import { type AnswerChange, hasSameContent } from "@/domain/answers";

import { definePreparedQuery } from "../preparedQuery";
import { answerVersions, historySnapshots } from "../schema/local";
import { markChanged, type Transaction } from "../Transaction";

const MAX_HISTORY_SNAPSHOTS = 50;
const MAX_TYPING_PAUSE_MS = 10_000;

const isOfAudit = eq(historySnapshots.auditId, sql.placeholder("auditId"));

const getInsertSnapshotQuery = definePreparedQuery((db) =>
  db
    .insert(historySnapshots)
    .values({
      id: sql.placeholder("id"),
      auditId: sql.placeholder("auditId"),
      kind: sql.placeholder("kind"),
      changes: sql.placeholder("changes"),
      createdBy: sql.placeholder("createdBy"),
      createdAt: sql.placeholder("createdAt"),
    })
    .prepare(),
);

const getEvictSnapshotsQuery = definePreparedQuery((db) => {
  const newestEvicted = db
    .select({ sequence: historySnapshots.sequence })
    .from(historySnapshots)
    .where(isOfAudit)
    .orderBy(desc(historySnapshots.sequence))
    .limit(1)
    .offset(MAX_HISTORY_SNAPSHOTS);
  return db
    .delete(historySnapshots)
    .where(and(isOfAudit, lte(historySnapshots.sequence, newestEvicted)))
    .prepare();
});

const getNewestSnapshotQuery = definePreparedQuery((db) =>
  db
    .select()
    .from(historySnapshots)
    .where(isOfAudit)
    .orderBy(desc(historySnapshots.sequence))
    .limit(1)
    .prepare(),
);

/** Adds a snapshot of the audit's current answers and evicts the oldest. */
export async function insertHistorySnapshot(
  tx: Transaction,
  auditId: string,
  kind: (typeof historySnapshots.$inferInsert)["kind"],
  changes: AnswerChange[],
): Promise<void> {
  await getInsertSnapshotQuery(tx).run({
    id: tx.createId(),
    auditId,
    kind,
    changes,
    createdBy: tx.userId,
    createdAt: tx.timestamp,
  });
  await getEvictSnapshotsQuery(tx).run({ auditId });
  markChanged(tx, "history", auditId);
}

/** Deleting most of a note is not typing: History keeps the longer text. */
function isTyping({ before, after }: AnswerChange): boolean {
  return (
    hasSameContent({ ...before, note: after.note }, after) &&
    after.note.length * 2 >= before.note.length
  );
}

/**
 * Folds an autosave of a note into the snapshot of the autosave before it, so
 * that typing does not evict other snapshots. Returns false for other changes.
 */
export async function extendTypingSnapshot(
  tx: Transaction,
  auditId: string,
  change: AnswerChange,
): Promise<boolean> {
  if (!isTyping(change)) {
    return false;
  }
  const newest = await getNewestSnapshotQuery(tx).get({ auditId });
  const previous = newest?.changes[0];
  const continuesTyping =
    newest?.kind === "save" &&
    previous?.questionId === change.questionId &&
    isTyping(previous) &&
    hasSameContent(previous.after, change.before) &&
    Date.parse(tx.timestamp) - Date.parse(newest.createdAt) <
      MAX_TYPING_PAUSE_MS;
  if (!continuesTyping) {
    return false;
  }
  // A second version means that a pull changed another answer meanwhile.
  const isOfNewest = eq(answerVersions.snapshotSequence, newest.sequence);
  if ((await tx.db.$count(answerVersions, isOfNewest)) > 1) {
    return false;
  }
  await tx.db
    .update(historySnapshots)
    .set({
      changes: [{ ...previous, after: change.after }],
      createdAt: tx.timestamp,
    })
    .where(eq(historySnapshots.sequence, newest.sequence));
  await tx.db.delete(answerVersions).where(isOfNewest);
  markChanged(tx, "history", auditId);
  return true;
}
