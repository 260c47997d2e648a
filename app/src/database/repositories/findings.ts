import { and, eq } from "drizzle-orm";

import { assignReferences, type ReferencedFinding } from "@/domain/findings";
import type { Finding, Severity } from "@/domain/records";
import { parseRequiredText, TEXT_LIMITS } from "@/domain/text";
import { getEditTimestamp } from "@/domain/time";

import type { LocalStore } from "../LocalStore";
import { queueChange, queueDelete } from "../replica/queueChange";
import { selectRecord } from "../replica/recordTables";
import { findings } from "../schema/records";
import type { Transaction } from "../Transaction";
import { selectAuditChecklist } from "./auditQueries";
import { prepareContentEdit } from "./audits";
import { requireEditableAudit, requireLiveRecord } from "./guards";

export interface FindingInput {
  /** An id that no finding has creates one. */
  id?: string;
  /** Saves with the same id replace one revision; a new id appends one. */
  revisionId?: string;
  auditId: string;
  questionId: string | null;
  description: string;
  severity: Severity;
}

/** Includes deleted findings. */
export function selectAllFindings(
  tx: Transaction,
  auditId: string,
): Promise<Finding[]> {
  return tx.db.select().from(findings).where(eq(findings.auditId, auditId));
}

/** The live findings in checklist order, general findings last. */
export function listFindings(
  store: LocalStore,
  auditId: string,
): Promise<ReferencedFinding[]> {
  return store.read(async (tx) =>
    assignReferences(
      await selectAuditChecklist(tx, auditId),
      await selectAllFindings(tx, auditId),
    ),
  );
}

/** In creation order. */
export function listDeletedFindings(
  store: LocalStore,
  auditId: string,
): Promise<Finding[]> {
  return store.read(({ db }) =>
    db
      .select()
      .from(findings)
      .where(and(eq(findings.auditId, auditId), eq(findings.deleted, true)))
      .orderBy(findings.id),
  );
}

/** Creates a finding or saves a revision of it. Returns the finding's id. */
export function saveFinding(
  store: LocalStore,
  input: FindingInput,
): Promise<string> {
  return store.write(async (tx) => {
    const id = input.id ?? tx.createId();
    const current = await selectRecord(tx, "findings", id);
    const { auditId, questionId } = current ?? input;
    const { severity } = input;
    const description = parseRequiredText(
      "description",
      input.description,
      TEXT_LIMITS.longText,
    );
    await prepareContentEdit(tx, auditId, questionId);
    if (current?.description === description && current.severity === severity) {
      return id;
    }
    await queueChange(tx, current, {
      entity: "finding",
      entityId: id,
      op: "upsert",
      payload: {
        id,
        auditId,
        questionId,
        revisionId: input.revisionId ?? tx.createId(),
        description,
        severity,
        updatedAt: getEditTimestamp(
          tx.timestamp,
          current?.revisions.at(-1)?.createdAt,
        ),
      },
    });
    return id;
  });
}

/** The finding's evidence stays on the question. */
export function deleteFinding(store: LocalStore, id: string): Promise<void> {
  return store.write(async (tx) => {
    const finding = await requireLiveRecord(tx, "findings", id);
    await requireEditableAudit(tx, finding.auditId);
    await queueDelete(tx, "finding", finding, finding.auditId);
  });
}
