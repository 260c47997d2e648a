import type { UseQueryResult } from "@tanstack/react-query";

import { useStoreQuery } from "@/common/hooks/useStoreQuery";
import { getAnswer, type AnswerKey } from "@/database/repositories/answers";
import type { Answer } from "@/domain/records";

/**
 * Re-renders only when the part that `select` returns changes. Keeps the
 * previous question's answer until this one's is read.
 */
export function useAnswer<Part>(
  { auditId, questionId }: AnswerKey,
  select: (answer: Answer) => Part,
): UseQueryResult<Part> {
  return useStoreQuery({
    key: ["answer", questionId],
    auditId,
    entities: ["answers"],
    keepsPreviousData: true,
    read: (store) => getAnswer(store, { auditId, questionId }),
    select,
  });
}
