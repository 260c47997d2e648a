import { screen } from "@testing-library/react-native";

import { listTemplates } from "@/database/repositories/templates";
import { MAX_FILE_BYTES } from "@/domain/spreadsheet/workbook";

import { renderApp } from "../../support/renderApp";
import { encodeLines } from "../../support/spreadsheetFiles";
import { createTestSession } from "../../support/testSession";

import { fillField, pressButton } from "../../support/interactions";
import { pressOption } from "./pressOption";

const checklist = encodeLines(
  "Site inspection,,",
  "Area,Question,Zone",
  "Yard,Is the gate locked?,North",
  "Yard,Is the fence intact?,South",
);

async function renderImport(bytes: Uint8Array) {
  const device = await createTestSession();
  const { documents } = await renderApp(device, {
    route: { name: "TemplateImport" },
  });
  documents.filesToPick.push({ name: "Site.csv", bytes });
  await pressButton("Choose file");
  return device.workspace.store;
}

it("lists the skipped rows before anything is saved", async () => {
  const store = await renderImport(checklist);

  await pressOption("radio", "Skipped rows 1");

  expect(await screen.findByText("Row 1 · Above the header")).toBeOnTheScreen();
  expect(await listTemplates(store)).toEqual([]);
});

it("saves the checklist with a corrected name and mapping", async () => {
  const store = await renderImport(checklist);

  await fillField("Template name", "Perimeter");
  await pressButton("Section: A (Area)");
  await pressOption("radio", /C \(Zone\)/);
  await pressButton("Import 2 questions");

  await screen.findByText("“Perimeter” was imported.");
  expect(await listTemplates(store)).toMatchObject([
    { name: "Perimeter", questionCount: 2, sectionCount: 2 },
  ]);
});

it("blocks the import while no column holds the questions", async () => {
  await renderImport(checklist);

  await pressButton("Guidance: Not used");
  await pressOption("radio", /B \(Question\)/);

  expect(
    await screen.findByText(/No column is set for the questions/),
  ).toBeOnTheScreen();
  expect(
    screen.getByRole("button", { name: "Import 0 questions" }),
  ).toBeDisabled();
});

it("reads the file again in the chosen character set", async () => {
  await renderImport(
    Buffer.from("Pytanie\nCzy \xb3\xb9ka jest sucha?", "latin1"),
  );

  await pressButton("Character set: Western European");
  await pressOption("radio", /Central European/);

  expect(await screen.findByText("Czy łąka jest sucha?")).toBeOnTheScreen();
});

it.each([
  [/larger than 10 MB/, new Uint8Array(MAX_FILE_BYTES + 1)],
  [/older Office file/, Buffer.from("d0cf11e0a1b11ae1", "hex")],
])("explains a refused file with %s", async (expectedCause, bytes) => {
  await renderImport(bytes);

  expect(await screen.findByText(expectedCause)).toBeOnTheScreen();
});
