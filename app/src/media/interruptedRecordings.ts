import { z } from "zod";

import { getDraft, saveDraft } from "@/database/repositories/drafts";

import type { MediaContext } from "./MediaContext";
import type { EvidenceTarget } from "./MediaService";
import { findMediaType } from "./pendingCaptures";

const TARGET_DRAFT_KEY = "recordingTarget";

const targetSchema = z.object({
  auditId: z.string(),
  questionId: z.string().nullable(),
  findingId: z.string().nullable(),
  actionId: z.string().nullable(),
});

/** The recorders name their own files, so the target is stored beforehand. */
export function saveRecordingTarget(
  { store }: MediaContext,
  target: EvidenceTarget,
): Promise<void> {
  return saveDraft(store, { key: TARGET_DRAFT_KEY, value: target });
}

/** Adds the recordings that a killed process left to the pending captures. */
export async function retainInterruptedRecordings({
  platform: { files },
  store,
  pendingCaptures,
}: MediaContext): Promise<void> {
  const { data: target } = targetSchema.safeParse(
    await getDraft(store, TARGET_DRAFT_KEY),
  );
  if (!target) return;
  for (const { name, uri } of await files.listRecorderFiles()) {
    const mimeType = findMediaType(name);
    if (!mimeType || mimeType === "image/jpeg") continue;
    const id = store.createId();
    await pendingCaptures.add({ id, target, mimeType, durationMs: null, uri });
  }
}
