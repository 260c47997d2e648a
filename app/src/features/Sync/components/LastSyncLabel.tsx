import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { Text } from "@/common/components/Text";
import { Touchable } from "@/common/components/Touchable";
import { useFormatter } from "@/common/hooks/useFormatter";
import { useSyncState } from "@/common/hooks/useSyncState";
import { useAppNavigation } from "@/common/navigation/useAppNavigation";
import { TOUCH_TARGET_SIZE } from "@/common/theme/tokens";

export function LastSyncLabel(): ReactNode {
  const { t } = useTranslation("sync");
  const { formatRecentTime } = useFormatter();
  const navigation = useAppNavigation();
  const lastSyncAt = useSyncState((state) => state.lastSyncAt);
  const variant = useSyncState(({ isOnline, lastError }) => {
    if (!isOnline) return "offlineAt";
    return lastError === null ? "at" : "failedAt";
  });
  return (
    <Touchable
      onPress={() => navigation.navigate("Sync")}
      style={styles.target}
    >
      <Text
        variant="caption"
        tone={variant === "failedAt" ? "warning" : "muted"}
      >
        {lastSyncAt === null
          ? t("lastSync.never")
          : t(`lastSync.${variant}`, { time: formatRecentTime(lastSyncAt) })}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  target: {
    flexShrink: 1,
    justifyContent: "center",
    minHeight: TOUCH_TARGET_SIZE,
  },
});
