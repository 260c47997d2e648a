import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { Card } from "@/common/components/Card";
import { ListRow, SwitchRow } from "@/common/components/ListRow";
import { usePreference } from "@/common/hooks/useServices";
import { useAppNavigation } from "@/common/navigation/useAppNavigation";

import { useUpdatePreferences } from "../hooks/useUpdatePreferences";
import { PreferenceRow } from "./PreferenceRow";

const MEDIA_QUALITIES = ["low", "standard", "high"] as const;

export function SyncSettingsCard(): ReactNode {
  const { t } = useTranslation("settings");
  const navigation = useAppNavigation();
  const isAutomatic = usePreference("syncAutomatically");
  const currentMediaQuality = usePreference("mediaQuality");
  const updatePreferences = useUpdatePreferences();
  return (
    <Card title={t("sync.title")} isFlush>
      <SwitchRow
        icon="sync"
        title={t("sync.automatic")}
        description={t("sync.automaticHint")}
        value={isAutomatic}
        hasDivider
        onChange={(syncAutomatically) =>
          updatePreferences({ syncAutomatically })
        }
      />
      <ListRow
        icon="cloud-check-outline"
        title={t("sync.status")}
        description={t("sync.statusHint")}
        hasDivider
        onPress={() => navigation.navigate("Sync")}
      />
      <PreferenceRow
        icon="image-size-select-large"
        title={t("mediaQuality.title")}
        options={MEDIA_QUALITIES.map((value) => ({
          value,
          label: t(`mediaQuality.${value}`),
          description: t(`mediaQuality.${value}Hint`),
        }))}
        value={currentMediaQuality}
        onChange={(mediaQuality) => updatePreferences({ mediaQuality })}
      />
    </Card>
  );
}
