import type { Checklist } from "./checklist";
import type { Finding, Severity } from "./records";
import { compareStrings } from "./text";

/** From the most to the least severe. */
export const SEVERITIES: readonly Severity[] = [
  "major",
  "minor",
  "observation",
];

export interface ReferencedFinding extends Finding {
  ordinal: number;
  /** Null for a finding that belongs to no question. */
  questionNumber: number | null;
  /** For example `F-7.1`, or `F-G.1` without a question. */
  reference: string;
}

type OrdinalSource = Pick<Finding, "id" | "questionId" | "ordinal" | "deleted">;

/**
 * Returns the live findings, each with its ordinal. One without a stored
 * ordinal takes the next of its question, in id order. `findings` must include
 * the deleted ones, whose ordinals are never reused.
 */
export function assignOrdinals<Item extends OrdinalSource>(
  findings: readonly Item[],
): (Item & { ordinal: number })[] {
  const highestOrdinals = new Map<string | null, number>();
  for (const { questionId, ordinal } of findings) {
    const highest = highestOrdinals.get(questionId) ?? 0;
    highestOrdinals.set(questionId, Math.max(highest, ordinal ?? 0));
  }

  function takeNextOrdinal(questionId: string | null): number {
    const ordinal = (highestOrdinals.get(questionId) ?? 0) + 1;
    highestOrdinals.set(questionId, ordinal);
    return ordinal;
  }

  return findings
    .filter((finding) => !finding.deleted)
    .sort((left, right) => compareStrings(left.id, right.id))
    .map((finding) => ({
      ...finding,
      ordinal: finding.ordinal ?? takeNextOrdinal(finding.questionId),
    }));
}

/** Returns the live findings in checklist order, general findings last. */
export function assignReferences(
  checklist: Checklist,
  findings: readonly Finding[],
): ReferencedFinding[] {
  const generalPosition = checklist.questions.length + 1;
  return assignOrdinals(findings)
    .map((finding) => {
      const question = checklist.questionsById.get(finding.questionId ?? "");
      return {
        ...finding,
        questionNumber: question?.number ?? null,
        reference: `F-${question?.number ?? "G"}.${finding.ordinal}`,
      };
    })
    .sort(
      (left, right) =>
        (left.questionNumber ?? generalPosition) -
          (right.questionNumber ?? generalPosition) ||
        left.ordinal - right.ordinal,
    );
}
