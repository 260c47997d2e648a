import { readPhotos } from "@/features/Report/services/pdf/readPhotos";

import { buildEvidence } from "../../support/recordBuilders";

const IMAGE = { base64: "jpeg", width: 4, height: 3 };

function createReader(photoCount: number) {
  const photos = Array.from({ length: photoCount }, () =>
    buildEvidence({ auditId: "audit", kind: "photo" }),
  );
  const readPhotoBase64 = jest.fn().mockResolvedValue(IMAGE);
  const controller = new AbortController();
  const read = () =>
    readPhotos(photos, {
      media: { readPhotoBase64 },
      signal: controller.signal,
      onProgress: jest.fn(),
      logError: jest.fn(),
    });
  return { photos, readPhotoBase64, controller, read };
}

test.each([
  [1, 1200],
  [100, 720],
  [400, 360],
])("%i photos are read at %i pixels", async (photoCount, expectedSize) => {
  const { photos, readPhotoBase64, read } = createReader(photoCount);

  await read();

  expect(readPhotoBase64).toHaveBeenCalledWith(photos[0], expectedSize);
});

test("an unreadable photo does not stop the others", async () => {
  const { photos, readPhotoBase64, read } = createReader(2);
  readPhotoBase64.mockRejectedValueOnce(new Error("damaged file"));

  const contents = await read();

  expect([...contents.keys()]).toEqual([photos[1]?.id]);
});

test("aborting stops after the current photo", async () => {
  const { readPhotoBase64, controller, read } = createReader(3);

  const reading = read();
  controller.abort();
  await reading;

  expect(readPhotoBase64).toHaveBeenCalledTimes(1);
});
