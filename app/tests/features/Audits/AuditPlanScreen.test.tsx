import {
  act,
  fireEvent,
  screen,
  userEvent,
} from "@testing-library/react-native";

import { saveAnswer } from "@/database/repositories/answers";

import { renderApp } from "../../support/renderApp";
import { createTestSession } from "../../support/testSession";
import { seedAudit } from "../../support/testStore";

async function renderPlan() {
  const device = await createTestSession();
  const { store } = device.workspace;
  await seedAudit(store, {
    title: "Waste storage",
    site: "Almacén sur",
    isStarted: false,
    startDate: "2020-01-07",
    endDate: "2020-01-07",
  });
  const { auditId, getQuestionId } = await seedAudit(store, {
    title: "Calibration",
    site: "North plant",
    startDate: "2099-01-07",
    endDate: "2099-01-07",
  });
  await saveAnswer(store, {
    auditId,
    questionId: getQuestionId(0),
    patch: { result: "positive" },
  });
  await renderApp(device);
  await screen.findByText("Calibration");
}

afterEach(() => jest.useRealTimers());

test("a row shows the audit's progress", async () => {
  await renderPlan();

  expect(screen.getByRole("button", { name: /Calibration/ })).toHaveTextContent(
    /1 of 3.*33%.*In progress/,
  );
});

test("only an unfinished audit past its end date is overdue", async () => {
  await renderPlan();

  expect(screen.getByRole("button", { name: /Overdue/ })).toHaveTextContent(
    /Waste storage/,
  );
});

test("an audit becomes overdue when the app resumes on a later day", async () => {
  jest.useFakeTimers({ advanceTimers: true });
  const device = await createTestSession();
  await seedAudit(device.workspace.store, {
    title: "Calibration",
    startDate: "2099-01-07",
    endDate: "2099-01-07",
  });
  await renderApp(device);
  await screen.findByText("Calibration");
  await act(() => device.core.setForeground(false));

  jest.setSystemTime(new Date("2099-01-08T09:00:00"));
  await act(() => device.core.setForeground(true));

  expect(screen.getByText("Overdue")).toBeOnTheScreen();
});

test("the status filter hides the other audits", async () => {
  await renderPlan();

  await userEvent.press(screen.getByRole("radio", { name: "Planned 1" }));

  expect(screen.getByText("Waste storage")).toBeOnTheScreen();
  expect(screen.queryByText("Calibration")).toBeNull();
});

test("search matches a site whatever its case and accents", async () => {
  await renderPlan();

  await fireEvent.changeText(
    screen.getByLabelText("Search title or site"),
    "ALMACEN",
  );

  expect(screen.getByText("Waste storage")).toBeOnTheScreen();
  expect(screen.queryByText("Calibration")).toBeNull();
});

test("the sync button counts the pending changes", async () => {
  await renderPlan();

  expect(
    await screen.findByRole("button", { name: "1 change to send" }),
  ).toBeOnTheScreen();
});
