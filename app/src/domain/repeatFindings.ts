import type { Checklist } from "./checklist";
import type { Finding } from "./records";

/** The live findings of one audit, with the checklist that they refer to. */
interface AuditFindings {
  checklist: Checklist;
  findings: readonly Pick<Finding, "id" | "questionId">[];
}

/**
 * Returns the ids of the findings in `current` whose question also had a
 * finding in `previous`. Questions are matched by `key`, which survives
 * rewording and reordering. A general finding is never a repeat.
 */
export function findRepeatFindingIds(
  current: AuditFindings,
  previous: AuditFindings,
): string[] {
  const previousKeys = new Set(
    previous.findings.map(
      ({ questionId }) =>
        previous.checklist.questionsById.get(questionId ?? "")?.key,
    ),
  );
  return current.findings
    .filter(({ questionId }) => {
      const question = current.checklist.questionsById.get(questionId ?? "");
      return question !== undefined && previousKeys.has(question.key);
    })
    .map(({ id }) => id);
}
