import i18next from "i18next";

import { getErrorMessage } from "@/common/feedback/getErrorMessage";
import { askConfirmation } from "@/common/feedback/prompts";

/**
 * Runs `save` and reports whether it succeeded. After a failure the capture is
 * still in the cache, so the user can free some space and retry. The result
 * does not wait for that answer, which would block a logout.
 */
export async function saveCapture(
  save: () => Promise<unknown>,
): Promise<boolean> {
  try {
    await save();
    return true;
  } catch (error) {
    void askConfirmation({
      title: i18next.t("evidence:unsaved.title"),
      message: getErrorMessage(error),
      confirmLabel: i18next.t("common:retry"),
      cancelLabel: i18next.t("evidence:unsaved.discard"),
    }).then((shouldRetry) => shouldRetry && saveCapture(save));
    return false;
  }
}
