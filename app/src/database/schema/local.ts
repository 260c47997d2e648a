// The tables that never leave the device.
import { sql } from "drizzle-orm";
import {
  index,
  integer,
  primaryKey,
  sqliteTable,
  text,
} from "drizzle-orm/sqlite-core";

import type { AnswerChange } from "@/domain/answers";
import type {
  AnswerResult,
  Change,
  Collection,
  EvidenceFile,
  RejectionReason,
  Role,
  SyncedRecord,
} from "@/domain/records";

/** One row. */
export const syncState = sqliteTable("syncState", {
  clientId: text().primaryKey(),
  role: text().$type<Role>().notNull(),
  epoch: text(),
  cursor: text(),
  visibilityHash: text(),
  /** True when the last stored page was the last of its pull. */
  hasAllRecords: integer({ mode: "boolean" }).notNull().default(false),
  /** True from an epoch change until the end of the next pull. */
  isRecovering: integer({ mode: "boolean" }).notNull().default(false),
  /** The server's clock minus the device's. */
  clockOffsetMs: integer().notNull().default(0),
  lastSyncAt: text(),
});

/** The queue. Acknowledged changes stay for recovery from a server restore. */
export const changes = sqliteTable(
  "changes",
  {
    sequence: integer().primaryKey(),
    id: text().notNull(),
    state: text({ enum: ["pending", "acknowledged", "rejected"] }).notNull(),
    collection: text().$type<Collection>().notNull(),
    recordKey: text().notNull(),
    auditId: text(),
    /** The expected number of a new template version. */
    templateVersion: integer(),
    queuedAt: text().notNull(),
    attempts: integer().notNull().default(0),
    reason: text().$type<RejectionReason>(),
    settledAt: text(),
    change: text({ mode: "json" }).$type<Change>().notNull(),
  },
  (table) => [
    index("changes_state").on(table.state),
    index("changes_evidence")
      .on(table.recordKey)
      .where(sql`collection = 'evidence'`),
  ],
);

/**
 * The server's version of each displayed record that may differ from it.
 * `record` is null where the server is not known to have one.
 */
export const baseRecords = sqliteTable(
  "baseRecords",
  {
    collection: text().$type<Collection>().notNull(),
    recordKey: text().notNull(),
    record: text({ mode: "json" }).$type<SyncedRecord>(),
  },
  (table) => [primaryKey({ columns: [table.collection, table.recordKey] })],
);

/** Maintained by triggers on `answers`. */
export const answerCounts = sqliteTable("answerCounts", {
  auditId: text().primaryKey(),
  positive: integer().notNull(),
  negative: integer().notNull(),
  na: integer().notNull(),
});

export const historySnapshots = sqliteTable(
  "historySnapshots",
  {
    sequence: integer().primaryKey(),
    id: text().notNull(),
    auditId: text().notNull(),
    kind: text({ enum: ["save", "beforeRestore", "restore"] }).notNull(),
    createdBy: text().notNull(),
    createdAt: text().notNull(),
    changes: text({ mode: "json" }).$type<AnswerChange[]>().notNull(),
  },
  (table) => [index("historySnapshots_audit").on(table.auditId)],
);

/**
 * An answer as it was at a history snapshot. Triggers on `answers` copy it
 * here when it first changes after that snapshot.
 */
export const answerVersions = sqliteTable(
  "answerVersions",
  {
    snapshotSequence: integer().notNull(),
    questionId: text().notNull(),
    result: text().$type<AnswerResult>().notNull(),
    score: integer(),
    flagged: integer({ mode: "boolean" }).notNull(),
    note: text().notNull(),
  },
  (table) => [
    primaryKey({ columns: [table.snapshotSequence, table.questionId] }),
  ],
);

/** One row for each evidence file that is on the device. */
export const mediaFiles = sqliteTable(
  "mediaFiles",
  {
    evidenceId: text().primaryKey(),
    auditId: text().notNull(),
    questionId: text(),
    file: text({ mode: "json" }).$type<EvidenceFile>().notNull(),
    uploadState: text({
      enum: ["local", "uploading", "uploaded", "failed"],
    }).notNull(),
    attempts: integer().notNull().default(0),
    /** Null for a file that is unsent or was downloaded. */
    uploadedAt: text(),
  },
  (table) => [index("mediaFiles_uploadState").on(table.uploadState)],
);

export const lastQuestions = sqliteTable("lastQuestions", {
  auditId: text().primaryKey(),
  questionId: text().notNull(),
});

export const drafts = sqliteTable("drafts", {
  key: text().primaryKey(),
  updatedAt: text().notNull(),
  value: text({ mode: "json" }).notNull(),
});
