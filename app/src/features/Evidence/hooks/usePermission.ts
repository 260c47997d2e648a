import { useTranslation } from "react-i18next";

import { askChoice } from "@/common/feedback/prompts";
import { useWorkspace } from "@/common/hooks/useWorkspace";
import type { MediaPermission } from "@/platform/media/Permissions";

/** Resolves to true when granted. Otherwise it explains the refusal. */
type EnsurePermission = (
  permission: MediaPermission,
  alternative?: { label: string; run: () => Promise<unknown> },
) => Promise<boolean>;

export function usePermission(): EnsurePermission {
  const { t } = useTranslation("evidence");
  const { permissions } = useWorkspace().media.platform;

  return async (permission, alternative) => {
    if (await permissions.requestPermission(permission)) return true;
    const choice = await askChoice<"alternative" | "settings">({
      title: t(`permission.${permission}.title`),
      message: t(`permission.${permission}.message`),
      choices: [
        ...(alternative
          ? [{ value: "alternative" as const, label: alternative.label }]
          : []),
        {
          value: "settings",
          label: t("permission.openSettings"),
          variant: "primary",
        },
      ],
    });
    if (choice === "settings") await permissions.openSettings();
    if (choice === "alternative") await alternative?.run();
    return false;
  };
}
