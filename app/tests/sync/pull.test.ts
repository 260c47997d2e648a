import { ApiError } from "@/api/ApiError";
import { dropHiddenAudits } from "@/database/replica/reset";
import { getAudit, listAudits } from "@/database/repositories/auditQueries";
import { createAudit } from "@/database/repositories/audits";
import { listFindings } from "@/database/repositories/findings";
import { listHistory } from "@/database/repositories/history";
import { markMediaOnDevice } from "@/database/repositories/media";
import { listMembers } from "@/database/repositories/members";

import {
  buildEvidence,
  buildFinding,
  buildPhotoFile,
  TIMESTAMP,
} from "../support/recordBuilders";
import { buildPage, EPOCH } from "../support/syncResponses";
import { seedRecords } from "../support/testStore";
import { createPushHandler, openSyncFixture } from "./syncFixture";

describe("paging", () => {
  test("stores every page and passes each cursor on unparsed", async () => {
    const { store, auditId, engine, pull, buildColleagueAnswer } =
      await openSyncFixture();
    const cursor = "2027-01-04T09:00:00.123456Z";
    pull
      .mockResolvedValueOnce(
        buildPage({
          answers: [buildColleagueAnswer(0)],
          hasMore: true,
          cursor,
        }),
      )
      .mockResolvedValueOnce(buildPage({ answers: [buildColleagueAnswer(1)] }));

    await engine.sync();

    expect(pull).toHaveBeenLastCalledWith({ since: cursor }, EPOCH);
    expect((await getAudit(store, auditId))?.progress.positive).toBe(2);
  });

  test("resumes after the last stored page", async () => {
    const { engine, pull } = await openSyncFixture();
    pull
      .mockResolvedValueOnce(buildPage({ hasMore: true, cursor: "first" }))
      .mockRejectedValueOnce(new ApiError("network"));
    await engine.sync();

    await engine.sync();

    expect(pull.mock.calls[2]).toEqual([{ since: "first" }, EPOCH]);
  });

  test("sends the visibility hash of the last complete pull", async () => {
    const { engine, pull } = await openSyncFixture();
    pull.mockResolvedValue(buildPage({ cursor: "end", visibilityHash: "abc" }));
    await engine.sync();

    await engine.sync();

    expect(pull).toHaveBeenLastCalledWith(
      { since: "end", visibilityHash: "abc" },
      EPOCH,
    );
  });

  test("omits the visibility hash after a push for a hidden audit", async () => {
    const { engine, pull, store, saveAnswerAt } = await openSyncFixture();
    pull.mockResolvedValue(buildPage({ cursor: "end", visibilityHash: "abc" }));
    await engine.sync();
    await saveAnswerAt(0, { result: "positive" });
    await store.write((tx) => dropHiddenAudits(tx, []));

    await engine.sync();

    expect(pull).toHaveBeenLastCalledWith({ since: "end" }, EPOCH);
  });
});

describe("the clock offset", () => {
  async function saveAfterPull(roundTripMs: number) {
    let time = Date.parse("2027-01-04T08:50:00.000Z");
    const fixture = await openSyncFixture({}, { now: () => time });
    fixture.pull.mockImplementation(() => {
      time += roundTripMs;
      return Promise.resolve(buildPage({ serverTime: TIMESTAMP }));
    });
    await fixture.engine.sync();
    await fixture.saveAnswerAt(0, { result: "positive" });
    return (await fixture.getAnswerAt(0)).updatedAt;
  }

  test("puts a save on the server's clock", async () => {
    expect(await saveAfterPull(2000)).toBe("2027-01-04T09:00:01.000Z");
  });

  test("ignores a round trip of 5 s", async () => {
    expect(await saveAfterPull(5000)).toBe("2027-01-04T08:50:05.000Z");
  });
});

describe("an audit that is no longer visible", () => {
  test("loses its records and History", async () => {
    const fixture = await openSyncFixture();
    const { store, auditId, engine } = fixture;
    await seedRecords(store, { findings: [buildFinding({ auditId })] });
    await fixture.saveAnswerAt(0, { result: "positive" });
    const answers = [fixture.buildColleagueAnswer(0)];
    fixture.push.mockImplementation(createPushHandler({ answers }));
    fixture.pull.mockResolvedValue(buildPage({ visibleAuditIds: [] }));

    await engine.sync();

    expect(await listAudits(store)).toEqual([]);
    expect(await listFindings(store, auditId)).toEqual([]);
    expect(await listHistory(store, auditId)).toEqual([]);
    expect((await fixture.getAnswerAt(0)).result).toBe("none");
  });

  test("keeps its pending changes", async () => {
    const { engine, pull, saveAnswerAt, listChanges } = await openSyncFixture();
    pull.mockImplementation(async () => {
      await saveAnswerAt(0, { note: "Unsent" });
      return buildPage({ visibleAuditIds: [] });
    });

    await engine.sync();

    expect(await listChanges()).toMatchObject([
      { payload: { note: "Unsent" } },
    ]);
  });

  test("is not confused with one created during the pull", async () => {
    const { store, audit, engine, pull } = await openSyncFixture();
    pull.mockImplementation(async () => {
      await createAudit(store, { ...audit, title: "Unsent" });
      return buildPage({ visibleAuditIds: [] });
    });

    await engine.sync();

    expect(await listAudits(store)).toMatchObject([{ title: "Unsent" }]);
  });
});

test("a new role restarts the pull without a cursor", async () => {
  const { store, engine, pull } = await openSyncFixture(
    {},
    { role: "auditor" },
  );
  await engine.sync();
  pull.mockResolvedValue(buildPage({ role: "planner" }));

  await engine.sync();

  expect(pull).toHaveBeenLastCalledWith({}, EPOCH);
  expect(store.getRole()).toBe("planner");
});

test("a removed member keeps the queue and nothing else", async () => {
  const { store, engine, push, saveAnswerAt, listChanges } =
    await openSyncFixture();
  await saveAnswerAt(0, { result: "positive" });
  push.mockRejectedValue(new ApiError("not_a_member", 403));

  await engine.sync();

  expect(engine.getState().lastError).toBe("not_a_member");
  expect(await listChanges()).toHaveLength(1);
  expect(await listAudits(store)).toEqual([]);
  expect(await listMembers(store)).toEqual([]);
});

test("an audit is ready offline once its records and photos are here", async () => {
  const { store, auditId, engine, pull } = await openSyncFixture();
  const isReady = async () => (await getAudit(store, auditId))?.isReadyOffline;
  const file = buildPhotoFile();
  const photo = buildEvidence({ auditId, kind: "photo", file, remoteKey: "k" });
  pull.mockResolvedValue(buildPage({ evidence: [photo] }));
  expect(await isReady()).toBe(false);

  await engine.sync();
  expect(await isReady()).toBe(false);

  await markMediaOnDevice(store, { ...photo, evidenceId: photo.id, file });
  expect(await isReady()).toBe(true);
});

describe("after the server is restored from a backup", () => {
  async function syncThenRestore() {
    const fixture = await openSyncFixture();
    const { store, engine, push, pull, buildColleagueAnswer } = fixture;
    await seedRecords(store, {
      answers: [0, 1].map((index) => buildColleagueAnswer(index, { rev: 4 })),
    });
    await fixture.saveAnswerAt(0, { result: "negative" });
    const answers = [buildColleagueAnswer(0, { result: "negative", rev: 5 })];
    push.mockImplementation(createPushHandler({ answers }));
    await engine.sync();
    pull.mockRejectedValueOnce(new ApiError("epoch_changed", 409));
    return fixture;
  }

  test("acknowledged changes are sent again at baseRev 0", async () => {
    const { engine, push, listSentBatches } = await syncThenRestore();

    await engine.sync();

    const [[original] = [], resent] = listSentBatches();
    expect(resent).toEqual([
      { ...original, payload: { ...original?.payload, baseRev: 0 } },
    ]);
    expect(push.mock.lastCall?.[1]).toBeNull();
  });

  test("old records stay until the last page", async () => {
    const { engine, pull, getAnswerAt } = await syncThenRestore();
    pull
      .mockResolvedValueOnce(buildPage({ hasMore: true }))
      .mockRejectedValueOnce(new ApiError("network"));

    await engine.sync();

    expect(await getAnswerAt(1)).toMatchObject({ result: "positive", rev: 0 });
  });

  test("only the records that the server lacks are dropped", async () => {
    const { store, audit, template, engine, pull } = await syncThenRestore();
    pull.mockResolvedValue(
      buildPage({ audits: [audit], templates: [template] }),
    );

    await engine.sync();

    expect((await getAudit(store, audit.id))?.progress).toMatchObject({
      negative: 1,
      positive: 0,
    });
  });
});
