import { useRef, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import {
  AutosaveTextField,
  type AutosaveTextFieldHandle,
} from "@/common/components/AutosaveTextField";
import { runTask } from "@/common/feedback/messages";
import { useTheme } from "@/common/theme/theme";
import type { AuditDetail } from "@/database/repositories/auditQueries";
import type { NumberedQuestion } from "@/domain/checklist";
import { hasDisplacedNegative, type Conflict } from "@/domain/conflicts";
import type { ReferencedFinding } from "@/domain/findings";
import type { Answer } from "@/domain/records";
import { TEXT_LIMITS } from "@/domain/text";
import { EvidencePanel } from "@/features/Evidence";
import { FindingEditors } from "@/features/Findings";
import { ConflictBanner } from "@/features/History";

import { useAnswerActions } from "../hooks/useAnswerActions";
import { QuestionHeading } from "./QuestionHeading";
import { ResultButtons } from "./ResultButtons";
import { SavedLabel } from "./SavedLabel";
import { ScorePicker } from "./ScorePicker";

interface AnswerEditorProps {
  audit: AuditDetail;
  question: NumberedQuestion;
  answer: Answer;
  findings: ReferencedFinding[];
  conflicts: Conflict[];
  blockedCount: number;
}

export function AnswerEditor({
  audit,
  question,
  answer,
  findings,
  conflicts,
  blockedCount,
}: AnswerEditorProps): ReactNode {
  const { t } = useTranslation("questions");
  const { isLarge } = useTheme();
  const noteRef = useRef<AutosaveTextFieldHandle>(null);
  const { save, changeResult } = useAnswerActions(answer);
  const answerKey = { auditId: audit.id, questionId: question.id };
  const [conflict] = conflicts;
  const isReadOnly = !audit.isEditable;
  return (
    <>
      {conflict && (
        <View style={styles.conflict}>
          <ConflictBanner
            question={question}
            answer={answer}
            conflict={conflict}
            isReadOnly={isReadOnly}
          />
        </View>
      )}
      <QuestionHeading
        audit={audit}
        question={question}
        answer={answer}
        onReset={() => runTask(() => changeResult("none"))}
        onToggleFlag={() => runTask(() => save({ flagged: !answer.flagged }))}
      />
      <ResultButtons
        value={answer.result}
        allowNA={question.allowNA}
        isReadOnly={isReadOnly}
        onChange={(result) => runTask(() => changeResult(result))}
      />
      {question.scorable && (
        <ScorePicker
          score={answer.score}
          maxScore={question.maxScore}
          isDisabled={isReadOnly || answer.result === "na"}
          onChange={(score) => runTask(() => save({ score }))}
        />
      )}
      <FindingEditors
        {...answerKey}
        findings={findings}
        isReadOnly={isReadOnly}
        isRequired={answer.result === "negative"}
        blockedCount={blockedCount}
        needsReview={hasDisplacedNegative(answer, conflicts)}
      />
      {(!isReadOnly || answer.note !== "") && (
        <AutosaveTextField
          ref={noteRef}
          label={t("note")}
          isLabelHidden={!isReadOnly}
          placeholder={t("notePlaceholder")}
          multiline
          readOnly={isReadOnly}
          maxLength={TEXT_LIMITS.longText}
          value={answer.note}
          onSave={(note) => save({ note })}
        />
      )}
      <EvidencePanel
        {...answerKey}
        findingId={findings.at(-1)?.id}
        readOnly={isReadOnly}
        onDictated={(transcript) => noteRef.current?.appendText(transcript)}
      />
      {!isLarge && <SavedLabel {...answerKey} />}
    </>
  );
}

const styles = StyleSheet.create({
  conflict: { marginBottom: -12, marginTop: 8 },
});
