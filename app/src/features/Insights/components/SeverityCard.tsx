import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { ProgressRing } from "@/common/components/ProgressRing";
import { Column, Row } from "@/common/components/Stack";
import { Text } from "@/common/components/Text";
import { severityTones } from "@/common/theme/appearances";
import { SEVERITIES } from "@/domain/findings";

import { useOpenList } from "../hooks/useOpenList";
import type { Insights } from "../services/loadInsights";
import {
  sumClauseCounts,
  toSeveritySegments,
} from "../services/severityCounts";
import { ChartCard, EmptyChartCard } from "./ChartCard";
import { LegendButton } from "./charts/Legend";

export function SeverityCard({
  insights: { filter, clauseCounts },
}: {
  insights: Insights;
}): ReactNode {
  const { t } = useTranslation(["insights", "common"]);
  const openList = useOpenList(filter);
  const counts = sumClauseCounts(clauseCounts);
  const title = t("findings.bySeverity");
  if (counts.total === 0) {
    return (
      <EmptyChartCard
        title={title}
        icon="flag-outline"
        message={t("findings.empty")}
      />
    );
  }
  return (
    <ChartCard title={title}>
      <Row wrap gap={24} justify="center" style={styles.content}>
        <ProgressRing
          segments={toSeveritySegments(counts)}
          total={counts.total}
          size={184}
        >
          <Text variant="figure" allowFontScaling={false} style={styles.total}>
            {counts.total}
          </Text>
          <Text variant="caption" tone="muted" allowFontScaling={false}>
            {t("findings.total", { count: counts.total })}
          </Text>
        </ProgressRing>
        <Column gap={8} style={styles.legend}>
          {SEVERITIES.map((severity) => (
            <LegendButton
              key={severity}
              label={t(`common:severity.${severity}`)}
              tone={severityTones[severity]}
              valueText={String(counts[severity])}
              onPress={() =>
                openList(t(`findings.severityList.${severity}`), {
                  kind: "findings",
                  criteria: { severity },
                })
              }
            />
          ))}
        </Column>
      </Row>
    </ChartCard>
  );
}

const styles = StyleSheet.create({
  content: { alignContent: "center", flexGrow: 1 },
  total: { fontSize: 36, letterSpacing: -1, lineHeight: 42 },
  legend: { flexBasis: 180, flexGrow: 1 },
});
