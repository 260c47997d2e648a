import { screen } from "@testing-library/react-native";

import { saveFinding } from "@/database/repositories/findings";
import type { PushRequest } from "@/sync/SyncTransport";

import { errorResponse, okResponse } from "../../support/fakeHttpServer";
import { pressButton } from "../../support/interactions";
import { renderApp } from "../../support/renderApp";
import { rejectPushes } from "../../support/sessionActions";
import { createPushResponse } from "../../support/syncResponses";
import { createTestSession } from "../../support/testSession";
import { seedAudit } from "../../support/testStore";

const PUSH_ROUTE = "POST /sync/changes";

async function queueFinding() {
  const device = await createTestSession();
  const { store } = device.workspace;
  const { auditId, getQuestionId } = await seedAudit(store);
  await saveFinding(store, {
    auditId,
    questionId: getQuestionId(0),
    description: "Blocked exit",
    severity: "major",
  });
  return device;
}

type Device = Awaited<ReturnType<typeof queueFinding>>;

async function rejectQueue({ server, workspace }: Device) {
  rejectPushes(server, "not_assigned");
  await workspace.sync.sync();
}

const openSyncScreen = (device: Device) =>
  renderApp(device, { route: { name: "Sync" } });

test("a waiting change is listed with its content", async () => {
  await openSyncScreen(await queueFinding());

  expect(await screen.findByLabelText("Finding")).toHaveTextContent(
    /Major.*Blocked exit/,
  );
});

test("a rejected change shows its reason", async () => {
  const device = await queueFinding();
  await rejectQueue(device);

  await openSyncScreen(device);

  expect(await screen.findByLabelText("Finding")).toHaveTextContent(
    /Blocked exit.*You are not assigned to this audit/,
  );
});

test("a rejected change is discarded only after a confirmation", async () => {
  const device = await queueFinding();
  await rejectQueue(device);
  await openSyncScreen(device);

  await pressButton("Discard");

  expect(await screen.findByText("Discard this change?")).toBeOnTheScreen();
});

test("Retry sends a change that failed five times", async () => {
  const device = await queueFinding();
  device.server.setRoute(PUSH_ROUTE, errorResponse(500, "internal"));
  for (let attempt = 0; attempt < 5; attempt++)
    await device.workspace.sync.sync();
  device.server.setRoute(PUSH_ROUTE, ({ body }) =>
    okResponse(createPushResponse(body as PushRequest)),
  );
  await openSyncScreen(device);

  await pressButton("Retry");

  expect(await screen.findByText("Everything is sent")).toBeOnTheScreen();
});

test("offline, the screen says that work is safe", async () => {
  const device = await queueFinding();
  device.core.setOnline(false);

  await openSyncScreen(device);

  expect(
    await screen.findByText(/Everything is saved on this device/),
  ).toBeOnTheScreen();
});
