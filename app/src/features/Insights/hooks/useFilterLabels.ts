import { useTranslation } from "react-i18next";

import type { InsightFilter } from "@/domain/insights";

import { useSystemName } from "./insightQueries";

export function useFilterLabels({
  period,
  systemId,
  site,
}: InsightFilter): Record<keyof InsightFilter, string> {
  const { t } = useTranslation("insights");
  const getSystemName = useSystemName();
  return {
    period: t(period ? `filter.periods.${period}` : "filter.allTime"),
    systemId: systemId ? getSystemName(systemId) : t("filter.allSystems"),
    site: site ?? t("filter.allSites"),
  };
}
