import {
  screen,
  userEvent,
  waitFor,
  within,
} from "@testing-library/react-native";

import {
  getAnswer,
  listAnswers,
  saveAnswer,
} from "@/database/repositories/answers";

import { pressButton } from "../../support/interactions";
import {
  buildAnswer,
  buildSnapshot,
  COLLEAGUE_ID,
} from "../../support/recordBuilders";
import { renderApp } from "../../support/renderApp";
import { createTestSession } from "../../support/testSession";
import { seedAudit, seedRecords } from "../../support/testStore";

/** Two own saves, then a colleague's answer to the third question. */
async function previewFirstSnapshot() {
  const device = await createTestSession();
  const { store } = device.workspace;
  const { auditId, getQuestionId } = await seedAudit(store);
  for (const index of [0, 1]) {
    await saveAnswer(store, {
      auditId,
      questionId: getQuestionId(index),
      patch: { result: "positive" },
    });
  }
  await seedRecords(store, {
    answers: [
      buildAnswer({
        auditId,
        questionId: getQuestionId(2),
        result: "positive",
        updatedBy: COLLEAGUE_ID,
      }),
    ],
  });
  await renderApp(device, { route: { name: "History", params: { auditId } } });
  await pressButton(/Question 1 saved/);
  const checkbox = await screen.findByRole("checkbox", {
    name: "Replace the answer of Second Auditor",
  });
  const listResults = async () =>
    (await listAnswers(store, auditId)).map(({ result }) => result);
  return { checkbox, listResults };
}

test("Restore leaves a colleague's answer unless it is checked", async () => {
  const { listResults } = await previewFirstSnapshot();

  await pressButton("Restore");

  await screen.findByText("Snapshot restored");
  expect(await listResults()).toEqual(["positive", "none", "positive"]);
});

test("Restore replaces a colleague's answer that is checked", async () => {
  const { checkbox, listResults } = await previewFirstSnapshot();

  await userEvent.press(checkbox);
  await pressButton("Restore");

  await screen.findByText("Snapshot restored");
  expect(await listResults()).toEqual(["positive", "none", "none"]);
});

test("an audit without saves explains History", async () => {
  const device = await createTestSession();
  const { auditId } = await seedAudit(device.workspace.store);

  await renderApp(device, { route: { name: "History", params: { auditId } } });

  expect(await screen.findByText("No snapshots yet")).toBeOnTheScreen();
});

test("keeping the current answer of a conflict removes the banner only", async () => {
  const device = await createTestSession();
  const { store } = device.workspace;
  const { auditId, getQuestionId } = await seedAudit(store);
  const key = { auditId, questionId: getQuestionId(0) };
  await seedRecords(store, {
    answers: [
      buildAnswer({
        ...key,
        result: "positive",
        updatedBy: COLLEAGUE_ID,
        rev: 2,
      }),
    ],
    snapshots: [
      buildSnapshot(
        buildAnswer({ ...key, result: "negative", updatedBy: store.userId }),
      ),
    ],
  });
  await renderApp(device, { route: { name: "QuestionStep", params: key } });
  await pressButton("Compare");

  await userEvent.press(
    await within(await screen.findByLabelText("Current answer")).findByRole(
      "button",
    ),
  );

  await waitFor(() => expect(screen.queryByText(/also answered/)).toBeNull());
  expect(await getAnswer(store, key)).toMatchObject({ result: "positive" });
});
