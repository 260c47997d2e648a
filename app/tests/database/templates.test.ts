import {
  deleteTemplate,
  getLatestTemplate,
  listTemplates,
  listTemplateVersions,
  saveTemplate,
} from "@/database/repositories/templates";
import type { Section } from "@/domain/records";

import { openAuditFixture } from "../support/auditFixture";
import { buildTemplate } from "../support/recordBuilders";
import { openTestStore } from "../support/testStore";

const { name, sections } = buildTemplate();

function listKeys(versionSections: Section[]) {
  return versionSections.flatMap(({ questions }) =>
    questions.map(({ key }) => key),
  );
}

test("the list shows the newest version with the template's usage", async () => {
  const { store, template } = await openAuditFixture();

  await saveTemplate(store, { ...template, name: "Revised" });

  expect(await listTemplates(store)).toMatchObject([
    { name: "Revised", version: 2, questionCount: 3, auditCount: 1 },
  ]);
});

test("earlier versions stay, each with its own usage", async () => {
  const { store, template } = await openAuditFixture();

  await saveTemplate(store, template);

  expect(await listTemplateVersions(store, template.id)).toMatchObject([
    { version: 2, auditCount: 0 },
    { version: 1, auditCount: 1 },
  ]);
});

test("a question restored from an earlier version keeps its key", async () => {
  const { store, template } = await openAuditFixture();
  const shortened = template.sections.map((section) => ({
    ...section,
    questions: section.questions.slice(1),
  }));
  await saveTemplate(store, { ...template, sections: shortened });

  await saveTemplate(store, template);

  const latest = await getLatestTemplate(store, template.id);
  expect(listKeys(latest?.sections ?? [])).toEqual(listKeys(template.sections));
});

test("a copy of a template shares no key with it", async () => {
  const { store, template } = await openAuditFixture();

  const { id } = await saveTemplate(store, {
    name,
    sections: template.sections,
  });

  const copy = await getLatestTemplate(store, id);
  const allSections = [...template.sections, ...(copy?.sections ?? [])];
  expect(new Set(listKeys(allSections)).size).toBe(6);
});

test("deleting a template removes all its versions from the list", async () => {
  const store = await openTestStore();
  const { id } = await saveTemplate(store, { name, sections });
  await saveTemplate(store, { id, name, sections });

  await deleteTemplate(store, id);

  expect(await listTemplates(store)).toEqual([]);
});

test("a template that an audit uses cannot be deleted", async () => {
  const { store, template } = await openAuditFixture();

  await expect(deleteTemplate(store, template.id)).rejects.toMatchObject({
    code: "in_use",
  });
});

test("an auditor cannot save a template", async () => {
  const store = await openTestStore({ role: "auditor" });

  await expect(saveTemplate(store, { name, sections })).rejects.toMatchObject({
    code: "forbidden",
  });
});
