import type { ActionItem } from "@/database/repositories/actions";
import { isActionOverdue } from "@/domain/actions";

export const ACTION_FILTERS = [
  "mine",
  "open",
  "overdue",
  "toVerify",
  "finished",
] as const;

export type ActionFilter = (typeof ACTION_FILTERS)[number];

/** `actions` is in due date order. Finished actions are returned latest first. */
export function filterActions(
  actions: readonly ActionItem[],
  filter: ActionFilter,
  { userId, today }: { userId: string; today: string },
): ActionItem[] {
  switch (filter) {
    case "mine":
      return actions.filter(
        ({ ownerId, status }) => ownerId === userId && status !== "verified",
      );
    case "open":
      return actions.filter(({ status }) => status === "open");
    case "overdue":
      return actions.filter((action) => isActionOverdue(action, today));
    case "toVerify":
      return actions.filter(
        ({ status, canVerify }) => status === "done" && canVerify,
      );
    case "finished":
      return actions.filter(({ status }) => status === "verified").reverse();
  }
}
