import { fireEvent, screen, waitFor } from "@testing-library/react-native";

import { addDays, getToday } from "@/common/format/calendarDate";
import { listActions } from "@/database/repositories/actions";
import type { CorrectiveAction } from "@/domain/records";

import { seedClosedAudit } from "../../support/closedAudit";
import { fillField, pressButton } from "../../support/interactions";
import {
  buildAction,
  COLLEAGUE_ID,
  TIMESTAMP,
} from "../../support/recordBuilders";
import { renderApp } from "../../support/renderApp";
import { createTestSession } from "../../support/testSession";
import { seedRecords } from "../../support/testStore";

const DONE = {
  status: "done",
  doneBy: COLLEAGUE_ID,
  doneAt: TIMESTAMP,
} as const;

/** A closed audit of the colleague with one finding. The user owns `actions` by default. */
async function seedActions(
  actions: Partial<CorrectiveAction>[],
  role: "planner" | "auditor" = "planner",
) {
  const device = await createTestSession({ role });
  const { store } = device.workspace;
  const { auditId, getFindingId } = await seedClosedAudit(store, {
    auditorIds: [COLLEAGUE_ID],
    results: [{ result: "negative", severity: "major" }],
  });
  const records = actions.map((fields) =>
    buildAction({
      auditId,
      findingId: getFindingId(0),
      ownerId: store.userId,
      ...fields,
    }),
  );
  await seedRecords(store, { actions: records });
  const expectStored = (expected: Partial<CorrectiveAction>[]) =>
    waitFor(async () =>
      expect(await listActions(store)).toMatchObject(expected),
    );
  return { device, store, auditId, records, expectStored };
}

async function renderAction(
  fields: Partial<CorrectiveAction>,
  role?: "auditor",
) {
  const seeded = await seedActions([fields], role);
  const params = { actionId: seeded.records[0]?.id ?? "" };
  await renderApp(seeded.device, {
    route: { name: "CorrectiveAction", params },
  });
  await screen.findByText("Calibration is overdue");
  return seeded;
}

async function chooseOption(name: RegExp) {
  await fireEvent.press(await screen.findByRole("radio", { name }));
}

describe("adding an action to a finding of a closed audit", () => {
  async function openDialog() {
    const seeded = await seedActions([]);
    const params = { auditId: seeded.auditId };
    await renderApp(seeded.device, { route: { name: "Findings", params } });
    await pressButton("Add corrective action");
    return seeded;
  }

  test("assigns it to a member, due in 30 days", async () => {
    const { expectStored } = await openDialog();

    await pressButton(/^Owner/);
    await chooseOption(/Second Auditor/);
    await pressButton("Assign");

    await screen.findByRole("button", { name: "Mark as done" });
    await expectStored([
      { ownerId: COLLEAGUE_ID, dueDate: addDays(getToday(), 30) },
    ]);
  });

  test("needs an owner", async () => {
    await openDialog();

    await pressButton("Assign");

    expect(
      await screen.findByText("Choose who is responsible."),
    ).toBeOnTheScreen();
  });

  test("keeps typed text when the dialog is closed", async () => {
    await openDialog();
    await fillField("Action", "Label every gauge");

    await pressButton("Close");
    await pressButton("Add corrective action");

    expect(await screen.findByLabelText("Action")).toHaveDisplayValue(
      "Label every gauge",
    );
  });
});

describe("the action screen", () => {
  test("saves the root cause as it is typed", async () => {
    const { expectStored } = await renderAction({});

    await fillField("Root cause", "No reminder");

    await expectStored([{ rootCause: "No reminder" }]);
  });

  test("reassigns to a name and an e-mail address", async () => {
    const { expectStored } = await renderAction({});

    await pressButton("Change owner or due date");
    await pressButton(/^Owner/);
    await chooseOption(/Someone else/);
    await fillField("Owner's name", "Site Manager");
    await fillField("Owner's e-mail", "site@example.com");
    await pressButton("Save");

    await expectStored([
      {
        ownerId: "",
        ownerName: "Site Manager",
        ownerEmail: "site@example.com",
      },
    ]);
  });

  test("verifying records the user and locks the text", async () => {
    const { store, expectStored } = await renderAction(DONE);

    await pressButton("Verify effective");
    await pressButton("Verify");

    await screen.findByText(/text and evidence are locked/);
    expect(screen.queryByLabelText("Root cause")).toBeNull();
    await expectStored([{ status: "verified", verifiedBy: store.userId }]);
  });

  test("sending it back opens it again", async () => {
    const { expectStored } = await renderAction(DONE);

    await pressButton("Send back");
    await screen.findByText("Open this action again?");
    const confirmButton = screen
      .getAllByRole("button", { name: "Send back" })
      .at(-1);
    if (!confirmButton) throw new Error("The prompt has no Send back button.");
    await fireEvent.press(confirmButton);

    await expectStored([{ status: "open", doneBy: null }]);
  });

  test("an owner outside the audit team cannot verify", async () => {
    await renderAction({}, "auditor");

    await pressButton("Mark as done");

    await screen.findByRole("button", { name: "Reopen" });
    expect(
      screen.queryByRole("button", { name: "Verify effective" }),
    ).toBeNull();
  });

  test("another owner's action is read-only outside the audit team", async () => {
    await renderAction({ ownerId: COLLEAGUE_ID }, "auditor");

    expect(screen.getByText(/^Only the owner/)).toBeOnTheScreen();
    expect(screen.queryByRole("button", { name: "Mark as done" })).toBeNull();
  });
});

describe("the Actions tab", () => {
  async function renderTab() {
    const { device } = await seedActions([
      { action: "Due today", dueDate: getToday() },
      {
        action: "Replace the label",
        ownerId: COLLEAGUE_ID,
        dueDate: addDays(getToday(), -1),
      },
      { action: "Train the shift", ...DONE },
      { action: "Finished", status: "verified" },
    ]);
    await renderApp(device, {
      route: { name: "Tabs", params: { screen: "Actions" } },
    });
    await screen.findByText("Train the shift");
  }

  test("counts the actions of each filter", async () => {
    await renderTab();

    for (const name of [
      "Mine 2",
      "Open 2",
      "Overdue 1",
      "To verify 1",
      "Finished 1",
    ]) {
      expect(screen.getByRole("radio", { name })).toBeOnTheScreen();
    }
  });

  test("finds an action by its owner", async () => {
    await renderTab();

    await fillField("Search actions, owners or sites", "second");
    await chooseOption(/^Open 1$/);

    expect(
      await screen.findByRole("button", {
        name: /Replace the label.*1 day late/,
      }),
    ).toBeOnTheScreen();
  });
});
