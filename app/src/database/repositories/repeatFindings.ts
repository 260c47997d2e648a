import { findRepeatFindingIds } from "@/domain/repeatFindings";

import type { LocalStore } from "../LocalStore";
import { selectAuditChecklist, selectAuditDetail } from "./auditQueries";
import { selectAllFindings } from "./findings";

/** Empty when the audit has no previous audit on the device. */
export function listRepeatFindingIds(
  store: LocalStore,
  auditId: string,
): Promise<string[]> {
  return store.read(async (tx) => {
    const selectLiveFindings = async (id: string) =>
      (await selectAllFindings(tx, id)).filter(({ deleted }) => !deleted);

    const audit = await selectAuditDetail(tx, auditId);
    if (!audit?.previousAuditId) {
      return [];
    }
    return findRepeatFindingIds(
      {
        checklist: audit.checklist,
        findings: await selectLiveFindings(auditId),
      },
      {
        checklist: await selectAuditChecklist(tx, audit.previousAuditId),
        findings: await selectLiveFindings(audit.previousAuditId),
      },
    );
  });
}
