import { useNavigation } from "@react-navigation/native";
import type { UseQueryResult } from "@tanstack/react-query";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { EmptyState } from "./EmptyState";
import { IconButton } from "./IconButton";
import { QueryView } from "./QueryView";
import { Screen } from "./Screen";

/** The screen to show while `query` has no audit: loading, failed or gone. */
export function AuditFallback({ query }: { query: UseQueryResult }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <Screen>
      <IconButton
        icon="arrow-left"
        label={t("back")}
        isOutlined
        onPress={() => navigation.goBack()}
      />
      <QueryView query={query}>
        {() => (
          <EmptyState
            icon="clipboard-off-outline"
            tone="neutral"
            title={t("auditUnavailable.title")}
            message={t("auditUnavailable.message")}
          />
        )}
      </QueryView>
    </Screen>
  );
}
