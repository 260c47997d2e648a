import type { UseQueryResult } from "@tanstack/react-query";

import { useStoreQuery } from "@/common/hooks/useStoreQuery";
import { selectAuditChecklist } from "@/database/repositories/auditQueries";
import {
  listLateChanges,
  type LateChangeItem,
} from "@/database/repositories/lateChanges";
import { countQueue, type QueueCounts } from "@/database/repositories/queue";
import { selectChecklist } from "@/database/repositories/templates";
import type { NumberedQuestion } from "@/domain/checklist";

const NO_COUNTS: QueueCounts = {
  pendingCount: 0,
  failedCount: 0,
  rejectedCount: 0,
};

export function useQueueCounts(): QueueCounts {
  const { data: counts = NO_COUNTS } = useStoreQuery({
    key: ["queueCounts"],
    entities: ["queue", "media", "drafts"],
    read: countQueue,
  });
  return counts;
}

export function useLateChanges(
  auditId: string,
): UseQueryResult<LateChangeItem[]> {
  return useStoreQuery({
    key: ["lateChanges"],
    auditId,
    entities: ["lateChanges"],
    read: (store) => listLateChanges(store, auditId),
  });
}

export interface QuestionLocation {
  auditId: string;
  questionId: string | null;
  /** Finds the question even if the audit is gone or froze another version. */
  templateVersionId?: string;
}

export function useQuestion(
  location: QuestionLocation | null,
): NumberedQuestion | undefined {
  const { auditId = "", questionId, templateVersionId } = location ?? {};
  const checklist = useStoreQuery({
    key: ["changeChecklist", templateVersionId ?? auditId],
    entities: ["audits", "templates"],
    read: (store) =>
      store.read((tx) =>
        templateVersionId
          ? selectChecklist(tx, templateVersionId)
          : selectAuditChecklist(tx, auditId),
      ),
  }).data;
  return checklist?.questionsById.get(questionId ?? "");
}
