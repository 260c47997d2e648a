import { createTestSession } from "../support/testSession";
import { seedAudit } from "../support/testStore";

async function failToOpenDatabase() {
  const { session, core } = await createTestSession();
  jest
    .spyOn(core.databases, "open")
    .mockRejectedValue(new Error("file is not a database"));
  await session.start();
  return core;
}

test("a handled session error is not sent as a crash report", async () => {
  const { reportedErrors } = await failToOpenDatabase();

  expect(reportedErrors).toEqual([]);
});

test("a handled session error is logged on the device", async () => {
  const { loggedErrors } = await failToOpenDatabase();

  expect(loggedErrors).toMatchObject([{ source: "session" }]);
});

test("a capture file that cannot be deleted is only logged", async () => {
  const { core, workspace, media } = await createTestSession();
  const { auditId } = await seedAudit(workspace.store);
  const uri = media.files.addCacheFile("audio");
  jest.spyOn(media.files, "deleteCacheFile").mockRejectedValueOnce(new Error());

  await workspace.media.saveRecording(
    { auditId, questionId: null, findingId: null, actionId: null },
    { uri, mimeType: "audio/mp4", durationMs: 1000 },
  );

  expect(core).toMatchObject({
    reportedErrors: [],
    loggedErrors: [{ source: "media" }],
  });
});
