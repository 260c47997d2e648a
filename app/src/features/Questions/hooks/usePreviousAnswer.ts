import { useAnswers, useAudit, useFindings } from "@/common/hooks/auditQueries";
import type { NumberedQuestion } from "@/domain/checklist";
import type { ReferencedFinding } from "@/domain/findings";
import type { Answer, Audit, CorrectiveAction } from "@/domain/records";
import { useAuditActions } from "@/features/Actions";

export interface PreviousAnswer {
  audit: Audit;
  question: NumberedQuestion;
  answer: Answer;
  findings: ReferencedFinding[];
  /** The corrective actions of `findings`. */
  actions: CorrectiveAction[];
}

/**
 * What the previous audit recorded for the question with `questionKey`. Null
 * while it is being read, and if its checklist had no such question.
 */
export function usePreviousAnswer(
  previousAuditId: string,
  questionKey: string,
): PreviousAnswer | null {
  const audit = useAudit(previousAuditId).data;
  const answers = useAnswers(previousAuditId).data;
  const findings = useFindings(previousAuditId).data;
  const actions = useAuditActions(previousAuditId).data;
  const question = audit?.checklist.questions.find(
    ({ key }) => key === questionKey,
  );
  const answer = question && answers?.[question.number - 1];
  if (!audit || !question || !answer || !findings || !actions) return null;
  return {
    audit,
    question,
    answer,
    findings: findings.filter(({ questionId }) => questionId === question.id),
    actions: actions.filter(
      ({ finding }) => finding.questionId === question.id && !finding.deleted,
    ),
  };
}
