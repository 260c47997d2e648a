import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { Card } from "@/common/components/Card";
import { usePreference } from "@/common/hooks/useServices";

import { useUpdatePreferences } from "../hooks/useUpdatePreferences";
import { PreferenceRow } from "./PreferenceRow";

export function DisplaySettingsCard(): ReactNode {
  const { t } = useTranslation("settings");
  const currentLanguage = usePreference("language");
  const currentTheme = usePreference("theme");
  const currentPaperSize = usePreference("paperSize");
  const updatePreferences = useUpdatePreferences();
  return (
    <Card title={t("display.title")} isFlush>
      <PreferenceRow
        icon="translate"
        title={t("language.title")}
        options={[
          { value: "system", label: t("display.system") },
          { value: "en", label: t("language.en") },
          { value: "es", label: t("language.es") },
        ]}
        value={currentLanguage}
        onChange={(language) => updatePreferences({ language })}
      />
      <PreferenceRow
        icon="theme-light-dark"
        title={t("theme.title")}
        options={[
          { value: "system", label: t("display.system"), icon: "tablet" },
          { value: "light", label: t("theme.light"), icon: "weather-sunny" },
          { value: "dark", label: t("theme.dark"), icon: "weather-night" },
        ]}
        value={currentTheme}
        onChange={(theme) => updatePreferences({ theme })}
      />
      <PreferenceRow
        icon="file-document-outline"
        title={t("paperSize.title")}
        options={[
          { value: "a4", label: t("paperSize.a4") },
          { value: "letter", label: t("paperSize.letter") },
        ]}
        value={currentPaperSize}
        onChange={(paperSize) => updatePreferences({ paperSize })}
      />
    </Card>
  );
}
