import type { TFunction } from "i18next";

import type { IconName } from "@/common/components/Icon";
import type { Formatter } from "@/common/format/createFormatter";
import { formatDuration } from "@/common/format/formatDuration";
import { getActionOwnerName, RESPONSE_FIELDS } from "@/domain/actions";
import { isFlagged } from "@/domain/answers";
import { BACKGROUND_FIELDS } from "@/domain/auditFields";
import type { Score } from "@/domain/progress";
import type { Audit, CorrectiveAction } from "@/domain/records";

import type {
  Report,
  ReportEvidence,
  ReportFinding,
  ReportQuestion,
} from "./reportModel";

const CONCLUSION_FIELDS = ["conclusion", "disagreements"] as const;

export type ReportField =
  (typeof BACKGROUND_FIELDS)[number] | (typeof CONCLUSION_FIELDS)[number];

/** What turns a report into the reader's language. */
export interface TextContext {
  t: TFunction<["report", "common"]>;
  formatter: Formatter;
  companyName: string;
  getMemberName: (userId: string | null) => string;
  getAuditorNames: (audit: Audit) => string;
}

export interface LabeledText {
  label: string;
  value: string;
}

/** Joins the parts that are not empty. */
export function joinParts(parts: (string | null | false)[]): string {
  return parts.filter(Boolean).join(" · ");
}

function hasValue({ value }: LabeledText): boolean {
  return value.trim() !== "";
}

export function listFacts(
  { audit, systemName }: Report,
  { t, formatter, companyName, getAuditorNames }: TextContext,
): (LabeledText & { icon: IconName })[] {
  const facts: (LabeledText & { icon: IconName })[] = [
    { icon: "domain", label: t("facts.company"), value: companyName },
    { icon: "map-marker-outline", label: t("facts.site"), value: audit.site },
    {
      icon: "calendar-range-outline",
      label: t("facts.dates"),
      value: formatter.formatDateRange(audit.startDate, audit.endDate),
    },
    {
      icon: "certificate-outline",
      label: t("facts.system"),
      value: systemName,
    },
    {
      icon: "format-list-checks",
      label: t("facts.checklist"),
      value: audit.template ? t("facts.version", audit.template) : "",
    },
    {
      icon: "account-multiple-outline",
      label: t("facts.auditors"),
      value: getAuditorNames(audit),
    },
  ];
  return facts.filter(hasValue);
}

function listFilledFields(
  names: readonly ReportField[],
  { audit }: Report,
  { t }: TextContext,
): LabeledText[] {
  return names
    .map((name) => ({ label: t(`fields.${name}`), value: audit[name] }))
    .filter(hasValue);
}

export function listBackground(
  report: Report,
  context: TextContext,
): LabeledText[] {
  return listFilledFields(BACKGROUND_FIELDS, report, context);
}

export function listConclusions(
  report: Report,
  context: TextContext,
): LabeledText[] {
  return listFilledFields(CONCLUSION_FIELDS, report, context);
}

export function listReopenings(
  { audit }: Report,
  { t, formatter, getMemberName }: TextContext,
): LabeledText[] {
  return audit.reopenings.map(({ reason, reopenedAt, reopenedBy }) => ({
    label: t("reopenedBy", {
      name: getMemberName(reopenedBy),
      time: formatter.formatDateTime(reopenedAt),
    }),
    value: reason,
  }));
}

export function describeClosing(
  { audit, isDraft }: Report,
  { t, formatter, getMemberName }: TextContext,
): string {
  if (audit.closedAt === null) return t("draftNotice");
  if (isDraft) return t("outOfDateNotice");
  return t("closedBy", {
    name: getMemberName(audit.closedBy),
    time: formatter.formatDateTime(audit.closedAt),
  });
}

/** The owner, due date and status, then each field that is filled in. */
export function listActionTexts(
  action: CorrectiveAction,
  { t, formatter, getMemberName }: TextContext,
): LabeledText[] {
  const summary = joinParts([
    getActionOwnerName(action, getMemberName),
    t("action.due", { date: formatter.formatDate(action.dueDate) }),
    t(`action.status.${action.status}`),
  ]);
  const details = RESPONSE_FIELDS.map((name) => ({
    label: t(`action.${name}`),
    value: action[name],
  }));
  return [{ label: t("action.title"), value: summary }, ...details].filter(
    hasValue,
  );
}

/** The question that the finding belongs to. */
export function describeSubject(
  { question }: ReportFinding,
  { t }: TextContext,
): string {
  if (!question) return t("generalFinding");
  return joinParts([
    t("common:questionNumber", { number: question.number }),
    question.text,
  ]);
}

/** For example "Clause 7.1.5 · F-7.1 · Flagged". */
export function describeAttributes(
  { clause, findingReferences, answer }: ReportQuestion,
  { t }: TextContext,
): string {
  return joinParts([
    clause !== "" && t("common:clause", { clause }),
    ...findingReferences,
    isFlagged(answer) && t("flagged"),
  ]);
}

/** For example "Photo 3", "Video 0:24" or "Text evidence". */
export function getEvidenceLabel(
  { kind, photoNumber, durationSec }: ReportEvidence,
  { t }: TextContext,
): string {
  return t(`evidence.${kind}`, {
    number: photoNumber,
    duration: formatDuration(durationSec ?? 0),
  });
}

/** The caption, followed by the text or the transcript. */
export function getEvidenceText({ caption, text }: ReportEvidence): string {
  return [caption, text].filter(Boolean).join("\n");
}

/** For example "12 / 15". Null when nothing is scorable. */
export function formatScore({ total, max }: Score): string | null {
  return max === 0 ? null : `${total} / ${max}`;
}

export function formatQuestionScore({
  answer,
  maxScore,
}: ReportQuestion): string | null {
  if (answer.score === null) return null;
  return formatScore({ total: answer.score, max: maxScore });
}
