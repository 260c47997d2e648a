import { createHash } from "node:crypto";

import { listEvidence } from "@/database/repositories/evidence";
import { countQueue, listQueue } from "@/database/repositories/queue";

import { TIMESTAMP } from "../support/recordBuilders";
import { seedRecords } from "../support/testStore";
import { createMediaDevice } from "./mediaDevice";

test("a photo is recorded with the hash and size of its file", async () => {
  const device = await createMediaDevice();

  const photo = await device.capturePhoto("gauge");

  expect(photo).toMatchObject({
    kind: "photo",
    questionId: device.target.questionId,
    media: { uploadState: "local" },
    file: {
      mimeType: "image/jpeg",
      byteSize: 5,
      sha256: createHash("sha256").update("gauge").digest("hex"),
    },
  });
});

test("a saved photo leaves no unencrypted copy", async () => {
  const device = await createMediaDevice();

  await device.capturePhoto();

  expect(device.files.cacheFiles.size).toBe(0);
});

test.each([
  ["low", 1280],
  ["standard", 2048],
  ["high", 2048],
] as const)("quality %s limits a photo to %d px", async (quality, expected) => {
  const device = await createMediaDevice({ quality });

  const photo = await device.capturePhoto();

  expect(photo.file?.width).toBe(expected);
});

test("a capture survives when the system clears the cache", async () => {
  const device = await createMediaDevice();
  const photo = await device.capturePhoto("gauge");

  await device.files.clearCache();

  expect(await device.readContent(photo, await device.openMedia())).toBe(
    "gauge",
  );
});

test("photos taken in a row keep their order", async () => {
  const { media, files, target, store, auditId } = await createMediaDevice();

  const expectedIds = await Promise.all(
    ["first", "second", "third"].map((content) =>
      media.savePhoto(target, files.addCacheFile(content)),
    ),
  );

  const items = await listEvidence(store, { auditId });
  expect(items.map(({ id }) => id)).toEqual(expectedIds);
});

test("an annotated copy references the original and keeps it", async () => {
  const device = await createMediaDevice();
  const original = await device.capturePhoto("original");
  const uri = device.files.addCacheFile("marked");

  const copy = await device.requireEvidence(
    await device.media.saveAnnotatedPhoto(original, {
      uri,
      width: 2048,
      height: 1536,
    }),
  );

  expect(copy.annotatedOf).toBe(original.id);
  expect(await device.readContent(copy)).toBe("marked");
  expect(await device.readContent(original)).toBe("original");
});

test.each([
  ["video/quicktime", 24_400, "video", 24],
  ["video/mp4", 121_900, "video", 120],
  ["audio/mp4", 600_700, "audio", 600],
] as const)(
  "a %s recording of %d ms is %s evidence of %d s",
  async (mimeType, durationMs, kind, durationSec) => {
    const { media, files, target, requireEvidence } = await createMediaDevice();
    const uri = files.addCacheFile("recording");

    const id = await media.saveRecording(target, { uri, mimeType, durationMs });

    expect(await requireEvidence(id)).toMatchObject({ kind, durationSec });
  },
);

describe("a full disk", () => {
  test("is reported and leaves no record and no file", async () => {
    const { files, store, capturePhoto } = await createMediaDevice();
    files.availableBytes = 1000;

    await expect(capturePhoto()).rejects.toMatchObject({
      code: "storage_full",
    });

    expect(await countQueue(store)).toMatchObject({ pendingCount: 0 });
    expect(files.documents.size).toBe(0);
  });

  test("during the write is reported and leaves no partial file", async () => {
    const { files, capturePhoto } = await createMediaDevice();
    // The photo fits, and its thumbnail does not.
    files.availableBytes = 60;
    jest.spyOn(files, "getAvailableBytes").mockResolvedValueOnce(1e9);

    await expect(capturePhoto()).rejects.toMatchObject({
      code: "storage_full",
    });

    expect(files.documents.size).toBe(0);
  });
});

test("a record that fails to commit leaves no encrypted file", async () => {
  const { store, files, capturePhoto } = await createMediaDevice();
  jest.spyOn(store, "write").mockRejectedValueOnce(new Error("disk I/O"));

  await expect(capturePhoto()).rejects.toThrow("disk I/O");

  expect(files.documents.size).toBe(0);
});

describe.each([
  ["closed", { status: "closed", closedAt: TIMESTAMP }],
  ["cancelled", { deleted: true }],
] as const)("a capture that finishes after its audit was %s", (_, fields) => {
  async function captureLatePhoto() {
    const device = await createMediaDevice();
    const audits = [{ ...device.audit, ...fields }];
    await seedRecords(device.store, { audits });
    return { ...device, photo: await device.capturePhoto() };
  }

  test("is queued for the server", async () => {
    const { store, photo } = await captureLatePhoto();

    expect(await listQueue(store)).toMatchObject([
      { state: "pending", change: { entity: "evidence", entityId: photo.id } },
    ]);
  });

  test("leaves no unencrypted copy", async () => {
    const { files } = await captureLatePhoto();

    expect(files.cacheFiles.size).toBe(0);
  });
});

test("a photo whose thumbnail fails is saved as its own thumbnail", async () => {
  const { media, files, platform, capturePhoto } = await createMediaDevice();
  const { images } = platform;
  const encodeJpeg = images.encodeJpeg.bind(images);
  jest
    .spyOn(images, "encodeJpeg")
    .mockImplementationOnce(encodeJpeg)
    .mockRejectedValueOnce(new Error("out of memory"));

  const uri = await media.getThumbnailUri(await capturePhoto("gauge"));

  expect(files.readCacheFile(uri ?? "").toString()).toBe("gauge");
});

test("a file that is not an image is reported as unreadable", async () => {
  const { platform, capturePhoto } = await createMediaDevice();
  jest.spyOn(platform.images, "encodeJpeg").mockRejectedValue(new Error());

  await expect(capturePhoto()).rejects.toMatchObject({
    code: "unreadable_image",
  });
});
