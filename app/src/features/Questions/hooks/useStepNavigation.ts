import { usePreventRemove } from "@react-navigation/native";
import { useEffect, useEffectEvent, useState } from "react";
import useLatestCallback from "use-latest-callback";

import { flushAutosaves } from "@/common/feedback/autosave";
import { runTask } from "@/common/feedback/messages";
import { useServices } from "@/common/hooks/useServices";
import { useWorkspace } from "@/common/hooks/useWorkspace";
import { useAppNavigation } from "@/common/navigation/useAppNavigation";
import {
  setLastQuestionId,
  type AuditDetail,
} from "@/database/repositories/auditQueries";
import type { NumberedQuestion } from "@/domain/checklist";
import type { Finding } from "@/domain/records";

import { isFindingMissing } from "../services/isFindingMissing";
import { useAnswer } from "./useAnswer";

export interface StepSource {
  audit: AuditDetail;
  resumedQuestion: NumberedQuestion;
}

interface StepNavigation {
  question: NumberedQuestion;
  /** How often leaving this question was refused for a missing finding. */
  blockedCount: number;
  openQuestion: (questionId: string) => void;
}

/** Tracks the open question, and refuses to leave a negative without a finding. */
export function useStepNavigation(
  { audit, resumedQuestion }: StepSource,
  requestedQuestionId: string | undefined,
  findings: Finding[] | undefined,
): StepNavigation {
  const { store } = useWorkspace();
  const { haptics } = useServices().core;
  const navigation = useAppNavigation();
  const [position, setPosition] = useState({
    questionId: requestedQuestionId ?? resumedQuestion.id,
    blockedCount: 0,
  });
  // Sync can replace the checklist if a colleague started another version.
  const question =
    audit.checklist.questionsById.get(position.questionId) ?? resumedQuestion;
  const { id: auditId, isEditable } = audit;
  const questionId = question.id;

  function leaveQuestion(leave: () => void): void {
    runTask(async () => {
      await flushAutosaves();
      if (
        isEditable &&
        (await isFindingMissing(store, { auditId, questionId }))
      ) {
        haptics.play("warning");
        setPosition(({ blockedCount }) => ({
          questionId,
          blockedCount: blockedCount + 1,
        }));
        return;
      }
      leave();
    });
  }

  // One identity for all questions, so that memoized rows do not re-render.
  const openQuestion = useLatestCallback((targetId: string) => {
    if (targetId !== questionId)
      leaveQuestion(() =>
        setPosition({ questionId: targetId, blockedCount: 0 }),
      );
  });

  const isNegative =
    useAnswer({ auditId, questionId }, ({ result }) => result === "negative")
      .data ?? false;
  const hasFinding = findings?.some(
    (finding) => finding.questionId === questionId,
  );
  usePreventRemove(isEditable && isNegative && !hasFinding, ({ data }) =>
    leaveQuestion(() => navigation.dispatch(data.action)),
  );

  // Another screen asks for a question through the route's parameters.
  const openRequestedQuestion = useEffectEvent((targetId: string) => {
    openQuestion(targetId);
    navigation.setParams({ questionId: undefined });
  });
  useEffect(() => {
    if (requestedQuestionId !== undefined)
      openRequestedQuestion(requestedQuestionId);
  }, [requestedQuestionId]);

  useEffect(() => {
    runTask(() => setLastQuestionId(store, { auditId, questionId }));
  }, [auditId, questionId, store]);

  return { question, blockedCount: position.blockedCount, openQuestion };
}
