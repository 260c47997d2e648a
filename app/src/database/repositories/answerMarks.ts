import { and, eq, ne, or } from "drizzle-orm";

import type { Answer } from "@/domain/records";

import type { LocalStore } from "../LocalStore";
import { answers } from "../schema/records";

export type AnswerMark = Pick<
  Answer,
  "questionId" | "result" | "score" | "flagged"
>;

/** The answers that have a result or a flag, without their notes. */
export function listAnswerMarks(
  store: LocalStore,
  auditId: string,
): Promise<AnswerMark[]> {
  const { questionId, result, score, flagged } = answers;
  return store.read(({ db }) =>
    db
      .select({ questionId, result, score, flagged })
      .from(answers)
      .where(
        and(
          eq(answers.auditId, auditId),
          or(ne(result, "none"), eq(flagged, true)),
        ),
      ),
  );
}
