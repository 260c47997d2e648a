import { and, eq, not } from "drizzle-orm";

import { assertAuditEditable } from "@/domain/access";
import type { Audit, Collection, RecordOf } from "@/domain/records";
import { assertRule } from "@/domain/RuleError";

import { selectRecord } from "../replica/recordTables";
import { audits } from "../schema/records";
import type { Transaction } from "../Transaction";

export async function requireLiveRecord<Name extends Collection>(
  tx: Transaction,
  collection: Name,
  key: string,
): Promise<RecordOf<Name>> {
  const record = await selectRecord(tx, collection, key);
  assertRule(record, "not_found", `${collection} has no record ${key}`);
  assertRule(
    !("deleted" in record && record.deleted),
    collection === "audits" ? "audit_cancelled" : "not_found",
    `record ${key} of ${collection} is deleted`,
  );
  return record;
}

/** Returns an open audit that the user may work on. */
export async function requireEditableAudit(
  tx: Transaction,
  auditId: string,
): Promise<Audit> {
  const audit = await requireLiveRecord(tx, "audits", auditId);
  assertAuditEditable(tx, audit);
  return audit;
}

export async function assertUnusedByAudits(
  tx: Transaction,
  field: "systemId" | "templateId",
  id: string,
): Promise<void> {
  const auditCount = await tx.db.$count(
    audits,
    and(eq(audits[field], id), not(audits.deleted)),
  );
  assertRule(
    auditCount === 0,
    "in_use",
    `${auditCount} audits have ${field} ${id}`,
  );
}
