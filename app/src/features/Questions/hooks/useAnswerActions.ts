import { useServices } from "@/common/hooks/useServices";
import { useWorkspace } from "@/common/hooks/useWorkspace";
import { saveAnswer } from "@/database/repositories/answers";
import type { AnswerContent, AnswerMark } from "@/domain/answers";
import type { AnswerResult } from "@/domain/records";
import { useAnswerReplacement } from "@/features/Findings";

interface AnswerActions {
  save: (patch: Partial<AnswerContent>) => Promise<void>;
  /** Asks about the findings first when it replaces a negative result. */
  changeResult: (result: AnswerResult) => Promise<void>;
}

export function useAnswerActions(
  auditId: string,
  answer: AnswerMark,
): AnswerActions {
  const { store } = useWorkspace();
  const { haptics } = useServices().core;
  const replaceAnswers = useAnswerReplacement(auditId);
  const { questionId } = answer;

  function save(patch: Partial<AnswerContent>): Promise<void> {
    return saveAnswer(store, { auditId, questionId, patch });
  }

  function changeResult(result: AnswerResult): Promise<void> {
    const change = { questionId, before: answer.result, after: result };
    return replaceAnswers([change], () => {
      haptics.play("selection");
      return save(result === "none" ? { result, score: null } : { result });
    });
  }

  return { save, changeResult };
}
