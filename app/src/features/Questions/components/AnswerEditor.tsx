import { memo, type ReactNode } from "react";

import { runTask } from "@/common/feedback/messages";
import { useTheme } from "@/common/theme/theme";
import type { AuditDetail } from "@/database/repositories/auditQueries";
import type { AnswerMark } from "@/domain/answers";
import type { NumberedQuestion } from "@/domain/checklist";
import { hasDisplacedNegative, type Conflict } from "@/domain/conflicts";
import type { ReferencedFinding } from "@/domain/findings";
import { FindingEditors } from "@/features/Findings";

import { useAnswerActions } from "../hooks/useAnswerActions";
import { NoteAndEvidence } from "./NoteAndEvidence";
import { QuestionConflict } from "./QuestionConflict";
import { QuestionHeading } from "./QuestionHeading";
import { ResultButtons } from "./ResultButtons";
import { SavedLabel } from "./SavedLabel";
import { ScorePicker } from "./ScorePicker";

interface AnswerEditorProps {
  audit: AuditDetail;
  question: NumberedQuestion;
  answer: AnswerMark;
  auditFindings: ReferencedFinding[];
  auditConflicts: Conflict[];
  blockedCount: number;
}

export const AnswerEditor = memo(function AnswerEditor({
  audit,
  question,
  answer,
  auditFindings,
  auditConflicts,
  blockedCount,
}: AnswerEditorProps): ReactNode {
  const { isLarge } = useTheme();
  const { save, changeResult } = useAnswerActions(audit.id, answer);
  const answerKey = { auditId: audit.id, questionId: question.id };
  const isOfQuestion = ({ questionId }: { questionId: string | null }) =>
    questionId === question.id;
  const findings = auditFindings.filter(isOfQuestion);
  const conflicts = auditConflicts.filter(isOfQuestion);
  const [conflict] = conflicts;
  const isReadOnly = !audit.isEditable;
  return (
    <>
      {conflict && (
        <QuestionConflict
          question={question}
          conflict={conflict}
          isReadOnly={isReadOnly}
        />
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
      <NoteAndEvidence
        {...answerKey}
        findingId={findings.at(-1)?.id}
        isReadOnly={isReadOnly}
      />
      {!isLarge && <SavedLabel {...answerKey} />}
    </>
  );
});
