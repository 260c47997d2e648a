import type { TFunction } from "i18next";

import type { IconName } from "@/common/components/Icon";
import type { ActionFields, AuditFields, Change } from "@/domain/records";
import { KIND_ICONS } from "@/features/Evidence";

const TEXT_FIELDS = [
  "title",
  "site",
  "objectives",
  "scope",
  "criteria",
  "participants",
  "conclusion",
  "disagreements",
  "ownerName",
  "ownerEmail",
  "correction",
  "rootCause",
  "action",
] as const;
const DATE_FIELDS = ["startDate", "endDate", "dueDate"] as const;

interface ChangeDescription {
  icon: IconName;
  title: string;
  /** What the user typed, so that a rejected change stays readable. */
  lines: string[];
}

interface Wording {
  t: TFunction<"sync">;
  formatDate: (day: string) => string;
}

function describeFields(
  fields: AuditFields & ActionFields,
  { t, formatDate }: Wording,
): string[] {
  return [
    ...TEXT_FIELDS.flatMap((name) =>
      fields[name] ? `${t(`field.${name}`)}: ${fields[name]}` : [],
    ),
    ...DATE_FIELDS.flatMap((name) =>
      fields[name] ? `${t(`field.${name}`)}: ${formatDate(fields[name])}` : [],
    ),
  ];
}

/** Describes `change` in the auditor's words. */
export function describeChange(
  change: Change,
  wording: Wording,
): ChangeDescription {
  const { t } = wording;
  if (change.op === "delete") {
    return {
      icon: "trash-can-outline",
      title: t(`change.deleted.${change.entity}`),
      lines: [],
    };
  }
  if (change.entity === "evidence") {
    const { kind, text, caption } = change.payload;
    return {
      icon: KIND_ICONS[kind],
      title: t(`change.evidence.${kind}`),
      lines: [text ?? "", caption].filter(Boolean),
    };
  }
  const title = t(`change.${change.entity}`);
  switch (change.entity) {
    case "answer":
      return { icon: "checkbox-marked-circle-outline", title, lines: [] };
    case "finding":
      return {
        icon: "flag-outline",
        title,
        lines: [change.payload.description],
      };
    case "signature":
      return {
        icon: "draw",
        title,
        lines: [
          `${change.payload.operatorName} · ${change.payload.operatorRole}`,
        ],
      };
    case "system":
      return { icon: "shape-outline", title, lines: [change.payload.name] };
    case "template":
      return {
        icon: "format-list-checks",
        title,
        lines: [change.payload.name],
      };
    case "audit":
      return {
        icon: "calendar-edit",
        title: change.payload.base ? title : t("change.newAudit"),
        lines: describeFields(change.payload.fields, wording),
      };
    case "action":
      return {
        icon: "clipboard-check-outline",
        title,
        lines: describeFields(change.payload.fields, wording),
      };
    case "auditStart":
      return { icon: "play-outline", title, lines: [] };
    case "auditClose":
      return { icon: "lock-outline", title, lines: [] };
    case "auditReopen":
      return {
        icon: "lock-open-variant-outline",
        title,
        lines: [change.payload.reason],
      };
    case "snapshotReview":
    case "lateChangeApply":
      return { icon: "check", title, lines: [] };
  }
}
