import { desc, eq } from "drizzle-orm";

import { assertAssigned } from "@/domain/access";
import { getAnswerContent } from "@/domain/answers";
import { type Conflict, parseConflict } from "@/domain/conflicts";
import type { Snapshot } from "@/domain/records";

import type { LocalStore } from "../LocalStore";
import { queueChange } from "../replica/queueChange";
import { snapshots } from "../schema/records";
import type { Transaction } from "../Transaction";
import { writeAnswers } from "./answers";
import { requireLiveRecord } from "./guards";

export async function selectConflicts(
  tx: Transaction,
  auditId: string,
): Promise<Conflict[]> {
  const rows = await tx.db
    .select()
    .from(snapshots)
    .where(eq(snapshots.auditId, auditId))
    .orderBy(desc(snapshots.createdAt), desc(snapshots.id));
  return rows.map(parseConflict);
}

/** The conflicts that show a badge, newest first. */
export async function listUnreviewedConflicts(
  store: LocalStore,
  auditId: string,
): Promise<Conflict[]> {
  const conflicts = await store.read((tx) => selectConflicts(tx, auditId));
  return conflicts.filter((conflict) => conflict.reviewedAt === null);
}

export async function markConflictReviewed(
  tx: Transaction,
  snapshot: Snapshot,
): Promise<void> {
  const { id, auditId, reviewedAt } = snapshot;
  if (reviewedAt !== null) return;
  await queueChange(tx, snapshot, {
    entity: "snapshotReview",
    entityId: id,
    op: "upsert",
    payload: { id, auditId },
  });
}

/** Keeps one version of a conflict and marks the conflict as reviewed. */
export function resolveConflict(
  store: LocalStore,
  input: { snapshotId: string; keep: "current" | "displaced" },
): Promise<void> {
  return store.write(async (tx) => {
    const snapshot = await requireLiveRecord(tx, "snapshots", input.snapshotId);
    const { auditId, questionId } = snapshot;
    assertAssigned(tx, await requireLiveRecord(tx, "audits", auditId));
    if (input.keep === "displaced") {
      const patch = getAnswerContent(parseConflict(snapshot).displacedAnswer);
      await writeAnswers(tx, auditId, "save", [
        { questionId, patch, reviewed: true },
      ]);
    }
    await markConflictReviewed(tx, snapshot);
  });
}
