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

/**
 * The evidence of an action, or else of a question. Without either, it is the
 * evidence of the target's finding, or what belongs to no finding.
 */
export function useEvidenceList({
  auditId,
  questionId,
  actionId,
  findingId,
}: EvidenceTarget): UseQueryResult<EvidenceItem[]> {
  const isGeneral = questionId === null && actionId === null;
  return useStoreQuery({
    key: ["evidenceList", questionId, actionId, isGeneral && findingId],
    auditId,
    entities: ["evidence", "media", "findings"],
    async read(store) {
      if (actionId !== null) return listEvidence(store, { auditId, actionId });
      const items = await listEvidence(store, {
        auditId,
        questionId,
        actionId,
      });
      return items.filter((item) => !isGeneral || item.findingId === findingId);
    },
  });
}
