import { ApiError } from "@/api/ApiError";
import { getAudit } from "@/database/repositories/auditQueries";
import { startAudit, updateAudit } from "@/database/repositories/audits";
import { saveFinding } from "@/database/repositories/findings";
import {
  countQueue,
  discardChanges,
  listQueue,
  retryChanges,
} from "@/database/repositories/queue";
import { addSignature } from "@/database/repositories/signatures";
import { answers } from "@/database/schema/records";

import {
  buildQuestions,
  buildSignature,
  buildTemplate,
  TIMESTAMP,
} from "../support/recordBuilders";
import { buildPage } from "../support/syncResponses";
import { seedRecords } from "../support/testStore";
import { createPushHandler, openSyncFixture } from "./syncFixture";

test("an acknowledged change gives way to the server's record", async () => {
  const fixture = await openSyncFixture();
  await fixture.saveAnswerAt(0, { result: "negative" });
  const winner = fixture.buildColleagueAnswer(0, { rev: 2 });
  fixture.push.mockImplementation(createPushHandler({ answers: [winner] }));

  await fixture.engine.sync();

  expect(await fixture.getAnswerAt(0)).toEqual(winner);
  expect(await fixture.listChanges()).toEqual([]);
});

test("an edit made during a push stays displayed and pending", async () => {
  const fixture = await openSyncFixture();
  await fixture.saveAnswerAt(0, { note: "Sent" });
  const stored = fixture.buildColleagueAnswer(0, { note: "Sent" });
  fixture.push.mockImplementation(async (request) => {
    await fixture.saveAnswerAt(0, { note: "Typed meanwhile" });
    return createPushHandler({ answers: [stored] })(request);
  });

  await fixture.engine.sync();

  expect((await fixture.getAnswerAt(0)).note).toBe("Typed meanwhile");
  expect(await fixture.listChanges()).toMatchObject([
    { payload: { note: "Typed meanwhile" } },
  ]);
});

test("after a lost response the change is sent again unaltered", async () => {
  const { store, engine, push, getKey, listSentBatches } =
    await openSyncFixture();
  const finding = {
    ...getKey(0),
    id: store.createId(),
    revisionId: store.createId(),
    severity: "minor",
  } as const;
  await saveFinding(store, { ...finding, description: "No" });
  push.mockRejectedValueOnce(new ApiError("network"));
  await engine.sync();

  await saveFinding(store, { ...finding, description: "No record" });
  await engine.sync();

  const [firstBatch = [], secondBatch = []] = listSentBatches();
  expect(secondBatch).toMatchObject([
    ...firstBatch,
    { payload: { description: "No record" } },
  ]);
});

describe("batches", () => {
  async function queueTwoBatches() {
    const fixture = await openSyncFixture();
    for (let index = 0; index <= 250; index++) {
      await fixture.saveAnswerAt(index % 2, { note: `Note ${index}` });
    }
    return fixture;
  }

  test("hold at most 250 changes", async () => {
    const { engine, listSentBatches } = await queueTwoBatches();

    await engine.sync();

    expect(listSentBatches().map((it) => it.length)).toEqual([250, 1]);
  });

  test("wait behind one that failed", async () => {
    const { engine, push, listSentBatches } = await queueTwoBatches();
    push.mockRejectedValueOnce(new ApiError("network"));

    await engine.sync();

    expect(listSentBatches()).toHaveLength(1);
  });

  test("stay settled when a later one fails", async () => {
    const { engine, push, listChanges } = await queueTwoBatches();
    push
      .mockImplementationOnce(createPushHandler())
      .mockRejectedValueOnce(new ApiError("network"));

    await engine.sync();

    expect(await listChanges()).toMatchObject([
      { payload: { note: "Note 250" } },
    ]);
  });

  test("stay queued behind one whose results could not be stored", async () => {
    const { store, engine, listChanges } = await queueTwoBatches();
    jest.spyOn(store, "write").mockRejectedValueOnce(new Error("SQLITE_FULL"));

    await engine.sync();

    expect(await listChanges()).toHaveLength(251);
  });

  test("carry the epoch of the response before them", async () => {
    const { engine, push } = await queueTwoBatches();
    push.mockImplementationOnce(async (request) => ({
      ...(await createPushHandler()(request)),
      epoch: "first",
    }));

    await engine.sync();

    expect(push).toHaveBeenLastCalledWith(expect.anything(), "first");
  });

  test("end once they exceed 1 MiB", async () => {
    const { store, auditId, engine, listSentBatches } = await openSyncFixture();
    const imagePngBase64 = "A".repeat(600_000);
    for (let index = 0; index < 3; index++) {
      await addSignature(store, buildSignature({ auditId, imagePngBase64 }));
    }

    await engine.sync();

    expect(listSentBatches().map((it) => it.length)).toEqual([2, 1]);
  });

  test("are split until only an oversized change is left out", async () => {
    const { store, engine, push, saveAnswerAt } = await openSyncFixture();
    await saveAnswerAt(0, { note: "Oversized" });
    await saveAnswerAt(1, { note: "Small" });
    push.mockImplementation((request) =>
      JSON.stringify(request).includes("Oversized")
        ? Promise.reject(new ApiError("body_too_large", 413))
        : createPushHandler()(request),
    );

    await engine.sync();

    expect(await listQueue(store)).toMatchObject([
      { state: "rejected", change: { payload: { note: "Oversized" } } },
    ]);
  });
});

describe("attempts", () => {
  async function failPushes(error: ApiError, count: number, isOnline = true) {
    const { store, engine, push, saveAnswerAt } = await openSyncFixture();
    await saveAnswerAt(0, { result: "positive" });
    engine.setOnline(isOnline);
    push.mockRejectedValue(error);
    for (let index = 0; index < count; index++) {
      await engine.sync();
    }
    return store;
  }

  test.each([
    [4, "pending"],
    [5, "failed"],
  ])("after %d failures a change is %s", async (attempts, state) => {
    const store = await failPushes(new ApiError("internal", 500), attempts);

    expect(await listQueue(store)).toMatchObject([{ attempts, state }]);
  });

  test("do not count while offline", async () => {
    const store = await failPushes(new ApiError("network"), 5, false);

    expect(await listQueue(store)).toMatchObject([{ attempts: 0 }]);
  });

  test("do not count an ended session", async () => {
    const store = await failPushes(new ApiError("unauthenticated", 401), 5);

    expect(await listQueue(store)).toMatchObject([{ attempts: 0 }]);
  });

  test("start again after Retry", async () => {
    const store = await failPushes(new ApiError("network"), 5);
    const ids = (await listQueue(store)).map((it) => it.id);

    await retryChanges(store, ids);

    expect(await countQueue(store)).toMatchObject({
      pendingCount: 1,
      failedCount: 0,
    });
  });
});

describe("a rejected change", () => {
  async function rejectScopeEdit() {
    const fixture = await openSyncFixture();
    const { store, audit } = fixture;
    await updateAudit(store, { id: audit.id, fields: { scope: "Mine" } });
    const audits = [{ ...audit, scope: "Theirs" }];
    fixture.push.mockImplementationOnce(
      createPushHandler({ audits }, "edited_elsewhere"),
    );
    await fixture.engine.sync();
    return { ...fixture, ids: (await listQueue(store)).map((it) => it.id) };
  }

  test("leaves the screen and stays readable with its reason", async () => {
    const { store, auditId } = await rejectScopeEdit();

    expect((await getAudit(store, auditId))?.scope).toBe("Theirs");
    expect(await listQueue(store)).toMatchObject([
      {
        reason: "edited_elsewhere",
        change: { payload: { fields: { scope: "Mine" } } },
      },
    ]);
  });

  test("is retried under a new id on top of the displayed record", async () => {
    const { store, ids, listChanges } = await rejectScopeEdit();

    await retryChanges(store, ids);

    const changes = await listChanges();
    expect(changes).toMatchObject([{ payload: { base: { scope: "Theirs" } } }]);
    expect(ids).not.toContain(changes[0]?.id);
  });

  test("of a question outside the checklist is kept but not retried", async () => {
    const { store, engine, push, saveAnswerAt } = await openSyncFixture();
    await saveAnswerAt(0, { result: "positive" });
    push.mockImplementation(createPushHandler({}, "question_changed"));
    await engine.sync();
    const ids = (await listQueue(store)).map((it) => it.id);

    await expect(retryChanges(store, ids)).rejects.toMatchObject({
      code: "question_changed",
    });
    expect(await listQueue(store)).toMatchObject([{ isRetryable: false }]);
  });

  test("can be discarded", async () => {
    const { store, ids } = await rejectScopeEdit();

    await discardChanges(store, ids);

    expect(await listQueue(store)).toEqual([]);
  });

  test("restores the last server record if none is returned", async () => {
    const fixture = await openSyncFixture();
    const original = fixture.buildColleagueAnswer(0);
    await seedRecords(fixture.store, { answers: [original] });
    await fixture.saveAnswerAt(0, { result: "negative" });
    fixture.push.mockImplementation(createPushHandler({}, "not_assigned"));

    await fixture.engine.sync();

    expect(await fixture.getAnswerAt(0)).toEqual(original);
  });

  test("leaves the list when a planner applies it as a late change", async () => {
    const { store, auditId, engine, push, pull, saveAnswerAt } =
      await openSyncFixture();
    await saveAnswerAt(0, { result: "positive" });
    push.mockImplementation(createPushHandler({}, "audit_closed"));
    await engine.sync();
    const lateChanges = (await listQueue(store)).map(({ id, change }) => ({
      id,
      auditId,
      changeJson: JSON.stringify(change),
      createdBy: store.userId,
      receivedAt: TIMESTAMP,
      appliedAt: TIMESTAMP,
    }));
    pull.mockResolvedValue(buildPage({ lateChanges }));

    await engine.sync();

    expect(lateChanges).toHaveLength(1);
    expect(await listQueue(store)).toEqual([]);
  });
});

test("a Start that lost to another version leaves none of its blanks", async () => {
  const { store, audit, template, engine, push, pull } = await openSyncFixture({
    isStarted: false,
  });
  await startAudit(store, audit.id);
  const questions = buildQuestions(2);
  const frozen = buildTemplate({ id: template.id, version: 2, questions });
  const templateVersionId = frozen.versionId;
  push.mockImplementation(
    createPushHandler({
      audits: [{ ...audit, startedAt: TIMESTAMP, templateVersionId }],
    }),
  );
  pull.mockResolvedValue(buildPage({ templates: [frozen] }));

  await engine.sync();

  expect(await store.read(({ db }) => db.$count(answers))).toBe(0);
  expect((await getAudit(store, audit.id))?.progress.total).toBe(2);
});
