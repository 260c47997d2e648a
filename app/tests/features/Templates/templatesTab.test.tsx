import { screen, waitFor } from "@testing-library/react-native";

import { listSystems } from "@/database/repositories/systems";
import { listTemplates } from "@/database/repositories/templates";
import type { Records } from "@/domain/records";

import {
  buildAudit,
  buildQuestions,
  buildSystem,
  buildTemplate,
} from "../../support/recordBuilders";
import { renderApp } from "../../support/renderApp";
import { previewFile } from "../../support/spreadsheetFiles";
import { createTestSession } from "../../support/testSession";

import { fillField, pressButton } from "../../support/interactions";
import { pressOption } from "./pressOption";

const template = buildTemplate({ name: "Yard" });
const system = buildSystem();
const usedRecords = {
  templates: [template],
  systems: [system],
  audits: [buildAudit({ systemId: system.id, templateId: template.id })],
};

async function renderTab(records: Partial<Records> = {}) {
  const device = await createTestSession({ records });
  const app = await renderApp(device, {
    route: { name: "Tabs", params: { screen: "Templates" } },
  });
  return { ...app, store: device.workspace.store };
}

async function chooseAction(name: RegExp) {
  await pressButton("Actions for Yard");
  await pressOption("menuitem", name);
}

describe("templates", () => {
  it("shows the next action when there is no template", async () => {
    await renderTab();

    expect(await screen.findByText("No templates yet")).toBeOnTheScreen();
  });

  it("lists a template with its size and usage", async () => {
    await renderTab(usedRecords);

    expect(
      await screen.findByText("3 questions · 1 section · Used by 1 audit"),
    ).toBeOnTheScreen();
  });

  it("deletes an unused template after confirmation", async () => {
    await renderTab({ templates: [template] });

    await chooseAction(/Delete/);
    await pressButton("Delete");

    expect(await screen.findByText("No templates yet")).toBeOnTheScreen();
  });

  it("refuses to delete a template that an audit uses", async () => {
    const { store } = await renderTab(usedRecords);

    await chooseAction(/Delete/);

    expect(
      await screen.findByText(/An audit uses this template/),
    ).toBeOnTheScreen();
    expect(await listTemplates(store)).toHaveLength(1);
  });

  it("duplicates a template as a draft", async () => {
    await renderTab({ templates: [template] });

    await chooseAction(/Duplicate/);

    expect(
      await screen.findByRole("button", {
        name: /Yard \(copy\).*3 questions.*Draft/,
      }),
    ).toBeOnTheScreen();
  });

  it("shares a workbook that holds the questions", async () => {
    const { documents } = await renderTab({ templates: [template] });

    await chooseAction(/Export to Excel/);

    await waitFor(() =>
      expect(documents.sharedFiles).toMatchObject([{ name: "Yard.xlsx" }]),
    );
    expect(
      documents.sharedFiles.map(
        ({ bytes }) => previewFile(bytes).questionCount,
      ),
    ).toEqual([3]);
  });

  it("starts a draft from an earlier version", async () => {
    const questions = buildQuestions(1, { text: "Is the gate locked?" });
    const secondVersion = buildTemplate({
      id: template.id,
      name: "Yard",
      version: 2,
      questions,
    });
    await renderTab({ templates: [template, secondVersion] });

    await chooseAction(/Versions/);
    await screen.findByText("Is the gate locked?");
    await pressOption("radio", /Version 1/);
    await pressButton("Edit from this version");

    expect(
      await screen.findByText("3 questions · Draft, kept on this device"),
    ).toBeOnTheScreen();
  });
});

describe("management systems", () => {
  it("adds a system with its category", async () => {
    const { store } = await renderTab();

    await pressButton("Add system");
    await fillField("System name", " ISO 14001 ");
    await pressOption("radio", "Environment");
    await pressButton("Save");

    await screen.findByText("ISO 14001");
    expect(await listSystems(store)).toMatchObject([
      { name: "ISO 14001", category: "environment" },
    ]);
  });

  it("refuses the name of another system", async () => {
    await renderTab({ systems: [system] });

    await pressButton("Add system");
    await fillField("System name", "iso 9001");
    await pressButton("Save");

    expect(
      await screen.findByText("Another system has this name."),
    ).toBeOnTheScreen();
  });

  it("offers no Delete for a system that an audit uses", async () => {
    await renderTab(usedRecords);

    await pressButton(/ISO 9001/);

    await screen.findByText(/An audit uses this system/);
    expect(screen.queryByRole("button", { name: "Delete" })).toBeNull();
  });
});
