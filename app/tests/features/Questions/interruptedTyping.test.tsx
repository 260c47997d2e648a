import { act, screen, waitFor } from "@testing-library/react-native";

import { flushAutosaves } from "@/common/feedback/autosave";
import {
  listRefusedTexts,
  saveRefusedText,
} from "@/database/repositories/refusedTexts";

import { fillField, pressButton } from "../../support/interactions";
import { buildFinding, TIMESTAMP } from "../../support/recordBuilders";
import { renderApp } from "../../support/renderApp";
import { createTestSession } from "../../support/testSession";
import { seedAudit, seedRecords } from "../../support/testStore";

async function openStepWithFinding() {
  const device = await createTestSession();
  const { store } = device.workspace;
  const { audit, auditId, getQuestionId } = await seedAudit(store);
  const finding = buildFinding({ auditId, questionId: getQuestionId(0) });
  await seedRecords(store, { findings: [finding] });
  await renderApp(device, {
    route: { name: "QuestionStep", params: { auditId } },
  });
  await screen.findByLabelText("Finding description");

  return {
    store,
    receiveClose: () =>
      act(() =>
        seedRecords(store, {
          audits: [{ ...audit, status: "closed", closedAt: TIMESTAMP }],
        }),
      ),
    receiveDeletion: () =>
      act(() =>
        seedRecords(store, { findings: [{ ...finding, deleted: true }] }),
      ),
  };
}

async function prepareRefusedText() {
  const device = await createTestSession();
  const { store } = device.workspace;
  await saveRefusedText(store, store.createId(), {
    label: "Note",
    text: "Seal broken",
    reason: "audit_closed",
  });
  return device;
}

test.each(["Note", "Finding description"])(
  "%s typed as a colleague closes the audit is readable on the Sync screen",
  async (label) => {
    const { receiveClose } = await openStepWithFinding();
    const field = screen.getByLabelText(label);
    const { onChangeText } = field.props as {
      onChangeText: (text: string) => void;
    };
    await receiveClose();

    await act(() => onChangeText("Seal broken"));
    await act(flushAutosaves);
    await pressButton("View");

    expect(
      await screen.findByRole("heading", { name: "Needs attention" }),
    ).toBeOnTheScreen();
    expect(screen.getByLabelText(label)).toHaveTextContent(
      /Seal broken.*The audit is closed/,
    );
  },
);

test("a description typed as a colleague deletes the finding stays readable", async () => {
  const { receiveDeletion } = await openStepWithFinding();
  await fillField("Finding description", "Seal broken");
  await receiveDeletion();
  await act(flushAutosaves);

  await pressButton("1 deleted finding");

  expect(await screen.findByText("Seal broken")).toBeOnTheScreen();
});

test("refused text counts on the sync button", async () => {
  await renderApp(await prepareRefusedText());

  expect(
    await screen.findByRole("button", { name: "1 change needs attention" }),
  ).toBeOnTheScreen();
});

test("refused text is discarded after a confirmation", async () => {
  const device = await prepareRefusedText();
  await renderApp(device, { route: { name: "Sync" } });
  await pressButton("Discard");
  await screen.findByText("Discard this change?");

  await pressButton("Discard");

  await waitFor(async () =>
    expect(await listRefusedTexts(device.workspace.store)).toEqual([]),
  );
});
