import { screen } from "@testing-library/react-native";

import {
  errorResponse,
  noContentResponse,
  okResponse,
} from "../../support/fakeHttpServer";
import { fillField, pressButton } from "../../support/interactions";
import { renderApp } from "../../support/renderApp";
import { credentials } from "../../support/sessionActions";
import { createTestDevice } from "../../support/testSession";

async function openFromSignIn(buttonName: RegExp) {
  const device = await createTestDevice();
  await device.session.start();
  await renderApp(device);
  await fillField("E-mail", credentials.email);
  await pressButton(buttonName);
  return device;
}

describe("Accept invitation", () => {
  async function submitInvitation(password = credentials.password) {
    await fillField("E-mail", ` ${credentials.email} `);
    await fillField("Invitation code", " 7K2M-9QXD ");
    await fillField("Your name", "Lead Auditor");
    await fillField("New password", password);
    await pressButton("Create account");
  }

  test("creates the account and signs in", async () => {
    const { server, tokens, user } = await openFromSignIn(/Accept invitation/);
    server.setRoute(
      "POST /auth/accept-invitation",
      okResponse({ ...tokens, user }),
    );

    await submitInvitation();

    await screen.findByRole("heading", { name: "Audit Plan" });
    expect(server.requests[0]?.body).toEqual({
      ...credentials,
      code: "7K2M-9QXD",
      displayName: "Lead Auditor",
      language: "en",
    });
  });

  test("explains an expired code", async () => {
    const { server } = await openFromSignIn(/Accept invitation/);
    server.setRoute(
      "POST /auth/accept-invitation",
      errorResponse(400, "invalid_code"),
    );

    await submitInvitation();

    expect(
      await screen.findByText("This code is wrong, used or expired."),
    ).toBeOnTheScreen();
  });

  test.each([
    ["of 9 characters", "123456789", /^Use at least 10/],
    ["of 74 bytes", "ñ".repeat(37), /^Use at most 72/],
  ])("refuses a password %s", async (_description, password, message) => {
    await openFromSignIn(/Accept invitation/);

    await submitInvitation(password);

    expect(await screen.findByText(message)).toBeOnTheScreen();
  });
});

test("Forgot password mails a code, sets the password and signs in", async () => {
  const { server } = await openFromSignIn(/Forgot password/);
  server.setRoute("POST /auth/forgot-password", noContentResponse);
  server.setRoute("POST /auth/reset-password", noContentResponse);

  await pressButton("Send code");
  await fillField("Reset code", "4HBT");
  await fillField("New password", credentials.password);
  await pressButton("Set password and sign in");

  await screen.findByRole("heading", { name: "Audit Plan" });
  expect(server.requests.slice(0, 2)).toMatchObject([
    { route: "POST /auth/forgot-password", body: { email: credentials.email } },
    {
      route: "POST /auth/reset-password",
      body: { ...credentials, code: "4HBT" },
    },
  ]);
});
