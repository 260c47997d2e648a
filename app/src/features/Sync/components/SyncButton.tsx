import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { ActivityIndicator } from "react-native";

import { CountBadge } from "@/common/components/CountBadge";
import { Icon } from "@/common/components/Icon";
import { Row } from "@/common/components/Stack";
import { Text } from "@/common/components/Text";
import { Touchable } from "@/common/components/Touchable";
import { runTask, showError, showMessage } from "@/common/feedback/messages";
import { useSyncState } from "@/common/hooks/useSyncState";
import { useWorkspace } from "@/common/hooks/useWorkspace";
import { useAppNavigation } from "@/common/navigation/useAppNavigation";
import { createStyleHook } from "@/common/theme/createStyleHook";
import { useTheme } from "@/common/theme/theme";
import { radii, TOUCH_TARGET_SIZE } from "@/common/theme/tokens";

import { useQueueCounts } from "../hooks/syncQueries";

/** Starts a sync. Its count is a second target, which opens the Sync screen. */
export function SyncButton(): ReactNode {
  const { t } = useTranslation("sync");
  const { colors, isPhone } = useTheme();
  const styles = useStyles();
  const { sync } = useWorkspace();
  const navigation = useAppNavigation();
  const isSyncing = useSyncState(
    ({ phase, isUploading }) => phase !== "idle" || isUploading,
  );
  const { pendingCount, failedCount, rejectedCount } = useQueueCounts();
  const problemCount = failedCount + rejectedCount;
  const count = pendingCount + rejectedCount;

  async function syncNow(): Promise<void> {
    await sync.sync();
    const { isOnline, lastError } = sync.getState();
    if (!isOnline) showMessage(t("button.offline"));
    else if (lastError !== null) showError({ code: lastError });
  }

  return (
    <Row gap={0} style={styles.frame}>
      <Touchable
        aria-label={t("button.label")}
        aria-busy={isSyncing}
        onPress={() => runTask(syncNow)}
        style={[styles.target, count > 0 && styles.besideCount]}
      >
        {isSyncing ? (
          <ActivityIndicator aria-hidden size={22} color={colors.primary} />
        ) : (
          <Icon name="sync" color={colors.primary} />
        )}
        {!isPhone && <Text variant="label">{t("button.label")}</Text>}
      </Touchable>
      {count > 0 && (
        <Touchable
          aria-label={
            problemCount > 0
              ? t("button.problems", { count: problemCount })
              : t("button.pending", { count })
          }
          onPress={() => navigation.navigate("Sync")}
          style={styles.count}
        >
          <CountBadge
            count={count}
            tone={problemCount > 0 ? "negative" : "warning"}
          />
        </Touchable>
      )}
    </Row>
  );
}

const useStyles = createStyleHook(({ colors, isPhone }) => ({
  frame: {
    backgroundColor: colors.surface,
    borderColor: colors.border,
    borderRadius: radii.button,
    borderWidth: 1,
  },
  target: {
    alignItems: "center",
    flexDirection: "row",
    gap: 8,
    minHeight: TOUCH_TARGET_SIZE,
    minWidth: TOUCH_TARGET_SIZE,
    paddingHorizontal: isPhone ? 13 : 18,
  },
  besideCount: { paddingEnd: 0 },
  count: {
    alignItems: "center",
    justifyContent: "center",
    minHeight: TOUCH_TARGET_SIZE,
    minWidth: TOUCH_TARGET_SIZE,
    paddingHorizontal: 8,
  },
}));
