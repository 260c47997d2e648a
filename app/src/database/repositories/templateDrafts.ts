import { z } from "zod";

import {
  getPublishableSections,
  type TemplateDraft,
} from "@/domain/templateDraft";

import type { LocalStore } from "../LocalStore";
import {
  deleteDraft,
  getDraft,
  listDrafts,
  removeDraftRow,
  saveDraft,
} from "./drafts";
import { insertTemplateVersion, selectLatestTemplate } from "./templates";

const KEY_PREFIX = "template:";

const questionSchema = z.object({
  key: z.string(),
  clause: z.string(),
  text: z.string(),
  guidance: z.string(),
  scorable: z.boolean(),
  maxScore: z.number(),
  allowNA: z.boolean(),
});

const draftSchema: z.ZodType<TemplateDraft> = z.object({
  templateId: z.string(),
  baseVersionId: z.string().nullable(),
  name: z.string(),
  sections: z.array(
    z.object({
      id: z.string(),
      title: z.string(),
      questions: z.array(questionSchema),
    }),
  ),
});

export async function getTemplateDraft(
  store: LocalStore,
  templateId: string,
): Promise<TemplateDraft | null> {
  return draftSchema
    .nullable()
    .parse(await getDraft(store, KEY_PREFIX + templateId));
}

/** Newest first. */
export async function listTemplateDrafts(
  store: LocalStore,
): Promise<TemplateDraft[]> {
  const drafts = await listDrafts(store, KEY_PREFIX);
  return drafts.map(({ value }) => draftSchema.parse(value));
}

export function saveTemplateDraft(
  store: LocalStore,
  draft: TemplateDraft,
): Promise<void> {
  return saveDraft(store, { key: KEY_PREFIX + draft.templateId, value: draft });
}

export function deleteTemplateDraft(
  store: LocalStore,
  templateId: string,
): Promise<void> {
  return deleteDraft(store, KEY_PREFIX + templateId);
}

/** Adds a version. The draft of a deleted template becomes a new template. */
export function publishTemplateDraft(
  store: LocalStore,
  draft: TemplateDraft,
): Promise<void> {
  return store.write(async (tx) => {
    const latest = await selectLatestTemplate(tx, draft.templateId);
    await insertTemplateVersion(tx, {
      id: latest?.deleted ? undefined : draft.templateId,
      name: draft.name,
      sections: getPublishableSections(draft),
    });
    await removeDraftRow(tx, KEY_PREFIX + draft.templateId);
  });
}
