import { screen } from "@testing-library/react-native";

import {
  errorResponse,
  type FakeResponse,
  noContentResponse,
} from "../../support/fakeHttpServer";
import { fillField, pressButton } from "../../support/interactions";
import { renderApp } from "../../support/renderApp";
import { createTestSession } from "../../support/testSession";

async function submitChange(response: FakeResponse) {
  const device = await createTestSession();
  device.server.setRoute("POST /auth/change-password", response);
  await renderApp(device, { route: { name: "ChangePassword" } });
  await fillField("Current password", "current password");
  await fillField("New password", "another password");
  await pressButton("Change password");
}

test("confirms the change", async () => {
  await submitChange(noContentResponse);

  expect(
    await screen.findByText("Your password was changed."),
  ).toBeOnTheScreen();
});

test("points out a wrong current password", async () => {
  await submitChange(errorResponse(400, "invalid_credentials"));

  expect(
    await screen.findByText("This is not your current password."),
  ).toBeOnTheScreen();
});
