import type { Answer, Snapshot } from "./records";

/** A conflict snapshot with the answer that it preserves. */
export interface Conflict extends Snapshot {
  displacedAnswer: Answer;
}

export function parseConflict(snapshot: Snapshot): Conflict {
  const [displacedAnswer] = JSON.parse(snapshot.answersJson) as [Answer];
  return { ...snapshot, displacedAnswer };
}

/**
 * True when a negative result lost an unreviewed conflict on the question of
 * `answer`. That question's findings are then marked for review.
 */
export function hasDisplacedNegative(
  answer: Pick<Answer, "questionId" | "result">,
  conflicts: readonly Conflict[],
): boolean {
  return (
    answer.result !== "negative" &&
    conflicts.some(
      (conflict) =>
        conflict.questionId === answer.questionId &&
        conflict.reviewedAt === null &&
        conflict.displacedAnswer.result === "negative",
    )
  );
}
