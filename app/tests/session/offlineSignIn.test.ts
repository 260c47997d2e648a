import { errorResponse, noContentResponse } from "../support/fakeHttpServer";
import {
  countUnsentChanges,
  credentials,
  queueChange,
  waitForStatus,
} from "../support/sessionActions";
import {
  createTestDevice,
  getWorkspace,
  testCompany,
} from "../support/testSession";

const wrongCredentials = { ...credentials, password: "wrong password" };

/** A user signed in, queued one change, logged out and lost the connection. */
async function createUsedDevice() {
  const device = await createTestDevice();
  await device.session.start();
  await device.session.signIn(credentials);
  await queueChange(device.session);
  await device.session.signOut();
  device.core.setOnline(false);
  return device;
}

async function failAttempts(
  { session }: Awaited<ReturnType<typeof createUsedDevice>>,
  count: number,
) {
  for (let index = 0; index < count; index++) {
    await expect(session.signIn(wrongCredentials)).rejects.toMatchObject({
      code: "wrong_password",
    });
  }
}

afterEach(() => jest.restoreAllMocks());

test("a first sign-in needs a connection", async () => {
  const { session, core } = await createTestDevice();
  await session.start();
  core.setOnline(false);

  await expect(session.signIn(credentials)).rejects.toMatchObject({
    code: "unknown_account",
  });
});

test("a known user opens their data, in any letter case of the address", async () => {
  const { session } = await createUsedDevice();

  await session.signIn({ ...credentials, email: " Lead@Example.TEST " });

  expect(await countUnsentChanges(session)).toEqual({ [testCompany.name]: 1 });
});

test("the verifier is used when the device is online and the server is down", async () => {
  const { session, core, server } = await createUsedDevice();
  core.setOnline(true);
  server.setRoute("POST /auth/sign-in", { status: 502, body: "Bad Gateway" });

  await session.signIn(credentials);

  expect(session.store.getState().status).toBe("signedIn");
});

test("five wrong passwords delay the right one, also after a restart", async () => {
  const device = await createUsedDevice();
  jest.spyOn(Date, "now").mockReturnValue(1_000_000);
  await failAttempts(device, 5);

  await device.session.start();

  await expect(device.session.signIn(credentials)).rejects.toMatchObject({
    code: "delayed",
    remainingDelayMs: 30_000,
  });
});

test("each further wrong password doubles the delay", async () => {
  const device = await createUsedDevice();
  const now = jest.spyOn(Date, "now").mockReturnValue(1_000_000);
  await failAttempts(device, 5);

  now.mockReturnValue(1_030_000);
  await failAttempts(device, 1);

  await expect(device.session.signIn(credentials)).rejects.toMatchObject({
    remainingDelayMs: 60_000,
  });
});

test("after a password change only the new password works offline", async () => {
  const { session, core, server } = await createUsedDevice();
  core.setOnline(true);
  server.setRoute("POST /auth/change-password", noContentResponse);
  await session.signIn(credentials);
  await session.changePassword({
    currentPassword: credentials.password,
    password: "another password",
  });
  await session.signOut();
  core.setOnline(false);

  await expect(session.signIn(credentials)).rejects.toMatchObject({
    code: "wrong_password",
  });
  await session.signIn({ ...credentials, password: "another password" });
  expect(session.store.getState().status).toBe("signedIn");
});

describe("once the connection returns", () => {
  test("the session gets tokens without asking for the password", async () => {
    const { session, core } = await createUsedDevice();
    await session.signIn(credentials);

    core.setOnline(true);

    await expect(getWorkspace(session).api.getCapabilities()).resolves.toEqual({
      dictationLanguages: ["en", "es"],
    });
  });

  test("a password that the server refuses stops working offline", async () => {
    const { session, core, server } = await createUsedDevice();
    await session.signIn(credentials);
    server.setRoute(
      "POST /auth/sign-in",
      errorResponse(400, "invalid_credentials"),
    );
    core.setOnline(true);

    await getWorkspace(session).sync.sync();
    await waitForStatus(session, "signedOut");
    core.setOnline(false);

    await expect(session.signIn(credentials)).rejects.toMatchObject({
      code: "unknown_account",
    });
  });

  test("a relaunched session stays open while the server is unreachable", async () => {
    const { session, core } = await createUsedDevice();
    await session.signIn(credentials);
    await session.start();
    core.setOnline(true);

    await expect(session.reloadUser()).rejects.toMatchObject({
      code: "network",
    });

    expect(await countUnsentChanges(session)).toEqual({
      [testCompany.name]: 1,
    });
  });

  test("a relaunched session asks for the password when the server answers", async () => {
    const { session, core, server } = await createUsedDevice();
    await session.signIn(credentials);
    await session.start();
    server.setRoute("GET /healthz", noContentResponse);
    core.setOnline(true);

    await getWorkspace(session).sync.sync();

    expect(await waitForStatus(session, "signedOut")).toMatchObject({
      notice: { kind: "sessionExpired" },
    });
  });
});
