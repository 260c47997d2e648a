import { calculateProgress } from "@/domain/progress";
import type { Audit } from "@/domain/records";
import { buildPlanItems } from "@/features/Audits/services/planItems";

import { buildAudit, buildSystem } from "../../support/recordBuilders";

const quality = buildSystem({ name: "Quality" });
const safety = buildSystem({ name: "Safety" });

function buildSummary(title: string, fields: Partial<Audit> = {}) {
  return {
    ...buildAudit({
      title,
      systemId: quality.id,
      templateId: "template",
      ...fields,
    }),
    template: null,
    progress: calculateProgress(0, { positive: 0, negative: 0, na: 0 }),
    findingCount: 0,
    unreviewedConflictCount: 0,
    isEditable: true,
  };
}

function listNames(
  audits: ReturnType<typeof buildSummary>[],
  maxClosedCount = Infinity,
) {
  return buildPlanItems(audits, [quality, safety], maxClosedCount).map(
    (item) => (item.kind === "system" ? item.system?.name : item.audit.title),
  );
}

test("audits are grouped under their system", () => {
  const audits = [
    buildSummary("Ladders", { systemId: safety.id }),
    buildSummary("Gauges"),
  ];

  expect(listNames(audits)).toEqual(["Quality", "Gauges", "Safety", "Ladders"]);
});

test("an audit whose system is not on the device is still listed", () => {
  expect(listNames([buildSummary("Gauges", { systemId: "unknown" })])).toEqual([
    undefined,
    "Gauges",
  ]);
});

test("only the latest closed audits follow the open ones", () => {
  const audits = [
    buildSummary("2025", { status: "closed" }),
    buildSummary("2026", { status: "closed" }),
    buildSummary("2027"),
  ];

  expect(listNames(audits, 1)).toEqual(["Quality", "2027", "2026"]);
});
