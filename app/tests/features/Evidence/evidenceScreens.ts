import { fireEvent, screen, userEvent } from "@testing-library/react-native";

import { getEvidence, listEvidence } from "@/database/repositories/evidence";

import { takePictureAsync } from "../../support/mockCameraView";
import { renderApp } from "../../support/renderApp";
import { createTestSession } from "../../support/testSession";
import { seedAudit } from "../../support/testStore";

/** A signed-in device with a started audit. Nothing is rendered yet. */
export async function createEvidenceDevice() {
  const device = await createTestSession();
  const { store, media } = device.workspace;
  const { files } = device.media;
  const seeded = await seedAudit(store);
  const { auditId } = seeded;
  const questionId = seeded.getQuestionId(0);
  const target = { auditId, questionId, findingId: null, actionId: null };
  takePictureAsync.mockImplementation(() =>
    Promise.resolve({ uri: files.addCacheFile("camera photo") }),
  );

  return {
    ...device,
    ...seeded,
    store,
    target,
    listStoredEvidence: () => listEvidence(store, { auditId }),
    getStoredEvidence: (id: string) => getEvidence(store, id),
    savePhoto: () => media.savePhoto(target, files.addCacheFile("photo")),
    saveAudio: () =>
      media.saveRecording(target, {
        uri: files.addCacheFile("audio"),
        mimeType: "audio/mp4",
        durationMs: 65_000,
      }),
    /** Makes `POST /transcribe` answer with `body`. */
    setTranscription: (status: number, body: object) =>
      jest
        .spyOn(device.media.transfer, "uploadFile")
        .mockResolvedValue({ status, body: JSON.stringify(body) }),
    async openQuestion() {
      const params = { auditId, questionId };
      await renderApp(device, { route: { name: "QuestionStep", params } });
      await screen.findByRole("radio", { name: "Positive" });
    },
    openScreen: (name: "EvidenceViewer" | "PhotoEditor", evidenceId: string) =>
      renderApp(device, { route: { name, params: { auditId, evidenceId } } }),
  };
}

export async function pressButton(name: string | RegExp) {
  await userEvent.press(
    await screen.findByRole("button", { name, disabled: false }),
  );
}

/** Jest has no layout engine, so the stage is told its size. */
export async function layOutStage(testId: string) {
  await fireEvent(await screen.findByTestId(testId), "layout", {
    nativeEvent: { layout: { width: 1024, height: 768 } },
  });
}
