import type { AuditFields } from "./records";
import { assertRule } from "./RuleError";
import { parseRequiredText, parseText, TEXT_LIMITS } from "./text";
import { assertCalendarDate } from "./time";

const MAX_AUDITOR_COUNT = 50;

/** The texts that describe an audit before it starts. */
export const BACKGROUND_FIELDS = [
  "objectives",
  "scope",
  "criteria",
  "participants",
] as const;

/** The fields that assigned auditors may edit. The rest are for planners. */
const EMPTY_REPORT_FIELDS = {
  objectives: "",
  scope: "",
  criteria: "",
  participants: "",
  conclusion: "",
  disagreements: "",
};

export const OPTIONAL_AUDIT_FIELDS = {
  leadAuditorId: "",
  ...EMPTY_REPORT_FIELDS,
};

export type NewAuditFields = AuditFields &
  Required<Omit<AuditFields, keyof typeof OPTIONAL_AUDIT_FIELDS>>;

export function hasPlanFields(fields: AuditFields): boolean {
  return Object.keys(fields).some((name) => !(name in EMPTY_REPORT_FIELDS));
}

/**
 * Returns every field of an audit, valid and sanitized. A lead auditor who is
 * not among `auditorIds` is cleared.
 */
export function parseAuditFields(input: NewAuditFields): Required<AuditFields> {
  const { systemId, templateId, startDate, endDate } = input;
  assertCalendarDate("startDate", startDate);
  assertCalendarDate("endDate", endDate);
  assertRule(
    startDate <= endDate,
    "invalid_dates",
    `startDate ${startDate} is after endDate ${endDate}`,
  );
  const auditorIds = [...new Set(input.auditorIds)];
  assertRule(
    auditorIds.length >= 1 && auditorIds.length <= MAX_AUDITOR_COUNT,
    "invalid_change",
    `auditorIds has ${auditorIds.length} items, expected 1 to ${MAX_AUDITOR_COUNT}`,
  );

  const parseReportField = (name: keyof typeof EMPTY_REPORT_FIELDS): string =>
    parseText(name, input[name] ?? "", TEXT_LIMITS.longText);

  return {
    systemId,
    templateId,
    startDate,
    endDate,
    auditorIds,
    leadAuditorId: auditorIds.find((id) => id === input.leadAuditorId) ?? "",
    title: parseRequiredText("title", input.title, TEXT_LIMITS.name),
    site: parseRequiredText("site", input.site, TEXT_LIMITS.name),
    objectives: parseReportField("objectives"),
    scope: parseReportField("scope"),
    criteria: parseReportField("criteria"),
    participants: parseReportField("participants"),
    conclusion: parseReportField("conclusion"),
    disagreements: parseReportField("disagreements"),
  };
}
