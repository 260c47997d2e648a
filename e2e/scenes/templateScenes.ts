import type { AppDriver } from "./AppDriver";
import { loadDemoAudits } from "./sceneData";
import type { Walkthrough } from "./walkthrough";

const checklistRows = [
  "Receiving inspection,,,",
  "Section,Clause,Question,Max score",
  "Receiving,8.4.2,Is each delivery inspected before storage?,5",
  "Receiving,8.4.3,Are certificates checked against the order?,high",
  "Storage,8.5.4,Is stock protected from damage?,5",
  "Storage,8.7,Are rejected goods kept apart?,",
];

async function chooseCsvFile(
  app: AppDriver,
  buttonLabel: string,
  content: string,
): Promise<void> {
  const fileChooser = app.page.waitForEvent("filechooser");
  await app.pressButton(buttonLabel);
  await (
    await fileChooser
  ).setFiles({
    name: "Receiving.csv",
    mimeType: "text/csv",
    buffer: Buffer.from(content),
  });
}

const walkThroughTemplates: Walkthrough = async ({
  app,
  company,
  text,
  showScene,
}) => {
  const { templates } = text;
  const { editor, versions, systems } = templates;
  const templateName = "Production process";
  await loadDemoAudits(company, ["planned", "inProgress", "completed"]);
  await app.signIn(company.planner);
  await app.openTab("Templates");
  await showScene("templates", templateName);

  await app.pressButton(systems.add);
  await showScene("system-form", systems.category);

  await app.closeDialog();
  await app.pressButton(templates.actionsFor.replace("{{name}}", templateName));
  await showScene("template-menu", templates.export);

  await app.pressMenuItem(versions.title);
  await showScene("template-versions", versions.readOnly);

  await app.goBack();
  await app.pressRow(templateName);
  await app.pressRow("Are acceptance criteria defined");
  await showScene("template-question", editor.position);

  await app.pressRow("Production planning");
  await showScene("template-section", editor.sectionPosition);

  await app.pressButton(text.common.moreActions);
  await app.pressMenuItem(editor.reorderSections);
  await showScene(
    "template-reorder",
    app.getControl("dialog", editor.reorderSections),
  );

  await app.closeDialog();
  await app.goBack();
  await app.pressButton(templates.create);
  await app.pressButton(editor.publish);
  await showScene("template-invalid", editor.problems.nameMissing);
};

const walkThroughImport: Walkthrough = async ({
  app,
  company,
  text,
  showScene,
}) => {
  const { import: importText, startImport } = text.templates;
  await app.signIn(company.planner);
  await app.openTab("Templates");
  await app.pressButton(startImport);
  await showScene("import", importText.intro.title);

  await chooseCsvFile(app, importText.chooseFile, "");
  await showScene("import-error", importText.errors.empty);

  await chooseCsvFile(
    app,
    importText.chooseOtherFile,
    checklistRows.join("\n"),
  );
  await showScene("import-preview", importText.save_other);

  await app.chooseOption(importText.warningCount);
  await showScene("import-warnings", importText.warnings.invalidMaxScore);
};

export const templateWalkthroughs = {
  templates: walkThroughTemplates,
  import: walkThroughImport,
};
