import { deleteRecords } from "@/database/replica/recordTables";
import {
  getAnswerMarks,
  selectAnswerMarks,
} from "@/database/repositories/answerMarks";
import { writeAnswers } from "@/database/repositories/answers";

import { openAuditFixture } from "../support/auditFixture";
import { seedRecords } from "../support/testStore";

/** The first question is positive, and the marks have been read once. */
async function openCachedAudit() {
  const fixture = await openAuditFixture();
  const { store, auditId, getQuestionId, saveAnswerAt } = fixture;
  await saveAnswerAt(0, { result: "positive" });
  const readMarks = () => getAnswerMarks(store, auditId);
  return {
    ...fixture,
    firstMarks: await readMarks(),
    readMarks,
    readMarkAt: async (index: number) =>
      (await readMarks()).get(getQuestionId(index)),
  };
}

test.each([{ result: "na" }, { score: 3 }, { flagged: true }] as const)(
  "the marks show a save of %j",
  async (patch) => {
    const { saveAnswerAt, readMarkAt } = await openCachedAudit();
    await saveAnswerAt(0, patch);
    expect(await readMarkAt(0)).toMatchObject(patch);
  },
);

test("the marks show a pulled answer", async () => {
  const { store, buildColleagueAnswer, readMarkAt } = await openCachedAudit();
  await seedRecords(store, {
    answers: [buildColleagueAnswer(1, { result: "negative" })],
  });
  expect(await readMarkAt(1)).toMatchObject({ result: "negative" });
});

test("the marks drop a deleted answer", async () => {
  const { store, getAnswerAt, readMarkAt } = await openCachedAudit();
  const { id } = await getAnswerAt(0);
  await store.write((tx) => deleteRecords(tx, "answers", [id]));
  expect(await readMarkAt(0)).toBeUndefined();
});

test("the marks forget an answer that was rolled back", async () => {
  const { store, auditId, getQuestionId, readMarkAt } = await openCachedAudit();
  const failedWrite = store.write(async (tx) => {
    await writeAnswers(tx, auditId, "save", [
      { questionId: getQuestionId(0), patch: { result: "na" } },
    ]);
    await selectAnswerMarks(tx, auditId);
    throw new Error("The disk is full.");
  });
  await expect(failedWrite).rejects.toThrow("The disk is full.");
  expect(await readMarkAt(0)).toMatchObject({ result: "positive" });
});

test("saving a note keeps the same map", async () => {
  const { firstMarks, saveAnswerAt, readMarks } = await openCachedAudit();
  await saveAnswerAt(0, { note: "Checked three gauges" });
  expect(await readMarks()).toBe(firstMarks);
});
