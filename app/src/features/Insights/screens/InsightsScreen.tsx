import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { Button } from "@/common/components/Button";
import { EmptyState } from "@/common/components/EmptyState";
import { QueryView } from "@/common/components/QueryView";
import { Screen } from "@/common/components/Screen";
import { useWorkspace } from "@/common/hooks/useWorkspace";
import { useAppNavigation } from "@/common/navigation/useAppNavigation";
import type { InsightFilter } from "@/domain/insights";

import { Dashboard } from "../components/Dashboard";
import { FilterBar } from "../components/FilterBar";
import { useInsights } from "../hooks/insightQueries";
import type { Insights } from "../services/loadInsights";

const NO_FILTER: InsightFilter = { period: null, systemId: null, site: null };

export function InsightsScreen(): ReactNode {
  const { t } = useTranslation(["insights", "common"]);
  const { company } = useWorkspace();
  const navigation = useAppNavigation();
  const [filter, setFilter] = useState<InsightFilter>({
    ...NO_FILTER,
    period: "last12Months",
  });
  const insightsQuery = useInsights(filter);
  const sites = insightsQuery.data?.sites ?? [];

  function renderInsights(insights: Insights): ReactNode {
    if (insights.audits.length > 0) return <Dashboard insights={insights} />;
    if (insights.sites.length === 0) {
      return (
        <EmptyState
          icon="chart-line"
          title={t("emptyTitle")}
          message={t("emptyMessage")}
        >
          <Button
            variant="primary"
            icon="plus"
            label={t("createAudit")}
            onPress={() => navigation.navigate("AuditForm")}
          />
        </EmptyState>
      );
    }
    return (
      <EmptyState
        icon="filter-outline"
        tone="neutral"
        title={t("noMatchTitle")}
        message={t("noMatchMessage")}
      >
        <Button
          label={t("filter.showAll")}
          onPress={() => setFilter(NO_FILTER)}
        />
      </EmptyState>
    );
  }

  return (
    <Screen
      isTab
      title={t("common:tabs.Insights")}
      eyebrow={company.name}
      actions={
        sites.length > 0 && (
          <FilterBar filter={filter} sites={sites} onChange={setFilter} />
        )
      }
    >
      <QueryView query={insightsQuery}>{renderInsights}</QueryView>
    </Screen>
  );
}
