import type { ReactNode } from "react";
import { useController } from "react-hook-form";
import { useTranslation } from "react-i18next";

import { Card } from "@/common/components/Card";
import { Chip } from "@/common/components/Chip";
import { Field } from "@/common/components/Field";
import { SelectField } from "@/common/components/SelectField";
import { Row } from "@/common/components/Stack";
import { useMembers } from "@/common/hooks/companyQueries";

import type { AuditFormValues } from "../services/auditForm";

export function AuditorFields(): ReactNode {
  const { t } = useTranslation("audits");
  const members = useMembers().data ?? [];
  const auditors = useController<AuditFormValues, "auditorIds">({
    name: "auditorIds",
  });
  const lead = useController<AuditFormValues, "leadAuditorId">({
    name: "leadAuditorId",
  });
  const auditorIds = auditors.field.value;
  const isAssigned = ({ id }: { id: string }) => auditorIds.includes(id);

  function toggleAuditor(userId: string): void {
    const otherIds = auditorIds.filter((id) => id !== userId);
    auditors.field.onChange(
      otherIds.length < auditorIds.length ? otherIds : [...auditorIds, userId],
    );
    if (lead.field.value === userId) lead.field.onChange("");
  }

  return (
    <Card gap={16}>
      <Field
        label={t("form.auditors")}
        error={auditors.fieldState.error?.message}
      >
        <Row wrap>
          {members
            .filter((member) => !member.removed || isAssigned(member))
            .map((member) => (
              <Chip
                key={member.id}
                role="checkbox"
                label={member.displayName}
                icon={isAssigned(member) ? "check" : "plus"}
                isSelected={isAssigned(member)}
                onPress={() => toggleAuditor(member.id)}
              />
            ))}
        </Row>
      </Field>
      {auditorIds.length > 1 && (
        <SelectField
          label={t("form.leadAuditor")}
          options={[
            { value: "", label: t("form.noLeadAuditor") },
            ...members.filter(isAssigned).map(({ id, displayName }) => ({
              value: id,
              label: displayName,
            })),
          ]}
          value={lead.field.value}
          onChange={lead.field.onChange}
        />
      )}
    </Card>
  );
}
