import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { AuditFallback } from "@/common/components/AuditFallback";
import { Badge, StatusBadge } from "@/common/components/Badge";
import { Button } from "@/common/components/Button";
import { Panes } from "@/common/components/Panes";
import { Screen } from "@/common/components/Screen";
import { Row } from "@/common/components/Stack";
import { StatisticsCard } from "@/common/components/StatisticsCard";
import { runTask } from "@/common/feedback/messages";
import { useAudit } from "@/common/hooks/auditQueries";
import { useSystems } from "@/common/hooks/companyQueries";
import { useToday } from "@/common/hooks/useToday";
import { useWorkspace } from "@/common/hooks/useWorkspace";
import type { ScreenProps } from "@/common/navigation/routes";
import { useTheme } from "@/common/theme/theme";
import { startAudit } from "@/database/repositories/audits";
import { isAuditOverdue } from "@/domain/auditStatus";
import { ConflictNotice } from "@/features/History";
import { LateChangesNotice } from "@/features/Sync";

import { AuditFacts } from "../components/AuditFacts";
import { AuditMenu } from "../components/AuditMenu";
import { AuditNotices } from "../components/AuditNotices";
import { FindingsPreview } from "../components/FindingsPreview";
import { SectionList } from "../components/SectionList";

export function AuditDetailScreen({
  route,
  navigation,
}: ScreenProps<"AuditDetail">): ReactNode {
  const { auditId } = route.params;
  const { t } = useTranslation(["audits", "common"]);
  const { isPhone } = useTheme();
  const { store } = useWorkspace();
  const today = useToday();
  const auditQuery = useAudit(auditId);
  const systems = useSystems().data;
  const audit = auditQuery.data;
  if (!audit) return <AuditFallback query={auditQuery} />;

  const canStart = audit.isEditable && audit.status === "planned";
  const stepLabel = audit.isEditable
    ? t(canStart ? "detail.start" : "detail.resume")
    : t("detail.review");

  async function openChecklist(): Promise<void> {
    if (canStart) await startAudit(store, auditId);
    navigation.navigate("QuestionStep", { auditId });
  }

  const fillOnPhone = isPhone && styles.fill;
  const stepButton = (
    <Button
      variant="primary"
      label={stepLabel}
      trailingIcon="arrow-right"
      isDisabled={audit.template === null}
      onPress={() => runTask(openChecklist)}
      style={fillOnPhone}
    />
  );
  const viewButtons = (
    <>
      <Button
        icon="flag-outline"
        label={t("common:findings")}
        onPress={() => navigation.navigate("Findings", { auditId })}
        style={fillOnPhone}
      />
      <Button
        icon="file-document-outline"
        label={t("detail.report")}
        onPress={() => navigation.navigate("Report", { auditId })}
        style={fillOnPhone}
      />
    </>
  );

  return (
    <Screen
      title={audit.title}
      eyebrow={systems?.find(({ id }) => id === audit.systemId)?.name}
      badge={
        <>
          <StatusBadge status={audit.status} />
          {isAuditOverdue(audit, today) && (
            <Badge
              label={t("overdue")}
              tone="warning"
              icon="clock-alert-outline"
            />
          )}
        </>
      }
      toolbar={
        <>
          <Button
            icon="history"
            label={t("detail.history")}
            isLabelHidden={isPhone}
            onPress={() => navigation.navigate("History", { auditId })}
          />
          <AuditMenu audit={audit} />
        </>
      }
      actions={
        !isPhone && (
          <>
            {viewButtons}
            {stepButton}
          </>
        )
      }
      footer={isPhone && stepButton}
    >
      {isPhone && (
        <Row wrap gap={12}>
          {viewButtons}
        </Row>
      )}
      <AuditNotices audit={audit} />
      {audit.isEditable && <ConflictNotice auditId={auditId} />}
      <LateChangesNotice auditId={auditId} />
      <Panes
        main={
          <>
            <StatisticsCard
              statistics={audit}
              findingCount={audit.findingCount}
            />
            <SectionList audit={audit} />
          </>
        }
        side={
          <>
            <AuditFacts audit={audit} />
            <FindingsPreview audit={audit} />
          </>
        }
      />
    </Screen>
  );
}

const styles = StyleSheet.create({ fill: { flexGrow: 1 } });
