import { type ComponentProps, type ReactNode, useEffect, useRef } from "react";
import { useTranslation } from "react-i18next";
import useLatestCallback from "use-latest-callback";

import { AutosaveTextField } from "@/common/components/AutosaveTextField";
import { flushAutosaves } from "@/common/feedback/autosave";
import { getErrorMessage } from "@/common/feedback/getErrorMessage";
import { runTask, showMessage } from "@/common/feedback/messages";
import { useWorkspace } from "@/common/hooks/useWorkspace";
import { useAppNavigation } from "@/common/navigation/useAppNavigation";
import { getEvidence } from "@/database/repositories/evidence";
import { saveRefusedText } from "@/database/repositories/refusedTexts";
import type { Commit } from "@/database/Transaction";

const REMOVAL_CODE = "evidence_removed";

type EvidenceAutosaveFieldProps = ComponentProps<typeof AutosaveTextField> & {
  evidenceId: string;
};

/**
 * Edits a text of `evidenceId`. If another device deletes that evidence, the
 * text that this field saved is kept for the Sync screen.
 */
export function EvidenceAutosaveField({
  evidenceId,
  onSave,
  ...fieldProps
}: EvidenceAutosaveFieldProps): ReactNode {
  const { t } = useTranslation("sync");
  const { store } = useWorkspace();
  const navigation = useAppNavigation();
  const savedTextRef = useRef("");

  async function saveText(text: string): Promise<void> {
    // If `onSave` is refused, `AutosaveTextField` keeps the newer text.
    savedTextRef.current = "";
    await onSave(text);
    savedTextRef.current = text.trim();
  }

  async function keepTextIfRemoved(isLocalEdit: boolean): Promise<void> {
    if (await getEvidence(store, evidenceId)) return;
    await flushAutosaves();
    const text = savedTextRef.current;
    savedTextRef.current = "";
    if (text === "" || isLocalEdit) return;

    await saveRefusedText(store, store.createId(), {
      label: fieldProps.label,
      text,
      reason: REMOVAL_CODE,
    });
    const reason = getErrorMessage({ code: REMOVAL_CODE });
    showMessage(t("refused.message", { reason }), {
      label: t("refused.view"),
      onPress: () => navigation.navigate("Sync"),
    });
  }

  const handleCommit = useLatestCallback((commit: Commit) => {
    if (savedTextRef.current !== "" && commit.entities.has("evidence")) {
      runTask(() => keepTextIfRemoved(commit.isLocalEdit));
    }
  });
  useEffect(() => store.subscribe(handleCommit), [store, handleCommit]);

  return <AutosaveTextField {...fieldProps} onSave={saveText} />;
}
