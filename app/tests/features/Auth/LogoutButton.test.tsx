import { act, screen } from "@testing-library/react-native";

import { errorResponse } from "../../support/fakeHttpServer";
import { pressButton } from "../../support/interactions";
import { renderApp } from "../../support/renderApp";
import {
  acceptPushes,
  queueChange,
  rejectPushes,
} from "../../support/sessionActions";
import { createTestSession } from "../../support/testSession";

async function pressLogout(
  changeCount: number,
  { hasRejectedChange = false } = {},
) {
  const device = await createTestSession();
  if (hasRejectedChange) {
    await queueChange(device.session, "Rejected");
    rejectPushes(device.server, "forbidden");
    await device.workspace.sync.sync();
  }
  for (let index = 0; index < changeCount; index++) {
    await queueChange(device.session, `System ${index}`);
  }
  await renderApp(device, {
    route: { name: "Tabs", params: { screen: "Settings" } },
  });
  await pressButton("Logout");
  return device;
}

const findSignInHeading = () =>
  screen.findByRole("heading", { name: "Sign in" });

test("logs out at once when nothing is unsent", async () => {
  await pressLogout(0);

  expect(await findSignInHeading()).toBeOnTheScreen();
});

test("Sync and log out pushes before it ends the session", async () => {
  const { server } = await pressLogout(3);
  acceptPushes(server);
  await screen.findByText("3 unsent changes");

  await pressButton("Sync and log out");

  await findSignInHeading();
  const routes = server.requests.map(({ route }) => route);
  expect(routes.filter((route) => route.startsWith("POST"))).toEqual([
    "POST /sync/changes",
    "POST /auth/sign-out",
  ]);
});

test("a failed sync keeps the user signed in and says so", async () => {
  const { server, session } = await pressLogout(1);
  server.setRoute("POST /sync/changes", errorResponse(503, "unavailable"));

  await pressButton("Sync and log out");

  await screen.findByText(/^Not everything could be synced/);
  expect(session.store.getState().status).toBe("signedIn");
});

test("Sync and log out is not offered for rejected changes alone", async () => {
  await pressLogout(0, { hasRejectedChange: true });

  await screen.findByRole("button", { name: "Log out, keep on device" });

  expect(screen.queryByRole("button", { name: "Sync and log out" })).toBeNull();
});

test("a rejected change that was listed does not block Sync and log out", async () => {
  const { server } = await pressLogout(1, { hasRejectedChange: true });
  acceptPushes(server);
  await screen.findByText(/1 change was not accepted/);

  await pressButton("Sync and log out");

  expect(await findSignInHeading()).toBeOnTheScreen();
});

test("a change that the logout's sync gets rejected is shown first", async () => {
  const { server, session } = await pressLogout(1);
  rejectPushes(server, "forbidden");

  await pressButton("Sync and log out");

  await screen.findByText(/1 change was not accepted/);
  expect(session.store.getState().status).toBe("signedIn");
});

test("Log out, keep on device sends nothing", async () => {
  const { server } = await pressLogout(1);

  await pressButton("Log out, keep on device");

  await findSignInHeading();
  expect(server.listRequests("POST /sync/changes")).toEqual([]);
});

test("Cancel keeps the session", async () => {
  const { session } = await pressLogout(1);

  await pressButton("Cancel");

  expect(screen.queryByText("1 unsent change")).toBeNull();
  expect(session.store.getState().status).toBe("signedIn");
});

test("offline, the changes can only be kept on the device", async () => {
  const { core } = await pressLogout(1);
  await screen.findByRole("button", { name: "Sync and log out" });

  await act(() => core.setOnline(false));

  expect(screen.queryByRole("button", { name: "Sync and log out" })).toBeNull();
  expect(
    screen.getByRole("button", { name: "Log out, keep on device" }),
  ).toBeEnabled();
});
