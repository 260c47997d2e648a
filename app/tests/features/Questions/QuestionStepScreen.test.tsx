import { act, screen, userEvent, waitFor } from "@testing-library/react-native";

import { getAnswer, saveAnswer } from "@/database/repositories/answers";
import { setLastQuestionId } from "@/database/repositories/auditQueries";
import { listFindings, saveFinding } from "@/database/repositories/findings";

import { fillField } from "../../support/interactions";
import {
  buildAnswer,
  buildQuestions,
  COLLEAGUE_ID,
  TIMESTAMP,
} from "../../support/recordBuilders";
import { renderApp, setWindowSize } from "../../support/renderApp";
import { createTestSession } from "../../support/testSession";
import { seedAudit, seedRecords } from "../../support/testStore";

const FINDING_REQUIRED = /A negative result needs a finding/;

async function prepareAudit(fields: Parameters<typeof seedAudit>[1] = {}) {
  const device = await createTestSession();
  const { store } = device.workspace;
  const questions = buildQuestions(3).map((question, index) => ({
    ...question,
    text: ["Gauges?", "Labels?", "Exits?"][index] ?? "",
    scorable: true,
    maxScore: 5,
    allowNA: index === 0,
  }));
  const { auditId, getQuestionId } = await seedAudit(store, {
    questions,
    ...fields,
  });
  const firstKey = { auditId, questionId: getQuestionId(0) };

  async function openStep(size?: "phone") {
    const rendered = await renderApp(device, {
      route: { name: "QuestionStep", params: firstKey },
      size,
    });
    await screen.findByRole("radio", { name: "Positive" });
    return rendered;
  }

  return {
    device,
    store,
    auditId,
    getQuestionId,
    firstKey,
    openStep,
    resumeStep: () =>
      renderApp(device, {
        route: { name: "QuestionStep", params: { auditId } },
      }),
    readAnswer: () => getAnswer(store, firstKey),
  };
}

async function prepareNegativeWithFinding() {
  const audit = await prepareAudit();
  await saveAnswer(audit.store, {
    ...audit.firstKey,
    patch: { result: "negative" },
  });
  await saveFinding(audit.store, {
    ...audit.firstKey,
    description: "Overdue gauge",
    severity: "minor",
  });
  await audit.openStep();
  return audit;
}

const press = async (role: "button" | "radio", name: string | RegExp) =>
  userEvent.press(await screen.findByRole(role, { name }));
const findQuestion = (name: string) => screen.findByRole("heading", { name });

test("a result is stored and announced as checked", async () => {
  const { openStep, readAnswer } = await prepareAudit();
  await openStep();

  await press("radio", "Positive");

  await screen.findByRole("radio", { name: "Positive", checked: true });
  expect(await readAnswer()).toMatchObject({ result: "positive" });
});

test("N/A is not offered on a question that does not allow it", async () => {
  const { openStep } = await prepareAudit();
  await openStep();

  await press("button", "Next");

  await findQuestion("Labels?");
  expect(screen.queryByRole("radio", { name: "N/A" })).toBeNull();
});

test("the step button raises the score", async () => {
  const { openStep, readAnswer } = await prepareAudit();
  await openStep();

  await press("button", "Increase score");

  await waitFor(async () =>
    expect(await readAnswer()).toMatchObject({ score: 1 }),
  );
});

test("Reset clears the result and the score and keeps the note", async () => {
  const { store, firstKey, openStep, readAnswer } = await prepareAudit();
  await saveAnswer(store, {
    ...firstKey,
    patch: { result: "positive", score: 4, note: "Seen" },
  });
  await openStep();

  await press("button", "Reset answer");

  await waitFor(async () =>
    expect(await readAnswer()).toMatchObject({
      result: "none",
      score: null,
      note: "Seen",
    }),
  );
});

test("Next is refused while a negative result has no finding", async () => {
  const { device, openStep } = await prepareAudit();
  await openStep();
  await press("radio", "Negative");

  await press("button", "Next");

  await screen.findByText(FINDING_REQUIRED);
  expect(await findQuestion("Gauges?")).toBeOnTheScreen();
  expect(device.core.playedHaptics).toContain("warning");
});

test("the system's Back is refused while a negative result has no finding", async () => {
  const { openStep } = await prepareAudit();
  const { navigation } = await openStep();
  await press("radio", "Negative");
  await screen.findByRole("radio", { name: "Negative", checked: true });

  await act(() => navigation.goBack());

  await screen.findByText(FINDING_REQUIRED);
  expect(navigation.getCurrentRoute()?.name).toBe("QuestionStep");
});

test("a finding typed just before Next is stored and lets the user leave", async () => {
  const { store, auditId, openStep } = await prepareAudit();
  await openStep();
  await press("radio", "Negative");

  await fillField("Finding description", "Overdue gauge");
  await press("button", "Next");

  await findQuestion("Labels?");
  expect(await listFindings(store, auditId)).toMatchObject([
    { description: "Overdue gauge", severity: "minor" },
  ]);
});

test("a colleague's negative result without a finding does not block Next", async () => {
  const { store, firstKey, openStep } = await prepareAudit();
  await seedRecords(store, {
    answers: [
      buildAnswer({ ...firstKey, result: "negative", updatedBy: COLLEAGUE_ID }),
    ],
  });
  await openStep();

  await press("button", "Next");

  expect(await findQuestion("Labels?")).toBeOnTheScreen();
});

test.each([
  ["Delete finding", 0],
  ["Keep finding", 1],
])(
  "replacing a negative result and choosing %s leaves %i findings",
  async (choice, expectedCount) => {
    const { store, auditId } = await prepareNegativeWithFinding();

    await press("radio", "Positive");
    await press("button", choice);

    await screen.findByRole("radio", { name: "Positive", checked: true });
    expect(await listFindings(store, auditId)).toHaveLength(expectedCount);
  },
);

test("regrading a finding appends a revision", async () => {
  const { store, auditId } = await prepareNegativeWithFinding();

  await press("radio", "Major");

  await waitFor(async () =>
    expect(await listFindings(store, auditId)).toMatchObject([
      { revisions: [{ severity: "minor" }, { severity: "major" }] },
    ]),
  );
});

test("a note typed just before a jump stays on its question", async () => {
  const { store, auditId, getQuestionId, openStep, readAnswer } =
    await prepareAudit();
  await openStep();

  await fillField("Note", "Three gauges seen");
  await press("button", /^3\. Exits/);

  await findQuestion("Exits?");
  expect(await readAnswer()).toMatchObject({ note: "Three gauges seen" });
  expect(
    await getAnswer(store, { auditId, questionId: getQuestionId(2) }),
  ).toMatchObject({ note: "" });
});

test("a note being typed is stored when the app goes to the background", async () => {
  const { device, openStep, readAnswer } = await prepareAudit();
  await openStep();

  await fillField("Note", "Half a sentence");
  await act(() => device.core.setForeground(false));

  await waitFor(async () =>
    expect(await readAnswer()).toMatchObject({ note: "Half a sentence" }),
  );
});

test("rotation to one column keeps the note being typed", async () => {
  const { openStep } = await prepareAudit();
  await openStep();
  await fillField("Note", "Half a sentence");

  await act(() => setWindowSize("phone"));

  await screen.findByRole("button", { name: "All questions" });
  expect(screen.getByLabelText("Note")).toHaveDisplayValue("Half a sentence");
});

test("the step resumes at the question that was last open", async () => {
  const { store, auditId, getQuestionId, resumeStep } = await prepareAudit();
  await setLastQuestionId(store, { auditId, questionId: getQuestionId(1) });

  await resumeStep();

  expect(await findQuestion("Labels?")).toBeOnTheScreen();
});

test("with no question last open, the step resumes at the first one to do", async () => {
  const { store, firstKey, resumeStep } = await prepareAudit();
  await saveAnswer(store, { ...firstKey, patch: { result: "positive" } });

  await resumeStep();

  expect(await findQuestion("Labels?")).toBeOnTheScreen();
});

test("Next to do skips answered questions", async () => {
  const { store, auditId, getQuestionId, openStep } = await prepareAudit();
  await saveAnswer(store, {
    auditId,
    questionId: getQuestionId(1),
    patch: { result: "positive" },
  });
  await openStep();

  await press("button", "Next to do");

  expect(await findQuestion("Exits?")).toBeOnTheScreen();
});

test("the Flagged filter lists only flagged questions", async () => {
  const { openStep } = await prepareAudit();
  await openStep();
  await press("button", "Flag this question");

  await press("radio", "Flagged 1");

  expect(screen.getAllByRole("button", { name: /^\d\. / })).toHaveLength(1);
});

test("on a phone the jump list opens in a sheet", async () => {
  const { openStep } = await prepareAudit();
  await openStep("phone");

  await press("button", "All questions");
  await press("button", /^2\. Labels/);

  expect(await findQuestion("Labels?")).toBeOnTheScreen();
});

test("a closed audit cannot be answered", async () => {
  const { openStep } = await prepareAudit({
    status: "closed",
    closedAt: TIMESTAMP,
  });

  await openStep();

  expect(screen.getByRole("radio", { name: "Positive" })).toBeDisabled();
});
