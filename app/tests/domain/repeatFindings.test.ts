import { buildChecklist } from "@/domain/checklist";
import type { Question } from "@/domain/records";
import { findRepeatFindingIds } from "@/domain/repeatFindings";

import { buildQuestions, buildTemplate } from "../support/recordBuilders";

/** Each finding's id is the id of its question, or "general". */
function buildAuditFindings(
  identities: Pick<Question, "id" | "key">[],
  questionIds: (string | null)[],
) {
  const questions = identities.flatMap((fields) => buildQuestions(1, fields));
  return {
    checklist: buildChecklist(buildTemplate({ questions }).sections),
    findings: questionIds.map((questionId) => ({
      id: questionId ?? "general",
      questionId,
    })),
  };
}

const gauges = { id: "gauges", key: "gauges-key" };
const labels = { id: "labels", key: "labels-key" };

test("only a finding on a question that had one before is a repeat", () => {
  const previous = buildAuditFindings([gauges, labels], ["gauges"]);
  const current = buildAuditFindings([gauges, labels], ["gauges", "labels"]);

  expect(findRepeatFindingIds(current, previous)).toEqual(["gauges"]);
});

test("a reworded question is matched by its key", () => {
  const previous = buildAuditFindings([gauges], ["gauges"]);
  const current = buildAuditFindings(
    [{ ...gauges, id: "reworded" }],
    ["reworded"],
  );

  expect(findRepeatFindingIds(current, previous)).toEqual(["reworded"]);
});

test("a general finding is never a repeat", () => {
  const audit = buildAuditFindings([gauges], [null]);

  expect(findRepeatFindingIds(audit, audit)).toEqual([]);
});
