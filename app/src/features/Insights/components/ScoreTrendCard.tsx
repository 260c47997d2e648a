import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { Row } from "@/common/components/Stack";
import { Text } from "@/common/components/Text";
import { useFormatter } from "@/common/hooks/useFormatter";
import type { ToneName } from "@/common/theme/palettes";
import { buildSiteTrends, type SiteTrend } from "@/domain/insights";

import { useOpenList } from "../hooks/useOpenList";
import type { Insights } from "../services/loadInsights";
import { ChartCard, EmptyChartCard } from "./ChartCard";
import { LegendButton } from "./charts/Legend";
import { TrendChart } from "./charts/TrendChart";

/** Also limits the number of sites that are drawn. */
const SERIES_TONES: ToneName[] = [
  "primary",
  "information",
  "warning",
  "positive",
  "neutral",
];

export function ScoreTrendCard({
  insights: { filter, scoredAudits },
}: {
  insights: Insights;
}): ReactNode {
  const { t } = useTranslation(["insights", "common"]);
  const { formatMonthAndYear } = useFormatter();
  const openList = useOpenList(filter);
  const title = t("scores.title");
  if (scoredAudits.length === 0) {
    return (
      <EmptyChartCard
        title={title}
        icon="chart-line"
        message={t("scores.empty")}
      />
    );
  }

  const trends = buildSiteTrends(scoredAudits);
  const series = trends.flatMap((trend, index) => {
    const tone = SERIES_TONES[index];
    return tone ? [{ ...trend, tone }] : [];
  });
  const hiddenCount = trends.length - series.length;

  function describeTrend({ site, points }: SiteTrend): string {
    const values = points.map(({ month, percent }) =>
      t("scores.point", { month: formatMonthAndYear(`${month}-01`), percent }),
    );
    return `${site}: ${values.join(", ")}.`;
  }

  return (
    <ChartCard title={title}>
      <TrendChart
        series={series}
        summary={series.map(describeTrend).join(" ")}
      />
      <Row wrap>
        {series.map(({ site, tone, averagePercent: percent }) => (
          <View key={site} style={styles.legendEntry}>
            <LegendButton
              label={site}
              tone={tone}
              valueText={t("common:percent", { value: percent })}
              summary={t("scores.siteSummary", { site, percent })}
              onPress={() =>
                openList(t("scores.list"), { kind: "scores" }, { site })
              }
            />
          </View>
        ))}
      </Row>
      {hiddenCount > 0 && (
        <Text variant="caption" tone="muted">
          {t("scores.moreSites", { count: hiddenCount })}
        </Text>
      )}
    </ChartCard>
  );
}

const styles = StyleSheet.create({
  legendEntry: { flexBasis: 190, flexGrow: 1 },
});
