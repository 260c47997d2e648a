import { and, eq, isNotNull, not } from "drizzle-orm";

import { assertPlanner } from "@/domain/access";
import { createBlankAnswer } from "@/domain/answers";
import {
  hasPlanFields,
  type NewAuditFields,
  parseAuditFields,
} from "@/domain/auditFields";
import { type Checklist, requireQuestion } from "@/domain/checklist";
import { getChangedFields, pickFields } from "@/domain/fieldPatch";
import type { AuditFields } from "@/domain/records";
import { assertRule } from "@/domain/RuleError";

import type { LocalStore } from "../LocalStore";
import { insertBaseRecords } from "../replica/baseRecords";
import { queueChange, queueDelete } from "../replica/queueChange";
import { upsertRecords } from "../replica/recordTables";
import { answers, evidence, findings, signatures } from "../schema/records";
import type { Transaction } from "../Transaction";
import { requireEditableAudit, requireLiveRecord } from "./guards";
import { requireLatestTemplate, selectChecklist } from "./templates";

export interface StartedAudit {
  auditId: string;
  templateVersionId: string;
  checklist: Checklist;
}

async function assertReferencesExist(
  tx: Transaction,
  { systemId, templateId }: AuditFields,
): Promise<void> {
  if (systemId !== undefined) {
    await requireLiveRecord(tx, "systems", systemId);
  }
  if (templateId !== undefined) {
    await requireLatestTemplate(tx, templateId);
  }
}

/** Returns the id of the new audit. */
export function createAudit(
  store: LocalStore,
  input: NewAuditFields,
): Promise<string> {
  return store.write(async (tx) => {
    assertPlanner(tx);
    const fields = parseAuditFields(input);
    await assertReferencesExist(tx, fields);
    const id = tx.createId();
    await queueChange(tx, null, {
      entity: "audit",
      entityId: id,
      op: "upsert",
      payload: { id, fields },
    });
    return id;
  });
}

/** Queues those of `input.fields` that differ from the displayed audit. */
export function updateAudit(
  store: LocalStore,
  input: { id: string; fields: AuditFields },
): Promise<void> {
  return store.write(async (tx) => {
    const audit = await requireEditableAudit(tx, input.id);
    const fields = getChangedFields<AuditFields>(
      audit,
      parseAuditFields({ ...audit, ...getChangedFields(audit, input.fields) }),
    );
    if (Object.keys(fields).length === 0) {
      return;
    }
    if (hasPlanFields(fields)) {
      assertPlanner(tx);
    }
    assertRule(
      fields.templateId === undefined || audit.startedAt === null,
      "audit_started",
      `templateId of audit ${audit.id} cannot change after Start`,
    );
    await assertReferencesExist(tx, fields);
    await queueChange(tx, audit, {
      entity: "audit",
      entityId: audit.id,
      op: "upsert",
      payload: {
        id: audit.id,
        fields,
        base: pickFields<AuditFields>(audit, fields),
        baseAt: tx.timestamp,
        updatedAt: tx.timestamp,
      },
    });
  });
}

async function hasWork({ db }: Transaction, id: string): Promise<boolean> {
  let recordCount = await db.$count(
    answers,
    and(eq(answers.auditId, id), isNotNull(answers.updatedBy)),
  );
  for (const table of [findings, evidence, signatures]) {
    recordCount += await db.$count(
      table,
      and(eq(table.auditId, id), not(table.deleted)),
    );
  }
  return recordCount > 0;
}

export function cancelAudit(store: LocalStore, id: string): Promise<void> {
  return store.write(async (tx) => {
    assertPlanner(tx);
    const audit = await requireEditableAudit(tx, id);
    assertRule(
      !(await hasWork(tx, id)),
      "audit_has_work",
      `audit ${id} has answers, findings, evidence or signatures`,
    );
    await queueDelete(tx, "audit", audit, id);
  });
}

/** The blanks have no server record, so they last until Start is settled. */
async function insertBlankAnswers(
  tx: Transaction,
  { auditId, checklist }: StartedAudit,
): Promise<void> {
  const existingAnswers = await tx.db
    .select({ id: answers.id })
    .from(answers)
    .where(eq(answers.auditId, auditId));
  const existingIds = new Set(existingAnswers.map(({ id }) => id));
  const blanks = checklist.questions
    .map((question) => createBlankAnswer(auditId, question.id))
    .filter(({ id }) => !existingIds.has(id));
  await insertBaseRecords(
    tx,
    "answers",
    blanks.map(({ id }) => [id, null]),
  );
  await upsertRecords(tx, "answers", blanks);
}

/** Checks that the user may edit the audit, and starts it if it is planned. */
export async function ensureAuditStarted(
  tx: Transaction,
  auditId: string,
): Promise<StartedAudit> {
  const audit = await requireEditableAudit(tx, auditId);
  const templateVersionId =
    audit.templateVersionId ??
    (await requireLatestTemplate(tx, audit.templateId)).versionId;
  const checklist = await selectChecklist(tx, templateVersionId);
  const startedAudit = { auditId, templateVersionId, checklist };
  if (audit.startedAt === null) {
    await queueChange(tx, audit, {
      entity: "auditStart",
      entityId: auditId,
      op: "upsert",
      payload: { auditId, templateVersionId, startedAt: tx.timestamp },
    });
    await insertBlankAnswers(tx, startedAudit);
  }
  return startedAudit;
}

/** Precedes an edit of a finding or evidence, whose question is optional. */
export async function prepareContentEdit(
  tx: Transaction,
  auditId: string,
  questionId: string | null,
): Promise<void> {
  const { checklist } = await ensureAuditStarted(tx, auditId);
  if (questionId !== null) {
    requireQuestion(checklist, questionId);
  }
}

/** Freezes the newest template version. A second call changes nothing. */
export async function startAudit(store: LocalStore, id: string): Promise<void> {
  await store.write((tx) => ensureAuditStarted(tx, id));
}
