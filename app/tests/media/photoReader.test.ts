import { buildEvidence, buildPhotoFile } from "../support/recordBuilders";
import { createMediaDevice } from "./mediaDevice";

test("100 unsynced photos are read with one decrypted at a time", async () => {
  const { media, files, platform, capturePhotos } = await createMediaDevice();
  const photos = await capturePhotos(100);
  const { encodeJpegBase64 } = platform.images;
  const decryptedCounts: number[] = [];
  platform.images.encodeJpegBase64 = (uri, options) => {
    decryptedCounts.push(files.cacheFiles.size);
    return encodeJpegBase64(uri, options);
  };

  const images = await Promise.all(
    photos.map((photo) => media.readPhotoBase64(photo, 800)),
  );

  expect(new Set(images.map((image) => image?.base64)).size).toBe(100);
  expect(Math.max(...decryptedCounts)).toBe(1);
  expect(files.cacheFiles.size).toBe(0);
});

test("a photo that is not on the device reads as null", async () => {
  const { media, auditId } = await createMediaDevice();
  const photo = buildEvidence({
    auditId,
    kind: "photo",
    file: buildPhotoFile(),
  });

  expect(await media.getThumbnailUri(photo)).toBeNull();
  expect(await media.readPhotoBase64(photo, 800)).toBeNull();
});

test("a thumbnail is decrypted once", async () => {
  const { media, capturePhoto } = await createMediaDevice();
  const photo = await capturePhoto();

  const firstUri = await media.getThumbnailUri(photo);

  expect(await media.getThumbnailUri(photo)).toBe(firstUri);
});

test("a thumbnail is decrypted again after the cache is cleared", async () => {
  const { media, files, capturePhoto } = await createMediaDevice();
  const photo = await capturePhoto();
  await media.getThumbnailUri(photo);
  await files.clearCache();

  const uri = await media.getThumbnailUri(photo);

  expect([...files.cacheFiles.keys()]).toEqual([uri]);
});
