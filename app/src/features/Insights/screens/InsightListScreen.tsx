import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { CountBadge } from "@/common/components/CountBadge";
import { EmptyState } from "@/common/components/EmptyState";
import { QueryView } from "@/common/components/QueryView";
import { Screen } from "@/common/components/Screen";
import { ScreenList } from "@/common/components/ScreenList";
import type { ScreenProps } from "@/common/navigation/routes";

import { InsightRow } from "../components/InsightRow";
import { useInsightItems } from "../hooks/insightQueries";
import { useFilterLabels } from "../hooks/useFilterLabels";

export function InsightListScreen({
  route,
}: ScreenProps<"InsightList">): ReactNode {
  const { title, filter, subject } = route.params;
  const { t } = useTranslation("insights");
  const labels = useFilterLabels(filter);
  const itemsQuery = useInsightItems(filter, subject);
  return (
    <Screen
      isScrollable={false}
      title={title}
      eyebrow={[filter.site, filter.systemId && labels.systemId, labels.period]
        .filter(Boolean)
        .join(" · ")}
      badge={
        itemsQuery.data && (
          <CountBadge count={itemsQuery.data.length} tone="primary" />
        )
      }
    >
      <QueryView query={itemsQuery}>
        {(items) => (
          <ScreenList
            data={items}
            renderItem={({ item }) => <InsightRow item={item} />}
            ListEmptyComponent={
              <EmptyState
                icon="format-list-bulleted"
                tone="neutral"
                title={t("emptyList")}
              />
            }
          />
        )}
      </QueryView>
    </Screen>
  );
}
