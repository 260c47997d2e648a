import type { LocalStore } from "@/database/LocalStore";
import { listActions } from "@/database/repositories/actions";
import { getAuditContent } from "@/database/repositories/auditClosing";
import { listRepeatFindingIds } from "@/database/repositories/repeatFindings";
import { listSystems } from "@/database/repositories/systems";

import { buildReport, type Report } from "./reportModel";

/** Null for an audit that is cancelled or not on the device. */
export async function loadReport(
  store: LocalStore,
  auditId: string,
): Promise<Report | null> {
  const content = await getAuditContent(store, auditId);
  if (!content) return null;
  const systems = await listSystems(store);
  const system = systems.find(({ id }) => id === content.audit.systemId);
  return buildReport({
    ...content,
    systemName: system?.name ?? "",
    actions: await listActions(store, auditId),
    repeatFindingIds: await listRepeatFindingIds(store, auditId),
  });
}
