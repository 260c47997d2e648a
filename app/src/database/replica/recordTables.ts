// Bulk access to the record tables by collection name. Each function runs one
// statement, because on a device every statement is a native round trip.
import { getTableColumns, type Placeholder, type SQL, sql } from "drizzle-orm";
import type { SQLiteColumn, SQLiteTable } from "drizzle-orm/sqlite-core";

import { countQuestions } from "@/domain/checklist";
import type { Collection, RecordOf, SyncedRecord } from "@/domain/records";

import { definePreparedQuery } from "../preparedQuery";
import * as tables from "../schema/records";
import { markChanged, type Transaction } from "../Transaction";

interface RecordTable {
  table: SQLiteTable;
  keyColumn: SQLiteColumn;
  /** Null for a collection that belongs to the company, not to an audit. */
  auditIdColumn: SQLiteColumn | null;
}

function describeAuditContent(
  table: SQLiteTable & { id: SQLiteColumn; auditId: SQLiteColumn },
): RecordTable {
  return { table, keyColumn: table.id, auditIdColumn: table.auditId };
}

const { members, systems, templates, audits, answers } = tables;

export const RECORD_TABLES: Record<Collection, RecordTable> = {
  members: { table: members, keyColumn: members.id, auditIdColumn: null },
  systems: { table: systems, keyColumn: systems.id, auditIdColumn: null },
  templates: {
    table: templates,
    keyColumn: templates.versionId,
    auditIdColumn: null,
  },
  audits: { table: audits, keyColumn: audits.id, auditIdColumn: audits.id },
  answers: describeAuditContent(answers),
  findings: describeAuditContent(tables.findings),
  evidence: describeAuditContent(tables.evidence),
  signatures: describeAuditContent(tables.signatures),
  snapshots: describeAuditContent(tables.snapshots),
  actions: describeAuditContent(tables.actions),
  lateChanges: describeAuditContent(tables.lateChanges),
};

export const COLLECTIONS = Object.keys(RECORD_TABLES) as Collection[];

export function getRecordKey(record: SyncedRecord): string {
  return "versionId" in record ? record.versionId : record.id;
}

function getRecordAuditId(record: SyncedRecord): string | null {
  if ("auditId" in record) {
    return record.auditId;
  }
  return "auditorIds" in record ? record.id : null;
}

/** `keysJson` is a JSON array of record keys. */
function matchKeys(
  collection: Collection,
  keysJson: string | Placeholder,
): SQL {
  if (collection !== "answers") {
    return sql`${RECORD_TABLES[collection].keyColumn} in
      (select value from json_each(${keysJson}))`;
  }
  return sql`(${answers.auditId}, ${answers.questionId}) in (
    select substr(value, 1, instr(value, ':') - 1), substr(value, instr(value, ':') + 1)
    from json_each(${keysJson}))`;
}

function mapCollections<Value>(
  getValue: (collection: Collection) => Value,
): Record<Collection, Value> {
  return Object.fromEntries(
    COLLECTIONS.map((collection) => [collection, getValue(collection)]),
  ) as Record<Collection, Value>;
}

function defineRecordQuery(collection: Collection) {
  return definePreparedQuery((db) =>
    db
      .select()
      .from(RECORD_TABLES[collection].table)
      .where(matchKeys(collection, sql.placeholder("keysJson")))
      .prepare(),
  );
}

const recordQueries = mapCollections(defineRecordQuery);

export async function selectRecord<Name extends Collection>(
  tx: Transaction,
  collection: Name,
  key: string,
): Promise<RecordOf<Name> | null> {
  const keysJson = JSON.stringify([key]);
  const row = await recordQueries[collection](tx).get({ keysJson });
  return (row as RecordOf<Name> | undefined) ?? null;
}

function toRow(record: SyncedRecord): Record<string, unknown> {
  return "sections" in record
    ? { ...record, questionCount: countQuestions(record.sections) }
    : record;
}

const writableColumnNames = mapCollections((collection) =>
  Object.values(getTableColumns(RECORD_TABLES[collection].table))
    .filter((column) => !column.generated)
    .map((column) => column.name),
);

/** `rowsJson` holds one array of `writableColumnNames` values per record. */
function defineUpsertQuery(collection: Collection) {
  const { table, keyColumn } = RECORD_TABLES[collection];
  const names = writableColumnNames[collection];
  const values = names.map((_, index) => `value ->> ${index}`).join(", ");
  // SQLite needs `where true` to tell `on conflict` from a join constraint.
  const rows = sql`select ${sql.raw(values)}
    from jsonb_each(${sql.placeholder("rowsJson")}) where true`;
  const target =
    collection === "answers"
      ? [answers.auditId, answers.questionId]
      : keyColumn;
  const set = Object.fromEntries(
    names.map((name) => [name, sql`excluded.${sql.identifier(name)}`]),
  );
  return definePreparedQuery((db) =>
    db.insert(table).select(rows).onConflictDoUpdate({ target, set }).prepare(),
  );
}

const upsertQueries = mapCollections(defineUpsertQuery);

/** Inserts `records`, replacing those with the same key. */
export async function upsertRecords(
  tx: Transaction,
  collection: Collection,
  records: readonly SyncedRecord[],
): Promise<void> {
  if (records.length === 0) {
    return;
  }
  const names = writableColumnNames[collection];
  const rows = records.map(toRow).map((row) => names.map((name) => row[name]));
  await upsertQueries[collection](tx).run({ rowsJson: JSON.stringify(rows) });

  for (const record of records) {
    const questionId = "questionId" in record ? record.questionId : null;
    markChanged(tx, collection, getRecordAuditId(record), questionId);
  }
}

export async function deleteRecords(
  tx: Transaction,
  collection: Collection,
  keys: readonly string[],
): Promise<void> {
  if (keys.length === 0) {
    return;
  }
  const { table, auditIdColumn } = RECORD_TABLES[collection];
  const deletedRows = await tx.db
    .delete(table)
    .where(matchKeys(collection, JSON.stringify(keys)))
    .returning({ auditId: sql<string | null>`${auditIdColumn}` });
  for (const { auditId } of deletedRows) {
    markChanged(tx, collection, auditId);
  }
}
