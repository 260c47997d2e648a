import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { SelectField } from "@/common/components/SelectField";
import { useFindings } from "@/common/hooks/auditQueries";
import type { Evidence } from "@/domain/records";

const NO_FINDING = "none";
const DESCRIPTION_PREVIEW_LENGTH = 80;

interface FindingLinkFieldProps {
  evidence: Evidence;
  readOnly: boolean;
  onChange: (findingId: string | null) => void;
}

/** Offers the findings of the evidence's question, if it has any. */
export function FindingLinkField({
  evidence: { auditId, questionId, findingId },
  readOnly,
  onChange,
}: FindingLinkFieldProps): ReactNode {
  const { t } = useTranslation("evidence");
  const findings = (useFindings(auditId).data ?? []).filter(
    (finding) => finding.questionId === questionId,
  );
  if (findings.length === 0) return null;

  const options = findings.map(({ id, reference, description }) => {
    const characters = [...description];
    const preview = characters.slice(0, DESCRIPTION_PREVIEW_LENGTH).join("");
    const ellipsis = characters.length > DESCRIPTION_PREVIEW_LENGTH ? "…" : "";
    return { value: id, label: `${reference} · ${preview}${ellipsis}` };
  });
  options.push({ value: NO_FINDING, label: t("viewer.noFinding") });
  return (
    <SelectField
      label={t("viewer.finding")}
      options={options}
      value={findingId ?? NO_FINDING}
      isDisabled={readOnly}
      onChange={(value) => onChange(value === NO_FINDING ? null : value)}
    />
  );
}
