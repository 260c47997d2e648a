import { setImmediate } from "node:timers/promises";

import { saveSystem } from "@/database/repositories/systems";
import { createAccountStorage } from "@/session/accountStorage";

import {
  errorResponse,
  type FakeResponse,
  okResponse,
} from "../support/fakeHttpServer";
import {
  countUnsentChanges,
  credentials,
  queueChange,
  waitForStatus,
} from "../support/sessionActions";
import {
  createTestSession,
  createTestUser,
  testCompany,
} from "../support/testSession";

const renewedTokens = { sessionToken: "session-2", refreshToken: "refresh-2" };
const renewal = okResponse({ ...renewedTokens, user: createTestUser() });
const refusal = errorResponse(401, "unauthenticated");

/** A session whose token `GET /me` no longer accepts. */
async function createExpiredSession(refreshResponse: FakeResponse) {
  const device = await createTestSession();
  device.server.setRoute("POST /auth/refresh", refreshResponse);
  device.server.setRoute("GET /me", ({ headers }) =>
    headers.Authorization === "Bearer session-2"
      ? okResponse(device.user)
      : refusal,
  );
  return device;
}

test("an expired token is renewed and the new pair is stored", async () => {
  const { session, core, user } = await createExpiredSession(renewal);

  await session.reloadUser();

  expect(await createAccountStorage(core).findTokens(user.id)).toEqual(
    renewedTokens,
  );
});

test("a server error during renewal keeps the session", async () => {
  const { session } = await createExpiredSession(
    errorResponse(500, "internal"),
  );

  await expect(session.reloadUser()).rejects.toMatchObject({
    code: "internal",
  });

  expect(await session.listUnsentChanges()).toEqual([]);
  expect(session.store.getState().status).toBe("signedIn");
});

test("a revoked session leads to sign-in and deletes nothing", async () => {
  const { session } = await createExpiredSession(refusal);
  await queueChange(session);

  await expect(session.reloadUser()).rejects.toMatchObject({
    code: "unauthenticated",
  });
  expect(await waitForStatus(session, "signedOut")).toMatchObject({
    notice: { kind: "sessionExpired" },
    lastAccount: { email: credentials.email, companyName: testCompany.name },
  });

  await session.signIn(credentials);
  expect(await countUnsentChanges(session)).toEqual({ [testCompany.name]: 1 });
});

test("text being typed is saved when the session is revoked", async () => {
  const { session, workspace } = await createExpiredSession(refusal);
  workspace.unsavedEdits.register(() => queueChange(session));

  await expect(session.reloadUser()).rejects.toMatchObject({
    code: "unauthenticated",
  });
  await session.signIn(credentials);

  expect(await countUnsentChanges(session)).toEqual({ [testCompany.name]: 1 });
});

test("at revocation, a slow save completes although another one fails", async () => {
  const { session, workspace } = await createExpiredSession(refusal);
  workspace.unsavedEdits.register(() => Promise.reject(new Error("disk full")));
  workspace.unsavedEdits.register(async () => {
    // Like a recorder that is stopping, this save starts in a later task.
    await setImmediate();
    await saveSystem(workspace.store, { name: "Quality", category: "quality" });
  });

  await expect(session.reloadUser()).rejects.toMatchObject({
    code: "unauthenticated",
  });

  await session.signIn(credentials);
  expect(await countUnsentChanges(session)).toEqual({ [testCompany.name]: 1 });
});
