import type { Audit, Role } from "./records";
import { assertRule } from "./RuleError";

export interface Actor {
  userId: string;
  role: Role;
}

/** Planners and assigned auditors see an audit in the plan and work on it. */
export function canWorkOnAudit(
  actor: Actor,
  audit: Pick<Audit, "auditorIds">,
): boolean {
  return actor.role === "planner" || audit.auditorIds.includes(actor.userId);
}

export function assertPlanner(actor: Actor): void {
  assertRule(
    actor.role === "planner",
    "forbidden",
    `role is "${actor.role}", expected "planner"`,
  );
}

export function assertAssigned(actor: Actor, audit: Audit): void {
  assertRule(
    canWorkOnAudit(actor, audit),
    "not_assigned",
    `user ${actor.userId} is not assigned to audit ${audit.id}`,
  );
}

export function assertAuditEditable(actor: Actor, audit: Audit): void {
  assertAssigned(actor, audit);
  assertRule(
    audit.closedAt === null,
    "audit_closed",
    `audit ${audit.id} is closed`,
  );
}
