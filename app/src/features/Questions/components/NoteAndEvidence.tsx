import { memo, useRef, type ReactNode, type Ref } from "react";
import { useTranslation } from "react-i18next";

import {
  AutosaveTextField,
  type AutosaveTextFieldHandle,
} from "@/common/components/AutosaveTextField";
import { useWorkspace } from "@/common/hooks/useWorkspace";
import { saveAnswer, type AnswerKey } from "@/database/repositories/answers";
import { TEXT_LIMITS } from "@/domain/text";
import { EvidencePanel } from "@/features/Evidence";

import { useAnswer } from "../hooks/useAnswer";

interface NoteProps extends AnswerKey {
  isReadOnly: boolean;
}

/** Reads the note itself, so that saving it re-renders no other control. */
function NoteField({
  auditId,
  questionId,
  isReadOnly,
  ref,
}: NoteProps & { ref: Ref<AutosaveTextFieldHandle> }): ReactNode {
  const { t } = useTranslation("questions");
  const { store } = useWorkspace();
  const answerKey = { auditId, questionId };
  const storedNote = useAnswer(answerKey, ({ note }) => note).data;
  if (storedNote === undefined || (isReadOnly && storedNote === "")) {
    return null;
  }
  return (
    <AutosaveTextField
      ref={ref}
      label={t("note")}
      isLabelHidden={!isReadOnly}
      placeholder={t("notePlaceholder")}
      multiline
      minLines={1}
      readOnly={isReadOnly}
      maxLength={TEXT_LIMITS.longText}
      value={storedNote}
      onSave={(note) => saveAnswer(store, { ...answerKey, patch: { note } })}
    />
  );
}

export const NoteAndEvidence = memo(function NoteAndEvidence({
  findingId,
  isReadOnly,
  ...answerKey
}: NoteProps & { findingId: string | undefined }): ReactNode {
  const noteRef = useRef<AutosaveTextFieldHandle>(null);
  return (
    <>
      <NoteField {...answerKey} ref={noteRef} isReadOnly={isReadOnly} />
      <EvidencePanel
        {...answerKey}
        findingId={findingId}
        readOnly={isReadOnly}
        onDictated={(transcript) => noteRef.current?.appendText(transcript)}
      />
    </>
  );
});
