import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { Row } from "@/common/components/Stack";
import type { ToneName } from "@/common/theme/palettes";
import type { DelayRange } from "@/domain/insights";

import { useOpenList } from "../hooks/useOpenList";
import { filterByDelay, type Insights } from "../services/loadInsights";
import { ChartCard, EmptyChartCard } from "./ChartCard";
import { ChartColumn } from "./charts/ChartColumn";

const DELAY_COLUMNS: { delay: DelayRange; tone: ToneName }[] = [
  { delay: { minDays: 1, maxDays: 7 }, tone: "warning" },
  { delay: { minDays: 8, maxDays: 30 }, tone: "warning" },
  { delay: { minDays: 31, maxDays: 90 }, tone: "negative" },
  { delay: { minDays: 91, maxDays: null }, tone: "negative" },
];

export function OverdueActionsCard({
  insights: { filter, overdueActions, today },
}: {
  insights: Insights;
}): ReactNode {
  const { t } = useTranslation("insights");
  const openList = useOpenList(filter);
  const title = t("overdue.title");
  if (overdueActions.length === 0) {
    return (
      <EmptyChartCard
        title={title}
        icon="check-all"
        tone="positive"
        message={t("overdue.empty")}
      />
    );
  }
  return (
    <ChartCard title={title}>
      <Row align="flex-start" style={styles.columns}>
        {DELAY_COLUMNS.map(({ delay, tone }) => {
          const value = filterByDelay(overdueActions, delay, today).length;
          const range = t(
            delay.maxDays === null ? "overdue.openRange" : "overdue.range",
            { ...delay },
          );
          const listTitle = t("overdue.rangeList", { range });
          return (
            <ChartColumn
              key={delay.minDays}
              label={range}
              summary={`${value}, ${listTitle}`}
              tone={tone}
              value={value}
              total={overdueActions.length}
              onPress={() =>
                openList(listTitle, { kind: "overdueActions", delay })
              }
            />
          );
        })}
      </Row>
    </ChartCard>
  );
}

const styles = StyleSheet.create({ columns: { marginVertical: "auto" } });
