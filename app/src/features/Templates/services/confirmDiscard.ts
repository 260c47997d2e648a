import { askConfirmation } from "@/common/feedback/prompts";

import type { TemplatesT } from "./importText";

export function confirmDiscard(t: TemplatesT): Promise<boolean> {
  return askConfirmation({
    title: t("discard.title"),
    message: t("discard.message"),
    confirmLabel: t("discard.action"),
    isDestructive: true,
  });
}
