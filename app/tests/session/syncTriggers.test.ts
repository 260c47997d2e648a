import { okResponse } from "../support/fakeHttpServer";
import { buildPage } from "../support/syncResponses";
import { createTestSession } from "../support/testSession";

/** A settled session with "Sync automatically" on. `nextPull` awaits a request. */
async function createAutomaticSession() {
  const device = await createTestSession();
  await device.session.preferences.update({ syncAutomatically: true });
  await device.workspace.sync.sync();
  const nextPull = new Promise<string>((resolve) => {
    device.server.setRoute("GET /sync", ({ route }) => {
      resolve(route);
      return okResponse(buildPage());
    });
  });
  return { ...device, nextPull };
}

test("returning to the foreground starts a sync", async () => {
  const { core, nextPull } = await createAutomaticSession();

  core.setForeground(false);
  core.setForeground(true);

  expect(await nextPull).toBe("GET /sync");
});

test("reconnecting starts a sync", async () => {
  const { core, nextPull } = await createAutomaticSession();

  core.setOnline(false);
  core.setOnline(true);

  expect(await nextPull).toBe("GET /sync");
});

test("leaving the foreground saves text being typed", async () => {
  const { core, workspace } = await createTestSession();
  const flush = jest.fn(() => Promise.resolve());
  workspace.unsavedEdits.register(flush);

  core.setForeground(false);

  expect(flush).toHaveBeenCalledTimes(1);
});
