import type { ReactNode } from "react";

import { AuditFallback } from "@/common/components/AuditFallback";
import { CHECKLIST_ENTITIES } from "@/common/hooks/auditQueries";
import { useStoreQuery } from "@/common/hooks/useStoreQuery";
import type { ScreenProps } from "@/common/navigation/routes";
import type { LocalStore } from "@/database/LocalStore";
import {
  getAudit,
  getLastQuestionId,
} from "@/database/repositories/auditQueries";

import { QuestionStep } from "../components/QuestionStep";
import type { StepSource } from "../hooks/useStepNavigation";
import { filterQuestions } from "../services/jumpListItems";

/** Null when the audit or its checklist is not on the device. */
async function loadStepSource(
  store: LocalStore,
  auditId: string,
): Promise<StepSource | null> {
  const audit = await getAudit(store, auditId);
  const firstQuestion = audit?.checklist.questions[0];
  if (!audit || !firstQuestion) return null;
  const lastQuestionId = await getLastQuestionId(store, auditId);
  const resumedQuestion =
    audit.checklist.questionsById.get(lastQuestionId ?? "") ??
    filterQuestions(audit.checklist.questions, audit.marks, "toDo")[0] ??
    firstQuestion;
  return { audit, resumedQuestion };
}

export function QuestionStepScreen({
  route,
}: ScreenProps<"QuestionStep">): ReactNode {
  const { auditId, questionId } = route.params;
  // The route's key is unique to this visit, so no earlier position is cached.
  // Answers are read apart from it, so that a save does not read the audit.
  const sourceQuery = useStoreQuery({
    key: ["questionStep", route.key],
    auditId,
    entities: CHECKLIST_ENTITIES,
    read: (store) => loadStepSource(store, auditId),
  });
  if (!sourceQuery.data) return <AuditFallback query={sourceQuery} />;
  return (
    <QuestionStep
      key={auditId}
      source={sourceQuery.data}
      requestedQuestionId={questionId}
    />
  );
}
