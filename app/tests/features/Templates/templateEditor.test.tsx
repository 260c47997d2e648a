import { act, fireEvent, screen, waitFor } from "@testing-library/react-native";
import {
  configureReanimatedLogger,
  ReanimatedLogLevel,
} from "react-native-reanimated";

import {
  getTemplateDraft,
  saveTemplateDraft,
} from "@/database/repositories/templateDrafts";
import {
  deleteTemplate,
  getLatestTemplate,
  listTemplates,
  saveTemplate,
} from "@/database/repositories/templates";
import { createDraftFromVersion } from "@/domain/templateDraft";

import { doubleTapButton } from "../../support/doubleTap";
import { buildQuestions, buildTemplate } from "../../support/recordBuilders";
import { renderApp } from "../../support/renderApp";
import { createTestSession } from "../../support/testSession";

import { fillField, pressButton } from "../../support/interactions";
import { pressOption } from "./pressOption";

// react-native-sortables causes two Reanimated warnings: it passes dependency
// arrays, which only the web uses, and reads a view tag, which Jest lacks.
configureReanimatedLogger({ level: ReanimatedLogLevel.error });

const questions = buildQuestions(3);
const template = buildTemplate({ questions });
const route = {
  name: "TemplateEditor",
  params: { templateId: template.id },
} as const;

async function renderEditor(size?: "phone") {
  const device = await createTestSession({
    records: { templates: [template] },
  });
  await renderApp(device, { route, size });
  await screen.findByLabelText("Template name");
  return device.workspace.store;
}

async function publishDraft(store: Awaited<ReturnType<typeof renderEditor>>) {
  await pressButton("Publish");
  await screen.findByText(/was published\. Planned audits/);
  return getLatestTemplate(store, template.id);
}

async function publishQuestionTexts(
  store: Awaited<ReturnType<typeof renderEditor>>,
) {
  const published = await publishDraft(store);
  return published?.sections.map((section) =>
    section.questions.map(({ text }) => text),
  );
}

it("publishes one version after a double tap", async () => {
  const store = await renderEditor();
  await fillField("Question", "Is the gate locked?");

  await doubleTapButton("Publish");
  await screen.findByText(/was published\. Planned audits/);

  expect((await getLatestTemplate(store, template.id))?.version).toBe(2);
});

it("publishes a reworded question as a new version with the same key", async () => {
  const store = await renderEditor();

  await fillField("Question", "Is the gate locked?");
  const published = await publishDraft(store);

  expect(published?.version).toBe(2);
  expect(published?.sections[0]?.questions[0]).toMatchObject({
    key: questions[0]?.key,
    text: "Is the gate locked?",
  });
  expect(await getTemplateDraft(store, template.id)).toBeNull();
});

it("stores typed text while the editor stays open", async () => {
  const store = await renderEditor();

  await fillField("Guidance", "Try the gate");

  await waitFor(async () => {
    const draft = await getTemplateDraft(store, template.id);
    expect(draft?.sections[0]?.questions[0]?.guidance).toBe("Try the gate");
  });
});

it("adds the next question with the return key and drops a blank one", async () => {
  const store = await renderEditor();

  await fireEvent(screen.getByLabelText("Question"), "submitEditing");
  await fillField("Question", "Inserted");
  await fireEvent(screen.getByLabelText("Question"), "submitEditing");

  expect(await publishQuestionTexts(store)).toEqual([
    ["Question 1", "Inserted", "Question 2", "Question 3"],
  ]);
});

it("moves a question to a new section", async () => {
  const store = await renderEditor();

  await pressButton("Add section");
  await fillField("Section title", "Yard");
  await pressButton(/Question 2/);
  await pressButton("Section: Operations");
  await pressOption("radio", /Yard/);

  expect(await publishQuestionTexts(store)).toEqual([
    ["Question 1", "Question 3"],
    ["Question 2"],
  ]);
});

it("reorders the questions of a section with buttons", async () => {
  const store = await renderEditor();

  await pressButton(/^Operations/);
  await pressButton("Move up: Question 3");

  expect(await publishQuestionTexts(store)).toEqual([
    ["Question 1", "Question 3", "Question 2"],
  ]);
});

it("restores a deleted question with Undo on a phone", async () => {
  const store = await renderEditor("phone");

  await pressButton(/Question 2/);
  await pressButton("Delete");
  expect(screen.queryByText("Question 2")).toBeNull();
  await pressButton("Undo");

  expect(await publishQuestionTexts(store)).toEqual([
    ["Question 1", "Question 2", "Question 3"],
  ]);
});

it("opens the question that prevents publishing", async () => {
  await renderEditor();
  await fillField("Clause", "7.1");
  await fillField("Question", "");
  await pressButton(/Question 3/);

  await pressButton("Publish");

  expect(
    await screen.findByText("Write this question, or delete it."),
  ).toBeOnTheScreen();
});

it("warns when another version is published during editing", async () => {
  const store = await renderEditor();

  await act(() =>
    saveTemplate(store, {
      id: template.id,
      name: "Other",
      sections: template.sections,
    }),
  );

  expect(
    await screen.findByText(/Version 2 was published after/),
  ).toBeOnTheScreen();
});

it("publishes the draft of a deleted template as a new template", async () => {
  const device = await createTestSession({
    records: { templates: [template] },
  });
  const { store } = device.workspace;
  await saveTemplateDraft(store, {
    ...createDraftFromVersion(template),
    name: "Kept",
  });
  await deleteTemplate(store, template.id);
  await renderApp(device, { route });

  await publishDraft(store);

  expect(await listTemplates(store)).toMatchObject([
    { name: "Kept", version: 1 },
  ]);
});
