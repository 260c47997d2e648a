import * as fc from "fast-check";

import { listAnswers } from "@/database/repositories/answers";
import {
  listUnreviewedConflicts,
  resolveConflict,
} from "@/database/repositories/conflicts";
import {
  listHistory,
  previewSnapshot,
  restoreSnapshot,
} from "@/database/repositories/history";
import { getAnswerContent } from "@/domain/answers";

import { type AuditFixture, openAuditFixture } from "../support/auditFixture";
import { SEEDED } from "../support/property";
import { buildQuestions, buildSnapshot } from "../support/recordBuilders";
import { seedRecords } from "../support/testStore";

async function getNewestSnapshot({ store, auditId }: AuditFixture) {
  const [entry] = await listHistory(store, auditId);
  return { auditId, snapshotId: entry?.id ?? "" };
}

async function listContents({ store, auditId }: AuditFixture) {
  return (await listAnswers(store, auditId)).map(getAnswerContent);
}

async function toggleFlag(fixture: AuditFixture, saveCount: number) {
  for (let index = 0; index < saveCount; index++) {
    await fixture.saveAnswerAt(1, { flagged: index % 2 === 0 });
  }
}

async function openConflict() {
  const fixture = await openAuditFixture();
  const snapshot = buildSnapshot(
    fixture.buildColleagueAnswer(0, { result: "negative" }),
  );
  await seedRecords(fixture.store, {
    answers: [fixture.buildColleagueAnswer(0, { rev: 2 })],
    snapshots: [snapshot],
  });
  return { ...fixture, snapshotId: snapshot.id };
}

test("each snapshot holds the answers as they were after its save", async () => {
  const step = fc.record({
    source: fc.constantFrom("result", "note", "colleague"),
    index: fc.nat(2),
    result: fc.constantFrom("none", "positive", "negative", "na"),
    note: fc.constantFrom("", "a", "ab", "abc"),
  });

  await fc.assert(
    fc.property(
      fc.array(step, { minLength: 8, maxLength: 12 }),
      async (steps) => {
        const fixture = await openAuditFixture({}, { now: () => 0 });
        const { store, auditId } = fixture;
        const expected = new Map<string, unknown>();
        for (const { source, index, result, note } of steps) {
          if (source === "colleague") {
            const answer = fixture.buildColleagueAnswer(index, {
              result,
              note,
            });
            await seedRecords(store, { answers: [answer] });
            continue;
          }
          const before = JSON.stringify(await listContents(fixture));
          await fixture.saveAnswerAt(
            index,
            source === "note" ? { note } : { result },
          );
          const after = await listContents(fixture);
          if (JSON.stringify(after) !== before) {
            expected.set((await getNewestSnapshot(fixture)).snapshotId, after);
          }
        }

        for (const { id } of await listHistory(store, auditId)) {
          const items = await previewSnapshot(store, {
            auditId,
            snapshotId: id,
          });
          expect(items.map((it) => it.restored)).toEqual(expected.get(id));
        }
      },
    ),
    { ...SEEDED, numRuns: 25 },
  );
});

test("a conflict outlives 60 saves, of which 50 are kept", async () => {
  const fixture = await openConflict();

  await toggleFlag(fixture, 60);

  const entries = await listHistory(fixture.store, fixture.auditId);
  expect(entries.filter((it) => it.kind === "save")).toHaveLength(50);
  expect(entries.filter((it) => it.kind === "conflict")).toMatchObject([
    { changes: [{ before: { result: "negative" } }] },
  ]);
});

describe("autosaves of a note", () => {
  async function listSavedNotes(notes: string[], pauseMs: number) {
    let time = 0;
    const { store, auditId, saveAnswerAt } = await openAuditFixture(
      {},
      { now: () => time },
    );
    for (const note of notes) {
      time += pauseMs;
      await saveAnswerAt(0, { note });
    }
    const entries = await listHistory(store, auditId);
    return entries.map((it) => it.changes[0]?.after.note).reverse();
  }

  test("share one snapshot while typing goes on", async () => {
    expect(await listSavedNotes(["S", "Se", "Seen"], 400)).toEqual(["Seen"]);
  });

  test("get a new snapshot after a pause", async () => {
    expect(await listSavedNotes(["S", "Se"], 60_000)).toEqual(["S", "Se"]);
  });

  test("get a new snapshot after a colleague's answer arrives", async () => {
    const { store, auditId, saveAnswerAt, buildColleagueAnswer } =
      await openAuditFixture({}, { now: () => 0 });
    await saveAnswerAt(0, { note: "S" });
    await seedRecords(store, { answers: [buildColleagueAnswer(1)] });

    await saveAnswerAt(0, { note: "Se" });

    expect(await listHistory(store, auditId)).toHaveLength(2);
  });

  test("keep the text that was deleted", async () => {
    expect(await listSavedNotes(["Seen", ""], 400)).toEqual(["Seen", ""]);
  });
});

describe("Restore", () => {
  test("brings back the answers of the oldest snapshot", async () => {
    const fixture = await openAuditFixture();
    await fixture.saveAnswerAt(0, { result: "positive", score: 3 });
    const snapshot = await getNewestSnapshot(fixture);
    const expected = await listContents(fixture);
    await fixture.saveAnswerAt(0, { result: "na" });
    await toggleFlag(fixture, 48);

    await restoreSnapshot(fixture.store, snapshot);

    expect(await listContents(fixture)).toEqual(expected);
  });

  test("can be undone after it changed over 50 answers", async () => {
    const fixture = await openAuditFixture({ questions: buildQuestions(60) });
    const { store, auditId } = fixture;
    await fixture.saveAnswerAt(0, { flagged: true });
    const snapshot = await getNewestSnapshot(fixture);
    const answers = Array.from({ length: 59 }, (_, index) =>
      fixture.buildColleagueAnswer(index + 1, { updatedBy: store.userId }),
    );
    await seedRecords(store, { answers });
    const expected = await listContents(fixture);
    await restoreSnapshot(store, snapshot);

    const [, beforeRestore] = await listHistory(store, auditId);
    await restoreSnapshot(store, {
      auditId,
      snapshotId: beforeRestore?.id ?? "",
    });

    expect(await listContents(fixture)).toEqual(expected);
  });

  test("replaces only the confirmed answers of a colleague", async () => {
    const fixture = await openAuditFixture();
    await fixture.saveAnswerAt(0, { result: "na" });
    const snapshot = await getNewestSnapshot(fixture);
    await seedRecords(fixture.store, {
      answers: [1, 2].map((index) => fixture.buildColleagueAnswer(index)),
    });

    await restoreSnapshot(fixture.store, {
      ...snapshot,
      colleagueQuestionIds: [fixture.getQuestionId(2)],
    });

    const contents = await listContents(fixture);
    expect(contents.map((it) => it.result)).toEqual(["na", "positive", "none"]);
  });
});

describe("Restore and conflict review", () => {
  test("a confirmed replacement of a colleague's answer is saved as reviewed", async () => {
    const fixture = await openAuditFixture();
    await fixture.saveAnswerAt(0, { result: "na" });
    const snapshot = await getNewestSnapshot(fixture);
    await seedRecords(fixture.store, {
      answers: [fixture.buildColleagueAnswer(1)],
    });

    await restoreSnapshot(fixture.store, {
      ...snapshot,
      colleagueQuestionIds: [fixture.getQuestionId(1)],
    });

    expect((await fixture.listChanges()).at(-1)).toMatchObject({
      payload: { questionId: fixture.getQuestionId(1), reviewed: true },
    });
  });

  test("undoing an own edit does not review the colleague's answer under it", async () => {
    const fixture = await openAuditFixture();
    await seedRecords(fixture.store, {
      answers: [fixture.buildColleagueAnswer(0)],
    });
    await fixture.saveAnswerAt(0, { result: "na" });
    const snapshot = await getNewestSnapshot(fixture);
    await fixture.saveAnswerAt(0, { result: "negative" });

    await restoreSnapshot(fixture.store, snapshot);

    const change = (await fixture.listChanges()).at(-1);
    expect(change).toMatchObject({ payload: { result: "na" } });
    expect(change).not.toHaveProperty("payload.reviewed");
  });

  test("restoring a conflict's answer clears the badge", async () => {
    const { store, auditId, snapshotId, getQuestionId } = await openConflict();

    await restoreSnapshot(store, {
      auditId,
      snapshotId,
      colleagueQuestionIds: [getQuestionId(0)],
    });

    expect(await listUnreviewedConflicts(store, auditId)).toEqual([]);
  });

  test("a conflict whose answer was not restored keeps the badge", async () => {
    const { store, auditId, snapshotId } = await openConflict();

    await restoreSnapshot(store, { auditId, snapshotId });

    expect(await listUnreviewedConflicts(store, auditId)).toHaveLength(1);
  });
});

describe("resolving a conflict", () => {
  test("for the current answer clears the badge", async () => {
    const { store, auditId, snapshotId, listChanges } = await openConflict();

    await resolveConflict(store, { snapshotId, keep: "current" });

    expect(await listUnreviewedConflicts(store, auditId)).toEqual([]);
    expect(await listChanges()).toMatchObject([{ entity: "snapshotReview" }]);
  });

  test("for the displaced answer saves it as reviewed", async () => {
    const { store, snapshotId, listChanges } = await openConflict();

    await resolveConflict(store, { snapshotId, keep: "displaced" });

    expect(await listChanges()).toMatchObject([
      { payload: { result: "negative", baseRev: 2, reviewed: true } },
      { entity: "snapshotReview" },
    ]);
  });
});
