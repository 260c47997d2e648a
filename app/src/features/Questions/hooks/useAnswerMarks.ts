import { useMemo } from "react";

import { useStoreQuery } from "@/common/hooks/useStoreQuery";
import { listAnswerMarks } from "@/database/repositories/answerMarks";
import { indexByQuestionId } from "@/domain/answers";

import type { AnswersByQuestionId } from "../services/jumpListItems";

/** The results and flags of an audit. Saving a note keeps the same map. */
export function useAnswerMarks(auditId: string): AnswersByQuestionId {
  const marks = useStoreQuery({
    key: ["answerMarks"],
    auditId,
    entities: ["answers"],
    read: (store) => listAnswerMarks(store, auditId),
  }).data;
  return useMemo(() => indexByQuestionId(marks ?? []), [marks]);
}
