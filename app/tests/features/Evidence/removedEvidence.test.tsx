import { act, screen } from "@testing-library/react-native";

import { flushAutosaves } from "@/common/feedback/autosave";
import { listRefusedTexts } from "@/database/repositories/refusedTexts";

import { fillField } from "../../support/interactions";
import { buildEvidence } from "../../support/recordBuilders";
import { seedRecords } from "../../support/testStore";
import { createEvidenceDevice, pressButton } from "./evidenceScreens";

const NOTICE = /kept on the Sync screen/;

async function createDeviceWithText() {
  const device = await createEvidenceDevice();
  const { store, target } = device;
  const evidence = buildEvidence({ ...target, text: "Seen" });
  await seedRecords(store, { evidence: [evidence] });
  return {
    ...device,
    openViewer: () => device.openScreen("EvidenceViewer", evidence.id),
    receiveDeletion: () =>
      act(() =>
        seedRecords(store, { evidence: [{ ...evidence, deleted: true }] }),
      ),
  };
}

async function saveText(text: string) {
  await fillField("Text evidence", text);
  await act(flushAutosaves);
}

describe("when a colleague removes text evidence", () => {
  test.each(["openQuestion", "openViewer"] as const)(
    "text saved after %s is readable on the Sync screen",
    async (openScreen) => {
      const device = await createDeviceWithText();
      await device[openScreen]();
      await saveText("Seen in the log");

      await device.receiveDeletion();
      await pressButton("View");

      expect(
        await screen.findByText(/^Not saved. This evidence was removed/),
      ).toBeOnTheScreen();
      expect(await listRefusedTexts(device.store)).toMatchObject([
        { text: "Seen in the log" },
      ]);
    },
  );

  test("only the newest typed text is kept", async () => {
    const device = await createDeviceWithText();
    await device.openQuestion();
    await saveText("Seen in the");
    await fillField("Text evidence", "Seen in the log");

    await device.receiveDeletion();
    await screen.findByText(NOTICE);

    expect(await listRefusedTexts(device.store)).toMatchObject([
      { text: "Seen in the log" },
    ]);
  });

  test("text that the user did not edit is not kept", async () => {
    const device = await createDeviceWithText();
    await device.openViewer();
    await screen.findByDisplayValue("Seen");

    await device.receiveDeletion();
    await screen.findByText("This evidence was removed");

    expect(await listRefusedTexts(device.store)).toEqual([]);
  });
});

test("text evidence that the user edits and then removes is not kept", async () => {
  const device = await createDeviceWithText();
  await device.openQuestion();
  await saveText("Seen in the log");
  await pressButton("Text evidence details");

  await pressButton("Remove");
  await pressButton("Remove evidence");
  await screen.findByText("Evidence removed.");

  expect(await listRefusedTexts(device.store)).toEqual([]);
});
