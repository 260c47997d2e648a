import type { LocalStore } from "@/database/LocalStore";
import type { Answer, Severity } from "@/domain/records";

import { buildAnswer, buildFinding, TIMESTAMP } from "./recordBuilders";
import { seedAudit, seedRecords } from "./testStore";

/** A positive answer by default. With `severity`, it also has a finding. */
type Result = Partial<Answer> & { severity?: Severity };

/** Seeds a closed audit whose first questions have `results`. */
export async function seedClosedAudit(
  store: LocalStore,
  {
    results,
    ...options
  }: Parameters<typeof seedAudit>[1] & { results: Result[] },
) {
  const seeded = await seedAudit(store, {
    status: "closed",
    closedAt: TIMESTAMP,
    ...options,
  });
  const getKey = (index: number) => ({
    auditId: seeded.auditId,
    questionId: seeded.getQuestionId(index),
  });
  const findings = results.flatMap(({ severity }, index) =>
    severity ? [buildFinding({ ...getKey(index), severity })] : [],
  );
  await seedRecords(store, {
    findings,
    answers: results.map(({ severity, ...fields }, index) =>
      buildAnswer({ ...getKey(index), ...fields }),
    ),
  });

  function getFindingId(index: number): string {
    const finding = findings[index];
    if (!finding) throw new Error(`The audit has no finding at index ${index}`);
    return finding.id;
  }

  return { ...seeded, getFindingId };
}
