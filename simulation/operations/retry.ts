import { retryChanges } from "@/database/repositories/queue";

import { listChangeEntries } from "../values";
import type { Operation } from "./Operation";

export const retryRejectedChange: Operation = (context) => {
  const { random, store, device, simulation } = context;
  const { id, change } = random.pickItem(
    device.queue.filter((it) => it.state === "rejected" && it.isRetryable),
  );
  // A retried answer is a new edit of the displayed one. With none displayed,
  // it keeps the time of the original edit.
  const isDisplayed = device.records.answers.some(
    (it) => it.id === change.entityId,
  );
  const original = simulation.journal.edits.findLast(
    (it) => it.changeId === id,
  );
  return context.recordEdit(
    async () => {
      await retryChanges(store, [id]);
      return listChangeEntries(change);
    },
    isDisplayed ? undefined : original?.timeMs,
  );
};
