import { act, fireEvent, screen, waitFor } from "@testing-library/react-native";

import { saveFinding } from "@/database/repositories/findings";

import { buildEvidence, TIMESTAMP } from "../../support/recordBuilders";
import { seedRecords } from "../../support/testStore";
import { createEvidenceDevice, pressButton } from "./evidenceScreens";

type Device = Awaited<ReturnType<typeof createEvidenceDevice>>;

function waitForEvidence(device: Device, expected: object[]) {
  return waitFor(async () =>
    expect(await device.listStoredEvidence()).toMatchObject(expected),
  );
}

async function typeTextEvidence(text: string) {
  await fireEvent.changeText(
    await screen.findByLabelText("Text evidence"),
    text,
  );
}

describe("text evidence", () => {
  test("is saved while typing, as one revision", async () => {
    const device = await createEvidenceDevice();
    await device.openQuestion();

    await pressButton("Add text");
    await typeTextEvidence("Seen");
    await waitForEvidence(device, [{ kind: "text", text: "Seen" }]);
    await typeTextEvidence("Seen in the log");

    await waitForEvidence(device, [
      { revisions: [{ text: "Seen in the log" }] },
    ]);
  });

  test("stays on its question after an immediate Next", async () => {
    const device = await createEvidenceDevice();
    await device.openQuestion();
    await pressButton("Add text");

    await typeTextEvidence("Seen in the log");
    await pressButton("Next");

    await waitForEvidence(device, [{ questionId: device.target.questionId }]);
    expect(screen.queryByLabelText("Text evidence")).toBeNull();
  });

  test("gets a new revision when it is edited later", async () => {
    const device = await createEvidenceDevice();
    await seedRecords(device.store, {
      evidence: [buildEvidence({ ...device.target, text: "First" })],
    });
    await device.openQuestion();

    await typeTextEvidence("Second");

    await waitForEvidence(device, [
      { revisions: [{ text: "First" }, { text: "Second" }] },
    ]);
  });

  test("is linked to the question's finding", async () => {
    const device = await createEvidenceDevice();
    const { auditId, questionId } = device.target;
    const findingId = await saveFinding(device.store, {
      auditId,
      questionId,
      description: "Gauge overdue",
      severity: "minor",
    });
    await device.openQuestion();
    await screen.findByDisplayValue("Gauge overdue");

    await pressButton("Add text");
    await typeTextEvidence("Seen in the log");

    await waitForEvidence(device, [{ findingId }]);
  });
});

describe("an audio recording", () => {
  async function startRecording() {
    const device = await createEvidenceDevice();
    await device.openQuestion();
    await pressButton("Record audio");
    await screen.findByLabelText("Microphone level");
    return device;
  }

  test("is listed after Stop and save", async () => {
    await startRecording();

    await pressButton("Stop and save");

    expect(
      await screen.findByRole("button", { name: "Audio, 0:05, Not sent yet" }),
    ).toBeOnTheScreen();
  });

  test("is kept when a call interrupts it", async () => {
    const device = await startRecording();

    device.media.microphone.isRecording = false;

    await waitForEvidence(device, [{ kind: "audio" }]);
  });

  test("is kept when the app goes to the background", async () => {
    const device = await startRecording();

    await act(() => device.core.setForeground(false));

    await waitForEvidence(device, [{ kind: "audio" }]);
  });

  test("is kept on its own question after Next", async () => {
    const device = await startRecording();

    await pressButton("Next");

    await waitForEvidence(device, [{ questionId: device.target.questionId }]);
  });

  test("stops at ten minutes", async () => {
    const device = await startRecording();

    device.media.microphone.durationMs = 600_000;

    await waitForEvidence(device, [{ durationSec: 600 }]);
  });

  async function failToSave() {
    const device = await startRecording();
    device.media.files.availableBytes = 0;
    await pressButton("Stop and save");
    await screen.findByText("This capture is not saved yet");
    device.media.files.availableBytes = 1e9;
    return device;
  }

  test("whose prompt was dismissed is saved on returning to the app", async () => {
    const device = await failToSave();
    await pressButton("Close");

    await act(() => device.core.setForeground(false));
    await act(() => device.core.setForeground(true));

    await screen.findByText("1 capture recovered and saved");
    await waitForEvidence(device, [{ kind: "audio" }]);
  });

  test("that could not be saved is deleted by Discard", async () => {
    const device = await failToSave();

    await pressButton("Discard");

    await waitFor(() => expect(device.media.files.cacheFiles.size).toBe(0));
    expect(await device.listStoredEvidence()).toEqual([]);
  });

  test("can be saved again after the disk was full", async () => {
    const device = await failToSave();

    await pressButton("Retry");

    await waitForEvidence(device, [{ kind: "audio" }]);
  });
});

describe("dictation", () => {
  async function dictate(status: number, body: object) {
    const device = await createEvidenceDevice();
    device.setTranscription(status, body);
    await device.openQuestion();
    await pressButton("Dictate");
    await pressButton("Stop");
    return device;
  }

  test("adds the confirmed transcript to the note and keeps no audio", async () => {
    const device = await dictate(200, { text: "Records are incomplete" });

    await pressButton("Insert text");

    expect(await screen.findByLabelText("Note")).toHaveDisplayValue(
      "Records are incomplete",
    );
    expect(await device.listStoredEvidence()).toEqual([]);
    expect(device.media.files.cacheFiles.size).toBe(0);
  });

  test("that fails keeps the audio and shows the error", async () => {
    const device = await dictate(502, { code: "speech_failed" });

    await screen.findByText(
      "The recording could not be transcribed. The audio was saved as evidence.",
    );
    await waitForEvidence(device, [{ kind: "audio" }]);
  });

  test("that recognizes nothing keeps the audio", async () => {
    const device = await dictate(200, { text: " " });

    await waitForEvidence(device, [{ kind: "audio" }]);
  });

  test("does not start offline", async () => {
    const device = await createEvidenceDevice();
    device.core.setOnline(false);
    await device.openQuestion();

    await pressButton("Dictate");

    expect(
      screen.getAllByText("Voice recognition needs a connection"),
    ).toHaveLength(2);
    expect(device.media.microphone.isRecording).toBe(false);
  });

  test("says when the speech engine lacks the app's language", async () => {
    const device = await createEvidenceDevice();
    device.server.setRoute("GET /capabilities", {
      status: 200,
      body: { dictationLanguages: ["es"] },
    });

    await device.openQuestion();

    expect(
      await screen.findByText(/Dictation in English is not set up/),
    ).toBeOnTheScreen();
  });

  test("says when the server has no speech engine", async () => {
    const device = await createEvidenceDevice();
    device.server.setRoute("GET /capabilities", {
      status: 200,
      body: { dictationLanguages: [] },
    });

    await device.openQuestion();

    expect(
      await screen.findByText(/Dictation is not set up/),
    ).toBeOnTheScreen();
  });
});

test.each([
  ["Add photo", "camera", "Camera access is off"],
  ["Add video", "microphone", "Microphone access is off"],
  ["Record audio", "microphone", "Microphone access is off"],
] as const)(
  "%s without the %s permission links to the settings",
  async (button, permission, expectedTitle) => {
    const device = await createEvidenceDevice();
    device.media.deniedPermissions.add(permission);
    const openSettings = jest.spyOn(device.media.permissions, "openSettings");
    await device.openQuestion();

    await pressButton(button);
    await screen.findByText(expectedTitle);
    await pressButton("Open settings");

    expect(openSettings).toHaveBeenCalledTimes(1);
  },
);

test("without the camera, a photo can still come from the library", async () => {
  const device = await createEvidenceDevice();
  device.media.deniedPermissions.add("camera");
  await device.openQuestion();

  await pressButton("Add photo");
  await pressButton("Choose from library");

  await waitForEvidence(device, [{ kind: "photo" }]);
});

test("a closed audit shows its evidence without capture buttons", async () => {
  const device = await createEvidenceDevice();
  await device.savePhoto();
  await seedRecords(device.store, {
    audits: [{ ...device.audit, status: "closed", closedAt: TIMESTAMP }],
  });

  await device.openQuestion();

  await screen.findByRole("button", { name: /^Photo/ });
  expect(screen.queryByRole("button", { name: "Add photo" })).toBeNull();
});
