import { act, fireEvent, screen, waitFor } from "@testing-library/react-native";

import { errorResponse, okResponse } from "../../support/fakeHttpServer";
import { fillField, pressButton } from "../../support/interactions";
import { renderApp } from "../../support/renderApp";
import { queueChange } from "../../support/sessionActions";
import {
  createTestSession,
  createTestUser,
  getWorkspace,
  secondCompany,
  testCompany,
} from "../../support/testSession";

async function renderCompanySetup(companies = [testCompany]) {
  const device = await createTestSession({ companies });
  await renderApp(device, { route: { name: "CompanySetup" } });
  return device;
}

test("choosing another company opens it", async () => {
  const { session } = await renderCompanySetup([testCompany, secondCompany]);

  await fireEvent.press(
    screen.getByRole("radio", { name: /Sample Logistics/ }),
  );

  await waitFor(() =>
    expect(getWorkspace(session).company).toEqual(secondCompany),
  );
});

test("the plan names another company that has unsent work", async () => {
  const device = await createTestSession({
    companies: [testCompany, secondCompany],
  });
  await queueChange(device.session);
  await device.session.switchCompany(secondCompany.id);

  await renderApp(device);

  expect(
    await screen.findByText(/^Sample Manufacturing has 1 unsent change/),
  ).toBeOnTheScreen();
});

test("adding a company asks for a new sign-in", async () => {
  const { server } = await renderCompanySetup();
  server.setRoute("POST /companies", okResponse(secondCompany));

  await fillField("Company code", "LOGISTICS");
  await pressButton("Add company");

  expect(
    await screen.findByText(
      "Sample Logistics was added. Sign in again to open it.",
    ),
  ).toBeOnTheScreen();
});

test("an unknown code is explained", async () => {
  const { server } = await renderCompanySetup();
  server.setRoute("POST /companies", errorResponse(400, "unknown_company"));

  await fillField("Company code", "UNKNOWN");
  await pressButton("Add company");

  expect(
    await screen.findByText("No company with this code has invited you."),
  ).toBeOnTheScreen();
});

test("a company cannot be added offline", async () => {
  const { core } = await renderCompanySetup();

  await act(() => core.setOnline(false));

  expect(screen.getByRole("button", { name: "Add company" })).toBeDisabled();
});

test("a removed member is told that their unsent change is kept", async () => {
  const device = await createTestSession();
  await queueChange(device.session);
  device.server.setRoute("GET /me", okResponse(createTestUser([])));
  await renderApp(device);

  await act(() => device.session.reloadUser());

  expect(
    screen.getByText("You are no longer a member of Sample Manufacturing."),
  ).toBeOnTheScreen();
  expect(screen.getByText(/^Your unsent change stays/)).toBeOnTheScreen();
});
