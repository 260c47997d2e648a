import type { UseQueryResult } from "@tanstack/react-query";

import { flushAutosaves } from "@/common/feedback/autosave";
import { CHECKLIST_ENTITIES } from "@/common/hooks/auditQueries";
import { useStoreQuery } from "@/common/hooks/useStoreQuery";

import { loadReport } from "../services/loadReport";
import type { Report } from "../services/reportModel";

export function useReport(auditId: string): UseQueryResult<Report | null> {
  return useStoreQuery({
    // Not narrowed by `auditId`: repeat findings depend on another audit.
    key: ["report", auditId],
    entities: [
      ...CHECKLIST_ENTITIES,
      "systems",
      "answers",
      "findings",
      "evidence",
      "media",
      "signatures",
      "snapshots",
      "actions",
    ],
    async read(store) {
      await flushAutosaves();
      return loadReport(store, auditId);
    },
  });
}
