import i18next from "i18next";
import { z } from "zod";

import type { NewActionFields } from "@/domain/actions";
import { isValidEmail } from "@/domain/email";
import type { CorrectiveAction } from "@/domain/records";

/** The `owner` of an action that is assigned by name and e-mail address. */
export const EXTERNAL_OWNER = "external";

export const assignmentShape = z.object({
  /** A member's id, `EXTERNAL_OWNER`, or empty before the choice. */
  owner: z.string(),
  ownerName: z.string(),
  ownerEmail: z.string(),
  dueDate: z.string(),
  action: z.string(),
});

export type AssignmentValues = z.infer<typeof assignmentShape>;

export const assignmentSchema = assignmentShape
  .refine(({ owner }) => owner !== "", {
    path: ["owner"],
    error: () => i18next.t("actions:form.ownerRequired"),
  })
  .refine(
    ({ owner, ownerName }) =>
      owner !== EXTERNAL_OWNER || ownerName.trim() !== "",
    { path: ["ownerName"], error: () => i18next.t("required") },
  )
  .refine(
    ({ owner, ownerEmail }) =>
      owner !== EXTERNAL_OWNER || isValidEmail(ownerEmail.trim()),
    { path: ["ownerEmail"], error: () => i18next.t("auth:form.emailInvalid") },
  );

export function toAssignmentValues(action: CorrectiveAction): AssignmentValues {
  return assignmentShape.parse({
    ...action,
    owner: action.ownerId || EXTERNAL_OWNER,
  });
}

/** The owner and due date of `values`, as the repository takes them. */
export function toAssignmentFields({
  owner,
  ownerName,
  ownerEmail,
  dueDate,
}: AssignmentValues): NewActionFields {
  return owner === EXTERNAL_OWNER
    ? { ownerId: "", ownerName, ownerEmail, dueDate }
    : { ownerId: owner, ownerName: "", ownerEmail: "", dueDate };
}
