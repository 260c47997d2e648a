import { fireEvent, screen } from "@testing-library/react-native";

import { addDays, getToday } from "@/common/format/calendarDate";
import type { LocalStore } from "@/database/LocalStore";

import { seedClosedAudit } from "../../support/closedAudit";
import { pressButton } from "../../support/interactions";
import { buildAction, buildQuestions } from "../../support/recordBuilders";
import { renderApp } from "../../support/renderApp";
import { createTestSession } from "../../support/testSession";
import { seedAudit, seedRecords } from "../../support/testStore";

async function seedProgramme(store: LocalStore) {
  const startDate = getToday();
  const { auditId, getFindingId } = await seedClosedAudit(store, {
    startDate,
    questions: buildQuestions(2),
    results: [
      { result: "negative", score: 1, severity: "major" },
      { score: 5 },
    ],
  });
  await seedAudit(store, { startDate, site: "South plant" });
  const dueDate = addDays(getToday(), -8);
  await seedRecords(store, {
    actions: [buildAction({ auditId, findingId: getFindingId(0), dueDate })],
  });
}

async function renderInsights(seed?: (store: LocalStore) => Promise<unknown>) {
  const device = await createTestSession();
  await seed?.(device.workspace.store);
  await renderApp(device, {
    route: { name: "Tabs", params: { screen: "Insights" } },
  });
}

test("a company without audits is invited to schedule one", async () => {
  await renderInsights();

  expect(
    await screen.findByRole("button", { name: "Create audit" }),
  ).toBeOnTheScreen();
});

test("an audit in progress does not lower the average score", async () => {
  await renderInsights(seedProgramme);

  expect(
    await screen.findByRole("button", { name: "60% Average score" }),
  ).toBeOnTheScreen();
});

test("the score trend has a text alternative", async () => {
  await renderInsights(seedProgramme);

  expect(
    await screen.findByRole("img", { name: /^North plant: .* 60%\.$/ }),
  ).toBeOnTheScreen();
});

test("the site filter narrows the figures", async () => {
  await renderInsights(seedProgramme);
  await screen.findByRole("button", { name: "1 of 2 Audits finished" });

  await pressButton("Site: All sites");
  await fireEvent.press(
    await screen.findByRole("radio", { name: /^South plant/ }),
  );

  expect(
    await screen.findByRole("button", { name: "0 of 1 Audits finished" }),
  ).toBeOnTheScreen();
  expect(screen.getByRole("button", { name: "0 Findings" })).toBeOnTheScreen();
});

test("an audit before the period shows once the filters are cleared", async () => {
  await renderInsights((store) =>
    seedClosedAudit(store, { startDate: "2020-01-01", results: [] }),
  );

  await pressButton("Show all audits");

  expect(
    await screen.findByRole("button", { name: "1 of 1 Audits finished" }),
  ).toBeOnTheScreen();
});

test.each([
  ["Major: 1", /Calibration is overdue/],
  ["1, 8–30 days late", /Add the gauge to the calibration plan/],
  ["North plant: 60% on average", /Production audit.*6 \/ 10/],
])("the figure %s opens its list", async (figure, expectedRow) => {
  await renderInsights(seedProgramme);

  await pressButton(figure);

  expect(
    await screen.findByRole("button", { name: expectedRow }),
  ).toBeOnTheScreen();
});
