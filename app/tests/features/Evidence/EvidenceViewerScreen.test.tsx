import {
  fireEvent,
  screen,
  userEvent,
  waitFor,
} from "@testing-library/react-native";
import type { AudioPlayer } from "expo-audio";

import { reviseEvidence } from "@/database/repositories/evidence";
import { saveFinding } from "@/database/repositories/findings";
import { markMediaFailed } from "@/database/repositories/media";

import {
  buildEvidence,
  buildPhotoFile,
  COLLEAGUE_ID,
  TIMESTAMP,
} from "../../support/recordBuilders";
import { seedRecords } from "../../support/testStore";
import {
  createEvidenceDevice,
  layOutStage,
  pressButton,
} from "./evidenceScreens";

type Device = Awaited<ReturnType<typeof createEvidenceDevice>>;

function waitForFields(device: Device, id: string, expected: object) {
  return waitFor(async () =>
    expect(await device.getStoredEvidence(id)).toMatchObject(expected),
  );
}

/** Opens a new photo and waits until its details are editable. */
async function openPhoto(device: Device) {
  const id = await device.savePhoto();
  await device.openScreen("EvidenceViewer", id);
  await screen.findByRole("button", { name: "Annotate" });
  return id;
}

test("a photo shows its author and that it is not sent", async () => {
  await openPhoto(await createEvidenceDevice());

  expect(await screen.findByText(/^Lead Auditor · /)).toBeOnTheScreen();
  expect(screen.getByText("Not sent yet")).toBeOnTheScreen();
});

test("a caption is saved while typing", async () => {
  const device = await createEvidenceDevice();
  const id = await openPhoto(device);

  await fireEvent.changeText(screen.getByLabelText("Caption"), "Gauge label");

  await waitForFields(device, id, { caption: "Gauge label" });
});

test("a photo can be linked to a finding of its question", async () => {
  const device = await createEvidenceDevice();
  const findingId = await saveFinding(device.store, {
    auditId: device.auditId,
    questionId: device.target.questionId,
    description: "Gauge overdue",
    severity: "major",
  });
  const id = await openPhoto(device);

  await pressButton(/^Finding/);
  await userEvent.press(await screen.findByText("F-1.1 · Gauge overdue"));

  await waitForFields(device, id, { findingId });
});

test("Remove deletes the evidence after a confirmation", async () => {
  const device = await createEvidenceDevice();
  await openPhoto(device);

  await pressButton("Remove");
  await screen.findByText("Remove this evidence?");
  await pressButton("Remove evidence");

  await screen.findByText("Evidence removed.");
  expect(await device.listStoredEvidence()).toEqual([]);
});

test("leaving deletes the decrypted copy", async () => {
  const device = await createEvidenceDevice();
  await openPhoto(device);
  const { cacheFiles } = device.media.files;
  await waitFor(() => expect(cacheFiles.size).toBe(1));

  await pressButton("Back");

  await waitFor(() => expect(cacheFiles.size).toBe(0));
});

test("Next moves to the question's audio, ready to play", async () => {
  const device = await createEvidenceDevice();
  const photoId = await device.savePhoto();
  await device.saveAudio();
  await device.openScreen("EvidenceViewer", photoId);

  await pressButton("Next evidence");
  await layOutStage("media-stage");

  await screen.findByRole("button", { name: "Play" });
  expect(screen.getByText("1:05")).toBeOnTheScreen();
});

test.each([
  ["Forward 10 seconds", 10],
  ["Back 10 seconds", 0],
])("%s from the start of audio seeks to %i s", async (button, expectedSec) => {
  const device = await createEvidenceDevice();
  await device.openScreen("EvidenceViewer", await device.saveAudio());
  await layOutStage("media-stage");
  const { useAudioPlayer: getPlayer } = jest.requireMock<{
    useAudioPlayer: () => AudioPlayer;
  }>("expo-audio");
  const seekTo = jest.spyOn(getPlayer(), "seekTo").mockResolvedValue();

  await pressButton(button);

  expect(seekTo).toHaveBeenLastCalledWith(expectedSec);
});

test("a transcript is stored only once it is confirmed", async () => {
  const device = await createEvidenceDevice();
  device.setTranscription(200, { text: "Records are incomplete" });
  const id = await device.saveAudio();
  await device.openScreen("EvidenceViewer", id);

  await pressButton("Transcribe");
  await screen.findByText("Records are incomplete");
  expect(await device.getStoredEvidence(id)).toMatchObject({ text: null });
  await pressButton("Save transcript");

  await waitForFields(device, id, { text: "Records are incomplete" });
});

test("Send again resets a failed upload", async () => {
  const device = await createEvidenceDevice();
  const id = await device.savePhoto();
  await markMediaFailed(device.store, id);
  await device.openScreen("EvidenceViewer", id);

  await pressButton("Send again");

  await waitForFields(device, id, { media: { attempts: 0 } });
});

test("an earlier wording stays readable", async () => {
  const device = await createEvidenceDevice();
  const evidence = buildEvidence({ ...device.target, text: "First wording" });
  await seedRecords(device.store, { evidence: [evidence] });
  await reviseEvidence(device.store, { id: evidence.id, text: "Second" });

  await device.openScreen("EvidenceViewer", evidence.id);

  expect(await screen.findByText("First wording")).toBeOnTheScreen();
});

test("a colleague's photo that is not uploaded says where it is", async () => {
  const device = await createEvidenceDevice();
  const evidence = buildEvidence({
    ...device.target,
    kind: "photo",
    text: null,
    file: buildPhotoFile(),
    createdBy: COLLEAGUE_ID,
  });
  await seedRecords(device.store, { evidence: [evidence] });

  await device.openScreen("EvidenceViewer", evidence.id);

  expect(
    await screen.findByText(/still on the device that captured it/),
  ).toBeOnTheScreen();
});

test("closing the audit removes the editing controls", async () => {
  const device = await createEvidenceDevice();
  await openPhoto(device);

  await seedRecords(device.store, {
    audits: [{ ...device.audit, status: "closed", closedAt: TIMESTAMP }],
  });

  await waitFor(() =>
    expect(
      screen.queryByRole("button", { name: /Remove|Annotate/ }),
    ).toBeNull(),
  );
});
