import { act, screen, waitFor } from "@testing-library/react-native";

import { flushAutosaves } from "@/common/feedback/autosave";
import { getToday } from "@/common/format/calendarDate";
import { getAudit, listAudits } from "@/database/repositories/auditQueries";

import { doubleTapButton } from "../../support/doubleTap";
import { fillField, pressButton } from "../../support/interactions";
import { renderApp } from "../../support/renderApp";
import { createTestSession } from "../../support/testSession";
import { seedAudit, seedRecords } from "../../support/testStore";

async function prepareAudit() {
  const device = await createTestSession();
  const { store } = device.workspace;
  const seeded = await seedAudit(store, {
    title: "Calibration",
    site: "North plant",
    isStarted: false,
  });
  return { device, store, ...seeded };
}

test("an incomplete form names each missing field", async () => {
  const { device, store } = await prepareAudit();
  await seedAudit(store);
  await renderApp(device, { route: { name: "AuditForm" } });

  await pressButton("Schedule audit");

  expect(await screen.findAllByText("Fill in this field.")).toHaveLength(2);
  expect(screen.getAllByText("Choose one.")).toHaveLength(2);
});

test("a company's only system and checklist are preselected", async () => {
  const { device, store } = await prepareAudit();
  await renderApp(device, { route: { name: "AuditForm" } });
  await fillField("Title", "Warehouse");
  await fillField("Site", "South plant");

  await pressButton("Schedule audit");

  await waitFor(async () => expect(await listAudits(store)).toHaveLength(2));
});

test("an empty company's first system is added and selected in the form", async () => {
  await renderApp(await createTestSession(), { route: { name: "AuditForm" } });
  await pressButton("Add system");
  await fillField("System name", "Quality");

  await pressButton("Save");

  expect(
    await screen.findByRole("button", { name: "Management system: Quality" }),
  ).toBeOnTheScreen();
});

test("Write a checklist opens an empty template", async () => {
  await renderApp(await createTestSession(), { route: { name: "AuditForm" } });

  await pressButton("Write a checklist");

  expect(
    await screen.findByRole("button", { name: /^Publish/ }),
  ).toBeOnTheScreen();
});

test("a site of an earlier audit is suggested", async () => {
  const { device } = await prepareAudit();
  await renderApp(device, { route: { name: "AuditForm" } });

  await pressButton("North plant");

  expect(screen.getByLabelText("Site")).toHaveDisplayValue("North plant");
});

test("typed text is restored after leaving the form", async () => {
  const { device } = await prepareAudit();
  await renderApp(device, { route: { name: "AuditForm" } });
  await fillField("Title", "Half a title");
  await pressButton("Back");
  await act(flushAutosaves);

  await pressButton("Create audit");

  expect(await screen.findByLabelText("Title")).toHaveDisplayValue(
    "Half a title",
  );
});

test("saving an edit keeps a colleague's change to another field", async () => {
  const { device, store, audit, auditId } = await prepareAudit();
  await renderApp(device, {
    route: { name: "AuditForm", params: { auditId } },
  });
  await fillField("Title", "Gauges");
  await act(() =>
    seedRecords(store, { audits: [{ ...audit, site: "South depot" }] }),
  );

  await pressButton("Save changes");

  await waitFor(async () =>
    expect(await getAudit(store, auditId)).toMatchObject({
      title: "Gauges",
      site: "South depot",
    }),
  );
});

test("Schedule again copies the plan to today", async () => {
  const { device, store, audit, auditId } = await prepareAudit();
  await renderApp(device, {
    route: { name: "AuditForm", params: { sourceAuditId: auditId } },
  });

  await pressButton("Schedule audit");

  await screen.findByRole("button", { name: "Start" });
  const copies = (await listAudits(store)).filter(({ id }) => id !== auditId);
  expect(copies).toMatchObject([
    {
      title: "Calibration",
      templateId: audit.templateId,
      startDate: getToday(),
    },
  ]);
});

test("a double tap schedules one audit", async () => {
  const { device, store } = await prepareAudit();
  await renderApp(device, { route: { name: "AuditForm" } });
  await fillField("Title", "Warehouse");
  await fillField("Site", "South plant");

  await doubleTapButton("Schedule audit");

  await screen.findByRole("button", { name: "Start" });
  expect(await listAudits(store)).toHaveLength(2);
});
