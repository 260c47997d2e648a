import { screen } from "@testing-library/react-native";

import { getAudit } from "@/database/repositories/auditQueries";
import type { Role } from "@/domain/records";

import { fillField, pressButton } from "../../support/interactions";
import { COLLEAGUE_ID, TIMESTAMP } from "../../support/recordBuilders";
import { renderApp } from "../../support/renderApp";
import { createTestSession } from "../../support/testSession";
import { seedAudit, seedRecords } from "../../support/testStore";

async function seedLateConclusion(role: Role) {
  const device = await createTestSession({ role });
  const { store } = device.workspace;
  const { auditId } = await seedAudit(store, {
    status: "closed",
    closedAt: TIMESTAMP,
  });
  const id = store.createId();
  const payload = {
    id: auditId,
    fields: { conclusion: "Effective" },
    base: { conclusion: "" },
  };
  const changeJson = JSON.stringify({
    id,
    entity: "audit",
    entityId: auditId,
    op: "upsert",
    payload,
  });
  await seedRecords(store, {
    lateChanges: [
      {
        id,
        auditId,
        changeJson,
        createdBy: COLLEAGUE_ID,
        receivedAt: TIMESTAMP,
        appliedAt: null,
      },
    ],
  });
  return { device, store, auditId };
}

async function renderLateConclusion(role: Role) {
  const { device, store, auditId } = await seedLateConclusion(role);
  await renderApp(device, {
    route: { name: "LateChanges", params: { auditId } },
  });
  await screen.findByText("Conclusion: Effective");
  return { store, auditId };
}

test("an auditor reads a late change and cannot reopen", async () => {
  await renderLateConclusion("auditor");

  expect(screen.queryByRole("button", { name: "Reopen audit" })).toBeNull();
});

test("the step of a closed audit points to its late changes", async () => {
  const { device, auditId } = await seedLateConclusion("auditor");

  await renderApp(device, {
    route: { name: "QuestionStep", params: { auditId } },
  });

  expect(await screen.findByText(/1 change arrived after/)).toBeOnTheScreen();
});

test("reopening needs a reason", async () => {
  await renderLateConclusion("planner");

  await pressButton("Reopen audit");
  await pressButton("Reopen");

  expect(await screen.findByText("Fill in this field.")).toBeOnTheScreen();
});

test("reopening records the reason and offers Apply", async () => {
  const { store, auditId } = await renderLateConclusion("planner");

  await pressButton("Reopen audit");
  await fillField("Reason", "Late conclusion");
  await pressButton("Reopen");

  await screen.findByRole("button", { name: "Apply all" });
  expect(await getAudit(store, auditId)).toMatchObject({
    reopenings: [{ reason: "Late conclusion" }],
  });
});

test("a typed reason is still there after the dialog was closed", async () => {
  await renderLateConclusion("planner");
  await pressButton("Reopen audit");
  await fillField("Reason", "Late conclusion");

  await pressButton("Cancel");
  await pressButton("Reopen audit");

  expect(await screen.findByLabelText("Reason")).toHaveDisplayValue(
    "Late conclusion",
  );
});
