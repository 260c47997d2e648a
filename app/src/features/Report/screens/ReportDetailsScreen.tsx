import { type ReactNode, useRef } from "react";
import { useTranslation } from "react-i18next";

import { AuditFallback } from "@/common/components/AuditFallback";
import {
  AutosaveTextField,
  type AutosaveTextFieldHandle,
} from "@/common/components/AutosaveTextField";
import { Banner } from "@/common/components/Banner";
import { FooterButton } from "@/common/components/FooterButton";
import { Card } from "@/common/components/Card";
import { Screen } from "@/common/components/Screen";
import { Text } from "@/common/components/Text";
import { useAudit, useSignatures } from "@/common/hooks/auditQueries";
import { useWorkspace } from "@/common/hooks/useWorkspace";
import type { ScreenProps } from "@/common/navigation/routes";
import { FORM_MAX_WIDTH } from "@/common/theme/tokens";
import { updateAudit } from "@/database/repositories/audits";
import { BACKGROUND_FIELDS } from "@/domain/auditFields";
import { TEXT_LIMITS } from "@/domain/text";
import { DictateButton, GeneralRecordings } from "@/features/Evidence";

import type { ReportField } from "../services/reportText";

export function ReportDetailsScreen({
  route,
  navigation,
}: ScreenProps<"ReportDetails">): ReactNode {
  const { auditId } = route.params;
  const { t } = useTranslation(["report", "common"]);
  const { store } = useWorkspace();
  const conclusionRef = useRef<AutosaveTextFieldHandle>(null);
  const isSigned = Boolean(useSignatures(auditId).data?.length);
  const auditQuery = useAudit(auditId);
  const audit = auditQuery.data;
  if (!audit) return <AuditFallback query={auditQuery} />;

  const getFieldProps = (name: ReportField) => ({
    label: t(`fields.${name}`),
    value: audit[name],
    multiline: true,
    maxLength: TEXT_LIMITS.longText,
    readOnly: !audit.isEditable,
    onSave: (text: string) =>
      updateAudit(store, { id: auditId, fields: { [name]: text } }),
  });

  return (
    <Screen
      title={t("editor.title")}
      eyebrow={audit.title}
      maxWidth={FORM_MAX_WIDTH}
      footer={
        <FooterButton
          variant="primary"
          label={t("common:done")}
          onPress={() => navigation.goBack()}
        />
      }
    >
      {audit.isEditable ? (
        <Text tone="muted">{t("editor.autosaveHint")}</Text>
      ) : (
        <Banner icon="lock-outline" message={t("editor.readOnly")} />
      )}
      {audit.isEditable && isSigned && (
        <Banner tone="warning" icon="draw" message={t("editor.signedNotice")} />
      )}
      <Card gap={16}>
        <AutosaveTextField
          {...getFieldProps("conclusion")}
          ref={conclusionRef}
          minLines={5}
          placeholder={t("editor.conclusionPlaceholder")}
          trailing={
            audit.isEditable && (
              <DictateButton
                auditId={auditId}
                questionId={null}
                label={t("editor.dictateConclusion")}
                onTranscript={(text) => conclusionRef.current?.appendText(text)}
              />
            )
          }
        />
        <GeneralRecordings auditId={auditId} />
        <AutosaveTextField
          {...getFieldProps("disagreements")}
          placeholder={t("editor.disagreementsPlaceholder")}
        />
      </Card>
      <Card title={t("background")} gap={16}>
        {BACKGROUND_FIELDS.map((name) => (
          <AutosaveTextField key={name} {...getFieldProps(name)} />
        ))}
      </Card>
    </Screen>
  );
}
