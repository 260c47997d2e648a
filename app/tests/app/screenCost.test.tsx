import { act, fireEvent, screen } from "@testing-library/react-native";

import * as touchableModule from "@/common/components/Touchable";
import { flushAutosaves } from "@/common/feedback/autosave";
import { getAnswer } from "@/database/repositories/answers";

import { fillField, pressButton } from "../support/interactions";
import { buildAnswer, buildQuestions } from "../support/recordBuilders";
import { renderApp } from "../support/renderApp";
import { createTestSession } from "../support/testSession";
import { seedAudit, seedRecords } from "../support/testStore";

const IDLE_TURN_COUNT = 5;

// Every control renders a Touchable.
const renderControl = jest.spyOn(touchableModule, "Touchable");

async function prepareAnsweredAudit(questionCount: number) {
  const device = await createTestSession();
  const { store } = device.workspace;
  const { returnedRowCounts } = device.core;
  const questions = buildQuestions(questionCount);
  const { auditId, getQuestionId } = await seedAudit(store, {
    questions,
    title: "Workshop audit",
  });
  await seedRecords(store, {
    answers: questions.map(({ id }) =>
      buildAnswer({ auditId, questionId: id, result: "positive" }),
    ),
  });

  /** TanStack Query reports each result in a timer, which may start a read. */
  async function waitForQueries() {
    for (let idleTurnCount = 0; idleTurnCount < IDLE_TURN_COUNT;) {
      const statementCount = returnedRowCounts.length;
      await act(() => new Promise((resolve) => setTimeout(resolve)));
      const isIdle = returnedRowCounts.length === statementCount;
      idleTurnCount = isIdle ? idleTurnCount + 1 : 0;
    }
  }

  /** The SQL of `action` and of the reads that it triggers. */
  async function countQueries(action: () => Promise<unknown>) {
    await waitForQueries();
    returnedRowCounts.length = 0;
    await action();
    await waitForQueries();
    return {
      statementCount: returnedRowCounts.length,
      rowCount: returnedRowCounts.reduce((sum, count) => sum + count, 0),
    };
  }

  /** Opens it over the plan and the audit's detail, as a user does. */
  async function openQuestion() {
    await renderApp(device);
    await pressButton(/Workshop audit/);
    await pressButton("Continue");
    await screen.findByLabelText("Note");
    await waitForQueries();
  }

  const firstKey = { auditId, questionId: getQuestionId(0) };
  const readNote = async () => (await getAnswer(store, firstKey)).note;
  return { device, countQueries, waitForQueries, openQuestion, readNote };
}

async function saveNote() {
  await fillField("Note", "Checked three gauges");
  await act(flushAutosaves);
}

describe.each([10, 1000])("with %i answered questions", (questionCount) => {
  test("opening the plan has a fixed SQL cost", async () => {
    const { device, countQueries } = await prepareAnsweredAudit(questionCount);
    const cost = await countQueries(async () => {
      await renderApp(device);
      await screen.findByText("Workshop audit");
    });
    expect(cost).toEqual({ statementCount: 9, rowCount: 8 });
  });

  test.each([
    {
      name: "saving a result",
      action: () => fireEvent.press(screen.getByLabelText("N/A")),
      expected: { statementCount: 10, rowCount: 4 },
    },
    {
      name: "saving a note",
      action: saveNote,
      expected: { statementCount: 11, rowCount: 4 },
    },
    {
      name: "opening the next question",
      action: () => fireEvent.press(screen.getByLabelText("Next")),
      expected: { statementCount: 4, rowCount: 2 },
    },
  ])("$name has a fixed SQL cost", async ({ action, expected }) => {
    const audit = await prepareAnsweredAudit(questionCount);
    await audit.openQuestion();
    expect(await audit.countQueries(action)).toEqual(expected);
  });
});

test("typing and saving a note re-renders no other control", async () => {
  const audit = await prepareAnsweredAudit(10);
  await audit.openQuestion();
  expect(renderControl).toHaveBeenCalled();
  renderControl.mockClear();

  await saveNote();
  await audit.waitForQueries();

  expect(await audit.readNote()).toBe("Checked three gauges");
  expect(renderControl).toHaveBeenCalledTimes(0);
});
