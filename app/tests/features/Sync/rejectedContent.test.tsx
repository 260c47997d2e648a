import { screen } from "@testing-library/react-native";

import { getAuditContent } from "@/database/repositories/auditClosing";
import { listQueue } from "@/database/repositories/queue";
import { addSignature } from "@/database/repositories/signatures";
import { listTemplateDrafts } from "@/database/repositories/templateDrafts";
import { saveTemplate } from "@/database/repositories/templates";
import { createQuestion } from "@/domain/templateDraft";

import { renderApp } from "../../support/renderApp";
import { rejectPushes } from "../../support/sessionActions";
import {
  createEvidenceDevice,
  layOutStage,
  pressButton,
} from "../Evidence/evidenceScreens";

type Device = Awaited<ReturnType<typeof createEvidenceDevice>>;

async function openRejectedChanges(device: Device) {
  rejectPushes(device.server, "not_found");
  await device.workspace.sync.sync();
  await renderApp(device, { route: { name: "Sync" } });
}

test("a rejected photo opens at full size", async () => {
  const device = await createEvidenceDevice();
  await device.savePhoto();
  await openRejectedChanges(device);

  await pressButton("Photo");
  await layOutStage("media-stage");

  expect(await screen.findByRole("button", { name: /Zoom/ })).toBeOnTheScreen();
});

test("a rejected recording can be played", async () => {
  const device = await createEvidenceDevice();
  await device.saveAudio();
  await openRejectedChanges(device);

  await pressButton(/^Audio.*1:05/);
  await layOutStage("media-stage");

  expect(await screen.findByRole("button", { name: "Play" })).toBeOnTheScreen();
});

test("a rejected signature shows its image", async () => {
  const device = await createEvidenceDevice();
  const { store, auditId } = device;
  const content = await getAuditContent(store, auditId);
  await addSignature(store, {
    auditId,
    operatorName: "Ana Ruiz",
    operatorRole: "Operator",
    imagePngBase64: "ZHJhd2luZw==",
    contentHash: content?.contentHash ?? "",
  });

  await openRejectedChanges(device);

  expect(
    await screen.findByLabelText("Signature of Ana Ruiz"),
  ).toBeOnTheScreen();
});

describe("a rejected checklist", () => {
  const text = "Are the gauges calibrated?";

  async function openRejectedChecklist() {
    const device = await createEvidenceDevice();
    const { store } = device;
    const questions = [{ ...createQuestion(store.createId()), text }];
    await saveTemplate(store, {
      name: "Calibration",
      sections: [{ title: "Gauges", questions }],
    });
    await openRejectedChanges(device);
    await pressButton("Read 1 question");
    return device;
  }

  test("shows its questions", async () => {
    await openRejectedChecklist();

    expect(await screen.findByText(text)).toBeOnTheScreen();
  });

  test("moves from the queue to a draft", async () => {
    const { store } = await openRejectedChecklist();

    await pressButton("Save as draft");

    await screen.findByRole("button", { name: /^Publish/ });
    expect(await listTemplateDrafts(store)).toMatchObject([
      { name: "Calibration", sections: [{ questions: [{ text }] }] },
    ]);
    expect(await listQueue(store)).toEqual([]);
  });
});
