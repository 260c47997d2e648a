import type { Evidence, Finding } from "./records";

/**
 * Returns the evidence that illustrates `finding`: what is linked to it, and
 * the unlinked evidence of its question, which auditors often capture before
 * they write the finding. A general finding has no question, so it has only
 * linked evidence. An annotated copy stands in for its original.
 */
export function selectFindingEvidence<Item extends Evidence>(
  finding: Pick<Finding, "id" | "questionId">,
  evidence: readonly Item[],
): Item[] {
  const items = evidence.filter(({ findingId, questionId }) =>
    findingId === null
      ? questionId !== null && questionId === finding.questionId
      : findingId === finding.id,
  );
  const originalIds = new Set(items.map(({ annotatedOf }) => annotatedOf));
  return items.filter(({ id }) => !originalIds.has(id));
}
