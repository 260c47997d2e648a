import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { AutosaveTextField } from "@/common/components/AutosaveTextField";
import { Card } from "@/common/components/Card";
import { Field } from "@/common/components/Field";
import { Text } from "@/common/components/Text";
import { useWorkspace } from "@/common/hooks/useWorkspace";
import { updateAction } from "@/database/repositories/actions";
import { RESPONSE_FIELDS } from "@/domain/actions";
import type { CorrectiveAction } from "@/domain/records";
import { TEXT_LIMITS } from "@/domain/text";
import { EvidencePanel } from "@/features/Evidence";

interface ResponseCardProps {
  action: CorrectiveAction;
  isReadOnly: boolean;
}

/** The autosaved texts of an action, and its evidence. */
export function ResponseCard({
  action,
  isReadOnly,
}: ResponseCardProps): ReactNode {
  const { t } = useTranslation("actions");
  const { store } = useWorkspace();
  const { id, auditId } = action;
  const evidencePanel = (
    <EvidencePanel
      auditId={auditId}
      questionId={null}
      actionId={id}
      readOnly={isReadOnly}
    />
  );

  if (isReadOnly) {
    return (
      <Card title={t("detail.response")} gap={14}>
        {RESPONSE_FIELDS.map((name) => (
          <Field key={name} label={t(`fields.${name}`)}>
            <Text selectable tone={action[name] ? undefined : "muted"}>
              {action[name] || t("detail.notRecorded")}
            </Text>
          </Field>
        ))}
        {evidencePanel}
      </Card>
    );
  }
  return (
    <Card title={t("detail.response")} gap={14}>
      {RESPONSE_FIELDS.map((name) => (
        <AutosaveTextField
          key={`${id}:${name}`}
          label={t(`fields.${name}`)}
          placeholder={t(`placeholders.${name}`)}
          multiline
          minLines={1}
          maxLength={TEXT_LIMITS.longText}
          value={action[name]}
          onSave={(text) =>
            updateAction(store, { id, fields: { [name]: text } })
          }
        />
      ))}
      <Field label={t("detail.evidence")} hint={t("detail.evidenceHint")}>
        {evidencePanel}
      </Field>
    </Card>
  );
}
