import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { Button } from "@/common/components/Button";
import { Column } from "@/common/components/Stack";

import { useSystemName } from "../hooks/insightQueries";
import { useOpenList } from "../hooks/useOpenList";
import type { Insights } from "../services/loadInsights";
import { toSeveritySegments } from "../services/severityCounts";
import { ChartCard, EmptyChartCard } from "./ChartCard";
import { BarRow } from "./charts/BarRow";

const PAGE_SIZE = 5;

export function ClauseCard({
  insights: { filter, clauseCounts },
}: {
  insights: Insights;
}): ReactNode {
  const { t } = useTranslation(["insights", "common"]);
  const openList = useOpenList(filter);
  const getSystemName = useSystemName();
  const [visibleCount, setVisibleCount] = useState(PAGE_SIZE);
  const rows = clauseCounts.filter(({ clause }) => clause !== "");
  const [largestRow] = rows;
  const title = t("findings.byClause");
  if (!largestRow) {
    return (
      <EmptyChartCard
        title={title}
        icon="format-list-numbered"
        message={t("findings.emptyClauses")}
      />
    );
  }
  return (
    <ChartCard
      title={title}
      action={
        rows.length > visibleCount && (
          <Button
            variant="text"
            label={t("findings.showMore")}
            onPress={() => setVisibleCount(visibleCount + PAGE_SIZE)}
          />
        )
      }
    >
      <Column gap={2}>
        {rows.slice(0, visibleCount).map((row) => {
          const { systemId, clause } = row;
          const system = getSystemName(systemId);
          return (
            <BarRow
              key={`${systemId}:${clause}`}
              title={clause}
              caption={system}
              valueText={String(row.total)}
              summary={t("findings.clauseSummary", { ...row, system })}
              segments={toSeveritySegments(row)}
              total={largestRow.total}
              onPress={() =>
                openList(
                  t("common:clause", { clause }),
                  { kind: "findings", criteria: { clause } },
                  { systemId },
                )
              }
            />
          );
        })}
      </Column>
    </ChartCard>
  );
}
