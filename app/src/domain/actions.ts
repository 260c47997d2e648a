import { isValidEmail } from "./email";
import type { ActionFields, CorrectiveAction } from "./records";
import { assertRule } from "./RuleError";
import { parseText, TEXT_LIMITS } from "./text";
import { assertCalendarDate } from "./time";

export type NewActionFields = ActionFields & { dueDate: string };

/** The texts of an action's response, in display order. */
export const RESPONSE_FIELDS = ["correction", "rootCause", "action"] as const;

/** The name of the member or the external person who owns an action. */
export function getActionOwnerName(
  { ownerId, ownerName }: Pick<CorrectiveAction, "ownerId" | "ownerName">,
  getMemberName: (userId: string) => string,
): string {
  return ownerId === "" ? ownerName : getMemberName(ownerId);
}

/** Returns every field of a corrective action, valid and sanitized. */
export function parseActionFields(
  input: NewActionFields,
): Required<ActionFields> {
  const parseField = (name: keyof ActionFields, limit: number): string =>
    parseText(name, input[name] ?? "", limit);

  assertCalendarDate("dueDate", input.dueDate);
  const fields = {
    ownerId: input.ownerId ?? "",
    ownerName: parseField("ownerName", TEXT_LIMITS.name).trim(),
    ownerEmail: parseField("ownerEmail", TEXT_LIMITS.email).trim(),
    dueDate: input.dueDate,
    correction: parseField("correction", TEXT_LIMITS.longText),
    rootCause: parseField("rootCause", TEXT_LIMITS.longText),
    action: parseField("action", TEXT_LIMITS.longText),
    status: input.status ?? "open",
  };
  assertRule(
    fields.ownerId !== "" || fields.ownerName !== "",
    "text_required",
    "ownerId and ownerName are both empty",
  );
  assertRule(
    fields.ownerId !== "" || isValidEmail(fields.ownerEmail),
    "invalid_change",
    "ownerId is empty and ownerEmail is not an e-mail address",
  );
  return fields;
}

export function isActionOverdue(
  action: Pick<CorrectiveAction, "status" | "dueDate">,
  today: string,
): boolean {
  return action.status === "open" && action.dueDate < today;
}
