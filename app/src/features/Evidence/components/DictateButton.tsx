import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { IconButton } from "@/common/components/IconButton";

import { useDictation } from "../hooks/useDictation";
import { DictationDialog } from "./DictationDialog";

interface DictateButtonProps {
  auditId: string;
  questionId: string | null;
  /** The audio is linked to this finding or action if dictation fails. */
  findingId?: string | null;
  actionId?: string | null;
  /** Distinguishes the buttons of several fields for screen readers. */
  label?: string;
  onTranscript: (transcript: string) => void;
}

/** A compact button for the `trailing` slot of a text field. */
export function DictateButton({
  auditId,
  questionId,
  findingId = null,
  actionId = null,
  label,
  onTranscript,
}: DictateButtonProps): ReactNode {
  const { t } = useTranslation("evidence");
  const target = { auditId, questionId, findingId, actionId };
  const { unavailableReason, session, startDictation } = useDictation(target);
  const isAvailable = unavailableReason === null;
  return (
    <>
      <IconButton
        icon={isAvailable ? "microphone-outline" : "microphone-off"}
        tone={isAvailable ? "primary" : "neutral"}
        label={label ?? t("dictation.dictateField")}
        onPress={startDictation}
      />
      {session && (
        <DictationDialog session={session} onTranscript={onTranscript} />
      )}
    </>
  );
}
