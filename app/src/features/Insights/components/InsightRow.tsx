import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { Badge, SeverityBadge, StatusBadge } from "@/common/components/Badge";
import { Card } from "@/common/components/Card";
import { Icon } from "@/common/components/Icon";
import { Column, Row } from "@/common/components/Stack";
import { Text } from "@/common/components/Text";
import { Touchable } from "@/common/components/Touchable";
import { useFormatter } from "@/common/hooks/useFormatter";
import { useToday } from "@/common/hooks/useToday";
import { useAppNavigation } from "@/common/navigation/useAppNavigation";
import { useTheme } from "@/common/theme/theme";
import type { InsightFinding } from "@/database/repositories/insights";
import { isAuditOverdue } from "@/domain/auditStatus";
import { calculateAveragePercent } from "@/domain/insights";
import type { Audit } from "@/domain/records";
import { ActionRow } from "@/features/Actions";

import type { InsightItem } from "../services/loadInsights";

interface RecordRowProps {
  title: string;
  details: string[];
  onPress: () => void;
  /** Badges. */
  children: ReactNode;
}

function RecordRow({
  title,
  details,
  onPress,
  children,
}: RecordRowProps): ReactNode {
  const { colors } = useTheme();
  return (
    <Card isFlush style={styles.card}>
      <Touchable onPress={onPress} style={styles.content}>
        <Row fill wrap>
          <Column gap={2} style={styles.text}>
            <Text variant="bodyStrong" numberOfLines={3}>
              {title}
            </Text>
            <Text variant="caption" tone="muted">
              {details.join(" · ")}
            </Text>
          </Column>
          {children}
        </Row>
        <Icon name="chevron-right" color={colors.mutedText} />
      </Touchable>
    </Card>
  );
}

interface AuditRecordRowProps {
  audit: Pick<Audit, "id" | "title" | "site" | "startDate">;
  children: ReactNode;
}

function AuditRecordRow({ audit, children }: AuditRecordRowProps): ReactNode {
  const { formatDate } = useFormatter();
  const navigation = useAppNavigation();
  return (
    <RecordRow
      title={audit.title}
      details={[audit.site, formatDate(audit.startDate)]}
      onPress={() => navigation.navigate("AuditDetail", { auditId: audit.id })}
    >
      {children}
    </RecordRow>
  );
}

function FindingRecordRow({ finding }: { finding: InsightFinding }): ReactNode {
  const { t } = useTranslation();
  const { formatDate } = useFormatter();
  const navigation = useAppNavigation();
  const { audit, auditId, questionId, clause } = finding;

  function openFinding(): void {
    if (questionId === null)
      navigation.navigate("GeneralFindings", { auditId });
    else navigation.navigate("QuestionStep", { auditId, questionId });
  }

  return (
    <RecordRow
      title={finding.description}
      details={[audit.title, audit.site, formatDate(audit.startDate)]}
      onPress={openFinding}
    >
      {clause !== "" && <Badge label={t("clause", { clause })} />}
      <SeverityBadge severity={finding.severity} />
    </RecordRow>
  );
}

export function InsightRow({ item }: { item: InsightItem }): ReactNode {
  const { t } = useTranslation(["common", "insights"]);
  const today = useToday();
  switch (item.kind) {
    case "audit":
      return (
        <AuditRecordRow audit={item}>
          {isAuditOverdue(item, today) && (
            <Badge tone="warning" label={t("insights:overdueAudit")} />
          )}
          <StatusBadge status={item.status} />
        </AuditRecordRow>
      );
    case "score":
      return (
        <AuditRecordRow audit={item}>
          <Text variant="caption" tone="muted">
            {item.score.total}
            {t("outOf", { max: item.score.max })}
          </Text>
          <Badge
            tone="information"
            icon="star"
            label={t("percent", { value: calculateAveragePercent([item]) })}
          />
        </AuditRecordRow>
      );
    case "finding":
      return <FindingRecordRow finding={item} />;
    case "action":
      return <ActionRow action={item} />;
  }
}

const styles = StyleSheet.create({
  card: { marginBottom: 10 },
  content: { alignItems: "center", flexDirection: "row", gap: 12, padding: 16 },
  text: { flexBasis: 280, flexGrow: 1, flexShrink: 1 },
});
