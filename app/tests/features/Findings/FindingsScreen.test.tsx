import { fireEvent, screen, userEvent } from "@testing-library/react-native";

import { saveFinding } from "@/database/repositories/findings";

import { renderApp } from "../../support/renderApp";
import { createTestSession } from "../../support/testSession";
import { seedAudit } from "../../support/testStore";

async function renderFindings() {
  const device = await createTestSession();
  const { store } = device.workspace;
  const { auditId, getQuestionId } = await seedAudit(store);
  await saveFinding(store, {
    auditId,
    questionId: getQuestionId(2),
    description: "Blocked exit",
    severity: "major",
  });
  await saveFinding(store, {
    auditId,
    questionId: getQuestionId(0),
    description: "Faded label",
    severity: "minor",
  });
  await renderApp(device, { route: { name: "Findings", params: { auditId } } });
  await screen.findByText("Blocked exit");
}

test("findings are listed in checklist order", async () => {
  await renderFindings();

  const references = screen.getAllByText(/^F-/).map(({ children }) => children);

  expect(references).toEqual([["F-1.1"], ["F-3.1"]]);
});

test("a finding opens its question", async () => {
  await renderFindings();

  await userEvent.press(screen.getByRole("button", { name: /Blocked exit/ }));

  expect(
    await screen.findByLabelText("Finding description"),
  ).toHaveDisplayValue("Blocked exit");
});

test("a general finding belongs to no question", async () => {
  await renderFindings();

  await userEvent.press(
    screen.getByRole("button", { name: "Add general finding" }),
  );
  await fireEvent.changeText(
    await screen.findByLabelText("Finding description"),
    "No management review",
  );
  await userEvent.press(screen.getByRole("button", { name: "Done" }));

  expect(
    await screen.findByRole("button", { name: /F-G\.1.*No management review/ }),
  ).toBeOnTheScreen();
});
