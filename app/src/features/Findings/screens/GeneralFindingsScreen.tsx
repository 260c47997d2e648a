import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { AuditFallback } from "@/common/components/AuditFallback";
import { FooterButton } from "@/common/components/FooterButton";
import { QueryView } from "@/common/components/QueryView";
import { Screen } from "@/common/components/Screen";
import { Text } from "@/common/components/Text";
import { useAudit, useFindings } from "@/common/hooks/auditQueries";
import type { ScreenProps } from "@/common/navigation/routes";
import { READING_MAX_WIDTH } from "@/common/theme/tokens";
import { EvidencePanel } from "@/features/Evidence";

import { FindingEditors } from "../components/FindingEditors";

export function GeneralFindingsScreen({
  route,
  navigation,
}: ScreenProps<"GeneralFindings">): ReactNode {
  const { auditId, isAdding } = route.params;
  const { t } = useTranslation(["findings", "common"]);
  const auditQuery = useAudit(auditId);
  const findingsQuery = useFindings(auditId);
  const audit = auditQuery.data;
  if (!audit) return <AuditFallback query={auditQuery} />;
  return (
    <Screen
      title={t("generalTitle")}
      eyebrow={audit.title}
      maxWidth={READING_MAX_WIDTH}
      footer={
        <FooterButton
          variant="primary"
          label={t("common:done")}
          onPress={() => navigation.goBack()}
        />
      }
    >
      <Text tone="muted">{t("generalHint")}</Text>
      <QueryView query={findingsQuery}>
        {(allFindings) => {
          const findings = allFindings.filter(
            ({ questionId }) => questionId === null,
          );
          return (
            <>
              <FindingEditors
                auditId={auditId}
                questionId={null}
                findings={findings}
                isReadOnly={!audit.isEditable}
                startsWithDraft={isAdding}
              />
              <EvidencePanel
                auditId={auditId}
                questionId={null}
                findingId={findings.at(-1)?.id}
                readOnly={!audit.isEditable}
              />
            </>
          );
        }}
      </QueryView>
    </Screen>
  );
}
