import { indexByQuestionId } from "./answers";
import type { Checklist, NumberedQuestion } from "./checklist";
import type {
  Answer,
  Finding,
  RejectionReason,
  Signature,
  Snapshot,
} from "./records";

/** Findings and signatures are the live ones. */
interface CloseCheckInput {
  checklist: Checklist;
  answers: readonly Answer[];
  findings: readonly Pick<Finding, "questionId">[];
  signatures: readonly Pick<Signature, "contentHash">[];
  unreviewedConflicts: readonly Pick<Snapshot, "questionId">[];
  contentHash: string;
  conclusion: string;
  unsentMediaCount: number;
}

export type CloseBlocker = Extract<
  RejectionReason,
  "questions_to_do" | "finding_missing" | "signature_missing"
>;

export interface CloseCheck {
  /** Close is allowed when this is empty. The other fields are advice. */
  blockers: CloseBlocker[];
  questionsToDo: NumberedQuestion[];
  negativesWithoutFinding: NumberedQuestion[];
  questionsInConflict: NumberedQuestion[];
  /** Positive or negative but not scored, which counts as 0 in the total. */
  questionsWithoutScore: NumberedQuestion[];
  outdatedSignatureCount: number;
  isConclusionMissing: boolean;
  unsentMediaCount: number;
}

export function isSignatureOutdated(
  signature: Pick<Signature, "contentHash">,
  contentHash: string,
): boolean {
  return signature.contentHash !== contentHash;
}

export function checkClose(input: CloseCheckInput): CloseCheck {
  const { questions } = input.checklist;
  const answers = indexByQuestionId(input.answers);
  const conflicts = indexByQuestionId(input.unreviewedConflicts);
  const idsWithFinding = new Set(input.findings.map((item) => item.questionId));

  const questionsToDo = questions.filter(
    ({ id }) => (answers.get(id)?.result ?? "none") === "none",
  );
  const negativesWithoutFinding = questions.filter(
    ({ id }) =>
      answers.get(id)?.result === "negative" && !idsWithFinding.has(id),
  );
  const questionsWithoutScore = questions.filter(({ id, scorable }) => {
    const { result, score } = answers.get(id) ?? {};
    return (
      scorable &&
      score === null &&
      (result === "positive" || result === "negative")
    );
  });

  const blockers: CloseBlocker[] = [];
  if (questionsToDo.length > 0) {
    blockers.push("questions_to_do");
  }
  if (negativesWithoutFinding.length > 0) {
    blockers.push("finding_missing");
  }
  if (input.signatures.length === 0) {
    blockers.push("signature_missing");
  }

  return {
    blockers,
    questionsToDo,
    negativesWithoutFinding,
    questionsWithoutScore,
    questionsInConflict: questions.filter(({ id }) => conflicts.has(id)),
    outdatedSignatureCount: input.signatures.filter((signature) =>
      isSignatureOutdated(signature, input.contentHash),
    ).length,
    isConclusionMissing: input.conclusion.trim() === "",
    unsentMediaCount: input.unsentMediaCount,
  };
}
