import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { Button } from "@/common/components/Button";
import { Card } from "@/common/components/Card";
import type { IconName } from "@/common/components/Icon";
import { IconTile } from "@/common/components/IconTile";
import { LiveRegion } from "@/common/components/LiveRegion";
import { ProgressBar } from "@/common/components/ProgressBar";
import { Row } from "@/common/components/Stack";
import { Text } from "@/common/components/Text";
import { getErrorMessage } from "@/common/feedback/getErrorMessage";
import { useFormatter } from "@/common/hooks/useFormatter";
import { useSyncState } from "@/common/hooks/useSyncState";
import { useWorkspace } from "@/common/hooks/useWorkspace";
import type { ToneName } from "@/common/theme/palettes";

import { useQueueCounts } from "../hooks/syncQueries";

interface Status {
  icon: IconName;
  tone: ToneName;
  title: string;
  detail?: string;
}

export function SyncStatusCard(): ReactNode {
  const { t } = useTranslation("sync");
  const { formatRecentTime } = useFormatter();
  const { sync } = useWorkspace();
  const { phase, isUploading, isOnline, progress, lastError, lastSyncAt } =
    useSyncState((state) => state);
  const { pendingCount, failedCount, rejectedCount } = useQueueCounts();
  const isSyncing = phase !== "idle" || isUploading;

  function getStatus(): Status {
    if (!isOnline) {
      return {
        icon: "cloud-off-outline",
        tone: "neutral",
        title: t("status.offline"),
        detail: t("status.offlineHint"),
      };
    }
    if (isSyncing) {
      const title = t(`status.${phase === "idle" ? "uploading" : phase}`);
      const detail =
        progress?.totalCount === null
          ? t("status.received", { count: progress.completedCount })
          : undefined;
      return { icon: "cloud-sync-outline", tone: "primary", title, detail };
    }
    if (lastError !== null) {
      return {
        icon: "cloud-alert-outline",
        tone: "negative",
        title: t("status.failed"),
        detail: getErrorMessage({ code: lastError }),
      };
    }
    if (failedCount + rejectedCount > 0) {
      return {
        icon: "cloud-alert-outline",
        tone: "negative",
        title: t("button.problems", { count: failedCount + rejectedCount }),
      };
    }
    if (pendingCount > 0) {
      return {
        icon: "cloud-upload-outline",
        tone: "warning",
        title: t("button.pending", { count: pendingCount }),
      };
    }
    return {
      icon: "cloud-check-outline",
      tone: "positive",
      title: t("status.upToDate"),
    };
  }

  const { icon, tone, title, detail } = getStatus();
  return (
    <Card>
      <Row wrap gap={16}>
        <IconTile icon={icon} tone={tone} size={56} />
        <LiveRegion message={title} style={styles.text}>
          <Text variant="title">{title}</Text>
          {detail !== undefined && <Text tone="muted">{detail}</Text>}
          <Text variant="caption" tone="muted">
            {lastSyncAt === null
              ? t("lastSync.never")
              : t("lastSync.at", { time: formatRecentTime(lastSyncAt) })}
          </Text>
        </LiveRegion>
        <Button
          variant="primary"
          icon="sync"
          label={t("status.syncNow")}
          isLoading={isSyncing}
          isDisabled={!isOnline}
          onPress={() => void sync.sync()}
          style={styles.button}
        />
      </Row>
      {progress?.totalCount ? (
        <ProgressBar
          label={title}
          segments={[{ tone: "primary", value: progress.completedCount }]}
          total={progress.totalCount}
        />
      ) : null}
    </Card>
  );
}

const styles = StyleSheet.create({
  // The text takes nearly all spare width; a wrapped button takes its own row.
  text: { gap: 2, flexBasis: 200, flexGrow: 1000 },
  button: { flexGrow: 1 },
});
