import {
  errorResponse,
  noContentResponse,
  okResponse,
} from "../support/fakeHttpServer";
import {
  countUnsentChanges,
  credentials,
  queueChange,
} from "../support/sessionActions";
import {
  createTestDevice,
  createTestSession,
  getWorkspace,
  testCompany,
} from "../support/testSession";

test("a new device starts signed out", async () => {
  const { session } = await createTestDevice();

  await session.start();

  expect(session.store.getState()).toEqual({
    status: "signedOut",
    lastAccount: null,
    notice: null,
  });
});

test("signing in opens the user's first company", async () => {
  const { session, user } = await createTestDevice();
  await session.start();

  await session.signIn(credentials);

  expect(session.store.getState()).toMatchObject({
    status: "signedIn",
    user,
    company: testCompany,
  });
});

test("a refused password leaves the user signed out", async () => {
  const { session, server } = await createTestDevice();
  server.setRoute(
    "POST /auth/sign-in",
    errorResponse(400, "invalid_credentials"),
  );
  await session.start();

  await expect(session.signIn(credentials)).rejects.toMatchObject({
    code: "invalid_credentials",
  });
  expect(session.store.getState().status).toBe("signedOut");
});

test("the secure store does not hold the password", async () => {
  const { session, core } = await createTestDevice();
  await session.start();

  await session.signIn(credentials);

  expect([...core.secureStore.items].join()).not.toContain(
    credentials.password,
  );
});

test("the unencrypted store holds no password, token or e-mail address", async () => {
  const { session, core } = await createTestDevice();
  await session.start();

  await session.signIn(credentials);

  expect([...core.preferenceStore.items].join()).not.toMatch(
    /password|session-1|refresh-1|example\.test/,
  );
});

test("a restart restores the session and its queue without a connection", async () => {
  const { session, core } = await createTestSession();
  await queueChange(session);
  await session.stop();
  core.setOnline(false);

  await session.start();

  expect(await countUnsentChanges(session)).toEqual({ [testCompany.name]: 1 });
});

test("a reinstalled app starts signed out although the keychain survived", async () => {
  const { session, core } = await createTestSession();
  await session.stop();
  core.preferenceStore.items.clear();

  await session.start();

  expect(session.store.getState().status).toBe("signedOut");
});

test("a database that cannot be opened is a failure that a restart clears", async () => {
  const { session, core } = await createTestSession();
  jest
    .spyOn(core.databases, "open")
    .mockRejectedValueOnce(new Error("disk I/O error"));

  await session.start();
  expect(session.store.getState().status).toBe("failed");

  await session.start();
  expect(session.store.getState().status).toBe("signedIn");
});

test("another user of the device does not see the first user's queue", async () => {
  const { session, server, user, tokens } = await createTestSession();
  await queueChange(session);
  await session.signOut();
  const otherUser = {
    ...user,
    id: "00000000-0000-7000-8000-0000000000a2",
    email: "other@example.test",
  };
  server.setRoute(
    "POST /auth/sign-in",
    okResponse({ ...tokens, user: otherUser }),
  );

  await session.signIn({ ...credentials, email: otherUser.email });

  expect(getWorkspace(session).user).toEqual(otherUser);
  expect(await countUnsentChanges(session)).toEqual({});
});

test("a password reset keeps the queue", async () => {
  const { session, server } = await createTestSession();
  await queueChange(session);
  await session.signOut();
  server.setRoute("POST /auth/reset-password", noContentResponse);

  await session.resetPassword({
    email: credentials.email,
    code: "CODE",
    password: "another password",
  });

  expect(await countUnsentChanges(session)).toEqual({ [testCompany.name]: 1 });
});
