import { saveAnswers, type SeededAudit } from "../../dev/seed/audits";
import { createFinding } from "../../dev/seed/findings";
import type { TestCompany } from "./testCompany";

/** Answers all three questions, the first one negatively with a finding. */
export async function completeAudit(
  { auditor }: TestCompany,
  audit: SeededAudit,
  {
    description = "Gauge PG-204 is past its due date.",
    note = "Seen twice",
  } = {},
): Promise<string> {
  await saveAnswers(auditor, audit, [
    { questionNumber: 1, result: "negative" },
    { questionNumber: 2, result: "positive", score: 4, note },
    { questionNumber: 3, result: "na" },
  ]);
  return createFinding(auditor, audit, {
    questionNumber: 1,
    severity: "major",
    description,
  });
}
