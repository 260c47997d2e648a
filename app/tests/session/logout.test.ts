import { createAccountStorage } from "@/session/accountStorage";

import { errorResponse, type FakeResponse } from "../support/fakeHttpServer";
import {
  acceptPushes,
  countUnsentChanges,
  queueChange,
} from "../support/sessionActions";
import {
  createTestSession,
  getWorkspace,
  secondCompany,
  testCompany,
} from "../support/testSession";

const { signal } = new AbortController();

/** One unsent change in `testCompany`, and two in the active `secondCompany`. */
async function createBusySession() {
  const device = await createTestSession({
    companies: [testCompany, { ...secondCompany, role: "planner" }],
  });
  await queueChange(device.session, "First");
  await device.session.switchCompany(secondCompany.id);
  await getWorkspace(device.session).sync.sync();
  await queueChange(device.session, "Second");
  await queueChange(device.session, "Third");
  return device;
}

test("unsent changes are counted for every company", async () => {
  const { session } = await createBusySession();

  expect(await countUnsentChanges(session)).toEqual({
    [testCompany.name]: 1,
    [secondCompany.name]: 2,
  });
});

test("text being typed counts as an unsent change", async () => {
  const { session, workspace } = await createTestSession();
  workspace.unsavedEdits.register(() => queueChange(session));

  expect(await countUnsentChanges(session)).toEqual({ [testCompany.name]: 1 });
});

test("each company's changes are sent to that company", async () => {
  const { session, server } = await createBusySession();
  acceptPushes(server);

  expect(await session.sendUnsentChanges(signal)).toEqual([]);
  expect(server.listRequests("POST /sync/changes")).toMatchObject([
    {
      headers: { "X-Company-Id": testCompany.id },
      body: { changes: [{ payload: { name: "First" } }] },
    },
    {
      headers: { "X-Company-Id": secondCompany.id },
      body: {
        changes: [
          { payload: { name: "Second" } },
          { payload: { name: "Third" } },
        ],
      },
    },
  ]);
});

test("changes that the server does not take are reported as unsent", async () => {
  const { session, server } = await createBusySession();
  server.setRoute("POST /sync/changes", errorResponse(503, "unavailable"));

  expect(await session.sendUnsentChanges(signal)).toMatchObject([
    { count: 1 },
    { count: 2 },
  ]);
});

test("a stalled sync can be abandoned to log out", async () => {
  const { session, server } = await createBusySession();
  const controller = new AbortController();
  server.setRoute("POST /sync/changes", () => {
    controller.abort();
    return new Promise<FakeResponse>(() => undefined);
  });

  await session.sendUnsentChanges(controller.signal);
  await session.signOut();

  expect(session.store.getState().status).toBe("signedOut");
});

test("logout deletes the tokens", async () => {
  const { session, core, user } = await createTestSession();

  await session.signOut();

  expect(await createAccountStorage(core).findTokens(user.id)).toBeNull();
});

test("logout revokes the tokens on the server", async () => {
  const { session, server, tokens } = await createTestSession();

  await session.signOut();

  expect(server.listRequests("POST /auth/sign-out")).toMatchObject([
    { body: { refreshToken: tokens.refreshToken } },
  ]);
});

test("a logout without a connection holds after a restart", async () => {
  const { session, core } = await createTestSession();
  core.setOnline(false);
  await session.signOut();

  await session.start();

  expect(session.store.getState().status).toBe("signedOut");
});

test("logout is refused while typed text cannot be saved", async () => {
  const { session, workspace } = await createTestSession();
  workspace.unsavedEdits.register(() => Promise.reject(new Error("disk full")));

  await expect(session.signOut()).rejects.toThrow("disk full");
  expect(session.store.getState().status).toBe("signedIn");
});

test("syncing another company keeps the active company's captures", async () => {
  const { session, server, media } = await createBusySession();
  acceptPushes(server);
  const captureUri = media.files.addCacheFile("photo being saved");

  await session.sendUnsentChanges(signal);

  expect(await media.files.hasCacheFile(captureUri)).toBe(true);
});

test("logout deletes decrypted copies", async () => {
  const { session, media } = await createTestSession();
  const copyUri = media.files.addCacheFile("decrypted photo");

  await session.signOut();

  expect(await media.files.hasCacheFile(copyUri)).toBe(false);
});

test("a user whose database cannot be opened can log out", async () => {
  const { session, core } = await createTestSession();
  jest
    .spyOn(core.databases, "open")
    .mockRejectedValue(new Error("file is not a database"));
  await session.start();

  expect(await session.listUnsentChanges()).toEqual([]);
  await session.signOut();

  expect(session.store.getState().status).toBe("signedOut");
});

describe.each(["secureStore", "preferenceStore"] as const)(
  "after a launch with an unreadable %s",
  (storeName) => {
    async function failToLaunch() {
      const { session, core } = await createTestSession();
      jest
        .spyOn(core[storeName], "getItem")
        .mockRejectedValueOnce(new Error("read failed"));
      await session.start();
      expect(session.store.getState().status).toBe("failed");
      return session;
    }

    test("logout leads to Sign-in", async () => {
      const session = await failToLaunch();

      await session.signOut();

      expect(session.store.getState().status).toBe("signedOut");
    });

    test("logout also holds once the store is readable again", async () => {
      const session = await failToLaunch();
      await session.signOut();

      await session.start();

      expect(session.store.getState().status).toBe("signedOut");
    });
  },
);
