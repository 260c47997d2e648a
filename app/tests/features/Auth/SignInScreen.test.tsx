import { act, screen } from "@testing-library/react-native";

import { errorResponse } from "../../support/fakeHttpServer";
import { fillField, pressButton } from "../../support/interactions";
import { renderApp } from "../../support/renderApp";
import { credentials } from "../../support/sessionActions";
import {
  createTestDevice,
  createTestSession,
  testCompany,
} from "../../support/testSession";

async function renderSignIn() {
  const device = await createTestDevice();
  await device.session.start();
  await renderApp(device);
  return device;
}

async function submitSignIn({ email, password } = credentials) {
  await fillField("E-mail", email);
  await fillField("Password", password);
  await pressButton("Sign in");
}

test("valid credentials open the Audit Plan", async () => {
  await renderSignIn();

  await submitSignIn();

  expect(
    await screen.findByRole("heading", { name: "Audit Plan" }),
  ).toBeOnTheScreen();
});

test("wrong credentials show an inline error and keep the e-mail", async () => {
  const { server } = await renderSignIn();
  server.setRoute(
    "POST /auth/sign-in",
    errorResponse(400, "invalid_credentials"),
  );

  await submitSignIn();

  expect(
    await screen.findByText("The e-mail or password is not right."),
  ).toBeOnTheScreen();
  expect(screen.getByLabelText("E-mail")).toHaveDisplayValue(credentials.email);
});

test("a malformed e-mail is not sent", async () => {
  const { server } = await renderSignIn();

  await submitSignIn({ ...credentials, email: "lead" });

  expect(await screen.findByText(/^Enter an e-mail address/)).toBeOnTheScreen();
  expect(server.requests).toEqual([]);
});

test("a new device says that it needs a connection", async () => {
  const { core } = await renderSignIn();

  await act(() => core.setOnline(false));

  expect(
    screen.getByText("Connection needed for first sign-in"),
  ).toBeOnTheScreen();
});

test("the password can be revealed", async () => {
  await renderSignIn();

  await pressButton("Show password");

  expect(screen.getByLabelText("Password")).toHaveProp(
    "secureTextEntry",
    false,
  );
});

test("the active company is shown for the last user only", async () => {
  const device = await createTestSession();
  await device.session.signOut();
  await renderApp(device);
  expect(screen.getByText(testCompany.name)).toBeOnTheScreen();

  await fillField("E-mail", "other@example.test");

  expect(screen.queryByText(testCompany.name)).toBeNull();
});
