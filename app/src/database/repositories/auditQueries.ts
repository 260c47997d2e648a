import {
  and,
  eq,
  getTableColumns,
  isNotNull,
  isNull,
  not,
  type SQL,
  sql,
} from "drizzle-orm";

import { canWorkOnAudit } from "@/domain/access";
import type { AnswerMarks } from "@/domain/answers";
import { deriveStatus } from "@/domain/auditStatus";
import type { Checklist } from "@/domain/checklist";
import { findPreviousAuditId } from "@/domain/previousAudit";
import {
  calculateProgress,
  calculateStatistics,
  type Progress,
  type Score,
} from "@/domain/progress";
import type { Audit } from "@/domain/records";

import type { LocalStore } from "../LocalStore";
import { answerCounts, baseRecords, lastQuestions } from "../schema/local";
import {
  audits,
  evidence,
  findings,
  snapshots,
  templates,
} from "../schema/records";
import { markChanged, type Transaction } from "../Transaction";
import { selectAnswerMarks } from "./answerMarks";
import { isDownloadablePhoto } from "./media";
import { getLatestVersionIdSql, selectChecklist } from "./templates";

/** An audit whose `status` includes pending changes. */
export interface AuditSummary extends Audit {
  /** The frozen template version or, until Start, the newest one. */
  template: { versionId: string; version: number; name: string } | null;
  progress: Progress;
  findingCount: number;
  unreviewedConflictCount: number;
  /** True when the audit is open and the user may work on it. */
  isEditable: boolean;
}

export interface AuditDetail extends AuditSummary {
  /** Empty while `template` is null, that is, not yet on the device. */
  checklist: Checklist;
  marks: AnswerMarks;
  score: Score;
  /** True when its checklist, records and photos are all on the device. */
  isReadyOffline: boolean;
}

async function selectSummaries(
  tx: Transaction,
  filter: SQL,
): Promise<AuditSummary[]> {
  const { db } = tx;
  const displayedVersionId = sql`coalesce(
    ${audits.templateVersionId}, ${getLatestVersionIdSql(audits.templateId)})`;
  const rows = await db
    .select({
      audit: getTableColumns(audits),
      template: {
        versionId: templates.versionId,
        version: templates.version,
        name: templates.name,
      },
      questionCount: templates.questionCount,
      counts: getTableColumns(answerCounts),
      findingCount: db.$count(
        findings,
        and(eq(findings.auditId, audits.id), not(findings.deleted)),
      ),
      unreviewedConflictCount: db.$count(
        snapshots,
        and(eq(snapshots.auditId, audits.id), isNull(snapshots.reviewedAt)),
      ),
    })
    .from(audits)
    .leftJoin(templates, eq(templates.versionId, displayedVersionId))
    .leftJoin(answerCounts, eq(answerCounts.auditId, audits.id))
    .where(filter)
    .orderBy(audits.startDate, audits.id);

  return rows.map(({ audit, template, ...row }) => {
    const progress = calculateProgress(
      row.questionCount ?? 0,
      row.counts ?? { positive: 0, negative: 0, na: 0 },
    );
    return {
      ...audit,
      status: template ? deriveStatus(audit, progress.toDo) : audit.status,
      templateVersion: audit.startedAt
        ? (template?.version ?? audit.templateVersion)
        : null,
      template,
      progress,
      findingCount: row.findingCount,
      unreviewedConflictCount: row.unreviewedConflictCount,
      isEditable:
        !audit.deleted && audit.closedAt === null && canWorkOnAudit(tx, audit),
    };
  });
}

/** The user's audit plan, by start date. It reads no answers. */
export function listAudits(store: LocalStore): Promise<AuditSummary[]> {
  return store.read(async (tx) => {
    const summaries = await selectSummaries(tx, not(audits.deleted));
    return summaries.filter((audit) => canWorkOnAudit(tx, audit));
  });
}

/** The link is fixed once the server has the audit as closed. */
async function selectPreviousAuditId(
  { db }: Transaction,
  audit: Audit,
): Promise<string | null> {
  const hasPendingChanges = and(
    eq(baseRecords.collection, "audits"),
    eq(baseRecords.recordKey, audit.id),
  );
  if (audit.closedAt && !(await db.$count(baseRecords, hasPendingChanges))) {
    return audit.previousAuditId;
  }
  const { id, templateId, site, startDate, closedAt } = audits;
  const candidates = await db
    .select({ id, templateId, site, startDate, closedAt })
    .from(audits)
    .where(and(eq(templateId, audit.templateId), isNotNull(closedAt)));
  return findPreviousAuditId(audit, candidates);
}

export async function selectAuditDetail(
  tx: Transaction,
  auditId: string,
): Promise<AuditDetail | null> {
  const [summary] = await selectSummaries(tx, eq(audits.id, auditId));
  if (!summary || summary.deleted) {
    return null;
  }
  const checklist = await selectChecklist(
    tx,
    summary.template?.versionId ?? null,
  );
  const marks = await selectAnswerMarks(tx, auditId);
  const missingPhotoCount = await tx.db.$count(
    evidence,
    and(eq(evidence.auditId, auditId), isDownloadablePhoto),
  );
  return {
    ...summary,
    checklist,
    marks,
    score: calculateStatistics(checklist, [...marks.values()]).score,
    isReadyOffline:
      tx.syncState.hasAllRecords &&
      summary.template !== null &&
      missingPhotoCount === 0,
    previousAuditId: await selectPreviousAuditId(tx, summary),
  };
}

/** Null for an audit that is cancelled or not on the device. */
export function getAudit(
  store: LocalStore,
  auditId: string,
): Promise<AuditDetail | null> {
  return store.read((tx) => selectAuditDetail(tx, auditId));
}

export async function selectAuditChecklist(
  tx: Transaction,
  auditId: string,
): Promise<Checklist> {
  const [summary] = await selectSummaries(tx, eq(audits.id, auditId));
  return selectChecklist(tx, summary?.template?.versionId ?? null);
}

/** The question that was last open on this device. */
export function getLastQuestionId(
  store: LocalStore,
  auditId: string,
): Promise<string | null> {
  return store.read(async ({ db }) => {
    const row = await db
      .select()
      .from(lastQuestions)
      .where(eq(lastQuestions.auditId, auditId))
      .get();
    return row?.questionId ?? null;
  });
}

export function setLastQuestionId(
  store: LocalStore,
  input: { auditId: string; questionId: string },
): Promise<void> {
  return store.write(async (tx) => {
    await tx.db
      .insert(lastQuestions)
      .values(input)
      .onConflictDoUpdate({ target: lastQuestions.auditId, set: input });
    markChanged(tx, "lastQuestion", input.auditId);
  });
}
