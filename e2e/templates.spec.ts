import { readFile } from "node:fs/promises";

import type { Page } from "@playwright/test";

import { toImportedSections } from "@/domain/checklistImport/convertSections";

import {
  createTemplate,
  expect,
  type SeededUser,
  test,
  threeQuestionTemplate,
  viewports,
} from "./support";
import { getButton, getField, openTab } from "./support/controls";
import { importFile } from "./support/templateSteps";

async function dragFirstRowToEnd(page: Page): Promise<void> {
  const handles = page.getByTestId("dragHandle");
  // The list accepts a drag once it has measured and positioned its rows.
  await expect
    .poll(() =>
      handles.last().evaluate((handle) => {
        let row: Element | null = handle;
        while (row && getComputedStyle(row).position !== "absolute")
          row = row.parentElement;
        return row?.querySelectorAll("[data-testid=dragHandle]").length;
      }),
    )
    .toBe(1);
  await handles.first().hover();
  const target = await handles.last().boundingBox();
  if (!target) throw new Error("The last drag handle is not visible.");

  await page.mouse.down();
  await page.mouse.move(target.x + 24, target.y + 40, { steps: 30 });
  await expect
    .poll(async () => (await handles.last().boundingBox())?.y)
    .toBeLessThan(target.y - 20);
  await page.mouse.up();
}

async function listServerTemplates(planner: SeededUser) {
  const { templates } = await planner.pull();
  return templates.map(({ name, version, sections }) => ({
    name,
    version,
    sections: toImportedSections(sections),
  }));
}

test("a draft written offline survives a restart and reaches the server", async ({
  company,
  openDevice,
}) => {
  const device = await openDevice(company.planner);
  const { page } = device;
  await device.goOffline();
  await openTab(page, "Templates");
  await getButton(page, "New template").click();
  await getField(page, "Template name").fill("Yard inspection");
  await getField(page, "Question").fill("Is the gate locked?");
  await getButton(page, "Add next question").click();
  await expect(getField(page, "Question")).toBeFocused();
  await page.keyboard.type("Is the fence intact?");
  await getButton(page, "Back").click();
  await expect(getButton(page, /^Yard inspection.*2 questions/)).toBeVisible();

  await device.restart();
  await openTab(page, "Templates");
  await getButton(page, /^Yard inspection.*Draft/).click();
  await getButton(page, "Publish").click();
  await device.goOnline();

  await expect
    .poll(() => listServerTemplates(company.planner))
    .toMatchObject([
      {
        name: "Yard inspection",
        version: 1,
        sections: [
          {
            questions: [
              { text: "Is the gate locked?" },
              { text: "Is the fence intact?" },
            ],
          },
        ],
      },
    ]);
});

test("dragging a question publishes the new order as a new version", async ({
  company,
  openDevice,
}) => {
  await createTemplate(company.planner, threeQuestionTemplate);
  const { page } = await openDevice(company.planner);
  await openTab(page, "Templates");
  await getButton(page, /^Workshop checklist/).click();
  await getButton(page, /^Workshop ?3 questions$/).click();

  await dragFirstRowToEnd(page);
  await expect(
    getButton(page, "Move down: Are gauges calibrated?"),
  ).toBeDisabled();

  await getButton(page, "Publish").click();

  await expect
    .poll(() => listServerTemplates(company.planner))
    .toMatchObject([
      { version: 1 },
      {
        version: 2,
        sections: [
          {
            questions: [
              { clause: "7.5.3" },
              { clause: "8.5.2" },
              { clause: "7.1.5" },
            ],
          },
        ],
      },
    ]);
});

test("an imported checklist exports and imports back unchanged", async ({
  company,
  openDevice,
}) => {
  const lines = [
    "Lista de verificación;;;",
    "Nº;Pregunta;Puntuación máxima;Permite N/A",
    "Taller;;;",
    "1.9;¿Están puestas las protecciones?;5,0;No",
    "1.10;=¿Está seco el suelo?;;Sí",
    ";Subtotal;5;",
  ];
  const { page } = await openDevice(company.planner, {
    viewport: viewports.phone,
  });
  await openTab(page, "Templates");
  await importFile(
    page,
    "Taller.csv",
    Buffer.from(lines.join("\r\n"), "latin1"),
  );
  await page.getByRole("radio", { name: "Skipped rows 2" }).click();
  await expect(page.getByText("Row 6 · Total")).toBeVisible();
  await getButton(page, "Import 2 questions").click();

  await getButton(page, "Actions for Taller").click();
  const download = page.waitForEvent("download");
  await page.getByRole("menuitem", { name: /Export to Excel/ }).click();
  await importFile(
    page,
    "Copia.xlsx",
    await readFile(await (await download).path()),
  );
  await getButton(page, "Import 2 questions").click();

  const sections = [
    {
      title: "Taller",
      questions: [
        {
          clause: "1.9",
          text: "¿Están puestas las protecciones?",
          guidance: "",
          maxScore: 5,
          allowNA: false,
        },
        {
          clause: "1.10",
          text: "=¿Está seco el suelo?",
          guidance: "",
          maxScore: null,
          allowNA: true,
        },
      ],
    },
  ];
  await expect
    .poll(() => listServerTemplates(company.planner))
    .toEqual([
      { name: "Taller", version: 1, sections },
      { name: "Copia", version: 1, sections },
    ]);
});

test("a checklist of 5,000 questions imports and can be searched in the editor", async ({
  company,
  openDevice,
}) => {
  const rows = Array.from(
    { length: 5000 },
    (_value, index) =>
      `Aisle ${Math.floor(index / 100) + 1},Is rack ${index + 1} marked?`,
  );
  const { page } = await openDevice(company.planner);
  await openTab(page, "Templates");
  await importFile(
    page,
    "Racks.csv",
    Buffer.from(["Section,Question", ...rows].join("\n")),
  );
  await getButton(page, "Import 5,000 questions").click();

  await getButton(page, /^Racks/).click();
  await getField(page, "Search questions").fill("rack 4999");
  await getButton(page, /Is rack 4999 marked/).click();

  await expect(page.getByText("Question 4999 of 5000")).toBeVisible();
});
