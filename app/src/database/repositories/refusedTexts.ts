import { z } from "zod";

import type { LocalStore } from "../LocalStore";
import { deleteDraft, listDrafts, saveDraft } from "./drafts";

const KEY_PREFIX = "refusedText:";

const contentSchema = z.object({
  /** The label of the field that it was typed in. */
  label: z.string(),
  text: z.string(),
  /** The code of the `RuleError` that refused it. */
  reason: z.string(),
});

export type RefusedTextContent = z.infer<typeof contentSchema>;

/** Typed text that no record could take. It stays on this device. */
export interface RefusedText extends RefusedTextContent {
  id: string;
  refusedAt: string;
}

/** Replaces the text that was saved earlier under `id`. */
export function saveRefusedText(
  store: LocalStore,
  id: string,
  content: RefusedTextContent,
): Promise<void> {
  return saveDraft(store, { key: KEY_PREFIX + id, value: content });
}

/** Newest first. */
export async function listRefusedTexts(
  store: LocalStore,
): Promise<RefusedText[]> {
  const drafts = await listDrafts(store, KEY_PREFIX);
  return drafts.map(({ key, updatedAt, value }) => ({
    ...contentSchema.parse(value),
    id: key.slice(KEY_PREFIX.length),
    refusedAt: updatedAt,
  }));
}

export function deleteRefusedText(
  store: LocalStore,
  id: string,
): Promise<void> {
  return deleteDraft(store, KEY_PREFIX + id);
}
