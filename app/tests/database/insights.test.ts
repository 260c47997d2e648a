import { getAudit } from "@/database/repositories/auditQueries";
import {
  countFindingsByClause,
  listInsightFindings,
  listRepeatedFailures,
  listScoredAudits,
} from "@/database/repositories/insights";

import { seedClosedAudit } from "../support/closedAudit";
import { buildFinding, buildQuestions } from "../support/recordBuilders";
import { openTestStore, seedRecords } from "../support/testStore";

const questions = buildQuestions(3).map((question, index) => ({
  ...question,
  clause: `7.${index + 1}`,
}));
const rewordedQuestions = buildQuestions(3, { text: "Reworded" }).map(
  (question, index) => ({ ...question, key: questions[index]?.key ?? "" }),
);

describe("listScoredAudits", () => {
  test("gives the score of Audit Detail, without N/A and unscored questions", async () => {
    const store = await openTestStore();
    const { auditId } = await seedClosedAudit(store, {
      questions: [
        ...buildQuestions(3),
        ...buildQuestions(1, { scorable: false, order: 3 }),
      ],
      results: [{ score: 4 }, { result: "na" }, { score: null }, {}],
    });

    const [scored] = await listScoredAudits(store, [auditId]);

    expect(scored?.score).toEqual({ total: 4, max: 10 });
    expect(scored?.score).toEqual((await getAudit(store, auditId))?.score);
  });

  test("leaves out an audit without an applicable scorable question", async () => {
    const store = await openTestStore();
    const { auditId } = await seedClosedAudit(store, {
      questions: buildQuestions(1),
      results: [{ result: "na" }],
    });

    expect(await listScoredAudits(store, [auditId])).toEqual([]);
  });
});

describe("countFindingsByClause", () => {
  test("counts each severity, the clause with the most findings first", async () => {
    const store = await openTestStore();
    const first = await seedClosedAudit(store, {
      questions,
      results: [{ severity: "major" }, { severity: "minor" }],
    });
    const second = await seedClosedAudit(store, {
      questions,
      systemId: first.system.id,
      results: [{}, { severity: "observation" }],
    });

    expect(
      await countFindingsByClause(store, [first.auditId, second.auditId]),
    ).toMatchObject([
      { clause: "7.2", total: 2, major: 0, minor: 1, observation: 1 },
      { clause: "7.1", total: 1, major: 1, minor: 0, observation: 0 },
    ]);
  });

  test("keeps one clause number of two systems apart", async () => {
    const store = await openTestStore();
    const options = { questions, results: [{ severity: "minor" as const }] };
    const first = await seedClosedAudit(store, options);
    const second = await seedClosedAudit(store, options);

    const counts = await countFindingsByClause(store, [
      first.auditId,
      second.auditId,
    ]);

    expect(counts.map(({ total }) => total)).toEqual([1, 1]);
  });

  test("counts a general finding under no clause, and no deleted finding", async () => {
    const store = await openTestStore();
    const { auditId } = await seedClosedAudit(store, { results: [] });
    await seedRecords(store, {
      findings: [
        buildFinding({ auditId }),
        buildFinding({ auditId, deleted: true }),
      ],
    });

    expect(await countFindingsByClause(store, [auditId])).toMatchObject([
      { clause: "", total: 1 },
    ]);
  });

  test("ignores the audits that are not named", async () => {
    const store = await openTestStore();
    await seedClosedAudit(store, { results: [{ severity: "major" }] });

    expect(await countFindingsByClause(store, [])).toEqual([]);
  });
});

describe("repeated failures", () => {
  async function seedTwoVersions() {
    const store = await openTestStore();
    const negative = { result: "negative", severity: "minor" } as const;
    const later = await seedClosedAudit(store, {
      questions: rewordedQuestions,
      startDate: "2026-07-01",
      results: [negative, negative, { severity: "observation" }],
    });
    const earlier = await seedClosedAudit(store, {
      questions,
      startDate: "2026-01-01",
      results: [negative, {}, negative],
    });
    return { store, auditIds: [later.auditId, earlier.auditId] };
  }

  test("a question that was negative twice is listed in its latest wording", async () => {
    const { store, auditIds } = await seedTwoVersions();

    expect(await listRepeatedFailures(store, auditIds, 5)).toMatchObject([
      {
        questionKey: questions[0]?.key,
        questionText: "Reworded",
        auditCount: 2,
      },
    ]);
  });

  test("its list holds the finding of each audit, latest first", async () => {
    const { store, auditIds } = await seedTwoVersions();

    const findings = await listInsightFindings(store, auditIds, {
      failedQuestionKey: questions[0]?.key,
    });

    expect(findings.map(({ auditId }) => auditId)).toEqual(auditIds);
  });
});

test.each([
  [{ severity: "major" }, ["7.1"]],
  [{ clause: "7.2" }, ["7.2"]],
  [{}, ["7.1", "7.2"]],
] as const)("listInsightFindings selects by %j", async (criteria, expected) => {
  const store = await openTestStore();
  const { auditId } = await seedClosedAudit(store, {
    questions,
    results: [{ severity: "major" }, { severity: "minor" }],
  });

  const findings = await listInsightFindings(store, [auditId], criteria);

  expect(findings.map(({ clause }) => clause)).toEqual(expected);
});
