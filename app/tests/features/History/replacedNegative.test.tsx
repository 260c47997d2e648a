import {
  screen,
  userEvent,
  waitFor,
  within,
} from "@testing-library/react-native";

import { listAnswers, saveAnswer } from "@/database/repositories/answers";
import { listFindings } from "@/database/repositories/findings";

import { pressButton } from "../../support/interactions";
import {
  buildAnswer,
  buildFinding,
  buildSnapshot,
  COLLEAGUE_ID,
} from "../../support/recordBuilders";
import { renderApp } from "../../support/renderApp";
import { createTestSession } from "../../support/testSession";
import { seedAudit, seedRecords } from "../../support/testStore";

async function prepareAudit() {
  const device = await createTestSession();
  const { store } = device.workspace;
  const { auditId, getQuestionId } = await seedAudit(store);
  const getKey = (index: number) => ({
    auditId,
    questionId: getQuestionId(index),
  });
  async function expectStored(results: string[], findingCount: number) {
    await waitFor(async () => {
      const answers = await listAnswers(store, auditId);
      expect(answers.map(({ result }) => result)).toEqual(results);
      expect(await listFindings(store, auditId)).toHaveLength(findingCount);
    });
  }
  return { device, store, auditId, getKey, expectStored };
}

describe("Compare, when the kept answer replaces a negative one", () => {
  async function keepDisplacedPositive() {
    const { device, store, getKey, expectStored } = await prepareAudit();
    const key = getKey(0);
    await seedRecords(store, {
      answers: [buildAnswer({ ...key, result: "negative", rev: 2 })],
      findings: [buildFinding(key)],
      snapshots: [
        buildSnapshot(
          buildAnswer({ ...key, result: "positive", updatedBy: COLLEAGUE_ID }),
        ),
      ],
    });
    await renderApp(device, { route: { name: "QuestionStep", params: key } });
    await pressButton("Compare");
    const version = await screen.findByLabelText("Replaced answer");
    await userEvent.press(within(version).getByRole("button"));
    return expectStored;
  }

  test("deletes the finding on request", async () => {
    const expectStored = await keepDisplacedPositive();

    await pressButton("Delete finding");

    await expectStored(["positive", "none", "none"], 0);
  });

  test("changes nothing after Cancel", async () => {
    const expectStored = await keepDisplacedPositive();

    await pressButton("Cancel");

    expect(await screen.findByLabelText("Replaced answer")).toBeOnTheScreen();
    await expectStored(["negative", "none", "none"], 1);
  });
});

describe("Restore, when it replaces negative answers", () => {
  /** The third question's negative answer is by `lastAuthor`. */
  async function restoreFirstSnapshot(lastAuthor: "user" | "colleague") {
    const { device, store, auditId, getKey, expectStored } =
      await prepareAudit();
    await saveAnswer(store, { ...getKey(0), patch: { result: "positive" } });
    await saveAnswer(store, { ...getKey(1), patch: { result: "negative" } });
    const updatedBy = lastAuthor === "user" ? store.userId : COLLEAGUE_ID;
    await seedRecords(store, {
      answers: [buildAnswer({ ...getKey(2), result: "negative", updatedBy })],
      findings: [buildFinding(getKey(1)), buildFinding(getKey(2))],
    });
    await renderApp(device, {
      route: { name: "History", params: { auditId } },
    });
    await pressButton(/Question 1 saved/);
    await screen.findAllByLabelText("Now");
    await pressButton("Restore");
    return expectStored;
  }

  test("deletes their findings on request", async () => {
    const expectStored = await restoreFirstSnapshot("user");

    await pressButton("Delete findings");

    await expectStored(["positive", "none", "none"], 0);
  });

  test("keeps their findings on request", async () => {
    const expectStored = await restoreFirstSnapshot("user");

    await pressButton("Keep findings");

    await expectStored(["positive", "none", "none"], 2);
  });

  test("leaves the finding of a colleague's answer that is not checked", async () => {
    const expectStored = await restoreFirstSnapshot("colleague");

    await pressButton("Delete finding");

    await expectStored(["positive", "none", "negative"], 1);
  });
});
