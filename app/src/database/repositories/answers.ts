import { and, eq, sql } from "drizzle-orm";

import {
  type AnswerChange,
  type AnswerContent,
  applyAnswerPatch,
  createBlankAnswer,
  getAnswerContent,
  hasSameContent,
  indexByQuestionId,
} from "@/domain/answers";
import { type Checklist, requireQuestion } from "@/domain/checklist";
import type { Answer } from "@/domain/records";
import { getEditTimestamp } from "@/domain/time";

import type { LocalStore } from "../LocalStore";
import { definePreparedQuery } from "../preparedQuery";
import { queueChange } from "../replica/queueChange";
import { answers } from "../schema/records";
import type { Transaction } from "../Transaction";
import { selectAuditChecklist } from "./auditQueries";
import { ensureAuditStarted, type StartedAudit } from "./audits";
import {
  extendTypingSnapshot,
  insertHistorySnapshot,
} from "./historySnapshots";

export interface AnswerKey {
  auditId: string;
  questionId: string;
}

interface AnswerEdit {
  questionId: string;
  patch: Partial<AnswerContent>;
  /** The user compared the displayed answer and chose to replace it. */
  reviewed?: boolean;
}

const getAnswerQuery = definePreparedQuery((db) =>
  db
    .select()
    .from(answers)
    .where(
      and(
        eq(answers.auditId, sql.placeholder("auditId")),
        eq(answers.questionId, sql.placeholder("questionId")),
      ),
    )
    .prepare(),
);

function selectStoredAnswer(
  tx: Transaction,
  { auditId, questionId }: AnswerKey,
): Promise<Answer | undefined> {
  return getAnswerQuery(tx).get({ auditId, questionId });
}

export async function selectAnswers(
  tx: Transaction,
  auditId: string,
  checklist: Checklist,
): Promise<Answer[]> {
  const stored = indexByQuestionId(
    await tx.db.select().from(answers).where(eq(answers.auditId, auditId)),
  );
  return checklist.questions.map(
    ({ id }) => stored.get(id) ?? createBlankAnswer(auditId, id),
  );
}

/** One answer for each question, in checklist order. */
export function listAnswers(
  store: LocalStore,
  auditId: string,
): Promise<Answer[]> {
  return store.read(async (tx) =>
    selectAnswers(tx, auditId, await selectAuditChecklist(tx, auditId)),
  );
}

/** A blank answer if none is stored. */
export async function getAnswer(
  store: LocalStore,
  key: AnswerKey,
): Promise<Answer> {
  const stored = await store.read((tx) => selectStoredAnswer(tx, key));
  return stored ?? createBlankAnswer(key.auditId, key.questionId);
}

async function writeAnswer(
  tx: Transaction,
  { auditId, templateVersionId, checklist }: StartedAudit,
  { questionId, patch, reviewed }: AnswerEdit,
): Promise<AnswerChange | null> {
  const question = requireQuestion(checklist, questionId);
  const stored = await selectStoredAnswer(tx, { auditId, questionId });
  const current = stored ?? createBlankAnswer(auditId, questionId);
  const content = applyAnswerPatch(question, current, patch);
  if (hasSameContent(current, content)) {
    return null;
  }
  await queueChange(tx, stored ?? null, {
    entity: "answer",
    entityId: current.id,
    op: "upsert",
    payload: {
      auditId,
      questionId,
      ...content,
      templateVersionId,
      baseRev: current.rev,
      updatedAt: getEditTimestamp(tx.timestamp, current.updatedAt),
      ...(reviewed && { reviewed }),
    },
  });
  return { questionId, before: getAnswerContent(current), after: content };
}

/** Saves the edits that change something, under one History snapshot. */
export async function writeAnswers(
  tx: Transaction,
  auditId: string,
  kind: "save" | "restore",
  edits: readonly AnswerEdit[],
): Promise<void> {
  const audit = await ensureAuditStarted(tx, auditId);
  const changes: AnswerChange[] = [];
  for (const edit of edits) {
    const change = await writeAnswer(tx, audit, edit);
    if (change) {
      changes.push(change);
    }
  }
  const [firstChange] = changes;
  if (!firstChange) {
    return;
  }
  if (
    kind !== "save" ||
    !(await extendTypingSnapshot(tx, auditId, firstChange))
  ) {
    await insertHistorySnapshot(tx, auditId, kind, changes);
  }
}

/**
 * Applies `patch` to the displayed answer, so that saving a note leaves the
 * result as it is. The cost does not depend on the size of the checklist.
 */
export function saveAnswer(
  store: LocalStore,
  input: AnswerKey & { patch: Partial<AnswerContent> },
): Promise<void> {
  const { auditId, questionId, patch } = input;
  return store.write((tx) =>
    writeAnswers(tx, auditId, "save", [{ questionId, patch }]),
  );
}
