import type { UseQueryResult } from "@tanstack/react-query";

import { useStoreQuery } from "@/common/hooks/useStoreQuery";
import {
  type EvidenceItem,
  getEvidence,
  listEvidence,
} from "@/database/repositories/evidence";
import type { EvidenceTarget } from "@/media/MediaService";

export function useEvidence(
  auditId: string,
  evidenceId: string,
): UseQueryResult<EvidenceItem | null> {
  return useStoreQuery({
    key: ["evidenceItem", evidenceId],
    auditId,
    entities: ["evidence", "media", "findings"],
    read: (store) => getEvidence(store, evidenceId),
  });
}

/** The evidence of an action, or else of a question or of no question. */
export function useEvidenceList({
  auditId,
  questionId,
  actionId,
}: EvidenceTarget): UseQueryResult<EvidenceItem[]> {
  const filter = actionId === null ? { questionId, actionId } : { actionId };
  return useStoreQuery({
    key: ["evidenceList", filter],
    auditId,
    entities: ["evidence", "media", "findings"],
    read: (store) => listEvidence(store, { auditId, ...filter }),
  });
}
