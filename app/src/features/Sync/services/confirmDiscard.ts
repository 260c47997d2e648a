import type { TFunction } from "i18next";

import { askConfirmation } from "@/common/feedback/prompts";

export function confirmDiscard(
  t: TFunction<["sync", "common"]>,
): Promise<boolean> {
  return askConfirmation({
    title: t("queue.discardTitle"),
    message: t("queue.discardMessage"),
    confirmLabel: t("queue.discard"),
    isDestructive: true,
  });
}
