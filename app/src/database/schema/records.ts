// The records that screens show: the server's, with pending changes applied.
// There are no foreign keys, because a child can arrive before its parent.
import { sql } from "drizzle-orm";
import {
  index,
  integer,
  primaryKey,
  sqliteTable,
  text,
} from "drizzle-orm/sqlite-core";

import type {
  ActionStatus,
  AnswerResult,
  Audit,
  AuditStatus,
  Evidence,
  EvidenceFile,
  EvidenceKind,
  Finding,
  Role,
  Section,
  Severity,
  SystemCategory,
} from "@/domain/records";

export const members = sqliteTable("members", {
  id: text().primaryKey(),
  email: text().notNull(),
  displayName: text().notNull(),
  role: text().$type<Role>().notNull(),
  removed: integer({ mode: "boolean" }).notNull(),
});

export const systems = sqliteTable("systems", {
  id: text().primaryKey(),
  name: text().notNull(),
  category: text().$type<SystemCategory>().notNull(),
  deleted: integer({ mode: "boolean" }).notNull(),
});

export const templates = sqliteTable(
  "templates",
  {
    versionId: text().primaryKey(),
    id: text().notNull(),
    version: integer().notNull(),
    name: text().notNull(),
    createdBy: text().notNull(),
    createdAt: text().notNull(),
    deleted: integer({ mode: "boolean" }).notNull(),
    questionCount: integer().notNull(),
    // Last, so that reading the other columns skips its overflow pages.
    sections: text({ mode: "json" }).$type<Section[]>().notNull(),
  },
  (table) => [
    index("templates_id").on(table.id, table.version, table.createdAt),
  ],
);

export const audits = sqliteTable(
  "audits",
  {
    id: text().primaryKey(),
    systemId: text().notNull(),
    title: text().notNull(),
    site: text().notNull(),
    startDate: text().notNull(),
    endDate: text().notNull(),
    templateId: text().notNull(),
    auditorIds: text({ mode: "json" }).$type<string[]>().notNull(),
    leadAuditorId: text().notNull(),
    templateVersionId: text(),
    templateVersion: integer(),
    /** As last received. Repositories derive the displayed status. */
    status: text().$type<AuditStatus>().notNull(),
    startedAt: text(),
    closedAt: text(),
    closedBy: text(),
    contentHash: text(),
    reopenings: text({ mode: "json" }).$type<Audit["reopenings"]>().notNull(),
    previousAuditId: text(),
    createdBy: text().notNull(),
    updatedAt: text().notNull(),
    deleted: integer({ mode: "boolean" }).notNull(),
    objectives: text().notNull(),
    scope: text().notNull(),
    criteria: text().notNull(),
    participants: text().notNull(),
    conclusion: text().notNull(),
    disagreements: text().notNull(),
  },
  (table) => [index("audits_template").on(table.templateId)],
);

export const answers = sqliteTable(
  "answers",
  {
    auditId: text().notNull(),
    questionId: text().notNull(),
    /** Not indexed: select by `auditId` and `questionId`. */
    id: text()
      .notNull()
      .generatedAlwaysAs(sql`auditId || ':' || questionId`, {
        mode: "virtual",
      }),
    result: text().$type<AnswerResult>().notNull(),
    score: integer(),
    flagged: integer({ mode: "boolean" }).notNull(),
    updatedBy: text(),
    updatedAt: text().notNull(),
    rev: integer().notNull(),
    note: text().notNull(),
  },
  (table) => [primaryKey({ columns: [table.auditId, table.questionId] })],
);

export const findings = sqliteTable(
  "findings",
  {
    id: text().primaryKey(),
    auditId: text().notNull(),
    questionId: text(),
    severity: text().$type<Severity>().notNull(),
    ordinal: integer(),
    createdBy: text().notNull(),
    createdAt: text().notNull(),
    deleted: integer({ mode: "boolean" }).notNull(),
    description: text().notNull(),
    revisions: text({ mode: "json" }).$type<Finding["revisions"]>().notNull(),
  },
  (table) => [index("findings_audit").on(table.auditId, table.deleted)],
);

export const evidence = sqliteTable(
  "evidence",
  {
    id: text().primaryKey(),
    auditId: text().notNull(),
    questionId: text(),
    actionId: text(),
    findingId: text(),
    kind: text().$type<EvidenceKind>().notNull(),
    annotatedOf: text(),
    durationSec: integer(),
    file: text({ mode: "json" }).$type<EvidenceFile>(),
    remoteKey: text(),
    createdBy: text().notNull(),
    createdAt: text().notNull(),
    deleted: integer({ mode: "boolean" }).notNull(),
    caption: text().notNull(),
    text: text(),
    revisions: text({ mode: "json" }).$type<Evidence["revisions"]>().notNull(),
  },
  (table) => [index("evidence_audit").on(table.auditId)],
);

export const signatures = sqliteTable(
  "signatures",
  {
    id: text().primaryKey(),
    auditId: text().notNull(),
    operatorName: text().notNull(),
    operatorRole: text().notNull(),
    contentHash: text().notNull(),
    signedAt: text().notNull(),
    createdBy: text().notNull(),
    deleted: integer({ mode: "boolean" }).notNull(),
    imagePngBase64: text().notNull(),
  },
  (table) => [index("signatures_audit").on(table.auditId)],
);

/** Conflict snapshots. Per-save snapshots are in `historySnapshots`. */
export const snapshots = sqliteTable(
  "snapshots",
  {
    id: text().primaryKey(),
    auditId: text().notNull(),
    questionId: text().notNull(),
    createdBy: text().notNull(),
    createdAt: text().notNull(),
    reviewedBy: text(),
    reviewedAt: text(),
    answersJson: text().notNull(),
  },
  (table) => [index("snapshots_audit").on(table.auditId)],
);

export const actions = sqliteTable(
  "actions",
  {
    id: text().primaryKey(),
    auditId: text().notNull(),
    findingId: text().notNull(),
    ownerId: text().notNull(),
    ownerName: text().notNull(),
    ownerEmail: text().notNull(),
    dueDate: text().notNull(),
    status: text().$type<ActionStatus>().notNull(),
    doneBy: text(),
    doneAt: text(),
    verifiedBy: text(),
    verifiedAt: text(),
    createdBy: text().notNull(),
    createdAt: text().notNull(),
    updatedAt: text().notNull(),
    deleted: integer({ mode: "boolean" }).notNull(),
    correction: text().notNull(),
    rootCause: text().notNull(),
    action: text().notNull(),
  },
  (table) => [index("actions_audit").on(table.auditId)],
);

export const lateChanges = sqliteTable(
  "lateChanges",
  {
    id: text().primaryKey(),
    auditId: text().notNull(),
    createdBy: text().notNull(),
    receivedAt: text().notNull(),
    appliedAt: text(),
    changeJson: text().notNull(),
  },
  (table) => [index("lateChanges_audit").on(table.auditId)],
);
