import { act, fireEvent, screen } from "@testing-library/react-native";
import { BackHandler } from "react-native";

import { getAnswer } from "@/database/repositories/answers";

import { fillField } from "../support/interactions";
import {
  openPrompt,
  openQuestionStep,
  queryViewsWithProp,
} from "./deviceScreens";

const backListeners = new Set<() => unknown>();

beforeEach(() => {
  jest
    .spyOn(BackHandler, "addEventListener")
    .mockImplementation((_name, listener) => {
      const callListener = listener as () => unknown;
      backListeners.add(callListener);
      return { remove: () => void backListeners.delete(callListener) };
    });
});

/** As on Android, the newest listener that returns true consumes the press. */
function pressSystemBack() {
  return act(() => {
    [...backListeners].reverse().some((listener) => listener());
  });
}

async function chooseNegative() {
  await fireEvent.press(screen.getByRole("radio", { name: "Negative" }));
  await screen.findByRole("radio", { name: "Negative", checked: true });
}

test("Back closes a dialog and leaves its screen open", async () => {
  await openQuestionStep();
  await openPrompt();

  await pressSystemBack();

  expect(screen.queryByText("Delete the record?")).toBeNull();
  expect(screen.getByRole("radio", { name: "Positive" })).toBeOnTheScreen();
});

test("Back saves a note that was just typed", async () => {
  const { workspace, auditId, questionId } = await openQuestionStep();
  await fillField("Note", "Seal is worn");

  await pressSystemBack();

  await screen.findByRole("heading", { name: "Audit Plan" });
  const answer = await act(() =>
    getAnswer(workspace.store, { auditId, questionId }),
  );
  expect(answer).toMatchObject({ note: "Seal is worn" });
});

test("Back does not leave a negative answer without a finding", async () => {
  await openQuestionStep();
  await chooseNegative();

  await pressSystemBack();

  expect(await screen.findByRole("alert")).toHaveTextContent(/finding/);
});

test("the iOS swipe is blocked for a negative answer without a finding", async () => {
  await openQuestionStep();

  await chooseNegative();

  expect(queryViewsWithProp("preventNativeDismiss").at(-1)).toHaveProp(
    "preventNativeDismiss",
    true,
  );
});

test("the iOS swipe starts only at the edge, so that strokes draw", async () => {
  await openQuestionStep();

  expect(queryViewsWithProp("fullScreenSwipeEnabled").at(-1)).toHaveProp(
    "fullScreenSwipeEnabled",
    "false",
  );
});
