import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { EmptyState } from "@/common/components/EmptyState";

export function TemplateUnavailable(): ReactNode {
  const { t } = useTranslation("templates");
  return (
    <EmptyState
      icon="file-remove-outline"
      tone="neutral"
      title={t("unavailable.title")}
      message={t("unavailable.message")}
    />
  );
}
