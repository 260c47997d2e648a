import {
  getAudit,
  getLastQuestionId,
  listAudits,
  setLastQuestionId,
} from "@/database/repositories/auditQueries";
import {
  cancelAudit,
  createAudit,
  startAudit,
  updateAudit,
} from "@/database/repositories/audits";
import { answers } from "@/database/schema/records";

import { openAuditFixture } from "../support/auditFixture";
import {
  buildQuestions,
  buildTemplate,
  COLLEAGUE_ID,
  TIMESTAMP,
} from "../support/recordBuilders";
import { seedAudit, seedRecords } from "../support/testStore";

const planned = { isStarted: false };
const auditor = { role: "auditor" } as const;

describe("the plan", () => {
  test("shows a new audit as planned", async () => {
    const { store, audit } = await openAuditFixture();

    const id = await createAudit(store, { ...audit, title: " Stores " });

    expect((await listAudits(store)).find((it) => it.id === id)).toMatchObject({
      title: "Stores",
      status: "planned",
      progress: { total: 3, toDo: 3 },
    });
  });

  test("hides an audit that an auditor may only read", async () => {
    const { store, auditId } = await openAuditFixture({}, auditor);
    await seedAudit(store, { auditorIds: [COLLEAGUE_ID] });

    expect(await listAudits(store)).toMatchObject([{ id: auditId }]);
  });

  test("counts pulled and pending answers", async () => {
    const { store, saveAnswerAt, buildColleagueAnswer } =
      await openAuditFixture();
    await seedRecords(store, {
      answers: [buildColleagueAnswer(0), buildColleagueAnswer(1)],
    });

    await saveAnswerAt(1, { result: "negative" });

    expect((await listAudits(store))[0]?.progress).toEqual({
      total: 3,
      toDo: 1,
      positive: 1,
      negative: 1,
      na: 0,
      percent: 66,
    });
  });
});

describe("Start", () => {
  test("creates a blank answer for each question and one change", async () => {
    const { store, auditId, listChanges } = await openAuditFixture(planned);

    await startAudit(store, auditId);
    await startAudit(store, auditId);

    expect(await store.read(({ db }) => db.$count(answers))).toBe(3);
    expect(await listChanges()).toMatchObject([{ entity: "auditStart" }]);
  });

  test("keeps an answer that arrived before its audit's Start", async () => {
    const fixture = await openAuditFixture(planned);
    const { store, auditId } = fixture;
    await seedRecords(store, { answers: [fixture.buildColleagueAnswer(0)] });

    await startAudit(store, auditId);

    expect((await fixture.getAnswerAt(0)).result).toBe("positive");
  });

  test.each([
    { isStartedFirst: false, expectedTotal: 5 },
    { isStartedFirst: true, expectedTotal: 3 },
  ])("freezes the template version: %j", async (scenario) => {
    const { store, auditId, template } = await openAuditFixture(planned);
    if (scenario.isStartedFirst) await startAudit(store, auditId);

    const questions = buildQuestions(5);
    await seedRecords(store, {
      templates: [buildTemplate({ id: template.id, version: 2, questions })],
    });

    const audit = await getAudit(store, auditId);
    expect(audit?.checklist.questions).toHaveLength(scenario.expectedTotal);
  });
});

test("the status follows the questions to do", async () => {
  const { store, auditId, saveAnswerAt } = await openAuditFixture({
    questions: buildQuestions(1),
  });

  await saveAnswerAt(0, { result: "positive" });
  expect((await getAudit(store, auditId))?.status).toBe("completed");

  await saveAnswerAt(0, { result: "none" });
  expect((await getAudit(store, auditId))?.status).toBe("in_progress");
});

describe("editing", () => {
  test("queues only the changed fields, with the values seen", async () => {
    const { store, audit, listChanges } = await openAuditFixture();
    const { id, site } = audit;

    await updateAudit(store, { id, fields: { site, title: "First" } });
    await updateAudit(store, { id, fields: { title: "Second", scope: "All" } });

    expect((await listChanges()).map((it) => it.payload)).toEqual([
      {
        id,
        fields: { title: "Second", scope: "All" },
        base: { title: audit.title, scope: "" },
        baseAt: expect.any(String),
        updatedAt: expect.any(String),
      },
    ]);
  });

  test("shows a pending field beside a colleague's pulled field", async () => {
    const { store, audit } = await openAuditFixture();
    await updateAudit(store, { id: audit.id, fields: { scope: "Mine" } });

    await seedRecords(store, { audits: [{ ...audit, criteria: "Theirs" }] });

    expect(await getAudit(store, audit.id)).toMatchObject({
      scope: "Mine",
      criteria: "Theirs",
    });
  });

  test("lets an auditor write the conclusion", async () => {
    const { store, auditId: id } = await openAuditFixture({}, auditor);

    await updateAudit(store, { id, fields: { conclusion: "Conforms" } });

    expect((await getAudit(store, id))?.conclusion).toBe("Conforms");
  });

  test.each([
    ["auditor", { title: "Renamed" }, "forbidden"],
    ["planner", { templateId: COLLEAGUE_ID }, "audit_started"],
    ["planner", { endDate: "2020-01-01" }, "invalid_dates"],
    ["planner", { title: " " }, "text_required"],
    ["planner", { systemId: COLLEAGUE_ID }, "not_found"],
  ] as const)("refuses a %s's %j as %s", async (role, fields, code) => {
    const { store, auditId: id } = await openAuditFixture({}, { role });

    await expect(updateAudit(store, { id, fields })).rejects.toMatchObject({
      code,
    });
  });
});

describe("cancelling", () => {
  test("removes a started audit without work", async () => {
    const { store, auditId } = await openAuditFixture(planned);
    await startAudit(store, auditId);

    await cancelAudit(store, auditId);

    expect(await listAudits(store)).toEqual([]);
  });

  test("is refused once a question is answered", async () => {
    const { store, auditId, saveAnswerAt } = await openAuditFixture();
    await saveAnswerAt(0, { note: "Seen" });

    await expect(cancelAudit(store, auditId)).rejects.toMatchObject({
      code: "audit_has_work",
    });
  });
});

test("an unsynced audit links to the previous audit of its site", async () => {
  const { store, audit } = await openAuditFixture({ closedAt: TIMESTAMP });

  const id = await createAudit(store, { ...audit, site: "NORTH PLANT" });

  expect((await getAudit(store, id))?.previousAuditId).toBe(audit.id);
});

test("the last open question is remembered", async () => {
  const { store, auditId, getKey } = await openAuditFixture();

  await setLastQuestionId(store, getKey(0));
  await setLastQuestionId(store, getKey(2));

  expect(await getLastQuestionId(store, auditId)).toBe(getKey(2).questionId);
});
