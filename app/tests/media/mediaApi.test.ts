import { createMediaApi } from "@/media/mediaApi";
import type { UploadRequest } from "@/platform/media/FileTransfer";

const evidence = { id: "evidence-1", auditId: "audit-1", questionId: null };
const file = { uri: "file:///cache/audio.m4a", mimeType: "audio/mp4" };
const options = { signal: new AbortController().signal };

/** The upload stays open until the test replies or the client aborts. */
function createPendingUpload() {
  const reply = Promise.withResolvers<{ status: number; body: string }>();
  const requests: UploadRequest[] = [];
  const mediaApi = createMediaApi(
    {
      baseUrl: "https://api.test",
      withHeaders: (send) => send({ Authorization: "Bearer token" }),
    },
    {
      uploadFile(request) {
        requests.push(request);
        request.signal.addEventListener("abort", reply.reject);
        return reply.promise;
      },
      downloadFile: () => Promise.resolve({ status: 401, uri: null }),
    },
  );
  return { mediaApi, requests, reply };
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test("an upload without progress for a minute fails", async () => {
  const { mediaApi } = createPendingUpload();
  const upload = mediaApi.uploadFile(evidence, file, options);

  jest.advanceTimersByTime(60_000);

  await expect(upload).rejects.toMatchObject({ code: "network" });
});

test("a slow upload that makes progress does not time out", async () => {
  const { mediaApi, requests, reply } = createPendingUpload();
  const upload = mediaApi.uploadFile(evidence, file, options);

  for (let sentBytes = 1; sentBytes <= 10; sentBytes++) {
    jest.advanceTimersByTime(50_000);
    requests[0]?.onProgress(sentBytes);
  }
  reply.resolve({ status: 200, body: '{"remoteKey":"key-1"}' });

  expect(await upload).toBe("key-1");
});

test("a transcription sends the language and returns the text", async () => {
  const { mediaApi, requests, reply } = createPendingUpload();
  reply.resolve({ status: 200, body: '{"text":"hola"}' });

  expect(await mediaApi.transcribeFile(file, "es", options)).toBe("hola");
  expect(requests).toMatchObject([
    {
      url: "https://api.test/transcribe",
      headers: { Authorization: "Bearer token" },
      fields: { language: "es" },
    },
  ]);
});

test("a download with status 401 asks for a new session token", async () => {
  const { mediaApi } = createPendingUpload();

  await expect(
    mediaApi.downloadFile("key-1", "copy", options),
  ).rejects.toMatchObject({ code: "unauthenticated" });
});
