import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { Screen } from "@/common/components/Screen";
import { Column } from "@/common/components/Stack";
import { Text } from "@/common/components/Text";
import { useServices } from "@/common/hooks/useServices";
import { useWorkspace } from "@/common/hooks/useWorkspace";
import { createStyleHook } from "@/common/theme/createStyleHook";
import { useTheme } from "@/common/theme/theme";
import { LogoutButton } from "@/features/Auth";

import { AccountCard } from "../components/AccountCard";
import { CompanyCard } from "../components/CompanyCard";
import { DisplaySettingsCard } from "../components/DisplaySettingsCard";
import { SyncSettingsCard } from "../components/SyncSettingsCard";

export function SettingsScreen(): ReactNode {
  const { t } = useTranslation(["settings", "common"]);
  const { isWide } = useTheme();
  const styles = useStyles();
  const { core } = useServices();
  const { company } = useWorkspace();
  return (
    <Screen
      title={t("common:tabs.Settings")}
      eyebrow={company.name}
      isTab
      actions={<LogoutButton />}
    >
      <View style={styles.panes}>
        <Column fill={isWide} gap={16}>
          <AccountCard />
          <CompanyCard />
        </Column>
        <Column fill={isWide} gap={16}>
          <SyncSettingsCard />
          <DisplaySettingsCard />
        </Column>
      </View>
      <Text variant="caption" tone="muted" isCentered>
        {t("version", { version: core.device.getAppVersion() })}
      </Text>
    </Screen>
  );
}

const useStyles = createStyleHook(({ isWide }) => ({
  panes: { flexDirection: isWide ? "row" : "column", gap: 16 },
}));
