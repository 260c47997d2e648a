import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { Button } from "@/common/components/Button";
import { EmptyState } from "@/common/components/EmptyState";
import { QueryView } from "@/common/components/QueryView";
import { Screen } from "@/common/components/Screen";
import { useWorkspace } from "@/common/hooks/useWorkspace";
import { useAppNavigation } from "@/common/navigation/useAppNavigation";
import { SyncButton } from "@/features/Sync";

import { ActionList } from "../components/ActionList";
import { useAllActions } from "../hooks/actionQueries";

export function ActionsScreen(): ReactNode {
  const { t } = useTranslation(["actions", "common"]);
  const { company } = useWorkspace();
  const navigation = useAppNavigation();
  const actionsQuery = useAllActions();
  return (
    <Screen
      isTab
      isScrollable={actionsQuery.data?.length === 0}
      title={t("common:tabs.Actions")}
      eyebrow={company.name}
      actions={<SyncButton />}
    >
      <QueryView query={actionsQuery}>
        {(actions) =>
          actions.length > 0 ? (
            <ActionList actions={actions} />
          ) : (
            <EmptyState
              icon="clipboard-check-outline"
              title={t("list.emptyTitle")}
              message={t("list.emptyMessage")}
            >
              <Button
                label={t("list.openPlan")}
                onPress={() =>
                  navigation.navigate("Tabs", { screen: "AuditPlan" })
                }
              />
            </EmptyState>
          )
        }
      </QueryView>
    </Screen>
  );
}
