import { and, eq, getTableColumns, not, type SQL } from "drizzle-orm";

import { canWorkOnAudit } from "@/domain/access";
import { type NewActionFields, parseActionFields } from "@/domain/actions";
import { getChangedFields, pickFields } from "@/domain/fieldPatch";
import type {
  ActionFields,
  Audit,
  CorrectiveAction,
  Finding,
} from "@/domain/records";
import { assertRule } from "@/domain/RuleError";

import type { LocalStore } from "../LocalStore";
import { queueChange, queueDelete } from "../replica/queueChange";
import { actions, audits, findings } from "../schema/records";
import { isIn, type Transaction } from "../Transaction";
import { requireLiveRecord } from "./guards";

export interface ActionItem extends CorrectiveAction {
  audit: Pick<Audit, "title" | "site" | "systemId">;
  finding: Pick<Finding, "description" | "severity" | "questionId" | "deleted">;
  canEdit: boolean;
  /** Also decides whether the user may delete it. */
  canVerify: boolean;
}

/**
 * Returns a test for whether the user manages an audit's actions: as a planner,
 * as one of its auditors, or as an auditor of the audit that follows it.
 */
async function loadActionAccess(
  tx: Transaction,
): Promise<(auditId: string) => boolean> {
  if (tx.role === "planner") {
    return () => true;
  }
  const { id, auditorIds, previousAuditId } = audits;
  const rows = await tx.db
    .select({ id, auditorIds, previousAuditId })
    .from(audits)
    .where(not(audits.deleted));
  const managedIds = new Set(
    rows
      .filter((audit) => canWorkOnAudit(tx, audit))
      .flatMap((audit) => [audit.id, audit.previousAuditId]),
  );
  return (auditId) => managedIds.has(auditId);
}

/** Whether the user may add, verify and delete the actions of an audit. */
export function canManageActions(
  store: LocalStore,
  auditId: string,
): Promise<boolean> {
  return store.read(async (tx) => (await loadActionAccess(tx))(auditId));
}

async function assertManagesActions(
  tx: Transaction,
  auditId: string,
): Promise<void> {
  const canManage = await loadActionAccess(tx);
  assertRule(
    canManage(auditId),
    "forbidden",
    `user ${tx.userId} does not manage the actions of audit ${auditId}`,
  );
}

/** A verified action is editable only by a change to another `nextStatus`. */
export async function requireEditableAction(
  tx: Transaction,
  id: string,
  nextStatus?: CorrectiveAction["status"],
): Promise<CorrectiveAction> {
  const action = await requireLiveRecord(tx, "actions", id);
  if (action.ownerId !== tx.userId) {
    await assertManagesActions(tx, action.auditId);
  }
  assertRule(
    action.status !== "verified" || (nextStatus ?? "verified") !== "verified",
    "action_verified",
    `action ${id} is verified`,
  );
  return action;
}

async function selectActionItems(
  tx: Transaction,
  filter: SQL | undefined,
): Promise<ActionItem[]> {
  const canManage = await loadActionAccess(tx);
  const { title, site, systemId } = audits;
  const { description, severity, questionId, deleted } = findings;
  const rows = await tx.db
    .select({
      ...getTableColumns(actions),
      audit: { title, site, systemId },
      finding: { description, severity, questionId, deleted },
    })
    .from(actions)
    .innerJoin(audits, eq(audits.id, actions.auditId))
    .innerJoin(findings, eq(findings.id, actions.findingId))
    .where(and(filter, not(actions.deleted), not(audits.deleted)))
    .orderBy(actions.dueDate, actions.id);
  return rows.map((row) => ({
    ...row,
    canEdit: canManage(row.auditId) || row.ownerId === tx.userId,
    canVerify: canManage(row.auditId),
  }));
}

/** The live actions of one audit, or of all, by due date. */
export function listActions(
  store: LocalStore,
  auditId?: string,
): Promise<ActionItem[]> {
  const filter = auditId ? eq(actions.auditId, auditId) : undefined;
  return store.read((tx) => selectActionItems(tx, filter));
}

/** The audits' actions that are not done yet, by due date. */
export function listOpenActions(
  store: LocalStore,
  auditIds: readonly string[],
): Promise<ActionItem[]> {
  const filter = and(
    eq(actions.status, "open"),
    isIn(actions.auditId, auditIds),
  );
  return store.read((tx) => selectActionItems(tx, filter));
}

export async function getAction(
  store: LocalStore,
  id: string,
): Promise<ActionItem | null> {
  const [item] = await store.read((tx) =>
    selectActionItems(tx, eq(actions.id, id)),
  );
  return item ?? null;
}

/** Returns the id of the new action. The audit may be closed. */
export function createAction(
  store: LocalStore,
  { findingId, fields }: { findingId: string; fields: NewActionFields },
): Promise<string> {
  return store.write(async (tx) => {
    const { auditId } = await requireLiveRecord(tx, "findings", findingId);
    await assertManagesActions(tx, auditId);
    const id = tx.createId();
    await queueChange(tx, null, {
      entity: "action",
      entityId: id,
      op: "upsert",
      payload: {
        id,
        auditId,
        findingId,
        fields: parseActionFields(fields),
        updatedAt: tx.timestamp,
      },
    });
    return id;
  });
}

/** Queues those of `input.fields` that differ from the displayed action. */
export function updateAction(
  store: LocalStore,
  input: { id: string; fields: ActionFields },
): Promise<void> {
  return store.write(async (tx) => {
    const action = await requireEditableAction(
      tx,
      input.id,
      input.fields.status,
    );
    const { id, auditId, findingId } = action;
    const fields = getChangedFields<ActionFields>(
      action,
      parseActionFields({
        ...action,
        ...getChangedFields(action, input.fields),
      }),
    );
    if (Object.keys(fields).length === 0) {
      return;
    }
    if (fields.status && [fields.status, action.status].includes("verified")) {
      await assertManagesActions(tx, auditId);
    }
    await queueChange(tx, action, {
      entity: "action",
      entityId: id,
      op: "upsert",
      payload: {
        id,
        auditId,
        findingId,
        fields,
        base: pickFields<ActionFields>(action, fields),
        baseAt: tx.timestamp,
        updatedAt: tx.timestamp,
      },
    });
  });
}

export function deleteAction(store: LocalStore, id: string): Promise<void> {
  return store.write(async (tx) => {
    const action = await requireLiveRecord(tx, "actions", id);
    await assertManagesActions(tx, action.auditId);
    await queueDelete(tx, "action", action, action.auditId);
  });
}
