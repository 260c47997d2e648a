import { fireEvent, screen } from "@testing-library/react-native";

import type { Role } from "@/domain/records";

import { okResponse } from "../../support/fakeHttpServer";
import { fillField, pressButton } from "../../support/interactions";
import { renderApp } from "../../support/renderApp";
import { createTestSession } from "../../support/testSession";

async function renderSettings(role: Role = "planner") {
  const device = await createTestSession({ role });
  await renderApp(device, {
    route: { name: "Tabs", params: { screen: "Settings" } },
  });
  return device;
}

async function chooseOption(preferenceName: RegExp, optionName: RegExp) {
  await pressButton(preferenceName);
  await fireEvent.press(await screen.findByRole("radio", { name: optionName }));
}

test("shows the account, the company and the version", async () => {
  await renderSettings();

  for (const text of [
    "Lead Auditor",
    "lead@example.test",
    "Company code SAMPLE",
    "Clausemark 1.2.3",
  ]) {
    expect(screen.getByText(text)).toBeOnTheScreen();
  }
});

test.each([
  ["planner", 1],
  ["auditor", 0],
] as const)("the role %s gets %i Team row", async (role, rowCount) => {
  await renderSettings(role);

  expect(screen.queryAllByText("Team")).toHaveLength(rowCount);
});

test.each([
  ["mediaQuality", "high", /Media quality/, /High/],
  ["theme", "dark", /Theme/, /Dark/],
  ["paperSize", "letter", /Paper size/, /US Letter/],
] as const)("sets %s to %s", async (name, value, rowName, optionName) => {
  const { session } = await renderSettings();

  await chooseOption(rowName, optionName);

  expect(session.preferences.store.getState()[name]).toBe(value);
});

test("choosing Español translates the screen", async () => {
  await renderSettings();

  await chooseOption(/Language/, /Español/);

  expect(await screen.findByText("Tamaño del papel")).toBeOnTheScreen();
});

test("the switch turns on automatic sync", async () => {
  const { workspace } = await renderSettings();

  await fireEvent(
    screen.getByLabelText("Sync automatically"),
    "valueChange",
    true,
  );

  expect(workspace.sync.getState().isAutomatic).toBe(true);
});

test("an edited name is shown", async () => {
  const { server, user } = await renderSettings();
  server.setRoute("PATCH /me", ({ body }) =>
    okResponse({ ...user, ...(body as object) }),
  );

  await pressButton(/Edit profile/);
  await fillField("Your name", "Principal Auditor");
  await pressButton("Save");

  expect(await screen.findByText("Principal Auditor")).toBeOnTheScreen();
});
