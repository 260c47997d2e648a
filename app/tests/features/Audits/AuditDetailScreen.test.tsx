import { act, screen, userEvent } from "@testing-library/react-native";

import { getAudit } from "@/database/repositories/auditQueries";
import type { Role } from "@/domain/records";

import { buildQuestions } from "../../support/recordBuilders";
import { renderApp } from "../../support/renderApp";
import { createTestSession } from "../../support/testSession";
import { seedAudit, seedRecords } from "../../support/testStore";

async function renderPlannedAudit(role: Role = "planner") {
  const device = await createTestSession({ role });
  const { store } = device.workspace;
  const { audit, auditId } = await seedAudit(store, { isStarted: false });
  await renderApp(device, {
    route: { name: "AuditDetail", params: { auditId } },
  });
  await screen.findByRole("button", { name: "Start" });
  return { store, audit, auditId };
}

test("Start opens the first question of an audit in progress", async () => {
  const { store, auditId } = await renderPlannedAudit();

  await userEvent.press(screen.getByRole("button", { name: "Start" }));

  await screen.findByRole("radio", { name: "Positive" });
  expect(await getAudit(store, auditId)).toMatchObject({
    status: "in_progress",
  });
});

test("a planner cancels an audit after confirming", async () => {
  await renderPlannedAudit();

  await userEvent.press(screen.getByRole("button", { name: "More actions" }));
  await userEvent.press(
    await screen.findByRole("menuitem", { name: /Cancel audit/ }),
  );
  await userEvent.press(
    await screen.findByRole("button", { name: "Cancel audit" }),
  );

  expect(await screen.findByText("No audits scheduled")).toBeOnTheScreen();
});

test("an auditor has no planning actions", async () => {
  await renderPlannedAudit("auditor");

  expect(screen.queryByRole("button", { name: "More actions" })).toBeNull();
});

test("an audit that is cancelled while open says so", async () => {
  const { store, audit } = await renderPlannedAudit();

  await act(() =>
    seedRecords(store, { audits: [{ ...audit, deleted: true }] }),
  );

  expect(
    await screen.findByText("This audit is not available"),
  ).toBeOnTheScreen();
});

test("a checklist without scores shows a dash as its score", async () => {
  const device = await createTestSession();
  const { auditId } = await seedAudit(device.workspace.store, {
    questions: buildQuestions(2, { scorable: false }),
  });

  await renderApp(device, {
    route: { name: "AuditDetail", params: { auditId } },
  });

  expect(await screen.findByLabelText(/^Score: /)).toHaveAccessibleName(
    "Score: –",
  );
});
