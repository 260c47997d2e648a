import type { Change, Collection } from "../records";

/** The collection of the one record that a change of each entity writes. */
export const CHANGE_COLLECTIONS = {
  system: "systems",
  template: "templates",
  audit: "audits",
  auditStart: "audits",
  auditClose: "audits",
  auditReopen: "audits",
  answer: "answers",
  finding: "findings",
  evidence: "evidence",
  signature: "signatures",
  snapshotReview: "snapshots",
  action: "actions",
  lateChangeApply: "lateChanges",
} as const satisfies Record<Change["entity"], Collection>;

/** Null for a change to a management system or a template. */
export function getChangeAuditId(change: Change): string | null {
  if (change.entity === "audit") {
    return change.entityId;
  }
  return "auditId" in change.payload ? change.payload.auditId : null;
}
