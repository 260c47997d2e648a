import { act, fireEvent, screen, waitFor } from "@testing-library/react-native";

import type { Member } from "@/domain/records";

import { doubleTapButton } from "../../support/doubleTap";
import {
  errorResponse,
  noContentResponse,
  okResponse,
} from "../../support/fakeHttpServer";
import { fillField, pressButton } from "../../support/interactions";
import { renderApp } from "../../support/renderApp";
import { queueChange } from "../../support/sessionActions";
import { createTestSession, createTestUser } from "../../support/testSession";

const planner: Member = {
  ...createTestUser(),
  role: "planner",
  removed: false,
};
const auditor: Member = {
  id: "00000000-0000-7000-8000-0000000000a2",
  email: "quality@example.test",
  displayName: "Quality Auditor",
  role: "auditor",
  removed: false,
};
const invitation = {
  id: "00000000-0000-7000-8000-0000000000b1",
  email: "safety@example.test",
  role: "auditor",
  expiresAt: "2027-01-25T09:00:00.000Z",
};

async function renderTeam(invitations: object[] = []) {
  const device = await createTestSession();
  device.server.setRoute(
    "GET /team",
    okResponse({ members: [planner, auditor], invitations }),
  );
  await renderApp(device, { route: { name: "Team" } });
  await screen.findByText("2 members");
  return device;
}

async function chooseMenuItem(subject: string, name: RegExp) {
  await pressButton(`Actions for ${subject}`);
  await fireEvent.press(await screen.findByRole("menuitem", { name }));
}

test("an invitation is sent with the chosen role and then listed", async () => {
  const { server } = await renderTeam();
  server.setRoute("POST /team/invitations", okResponse(invitation));
  server.setRoute(
    "GET /team",
    okResponse({ members: [planner], invitations: [invitation] }),
  );

  await pressButton("Invite");
  await fillField("E-mail", invitation.email);
  await fireEvent.press(screen.getByRole("radio", { name: "Planner" }));
  await pressButton("Send invitation");

  await screen.findByText(/^Valid until/);
  expect(server.listRequests("POST /team/invitations")[0]?.body).toEqual({
    email: invitation.email,
    role: "planner",
    language: "en",
  });
});

test("inviting a member is explained in the dialog", async () => {
  const { server } = await renderTeam();
  server.setRoute(
    "POST /team/invitations",
    errorResponse(409, "already_member"),
  );

  await pressButton("Invite");
  await fillField("E-mail", auditor.email);
  await pressButton("Send invitation");

  expect(
    await screen.findByText("This person is already a member."),
  ).toBeOnTheScreen();
});

test("an invitation is revoked after a confirmation", async () => {
  const { server } = await renderTeam([invitation]);
  server.setRoute(
    `DELETE /team/invitations/${invitation.id}`,
    noContentResponse,
  );

  await chooseMenuItem(invitation.email, /Revoke invitation/);
  await pressButton("Revoke invitation");

  expect(
    await screen.findByText("The invitation was revoked."),
  ).toBeOnTheScreen();
});

test("an auditor can be made a planner", async () => {
  const { server } = await renderTeam();
  const route = `PATCH /team/members/${auditor.id}`;
  server.setRoute(route, okResponse({ ...auditor, role: "planner" }));

  await chooseMenuItem("Quality Auditor", /Make planner/);

  await screen.findByText("Quality Auditor is now a planner.");
  expect(server.listRequests(route)[0]?.body).toEqual({ role: "planner" });
});

test("with automatic sync off, a role change sends no queued work", async () => {
  const { server, session } = await renderTeam();
  await act(() => queueChange(session));
  server.setRoute(
    `PATCH /team/members/${auditor.id}`,
    okResponse({ ...auditor, role: "planner" }),
  );

  await chooseMenuItem("Quality Auditor", /Make planner/);

  await screen.findByText("Quality Auditor is now a planner.");
  expect(server.listRequests("POST /sync/changes")).toEqual([]);
});

test("a member is removed only after a confirmation", async () => {
  const { server } = await renderTeam();
  const route = `DELETE /team/members/${auditor.id}`;
  server.setRoute(route, noContentResponse);

  await chooseMenuItem("Quality Auditor", /Remove from company/);
  expect(server.listRequests(route)).toEqual([]);
  await pressButton("Remove");

  expect(
    await screen.findByText("Quality Auditor was removed."),
  ).toBeOnTheScreen();
});

test("the only planner has no actions", async () => {
  await renderTeam();

  expect(
    screen.queryByRole("button", { name: /Actions for Lead Auditor/ }),
  ).toBeNull();
});

test("offline, the team is read-only", async () => {
  const { core } = await renderTeam();

  await act(() => core.setOnline(false));

  expect(screen.getByRole("button", { name: "Invite" })).toBeDisabled();
  expect(screen.queryByRole("button", { name: /Actions for/ })).toBeNull();
});

test("a failed load can be retried", async () => {
  const device = await createTestSession();
  await renderApp(device, { route: { name: "Team" } });
  await screen.findByText(/^The server cannot be reached/);
  device.server.setRoute(
    "GET /team",
    okResponse({ members: [planner], invitations: [] }),
  );

  await pressButton("Retry");

  expect(await screen.findByText("1 member")).toBeOnTheScreen();
});

test("a double tap sends one invitation", async () => {
  const { server } = await renderTeam();
  server.setRoute("POST /team/invitations", okResponse(invitation));
  await pressButton("Invite");
  await fillField("E-mail", invitation.email);

  await doubleTapButton("Send invitation");

  await waitFor(() => expect(screen.queryByLabelText("E-mail")).toBeNull());
  expect(server.listRequests("POST /team/invitations")).toHaveLength(1);
});

describe("closing the invitation dialog", () => {
  async function closeDialogWith(email: string) {
    await renderTeam();
    await pressButton("Invite");
    await fillField("E-mail", email);
    await pressButton("Close");
  }

  test("keeps typed text after Keep editing", async () => {
    await closeDialogWith("safety@");

    await pressButton("Keep editing");

    expect(await screen.findByLabelText("E-mail")).toHaveDisplayValue(
      "safety@",
    );
  });

  test("drops typed text after Discard", async () => {
    await closeDialogWith("safety@");

    await pressButton("Discard");

    await pressButton("Invite");
    expect(await screen.findByLabelText("E-mail")).toHaveDisplayValue("");
  });

  test("by a tap outside asks first", async () => {
    await renderTeam();
    await pressButton("Invite");
    await fillField("E-mail", "safety@");

    await fireEvent.press(
      screen.getByLabelText("Dismiss", { includeHiddenElements: true }),
    );

    expect(await screen.findByText("Discard your changes?")).toBeOnTheScreen();
  });

  test("asks nothing when nothing was typed", async () => {
    await closeDialogWith("");

    expect(screen.queryByText("Discard your changes?")).toBeNull();
    expect(screen.queryByLabelText("E-mail")).toBeNull();
  });
});
