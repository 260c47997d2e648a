import { listEvidence } from "@/database/repositories/evidence";

import { buildEvidence, buildPhotoFile } from "../support/recordBuilders";
import { createMediaDevice, neverAborted } from "./mediaDevice";

type Device = Awaited<ReturnType<typeof createMediaDevice>>;

/** Uploads what `author` captured and gives the records to a new device. */
async function shareEvidence(author: Device) {
  const records = await author.acknowledgeEvidence();
  await author.media.uploadPendingFiles(neverAborted);
  const colleague = await createMediaDevice({ server: author.server });
  await colleague.receiveEvidence(records);
  return colleague;
}

test("a second device gets all 20 photos and reads them offline", async () => {
  const author = await createMediaDevice();
  const photos = await author.capturePhotos(20);
  const colleague = await shareEvidence(author);

  await colleague.media.reconcileFiles(neverAborted);

  author.server.files.clear();
  const { store, auditId, media, files } = colleague;
  const actualHashes = [];
  for (const photo of await listEvidence(store, { auditId })) {
    const uri = await media.createDecryptedCopy(photo);
    actualHashes.push(await files.hashCacheFile(uri));
  }
  expect(actualHashes).toEqual(photos.map(({ file }) => file?.sha256));
});

test("a download with another hash is dropped and the rest continue", async () => {
  const author = await createMediaDevice();
  const intact = await author.capturePhoto("intact");
  const damaged = await author.capturePhoto("damaged");
  const colleague = await shareEvidence(author);
  author.server.files.set(damaged.id, Buffer.from("other bytes"));

  await colleague.media.reconcileFiles(neverAborted);

  expect((await colleague.requireEvidence(damaged.id)).media).toBeNull();
  expect((await colleague.requireEvidence(intact.id)).media).not.toBeNull();
});

test("a video is downloaded only when it is opened", async () => {
  const author = await createMediaDevice();
  const id = await author.media.saveRecording(author.target, {
    uri: author.files.addCacheFile("video"),
    mimeType: "video/mp4",
    durationMs: 1000,
  });
  const colleague = await shareEvidence(author);

  await colleague.media.reconcileFiles(neverAborted);
  const video = await colleague.requireEvidence(id);

  expect(video.media).toBeNull();
  expect(await colleague.readContent(video)).toBe("video");
});

test("opening a photo during its background download fetches it once", async () => {
  const author = await createMediaDevice();
  const { id } = await author.capturePhoto();
  const colleague = await shareEvidence(author);
  const photo = await colleague.requireEvidence(id);
  const downloadSpy = jest.spyOn(colleague.platform.transfer, "downloadFile");

  await Promise.all([
    colleague.media.reconcileFiles(neverAborted),
    colleague.media.createDecryptedCopy(photo),
  ]);

  expect(downloadSpy).toHaveBeenCalledTimes(1);
});

test("a file that its author has not uploaded cannot be opened", async () => {
  const { media, auditId } = await createMediaDevice();
  const photo = buildEvidence({
    auditId,
    kind: "photo",
    file: buildPhotoFile(),
  });

  await expect(media.createDecryptedCopy(photo)).rejects.toMatchObject({
    code: "file_not_uploaded",
  });
});
