import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { ScrollView, StyleSheet } from "react-native";

import { Button } from "@/common/components/Button";
import { EmptyState } from "@/common/components/EmptyState";
import { Skeleton } from "@/common/components/Skeleton";
import { useSyncState } from "@/common/hooks/useSyncState";
import { useIsPlanner } from "@/common/hooks/useWorkspace";
import { useAppNavigation } from "@/common/navigation/useAppNavigation";

export function EmptyPlan(): ReactNode {
  const { t } = useTranslation("audits");
  const navigation = useAppNavigation();
  const isPlanner = useIsPlanner();
  const hasSynced = useSyncState(({ lastSyncAt }) => lastSyncAt !== null);
  const isSyncing = useSyncState(({ phase }) => phase !== "idle");
  if (!hasSynced && isSyncing) return <Skeleton />;
  return (
    <ScrollView contentContainerStyle={styles.content}>
      {hasSynced ? (
        <EmptyState
          icon="clipboard-text-clock-outline"
          title={t("plan.emptyTitle")}
          message={t(
            isPlanner ? "plan.emptyForPlanner" : "plan.emptyForAuditor",
          )}
        >
          {isPlanner && (
            <Button
              variant="primary"
              icon="plus"
              label={t("createAudit")}
              onPress={() => navigation.navigate("AuditForm")}
            />
          )}
        </EmptyState>
      ) : (
        <EmptyState
          icon="cloud-download-outline"
          title={t("plan.notDownloadedTitle")}
          message={t("plan.notDownloadedMessage")}
        />
      )}
    </ScrollView>
  );
}

const styles = StyleSheet.create({ content: { flexGrow: 1 } });
