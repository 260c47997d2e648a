import { addDays, getToday } from "@/common/format/calendarDate";
import type { LocalStore } from "@/database/LocalStore";
import {
  deleteDraft,
  getDraft,
  saveDraft,
} from "@/database/repositories/drafts";

import { assignmentShape, type AssignmentValues } from "./assignmentForm";

const DEFAULT_DAYS_UNTIL_DUE = 30;

function getDraftKey(findingId: string): string {
  return `newAction:${findingId}`;
}

/** The unassigned draft of a finding's next action, or the default values. */
export async function loadActionDraft(
  store: LocalStore,
  findingId: string,
): Promise<AssignmentValues> {
  const draft = await getDraft(store, getDraftKey(findingId));
  return (
    assignmentShape.safeParse(draft).data ?? {
      owner: "",
      ownerName: "",
      ownerEmail: "",
      dueDate: addDays(getToday(), DEFAULT_DAYS_UNTIL_DUE),
      action: "",
    }
  );
}

export function saveActionDraft(
  store: LocalStore,
  findingId: string,
  value: AssignmentValues,
): Promise<void> {
  return saveDraft(store, { key: getDraftKey(findingId), value });
}

export function deleteActionDraft(
  store: LocalStore,
  findingId: string,
): Promise<void> {
  return deleteDraft(store, getDraftKey(findingId));
}
