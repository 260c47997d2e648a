import type { LocalStore } from "@/database/LocalStore";
import {
  listPendingMedia,
  MAX_ATTEMPTS,
  retryUpload,
  type MediaFile,
} from "@/database/repositories/media";
import {
  listQueue,
  retryChanges,
  type QueueItem,
} from "@/database/repositories/queue";
import {
  listRefusedTexts,
  type RefusedText,
} from "@/database/repositories/refusedTexts";

export type QueueEntry = { id: string; hasProblem: boolean } & (
  | { kind: "change"; item: QueueItem }
  | { kind: "file"; mediaFile: MediaFile }
  | { kind: "text"; refusedText: RefusedText }
);

/** The refused texts, the unsent changes in queue order, the unsent files. */
export async function listQueueEntries(
  store: LocalStore,
): Promise<QueueEntry[]> {
  const texts = (await listRefusedTexts(store)).map(
    (refusedText): QueueEntry => ({
      kind: "text",
      id: refusedText.id,
      hasProblem: true,
      refusedText,
    }),
  );
  const changes = (await listQueue(store)).map((item): QueueEntry => ({
    kind: "change",
    id: item.id,
    hasProblem: item.state !== "pending",
    item,
  }));
  const files = (await listPendingMedia(store)).map(
    (mediaFile): QueueEntry => ({
      kind: "file",
      id: mediaFile.evidenceId,
      hasProblem: mediaFile.attempts >= MAX_ATTEMPTS,
      mediaFile,
    }),
  );
  return [...texts, ...changes, ...files];
}

export function isRetryable(entry: QueueEntry): boolean {
  if (entry.kind === "text") return false;
  return entry.hasProblem && (entry.kind === "file" || entry.item.isRetryable);
}

export async function retryEntries(
  store: LocalStore,
  entries: QueueEntry[],
): Promise<void> {
  const listIds = (kind: QueueEntry["kind"]) =>
    entries.filter((entry) => entry.kind === kind).map(({ id }) => id);
  await retryChanges(store, listIds("change"));
  for (const id of listIds("file")) await retryUpload(store, id);
}
