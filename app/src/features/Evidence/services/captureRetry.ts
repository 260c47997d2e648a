import i18next from "i18next";

import { getErrorMessage } from "@/common/feedback/getErrorMessage";
import { runTask, showError, showMessage } from "@/common/feedback/messages";
import { askChoice } from "@/common/feedback/prompts";
import type { MediaService } from "@/media/MediaService";

/** Dismissing the prompt keeps the captures. Only Discard deletes them. */
async function offerRetry(media: MediaService, error: unknown): Promise<void> {
  const ids = await media.listUnsavedCaptureIds();
  if (ids.length === 0) {
    showError(error);
    return;
  }

  const choice = await askChoice({
    title: i18next.t("evidence:unsaved.title", { count: ids.length }),
    message: getErrorMessage(error),
    cancelLabel: i18next.t("evidence:unsaved.later"),
    choices: [
      {
        value: "discard",
        label: i18next.t("evidence:unsaved.discard"),
        variant: "danger",
      },
      { value: "retry", label: i18next.t("common:retry"), variant: "primary" },
    ],
  });
  if (choice === "discard") await media.discardCaptures(ids);
  if (choice === "retry") await retryUnsavedCaptures(media);
}

/**
 * Runs `save` and offers a retry if it fails. It does not wait for that answer,
 * which would block a logout.
 */
export async function saveOrOfferRetry(
  media: MediaService,
  save: () => Promise<unknown>,
): Promise<void> {
  try {
    await save();
  } catch (error) {
    runTask(() => offerRetry(media, error));
  }
}

export function retryUnsavedCaptures(media: MediaService): Promise<void> {
  return saveOrOfferRetry(media, async () => {
    const count = await media.saveUnsavedCaptures();
    if (count > 0) showMessage(i18next.t("evidence:unsaved.saved", { count }));
  });
}
