import { screen } from "@testing-library/react-native";
import { v7 as createId } from "uuid";

import { seedClosedAudit } from "../../support/closedAudit";
import { pressButton } from "../../support/interactions";
import {
  buildAction,
  buildAudit,
  buildQuestions,
  buildTemplate,
} from "../../support/recordBuilders";
import { renderApp } from "../../support/renderApp";
import { createTestSession } from "../../support/testSession";
import { seedRecords } from "../../support/testStore";

/** The next version rewords the failed question and puts a new one before it. */
async function renderNextAudit(questionIndex: number) {
  const device = await createTestSession();
  const { store } = device.workspace;
  const questions = buildQuestions(1);
  const previous = await seedClosedAudit(store, {
    questions,
    startDate: "2026-07-06",
    results: [{ result: "negative", severity: "major" }],
  });
  const nextQuestions = [
    ...buildQuestions(1, { text: "New question" }),
    ...questions.map((question) => ({
      ...question,
      id: createId(),
      text: "Reworded",
      order: 1,
    })),
  ];
  const templateId = previous.template.id;
  const audit = buildAudit({ systemId: previous.system.id, templateId });
  await seedRecords(store, {
    templates: [
      buildTemplate({ id: templateId, version: 2, questions: nextQuestions }),
    ],
    audits: [audit],
    actions: [
      buildAction({
        auditId: previous.auditId,
        findingId: previous.getFindingId(0),
      }),
    ],
  });
  const params = {
    auditId: audit.id,
    questionId: nextQuestions[questionIndex]?.id,
  };
  await renderApp(device, { route: { name: "QuestionStep", params } });
}

test("a reworded and moved question shows its earlier finding and open action", async () => {
  await renderNextAudit(1);

  await pressButton(/Negative last time · Jul 2026.*1 open action/);

  expect(await screen.findByText("Calibration is overdue")).toBeOnTheScreen();
  expect(
    screen.getByRole("button", { name: /Add the gauge.*Open/ }),
  ).toBeOnTheScreen();
});

test("a new question does not take the result of its position", async () => {
  await renderNextAudit(1);
  await screen.findByText(/last time/);

  await pressButton("Previous");

  await screen.findByRole("heading", { name: "New question" });
  expect(screen.queryByText(/last time/)).toBeNull();
});
