import { createMediaDevice, neverAborted } from "./mediaDevice";

const createRefusal = (status: number, code: string) =>
  Promise.resolve({ status, body: JSON.stringify({ code, message: code }) });

async function createDeviceWithPhotos(photoCount: number) {
  const device = await createMediaDevice();
  await device.capturePhotos(photoCount);
  const ids = (await device.acknowledgeEvidence()).map(({ id }) => id);
  const listMediaRows = () =>
    Promise.all(
      ids.map(async (id) => (await device.requireEvidence(id)).media),
    );
  return { ...device, ids, listMediaRows };
}

test("an upload sends the decrypted content and removes its copy", async () => {
  const device = await createMediaDevice();
  const { id } = await device.capturePhoto("gauge");
  await device.acknowledgeEvidence();

  await device.media.uploadPendingFiles(neverAborted);

  expect(device.server.files.get(id)?.toString()).toBe("gauge");
  expect(device.files.cacheFiles.size).toBe(0);
});

test("after a drop at photo 60 of 100, only the other 40 upload", async () => {
  const { media, server, ids } = await createDeviceWithPhotos(100);
  let isConnectionStable = false;
  server.interceptUpload = () =>
    server.files.size < 60 || isConnectionStable
      ? Promise.resolve(undefined)
      : Promise.reject(new Error("Connection reset"));
  await expect(media.uploadPendingFiles(neverAborted)).rejects.toMatchObject({
    code: "network",
  });
  server.attemptedIds.length = 0;

  isConnectionStable = true;
  await media.uploadPendingFiles(neverAborted);

  expect(server.attemptedIds).toEqual(ids.slice(60));
});

test("a server error counts one attempt and the next file is sent", async () => {
  const { media, server, ids, listMediaRows } = await createDeviceWithPhotos(2);
  server.interceptUpload = async ({ fields }) =>
    fields.evidenceId === ids[0] ? createRefusal(500, "internal") : undefined;

  await media.uploadPendingFiles(neverAborted);

  expect(await listMediaRows()).toMatchObject([
    { uploadState: "failed", attempts: 1 },
    { uploadState: "uploaded", attempts: 0 },
  ]);
});

test("a captive portal's page is not taken for an upload", async () => {
  const { media, server, listMediaRows } = await createDeviceWithPhotos(1);
  server.interceptUpload = () =>
    Promise.resolve({ status: 200, body: "<html>Sign in to Wi-Fi</html>" });

  await media.uploadPendingFiles(neverAborted);

  expect(await listMediaRows()).toMatchObject([{ uploadState: "failed" }]);
});

test("an aborted upload is not an attempt", async () => {
  const { media, server, listMediaRows } = await createDeviceWithPhotos(1);
  const controller = new AbortController();
  server.interceptUpload = ({ signal }) =>
    new Promise((_, reject) => {
      signal.addEventListener("abort", () => reject(new Error("Aborted")));
      controller.abort();
    });

  await media.uploadPendingFiles(controller.signal);

  expect(await listMediaRows()).toMatchObject([
    { uploadState: "local", attempts: 0 },
  ]);
});

test("an ended session is not an attempt", async () => {
  const { media, server, listMediaRows } = await createDeviceWithPhotos(1);
  server.interceptUpload = () => createRefusal(401, "unauthenticated");

  await expect(media.uploadPendingFiles(neverAborted)).rejects.toMatchObject({
    code: "unauthenticated",
  });

  expect(await listMediaRows()).toMatchObject([
    { uploadState: "local", attempts: 0 },
  ]);
});

test("a photo is sent before a larger, older video", async () => {
  const device = await createMediaDevice();
  const videoId = await device.media.saveRecording(device.target, {
    uri: device.files.addCacheFile("v".repeat(1000)),
    mimeType: "video/mp4",
    durationMs: 1000,
  });
  const photo = await device.capturePhoto();
  await device.acknowledgeEvidence();

  await device.media.uploadPendingFiles(neverAborted);

  expect(device.server.attemptedIds).toEqual([photo.id, videoId]);
});

test("progress is published during an upload and removed after it", async () => {
  const { media, server, capturePhoto, acknowledgeEvidence } =
    await createMediaDevice();
  const { id } = await capturePhoto("1234");
  await acknowledgeEvidence();
  const fractions: (number | undefined)[] = [];
  media.progress.subscribe((state) => fractions.push(state.get(id)));
  server.interceptUpload = ({ onProgress }) => {
    onProgress(1);
    onProgress(200);
    return Promise.resolve(undefined);
  };

  await media.uploadPendingFiles(neverAborted);

  expect(fractions).toEqual([0, 0.25, 1, undefined]);
});
