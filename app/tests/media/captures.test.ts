import { createHash } from "node:crypto";

import { listEvidence } from "@/database/repositories/evidence";
import { countQueue } from "@/database/repositories/queue";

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

test("a record that the rules refuse leaves no file", async () => {
  const { store, audit, files, capturePhoto } = await createMediaDevice();
  await seedRecords(store, {
    audits: [{ ...audit, status: "closed", closedAt: TIMESTAMP }],
  });

  await expect(capturePhoto()).rejects.toMatchObject({ code: "audit_closed" });

  expect(files.documents.size).toBe(0);
});

test("a file that is not an image is reported as unreadable", async () => {
  const { platform, capturePhoto } = await createMediaDevice();
  jest.spyOn(platform.images, "encodeJpeg").mockRejectedValue(new Error());

  await expect(capturePhoto()).rejects.toMatchObject({
    code: "unreadable_image",
  });
});
