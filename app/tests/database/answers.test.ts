import { getAudit } from "@/database/repositories/auditQueries";
import { listHistory } from "@/database/repositories/history";
import type { SqlValue } from "@/platform/core/SqlConnection";

import { openAuditFixture } from "../support/auditFixture";
import { openNodeSqlConnection } from "../support/nodeSqlConnection";
import {
  buildQuestions,
  COLLEAGUE_ID,
  TIMESTAMP,
} from "../support/recordBuilders";
import { seedRecords } from "../support/testStore";

test("a patch leaves the other fields as they are", async () => {
  const { saveAnswerAt, getAnswerAt } = await openAuditFixture();
  await saveAnswerAt(0, { result: "positive", score: 4 });

  await saveAnswerAt(0, { note: "Seen" });

  expect(await getAnswerAt(0)).toMatchObject({
    result: "positive",
    score: 4,
    note: "Seen",
  });
});

test("N/A clears the score and leaves the maximum", async () => {
  const { store, auditId, saveAnswerAt } = await openAuditFixture();
  await saveAnswerAt(0, { result: "positive", score: 4 });

  await saveAnswerAt(0, { result: "na" });

  expect(await getAudit(store, auditId)).toMatchObject({
    progress: { na: 1, positive: 0, toDo: 2 },
    score: { total: 0, max: 10 },
  });
});

test.each([
  [{ allowNA: false }, { result: "na" }, "na_not_allowed"],
  [{ scorable: false }, { score: 1 }, "score_not_allowed"],
  [{}, { score: 6 }, "score_out_of_range"],
  [{}, { score: 1.5 }, "score_out_of_range"],
] as const)("question %j refuses %j as %s", async (rules, patch, code) => {
  const { saveAnswerAt, listChanges } = await openAuditFixture({
    questions: buildQuestions(1, rules),
  });

  await expect(saveAnswerAt(0, patch)).rejects.toMatchObject({ code });
  expect(await listChanges()).toEqual([]);
});

test.each([
  [{ closedAt: TIMESTAMP }, "audit_closed"],
  [{ deleted: true }, "audit_cancelled"],
  [{ auditorIds: [COLLEAGUE_ID] }, "not_assigned"],
])("an auditor's save in audit %j fails as %s", async (fields, code) => {
  const { saveAnswerAt } = await openAuditFixture(fields, { role: "auditor" });

  await expect(saveAnswerAt(0, { flagged: true })).rejects.toMatchObject({
    code,
  });
});

test("a note is stored as typed, without U+0000", async () => {
  const { saveAnswerAt, getAnswerAt } = await openAuditFixture();

  await saveAnswerAt(0, { note: ' "한글"\0\n\\u0041 \'; 😀 ' });

  expect((await getAnswerAt(0)).note).toBe(' "한글"\n\\u0041 \'; 😀 ');
});

test("a save that changes nothing writes nothing", async () => {
  const { store, auditId, saveAnswerAt, listChanges } =
    await openAuditFixture();

  await saveAnswerAt(0, { result: "none" });

  expect(await listChanges()).toEqual([]);
  expect(await listHistory(store, auditId)).toEqual([]);
});

test("consecutive saves of one question are one change", async () => {
  const { saveAnswerAt, listChanges } = await openAuditFixture();

  await saveAnswerAt(0, { result: "positive" });
  await saveAnswerAt(0, { note: "Seen" });

  expect(await listChanges()).toMatchObject([
    { payload: { result: "positive", note: "Seen", baseRev: 0 } },
  ]);
});

test("a save does not move ahead of a later change", async () => {
  const { saveAnswerAt, listChanges } = await openAuditFixture();

  await saveAnswerAt(0, { note: "First" });
  await saveAnswerAt(1, { note: "Second" });
  await saveAnswerAt(0, { note: "Third" });

  expect(await listChanges()).toMatchObject(
    ["First", "Second", "Third"].map((note) => ({ payload: { note } })),
  );
});

test("a save follows the displayed answer on a slow clock", async () => {
  const fixture = await openAuditFixture({}, { now: () => 0 });
  const answers = [fixture.buildColleagueAnswer(0, { rev: 3 })];
  await seedRecords(fixture.store, { answers });

  await fixture.saveAnswerAt(0, { result: "negative" });

  expect(await fixture.listChanges()).toMatchObject([
    { payload: { baseRev: 3, updatedAt: "2027-01-04T09:00:00.001Z" } },
  ]);
});

test("a pulled answer does not hide a pending one", async () => {
  const fixture = await openAuditFixture();
  await fixture.saveAnswerAt(0, { result: "negative" });

  const answers = [fixture.buildColleagueAnswer(0)];
  await seedRecords(fixture.store, { answers });

  expect(await fixture.getAnswerAt(0)).toMatchObject({
    result: "negative",
    rev: 0,
  });
});

async function measureLastSave(questionCount: number) {
  const connection = openNodeSqlConnection();
  const cost = { statementCount: 0, rowCount: 0 };
  async function query(sql: string, parameters: SqlValue[]) {
    const rows = await connection.query(sql, parameters);
    cost.statementCount += 1;
    cost.rowCount += rows.length;
    return rows;
  }
  const { saveAnswerAt } = await openAuditFixture(
    { questions: buildQuestions(questionCount), isStarted: false },
    { connection: { ...connection, query } },
  );
  for (let index = 0; index < questionCount; index++) {
    Object.assign(cost, { statementCount: 0, rowCount: 0 });
    await saveAnswerAt(index, { result: "positive" });
  }
  return cost;
}

test("a save costs the same at 100 and at 1,000 questions", async () => {
  const expected = { statementCount: 8, rowCount: 3 };

  expect(await measureLastSave(100)).toEqual(expected);
  expect(await measureLastSave(1000)).toEqual(expected);
});
