import type { UseQueryResult } from "@tanstack/react-query";

import { useStoreQuery } from "@/common/hooks/useStoreQuery";
import { getAnswer } from "@/database/repositories/answers";
import type { Answer } from "@/domain/records";

/** Keeps the previous question's answer until this one's is read. */
export function useAnswer(
  auditId: string,
  questionId: string,
): UseQueryResult<Answer> {
  return useStoreQuery({
    key: ["answer", questionId],
    auditId,
    entities: ["answers"],
    keepsPreviousData: true,
    read: (store) => getAnswer(store, { auditId, questionId }),
  });
}
