import type { UseQueryResult } from "@tanstack/react-query";

import { CHECKLIST_ENTITIES } from "@/common/hooks/auditQueries";
import { useSystems } from "@/common/hooks/companyQueries";
import { useStoreQuery } from "@/common/hooks/useStoreQuery";
import { useToday } from "@/common/hooks/useToday";
import type { Entity } from "@/database/Transaction";
import type { InsightFilter, InsightSubject } from "@/domain/insights";

import {
  loadInsightItems,
  loadInsights,
  type InsightItem,
  type Insights,
} from "../services/loadInsights";

const INSIGHT_ENTITIES: Entity[] = [
  ...CHECKLIST_ENTITIES,
  "answers",
  "findings",
  "actions",
];

export function useInsights(filter: InsightFilter): UseQueryResult<Insights> {
  const today = useToday();
  return useStoreQuery({
    key: ["insights", filter, today],
    entities: INSIGHT_ENTITIES,
    keepsPreviousData: true,
    read: (store) => loadInsights(store, filter, today),
  });
}

export function useInsightItems(
  filter: InsightFilter,
  subject: InsightSubject,
): UseQueryResult<InsightItem[]> {
  const today = useToday();
  return useStoreQuery({
    key: ["insightItems", filter, subject, today],
    entities: INSIGHT_ENTITIES,
    read: (store) => loadInsightItems(store, { filter, subject }, today),
  });
}

/** Returns a function from a management system's id to its name. */
export function useSystemName(): (systemId: string) => string {
  const systems = useSystems().data;
  return (systemId) => systems?.find(({ id }) => id === systemId)?.name ?? "";
}
