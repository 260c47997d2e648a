import { listQueue } from "@/database/repositories/queue";

import { COLLEAGUE_ID, TIMESTAMP } from "../support/recordBuilders";
import { seedRecords } from "../support/testStore";
import { createMediaDevice, neverAborted } from "./mediaDevice";

/** A planner's device that has a colleague's photo only as a late change. */
async function receiveLatePhoto() {
  const author = await createMediaDevice();
  const photo = await author.capturePhoto("gauge");
  const [item] = await listQueue(author.store);
  const planner = await createMediaDevice({ server: author.server });
  await seedRecords(planner.store, {
    lateChanges: [
      {
        id: planner.store.createId(),
        auditId: photo.auditId,
        changeJson: JSON.stringify(item?.change),
        createdBy: COLLEAGUE_ID,
        receivedAt: TIMESTAMP,
        appliedAt: null,
      },
    ],
  });
  const uploadPhoto = () =>
    author.server.files.set(photo.id, Buffer.from("gauge"));
  return { ...planner, photo, uploadPhoto };
}

test("the file of a late change downloads when it is opened", async () => {
  const { photo, uploadPhoto, readContent } = await receiveLatePhoto();
  uploadPhoto();

  expect(await readContent(photo)).toBe("gauge");
});

test("a late file that its author has not sent is reported as such", async () => {
  const { photo, readContent } = await receiveLatePhoto();

  await expect(readContent(photo)).rejects.toMatchObject({
    code: "file_not_uploaded",
  });
});

test("a downloaded late file stays on the device after a sync", async () => {
  const { photo, uploadPhoto, readContent, media, server } =
    await receiveLatePhoto();
  uploadPhoto();
  await readContent(photo);
  server.files.clear();

  await media.reconcileFiles(neverAborted);

  expect(await readContent(photo)).toBe("gauge");
});
