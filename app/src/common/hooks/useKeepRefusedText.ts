import { useTranslation } from "react-i18next";

import { getErrorMessage } from "@/common/feedback/getErrorMessage";
import { showMessage } from "@/common/feedback/messages";
import { useAppNavigation } from "@/common/navigation/useAppNavigation";
import {
  saveRefusedText,
  type RefusedTextContent,
} from "@/database/repositories/refusedTexts";

import { useWorkspace } from "./useWorkspace";

/** Returns a function that keeps a text for the Sync screen, and says so. */
export function useKeepRefusedText(): (
  id: string,
  content: RefusedTextContent,
) => Promise<void> {
  const { t } = useTranslation("sync");
  const { store } = useWorkspace();
  const navigation = useAppNavigation();
  return async (id, content) => {
    await saveRefusedText(store, id, content);
    const reason = getErrorMessage({ code: content.reason });
    showMessage(t("refused.message", { reason }), {
      label: t("refused.view"),
      onPress: () => navigation.navigate("Sync"),
    });
  };
}
