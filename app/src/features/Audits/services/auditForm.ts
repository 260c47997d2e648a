import type { TFunction } from "i18next";
import { z } from "zod";

import { addDays, countDays } from "@/common/format/calendarDate";
import type { Audit } from "@/domain/records";

/** The form's fields, without their rules: a draft may be incomplete. */
export const auditDraftSchema = z.object({
  title: z.string(),
  systemId: z.string(),
  site: z.string(),
  startDate: z.string(),
  endDate: z.string(),
  templateId: z.string(),
  auditorIds: z.array(z.string()),
  leadAuditorId: z.string(),
  objectives: z.string(),
  scope: z.string(),
  criteria: z.string(),
  participants: z.string(),
});

export type AuditFormValues = z.infer<typeof auditDraftSchema>;

export function createAuditFormSchema(
  t: TFunction<["audits", "common", "errors"]>,
): z.ZodType<AuditFormValues, AuditFormValues> {
  const requiredText = z.string().trim().min(1, t("common:required"));
  const requiredChoice = z.string().min(1, t("form.chooseOne"));
  return auditDraftSchema
    .extend({
      title: requiredText,
      site: requiredText,
      systemId: requiredChoice,
      templateId: requiredChoice,
      auditorIds: z.array(z.string()).min(1, t("form.chooseAuditor")),
    })
    .refine(({ startDate, endDate }) => startDate <= endDate, {
      path: ["endDate"],
      error: t("errors:invalid_dates"),
    });
}

/** The empty string unless there is exactly one option. */
export function getOnlyId(options: readonly { id: string }[]): string {
  const [first, ...others] = options;
  return first && others.length === 0 ? first.id : "";
}

export function getEmptyValues(today: string, userId: string): AuditFormValues {
  return {
    title: "",
    systemId: "",
    site: "",
    startDate: today,
    endDate: today,
    templateId: "",
    auditorIds: [userId],
    leadAuditorId: "",
    objectives: "",
    scope: "",
    criteria: "",
    participants: "",
  };
}

/** Moves the audit to `startDate` and keeps its length. */
export function moveDates(
  dates: Pick<Audit, "startDate" | "endDate">,
  startDate: string,
): Pick<Audit, "startDate" | "endDate"> {
  const dayCount = Math.max(0, countDays(dates.startDate, dates.endDate));
  return { startDate, endDate: addDays(startDate, dayCount) };
}

/** The values of "Schedule again": the same plan, without former members. */
export function getCopiedValues(
  source: Audit,
  today: string,
  memberIds: string[],
): AuditFormValues {
  const auditorIds = source.auditorIds.filter((id) => memberIds.includes(id));
  return {
    ...auditDraftSchema.parse(source),
    ...moveDates(source, today),
    auditorIds,
    participants: "",
  };
}
