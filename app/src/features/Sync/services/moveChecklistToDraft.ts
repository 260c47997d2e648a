import type { components } from "@/api/schema.gen";
import type { LocalStore } from "@/database/LocalStore";
import { discardChanges } from "@/database/repositories/queue";
import { saveTemplateDraft } from "@/database/repositories/templateDrafts";
import { toDraftSections } from "@/domain/templateDraft";

export type TemplateChange = components["schemas"]["TemplateChange"];

/**
 * Makes a rejected version the draft of a new template and returns its id. That
 * id is the change's, so no other draft is replaced and a repeat adds nothing.
 */
export async function moveChecklistToDraft(
  store: LocalStore,
  { id, payload }: TemplateChange,
): Promise<string> {
  await saveTemplateDraft(store, {
    templateId: id,
    baseVersionId: null,
    name: payload.name,
    sections: toDraftSections(payload.sections),
  });
  await discardChanges(store, [id]);
  return id;
}
