import { seedRecords } from "../support/testStore";
import { createMediaDevice, neverAborted } from "./mediaDevice";

test("launch deletes files without a record and keeps the others", async () => {
  const { files, capturePhoto, openMedia } = await createMediaDevice();
  await capturePhoto();
  const expectedPaths = [...files.documents.keys()];
  files.documents.set("media/workspace/unrecorded", Buffer.from("x"));
  files.documents.set("media/workspace/unrecorded.partial", Buffer.from("x"));

  await openMedia();

  expect([...files.documents.keys()]).toEqual(expectedPaths);
});

test("launch leaves the files of another workspace", async () => {
  const { files, openMedia } = await createMediaDevice();
  files.documents.set("media/other-workspace/photo", Buffer.from("x"));

  await openMedia();

  expect(files.documents.size).toBe(1);
});

test("an uploaded file that vanished is downloaded again", async () => {
  const device = await createMediaDevice();
  const { id } = await device.capturePhoto("gauge");
  const records = await device.acknowledgeEvidence();
  await device.media.uploadPendingFiles(neverAborted);
  await device.receiveEvidence(records);
  device.files.documents.clear();

  const media = await device.openMedia();

  const photo = await device.requireEvidence(id);
  expect(await device.readContent(photo, media)).toBe("gauge");
});

test("the files of removed evidence are deleted after a pull", async () => {
  const device = await createMediaDevice();
  await device.capturePhoto();
  const records = await device.acknowledgeEvidence();
  await seedRecords(device.store, {
    evidence: records.map((record) => ({ ...record, deleted: true })),
  });

  await device.media.reconcileFiles(neverAborted);

  expect(device.files.documents.size).toBe(0);
});

test("closing deletes decrypted copies, even one in progress", async () => {
  const { media, files, capturePhoto } = await createMediaDevice();
  const photo = await capturePhoto();
  await media.getThumbnailUri(photo);
  const copy = media.createDecryptedCopy(photo);

  await media.close();
  await copy;

  expect(files.cacheFiles.size).toBe(0);
});

test("closing waits for a photo that is being saved", async () => {
  const device = await createMediaDevice();
  const { media, files, target } = device;
  const save = media.savePhoto(target, files.addCacheFile("last photo"));

  await media.close();

  const photo = await device.requireEvidence(await save);
  expect(await device.readContent(photo, await device.openMedia())).toBe(
    "last photo",
  );
});
