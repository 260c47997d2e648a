import type { Audit, AuditStatus } from "./records";

export function deriveStatus(
  audit: Pick<Audit, "startedAt" | "closedAt">,
  toDoCount: number,
): AuditStatus {
  if (audit.closedAt !== null) {
    return "closed";
  }
  if (audit.startedAt === null) {
    return "planned";
  }
  return toDoCount === 0 ? "completed" : "in_progress";
}

/** True when questions remain after the audit's last day. */
export function isAuditOverdue(
  audit: Pick<Audit, "status" | "endDate">,
  today: string,
): boolean {
  const hasQuestionsToDo =
    audit.status === "planned" || audit.status === "in_progress";
  return hasQuestionsToDo && audit.endDate < today;
}
