import { listEvidence } from "@/database/repositories/evidence";

import { createTestSession, getWorkspace } from "../support/testSession";
import { seedAudit } from "../support/testStore";
import { createMediaDevice } from "./mediaDevice";

/** A device on which one audio recording failed to save. */
async function failToSaveAudio() {
  const device = await createMediaDevice();
  const { media, files, target, store, auditId } = device;
  const uri = files.addCacheFile("interview");
  files.availableBytes = 0;
  await expect(
    media.saveRecording(target, {
      uri,
      mimeType: "audio/mp4",
      durationMs: 5000,
    }),
  ).rejects.toMatchObject({ code: "storage_full" });
  files.availableBytes = 1e9;
  return {
    ...device,
    listStoredEvidence: () => listEvidence(store, { auditId }),
  };
}

test("a capture whose save failed survives a logout", async () => {
  const device = await failToSaveAudio();
  await device.media.close();
  const media = await device.openMedia();

  expect(await media.saveUnsavedCaptures()).toBe(1);

  const items = await device.listStoredEvidence();
  expect(items).toMatchObject([
    { ...device.target, kind: "audio", durationSec: 5 },
  ]);
  expect(
    await Promise.all(items.map((item) => device.readContent(item, media))),
  ).toEqual(["interview"]);
});

test("a saved capture leaves no unencrypted file", async () => {
  const { media, files } = await failToSaveAudio();

  await media.saveUnsavedCaptures();

  expect(files.cacheFiles.size).toBe(0);
});

test("a kill after the commit does not save a capture twice", async () => {
  const { media, files, listStoredEvidence } = await failToSaveAudio();
  jest.spyOn(files, "deleteCacheFile").mockResolvedValueOnce();
  await media.saveUnsavedCaptures();

  await media.saveUnsavedCaptures();

  expect(await listStoredEvidence()).toHaveLength(1);
  expect(files.cacheFiles.size).toBe(0);
});

test("photos that wait in the queue survive a kill", async () => {
  const { media, files, target, platform, openMedia } =
    await createMediaDevice();
  const { promise: encodingStarted, resolve } = Promise.withResolvers<null>();
  jest.spyOn(platform.images, "encodeJpeg").mockImplementationOnce(() => {
    resolve(null);
    return new Promise(() => undefined);
  });
  void media.savePhoto(target, files.addCacheFile("first"));
  void media.savePhoto(target, files.addCacheFile("second"));
  await encodingStarted;

  const relaunchedMedia = await openMedia();
  await relaunchedMedia.recoverCache();

  expect(await relaunchedMedia.saveUnsavedCaptures()).toBe(2);
});

test("a photo whose encoding failed is saved by a retry", async () => {
  const { media, platform, capturePhoto } = await createMediaDevice();
  jest.spyOn(platform.images, "encodeJpeg").mockRejectedValueOnce(new Error());

  await expect(capturePhoto()).rejects.toThrow();

  expect(await media.saveUnsavedCaptures()).toBe(1);
});

describe("a recording that a kill interrupted", () => {
  async function relaunchAfterKill(fileName: string, content: string) {
    const { session, workspace, media: platform } = await createTestSession();
    const { auditId, getQuestionId } = await seedAudit(workspace.store);
    const questionId = getQuestionId(1);
    const target = { auditId, questionId, findingId: null, actionId: null };
    await workspace.media.prepareRecording(target, 1000);
    await session.stop();
    platform.files.addRecorderFile(fileName, content);

    await session.start();
    return { ...getWorkspace(session), target };
  }

  test("is saved to its question at the next launch", async () => {
    const { media, store, target } = await relaunchAfterKill("a.mov", "video");

    await media.saveUnsavedCaptures();

    expect(await listEvidence(store, target)).toMatchObject([
      { kind: "video", durationSec: 31, file: { mimeType: "video/quicktime" } },
    ]);
  });

  test("is reported and kept if it is not playable", async () => {
    const { media } = await relaunchAfterKill("a.m4a", "truncated");

    await expect(media.saveUnsavedCaptures()).rejects.toMatchObject({
      code: "unplayable_recording",
    });

    expect(await media.listUnsavedCaptureIds()).toHaveLength(1);
  });
});
