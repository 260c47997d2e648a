import { type ComponentProps, type ReactNode, useEffect, useRef } from "react";
import useLatestCallback from "use-latest-callback";

import { AutosaveTextField } from "@/common/components/AutosaveTextField";
import { flushAutosaves } from "@/common/feedback/autosave";
import { runTask } from "@/common/feedback/messages";
import { useKeepRefusedText } from "@/common/hooks/useKeepRefusedText";
import { useWorkspace } from "@/common/hooks/useWorkspace";
import { getEvidence } from "@/database/repositories/evidence";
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
  const { store } = useWorkspace();
  const keepRefusedText = useKeepRefusedText();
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

    await keepRefusedText(store.createId(), {
      label: fieldProps.label,
      text,
      reason: REMOVAL_CODE,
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
