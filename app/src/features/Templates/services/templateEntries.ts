import type { LocalStore } from "@/database/LocalStore";
import {
  getTemplateDraft,
  listTemplateDrafts,
} from "@/database/repositories/templateDrafts";
import {
  getLatestTemplate,
  listTemplates,
  type TemplateSummary,
} from "@/database/repositories/templates";
import { countQuestions } from "@/domain/checklist";
import {
  createDraftFromVersion,
  type TemplateDraft,
} from "@/domain/templateDraft";

/** A row of the Templates tab: a published template, a draft, or both. */
export interface TemplateEntry {
  id: string;
  name: string;
  questionCount: number;
  sectionCount: number;
  published: TemplateSummary | null;
  hasDraft: boolean;
}

export interface EditableTemplate {
  draft: TemplateDraft;
  /** Whether `draft` holds unpublished work. */
  isDirty: boolean;
}

/** Lists the drafts that were never published first, then the rest by name. */
export async function listTemplateEntries(
  store: LocalStore,
): Promise<TemplateEntry[]> {
  const templates = await listTemplates(store);
  const drafts = await listTemplateDrafts(store);
  const draftEntries = drafts
    .filter(({ templateId }) => !templates.some(({ id }) => id === templateId))
    .map(({ templateId, name, sections }) => ({
      id: templateId,
      name: name.trim(),
      questionCount: countQuestions(sections),
      sectionCount: sections.length,
      published: null,
      hasDraft: true,
    }));
  const publishedEntries = templates.map((template) => ({
    ...template,
    published: template,
    hasDraft: drafts.some(({ templateId }) => templateId === template.id),
  }));
  return [...draftEntries, ...publishedEntries];
}

/** Returns the stored draft, else the newest version, else null. */
export async function loadEditableTemplate(
  store: LocalStore,
  templateId: string,
): Promise<EditableTemplate | null> {
  const draft = await getTemplateDraft(store, templateId);
  if (draft) return { draft, isDirty: true };
  const template = await getLatestTemplate(store, templateId);
  if (!template || template.deleted) return null;
  return { draft: createDraftFromVersion(template), isDirty: false };
}
