import { MAX_ATTEMPTS, markMediaFailed } from "@/database/repositories/media";
import { saveRefusedText } from "@/database/repositories/refusedTexts";

import { FakeMediaServer } from "../support/fakeMediaServer";
import {
  acceptPushes,
  queueChange,
  rejectPushes,
} from "../support/sessionActions";
import { createTestSession } from "../support/testSession";
import { seedAudit } from "../support/testStore";

const { signal } = new AbortController();

test("sending before a logout uploads a file that has no attempts left", async () => {
  const { session, server, workspace, media } = await createTestSession();
  const mediaServer = new FakeMediaServer();
  Object.assign(media.transfer, mediaServer.createTransfer(media.files));
  const { auditId } = await seedAudit(workspace.store);
  const id = await workspace.media.savePhoto(
    { auditId, questionId: null, findingId: null, actionId: null },
    media.files.addCacheFile("photo"),
  );
  for (let attempt = 0; attempt < MAX_ATTEMPTS; attempt++) {
    await markMediaFailed(workspace.store, id);
  }
  acceptPushes(server);

  await session.sendUnsentChanges(signal);

  expect(mediaServer.files.has(id)).toBe(true);
});

test("a rejected change is counted apart from the sendable ones", async () => {
  const { session, server, workspace } = await createTestSession();
  await queueChange(session, "Rejected");
  rejectPushes(server, "forbidden");
  await workspace.sync.sync();
  await queueChange(session, "Pending");

  expect(await session.listUnsentChanges()).toMatchObject([
    { count: 2, rejectedCount: 1 },
  ]);
});

test("a refused text counts as a rejected change", async () => {
  const { session, workspace } = await createTestSession();

  await saveRefusedText(workspace.store, "note", {
    label: "Note",
    text: "Blocked exit",
    reason: "audit_closed",
  });

  expect(await session.listUnsentChanges()).toMatchObject([
    { count: 1, rejectedCount: 1 },
  ]);
});
