import { and, desc, eq, getTableColumns, gte } from "drizzle-orm";

import {
  type AnswerChange,
  type AnswerContent,
  createBlankAnswer,
  getAnswerContent,
  hasSameContent,
  indexByQuestionId,
} from "@/domain/answers";
import { type NumberedQuestion, requireQuestion } from "@/domain/checklist";
import { type Conflict, parseConflict } from "@/domain/conflicts";
import type { Answer } from "@/domain/records";
import { compareStrings } from "@/domain/text";

import type { LocalStore } from "../LocalStore";
import { selectRecord } from "../replica/recordTables";
import { answerVersions, historySnapshots } from "../schema/local";
import type { Transaction } from "../Transaction";
import { selectAnswers, writeAnswers } from "./answers";
import { selectAuditChecklist } from "./auditQueries";
import { markConflictReviewed, selectConflicts } from "./conflicts";
import { requireLiveRecord } from "./guards";
import { insertHistorySnapshot } from "./historySnapshots";

export interface HistoryEntry {
  id: string;
  kind: (typeof historySnapshots.$inferSelect)["kind"] | "conflict";
  createdBy: string;
  createdAt: string;
  /** For a conflict, `before` is the displaced answer and `after` the current. */
  changes: AnswerChange[];
  conflict: Conflict | null;
}

export interface SnapshotKey {
  auditId: string;
  snapshotId: string;
}

export interface SnapshotAnswer {
  question: NumberedQuestion;
  current: Answer;
  restored: AnswerContent;
  isDifferent: boolean;
  /** True when Restore would replace an answer that a colleague saved. */
  isColleagueAnswer: boolean;
}

/** The last 50 local snapshots and every conflict snapshot, newest first. */
export function listHistory(
  store: LocalStore,
  auditId: string,
): Promise<HistoryEntry[]> {
  return store.read(async (tx) => {
    const localSnapshots = await tx.db
      .select()
      .from(historySnapshots)
      .where(eq(historySnapshots.auditId, auditId))
      .orderBy(desc(historySnapshots.sequence));
    const checklist = await selectAuditChecklist(tx, auditId);
    const answers = indexByQuestionId(
      await selectAnswers(tx, auditId, checklist),
    );
    const entries: HistoryEntry[] = localSnapshots.map(
      ({ id, kind, createdBy, createdAt, changes }) => ({
        id,
        kind,
        createdBy,
        createdAt,
        changes,
        conflict: null,
      }),
    );

    // Local snapshots keep their order even if the clock was set back.
    for (const conflict of await selectConflicts(tx, auditId)) {
      const { id, createdBy, createdAt, questionId } = conflict;
      const before = getAnswerContent(conflict.displacedAnswer);
      const after = getAnswerContent(
        answers.get(questionId) ?? createBlankAnswer(auditId, questionId),
      );
      const index = entries.findIndex(
        (entry) => compareStrings(entry.createdAt, createdAt) < 0,
      );
      entries.splice(index === -1 ? entries.length : index, 0, {
        id,
        kind: "conflict",
        createdBy,
        createdAt,
        changes: [{ questionId, before, after }],
        conflict,
      });
    }
    return entries;
  });
}

/** By question id, the snapshot's version of each answer changed since. */
async function selectChangedVersions(
  tx: Transaction,
  { auditId, snapshotId }: SnapshotKey,
): Promise<ReadonlyMap<string, AnswerContent>> {
  const isOfAudit = eq(historySnapshots.auditId, auditId);
  const snapshot = await tx.db
    .select({ sequence: historySnapshots.sequence })
    .from(historySnapshots)
    .where(and(isOfAudit, eq(historySnapshots.id, snapshotId)))
    .get();
  if (!snapshot) {
    const conflict = await requireLiveRecord(tx, "snapshots", snapshotId);
    return indexByQuestionId([parseConflict(conflict).displacedAnswer]);
  }
  // Newest first, so that the map keeps the version nearest to the snapshot.
  const versions = await tx.db
    .select(getTableColumns(answerVersions))
    .from(historySnapshots)
    .innerJoin(
      answerVersions,
      eq(answerVersions.snapshotSequence, historySnapshots.sequence),
    )
    .where(and(isOfAudit, gte(historySnapshots.sequence, snapshot.sequence)))
    .orderBy(desc(historySnapshots.sequence));
  return indexByQuestionId(versions);
}

async function selectSnapshotAnswers(
  tx: Transaction,
  key: SnapshotKey,
): Promise<SnapshotAnswer[]> {
  const versions = await selectChangedVersions(tx, key);
  const checklist = await selectAuditChecklist(tx, key.auditId);
  const answers = await selectAnswers(tx, key.auditId, checklist);
  return answers.map((current) => {
    const { questionId, updatedBy } = current;
    const restored = getAnswerContent(versions.get(questionId) ?? current);
    const isDifferent = !hasSameContent(current, restored);
    return {
      question: requireQuestion(checklist, questionId),
      current,
      restored,
      isDifferent,
      isColleagueAnswer:
        isDifferent && updatedBy !== null && updatedBy !== tx.userId,
    };
  });
}

/** Every question, with its answer at the snapshot and its answer now. */
export function previewSnapshot(
  store: LocalStore,
  key: SnapshotKey,
): Promise<SnapshotAnswer[]> {
  return store.read((tx) => selectSnapshotAnswers(tx, key));
}

/** Those of `answers` that Restore replaces. */
export function filterRestoredAnswers(
  answers: readonly SnapshotAnswer[],
  colleagueQuestionIds: readonly string[],
): SnapshotAnswer[] {
  const confirmedIds = new Set(colleagueQuestionIds);
  return answers.filter(({ isDifferent, isColleagueAnswer, question }) =>
    isColleagueAnswer ? confirmedIds.has(question.id) : isDifferent,
  );
}

/**
 * Writes a snapshot of the current answers, then saves the answers that differ
 * from `snapshotId`. It replaces a colleague's answer only if the question is
 * in `colleagueQuestionIds`, so one that arrived after the preview is safe.
 * Such a replacement raises no new badge, and restoring the answer of a
 * conflict reviews that conflict.
 */
export function restoreSnapshot(
  store: LocalStore,
  input: SnapshotKey & { colleagueQuestionIds?: readonly string[] },
): Promise<void> {
  return store.write(async (tx) => {
    const conflict = await selectRecord(tx, "snapshots", input.snapshotId);
    const edits = filterRestoredAnswers(
      await selectSnapshotAnswers(tx, input),
      input.colleagueQuestionIds ?? [],
    ).map(({ question, restored, isColleagueAnswer }) => ({
      questionId: question.id,
      patch: restored,
      reviewed: isColleagueAnswer || conflict !== null,
    }));
    await insertHistorySnapshot(tx, input.auditId, "beforeRestore", []);
    await writeAnswers(tx, input.auditId, "restore", edits);
    if (conflict && edits.length > 0) await markConflictReviewed(tx, conflict);
  });
}
