import { memo, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { AvatarGroup } from "@/common/components/Avatar";
import { StatusBadge } from "@/common/components/Badge";
import { Icon } from "@/common/components/Icon";
import { DoneCount, ResultBar } from "@/common/components/ResultProgress";
import { Column, Row } from "@/common/components/Stack";
import { Text } from "@/common/components/Text";
import { Touchable } from "@/common/components/Touchable";
import { parseCalendarDate } from "@/common/format/calendarDate";
import { useFormatter } from "@/common/hooks/useFormatter";
import { useToday } from "@/common/hooks/useToday";
import { useAppNavigation } from "@/common/navigation/useAppNavigation";
import { useTheme } from "@/common/theme/theme";
import type { AuditSummary } from "@/database/repositories/auditQueries";
import { isAuditOverdue } from "@/domain/auditStatus";

import { useAuditRowStyles } from "../styles/useAuditRowStyles";

const SEPARATOR = " · ";

function AuditHeading({ audit }: { audit: AuditSummary }): ReactNode {
  const { t } = useTranslation("audits");
  const { formatMonth } = useFormatter();
  const styles = useAuditRowStyles();
  const today = useToday();
  const startDate = parseCalendarDate(audit.startDate);
  const isOtherYear =
    startDate.getFullYear() !== parseCalendarDate(today).getFullYear();
  return (
    <Row gap={16} style={styles.heading}>
      <View style={styles.date}>
        <Text
          variant="overline"
          tone="muted"
          maxFontSizeMultiplier={1.2}
          style={styles.month}
        >
          {formatMonth(audit.startDate)}
        </Text>
        <Text variant="title" maxFontSizeMultiplier={1.2}>
          {startDate.getDate()}
        </Text>
      </View>
      <Column fill gap={2}>
        <Text variant="heading" numberOfLines={2}>
          {audit.title}
        </Text>
        <Text variant="caption" tone="muted" numberOfLines={2}>
          {isOtherYear && `${startDate.getFullYear()}${SEPARATOR}`}
          {audit.site}
          {audit.findingCount > 0 && (
            <>
              {SEPARATOR}
              <Text variant="captionStrong" tone="negative">
                {t("plan.findingCount", { count: audit.findingCount })}
              </Text>
            </>
          )}
          {isAuditOverdue(audit, today) && (
            <>
              {SEPARATOR}
              <Text variant="captionStrong" tone="warning">
                {t("overdue")}
              </Text>
            </>
          )}
        </Text>
      </Column>
    </Row>
  );
}

interface AuditRowProps {
  audit: AuditSummary;
  isFirst: boolean;
  isLast: boolean;
  getMemberName: (userId: string) => string;
}

export const AuditRow = memo(function AuditRow({
  audit,
  isFirst,
  isLast,
  getMemberName,
}: AuditRowProps): ReactNode {
  const { t } = useTranslation();
  const { colors, isWide, isLarge } = useTheme();
  const styles = useAuditRowStyles();
  const navigation = useAppNavigation();
  const { progress, status } = audit;
  return (
    <Touchable
      onPress={() => navigation.navigate("AuditDetail", { auditId: audit.id })}
      style={
        isWide
          ? [styles.row, isFirst && styles.firstRow, isLast && styles.lastRow]
          : styles.card
      }
    >
      <AuditHeading audit={audit} />
      {isLarge && (
        <View style={styles.auditors}>
          <AvatarGroup names={audit.auditorIds.map(getMemberName)} />
        </View>
      )}
      {isWide ? (
        <>
          <Column gap={6} style={styles.progress}>
            <Row justify="space-between">
              <DoneCount progress={progress} />
              <Text variant="captionStrong">
                {t("percent", { value: progress.percent })}
              </Text>
            </Row>
            <ResultBar progress={progress} />
          </Column>
          <View style={styles.status}>
            <StatusBadge status={status} />
          </View>
          <Icon name="chevron-right" color={colors.mutedText} />
        </>
      ) : (
        <Row wrap gap={12}>
          <View style={styles.inlineBar}>
            <ResultBar progress={progress} />
          </View>
          <DoneCount progress={progress} />
          <StatusBadge status={status} />
        </Row>
      )}
    </Touchable>
  );
});
