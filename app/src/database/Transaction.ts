import {
  getTableColumns,
  Placeholder,
  type SQL,
  sql,
  type SQLWrapper,
} from "drizzle-orm";
import type { SqliteRemoteDatabase } from "drizzle-orm/sqlite-proxy";

import type { Actor } from "@/domain/access";
import type { AnswerMarks } from "@/domain/answers";
import type { Checklist } from "@/domain/checklist";
import type { Collection } from "@/domain/records";

import { definePreparedQuery } from "./preparedQuery";
import { syncState } from "./schema/local";

export type StoredSyncState = typeof syncState.$inferSelect;

export type Entity =
  | Collection
  | "queue"
  | "media"
  | "history"
  | "drafts"
  | "lastQuestion"
  | "role"
  | "hasAllRecords";

/** What one committed transaction changed. */
export interface Commit {
  auditIds: Set<string>;
  entities: Set<Entity>;
  /** True when it left something new to send. */
  isLocalEdit: boolean;
}

/** State that lasts as long as the open store. */
export interface StoreMemory {
  /** By template version id. A version's sections never change. */
  checklists: Map<string, Checklist>;
  /** By audit id. `markChanged` records what a write makes stale. */
  answerMarks: Map<
    string,
    { marks: AnswerMarks; staleQuestionIds: Set<string> }
  >;
  /** Changes up to this sequence may have reached the server. */
  sentSequence: number;
}

export interface Transaction extends Actor {
  readonly db: SqliteRemoteDatabase;
  /** The start of the transaction, on the server's clock. */
  readonly timestamp: string;
  readonly createId: () => string;
  readonly memory: StoreMemory;
  readonly commit: Commit;
  syncState: StoredSyncState;
}

/**
 * Tells the store's listeners, after the commit, that `entity` changed. For
 * answers, `questionId` names the one that was upserted; without it, all of
 * the audit's answers are read again.
 */
export function markChanged(
  tx: Transaction,
  entity: Entity,
  auditId: string | null = null,
  questionId: string | null = null,
): void {
  tx.commit.entities.add(entity);
  if (auditId === null) {
    return;
  }
  tx.commit.auditIds.add(auditId);
  if (entity !== "answers") {
    return;
  }
  if (questionId === null) {
    tx.memory.answerMarks.delete(auditId);
  } else {
    tx.memory.answerMarks.get(auditId)?.staleQuestionIds.add(questionId);
  }
}

const getUpdateSyncStateQuery = definePreparedQuery((db) => {
  const values = Object.entries(getTableColumns(syncState)).map(
    ([name, column]) =>
      [name, sql.param(sql.placeholder(name), column).getSQL()] as const,
  );
  return db.update(syncState).set(Object.fromEntries(values)).prepare();
});

export async function updateSyncState(
  tx: Transaction,
  patch: Partial<StoredSyncState>,
): Promise<void> {
  const next = { ...tx.syncState, ...patch };
  for (const field of ["role", "hasAllRecords"] as const) {
    if (next[field] !== tx.syncState[field]) {
      markChanged(tx, field);
    }
  }
  await getUpdateSyncStateQuery(tx).run(next);
  tx.syncState = next;
}

/**
 * Like `inArray`, but with one parameter for any number of `values`. A
 * placeholder takes them as a JSON array.
 */
export function isIn(
  column: SQLWrapper,
  values: readonly (string | number)[] | Placeholder,
): SQL {
  const json = values instanceof Placeholder ? values : JSON.stringify(values);
  return sql`(${column} in (select value from json_each(${json})))`;
}
