import { and, eq, type SQL } from "drizzle-orm";

import {
  type AnswerMark,
  type AnswerMarks,
  indexByQuestionId,
  isSameMark,
} from "@/domain/answers";

import type { LocalStore } from "../LocalStore";
import { answers } from "../schema/records";
import { isIn, type Transaction } from "../Transaction";

function selectMarks(
  { db }: Transaction,
  auditId: string,
  filter?: SQL,
): Promise<AnswerMark[]> {
  const { questionId, result, score, flagged } = answers;
  return db
    .select({ questionId, result, score, flagged })
    .from(answers)
    .where(and(eq(answers.auditId, auditId), filter));
}

/**
 * Reads all of an audit's answers once, and after that only those written
 * since. Returns the same map for as long as no mark differs.
 */
export async function selectAnswerMarks(
  tx: Transaction,
  auditId: string,
): Promise<AnswerMarks> {
  const cached = tx.memory.answerMarks.get(auditId);
  if (!cached) {
    const marks = indexByQuestionId(await selectMarks(tx, auditId));
    tx.memory.answerMarks.set(auditId, { marks, staleQuestionIds: new Set() });
    return marks;
  }
  if (cached.staleQuestionIds.size === 0) {
    return cached.marks;
  }
  const isStale = isIn(answers.questionId, [...cached.staleQuestionIds]);
  const changedMarks = (await selectMarks(tx, auditId, isStale)).filter(
    (mark) => !isSameMark(mark, cached.marks.get(mark.questionId)),
  );
  cached.staleQuestionIds.clear();
  if (changedMarks.length > 0) {
    const marks = new Map(cached.marks);
    changedMarks.forEach((mark) => marks.set(mark.questionId, mark));
    cached.marks = marks;
  }
  return cached.marks;
}

export function getAnswerMarks(
  store: LocalStore,
  auditId: string,
): Promise<AnswerMarks> {
  return store.read((tx) => selectAnswerMarks(tx, auditId));
}
