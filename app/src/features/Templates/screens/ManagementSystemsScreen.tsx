import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { Screen } from "@/common/components/Screen";
import { useWorkspace } from "@/common/hooks/useWorkspace";
import { FORM_MAX_WIDTH } from "@/common/theme/tokens";

import { SystemList } from "../components/SystemList";

export function ManagementSystemsScreen(): ReactNode {
  const { t } = useTranslation("templates");
  const { company } = useWorkspace();
  return (
    <Screen
      title={t("systems.title")}
      eyebrow={company.name}
      maxWidth={FORM_MAX_WIDTH}
    >
      <SystemList />
    </Screen>
  );
}
