import { DrizzleQueryError, max } from "drizzle-orm";
import { drizzle, type SqliteRemoteDatabase } from "drizzle-orm/sqlite-proxy";
import pLimit from "p-limit";

import type { Role } from "@/domain/records";
import type { SqlConnection, SqlValue } from "@/platform/core/SqlConnection";

import { migrate } from "./migrate";
import { runStartupMaintenance } from "./replica/maintenance";
import { runTransaction } from "./runTransaction";
import { changes, syncState } from "./schema/local";
import type {
  Commit,
  StoredSyncState,
  StoreMemory,
  Transaction,
} from "./Transaction";

/**
 * Every commit is flushed to storage. The page cache and the log each hold
 * 16 MB, so that a large pull is not decrypted or checkpointed midway.
 */
const CONNECTION_SETTINGS = `
  PRAGMA journal_mode = WAL;
  PRAGMA synchronous = FULL;
  PRAGMA cache_size = -16000;
  PRAGMA wal_autocheckpoint = 4000;`;

type Task<Result> = (tx: Transaction) => Promise<Result>;

/**
 * The database of one user and company. Tasks run one at a time, in call
 * order, so a task must not wait for another `read` or `write`.
 */
export interface LocalStore {
  readonly userId: string;
  readonly companyId: string;
  /** Identifies this database to the server. */
  readonly clientId: string;
  /** The device's clock, in milliseconds since 1970. */
  readonly now: () => number;
  readonly createId: () => string;
  getRole(): Role;
  getSyncState(): StoredSyncState;
  read<Result>(task: Task<Result>): Promise<Result>;
  /** Commits if `task` resolves and rolls back if it rejects. */
  write<Result>(task: Task<Result>): Promise<Result>;
  /** Calls `listener` after each commit. Returns the unsubscribe function. */
  subscribe(listener: (commit: Commit) => void): () => void;
  /** Waits for the queued tasks, then closes the connection. */
  close(): Promise<void>;
}

export interface LocalStoreOptions {
  connection: SqlConnection;
  userId: string;
  companyId: string;
  /** The role of a new database. From then on, sync keeps it current. */
  role: Role;
  now: () => number;
  createId: () => string;
}

function createDrizzle(connection: SqlConnection): SqliteRemoteDatabase {
  return drizzle(async (sql, parameters: SqlValue[], method) => {
    const rows = await connection.query(sql, parameters);
    // For `get`, the driver expects the first row, or undefined, as `rows`.
    return { rows: method === "get" ? (rows[0] as unknown[]) : rows };
  });
}

/** Drizzle's error message lists the parameters, which hold audit content. */
function rethrowWithoutParameters(error: unknown): never {
  throw error instanceof DrizzleQueryError ? error.cause : error;
}

async function loadSyncState(
  db: SqliteRemoteDatabase,
  { role, createId }: LocalStoreOptions,
): Promise<StoredSyncState> {
  return (
    (await db.select().from(syncState).get()) ??
    db
      .insert(syncState)
      .values({ clientId: createId(), role })
      .returning()
      .get()
  );
}

async function loadMemory(db: SqliteRemoteDatabase): Promise<StoreMemory> {
  const last = await db
    .select({ sequence: max(changes.sequence) })
    .from(changes)
    .get();
  return {
    checklists: new Map(),
    answerMarks: new Map(),
    sentSequence: last?.sequence ?? 0,
  };
}

export async function openLocalStore(
  options: LocalStoreOptions,
): Promise<LocalStore> {
  const { connection, userId, companyId, now, createId } = options;
  await connection.execute(CONNECTION_SETTINGS);
  await migrate(connection);

  const db = createDrizzle(connection);
  const memory = await loadMemory(db);
  const listeners = new Set<(commit: Commit) => void>();
  let state = await loadSyncState(db, options);
  const enqueue = pLimit(1);

  function serialize<Result>(task: () => Promise<Result>): Promise<Result> {
    return enqueue(task).catch(rethrowWithoutParameters);
  }

  function createTransaction(): Transaction {
    return {
      db,
      userId,
      role: state.role,
      timestamp: new Date(now() + state.clockOffsetMs).toISOString(),
      createId,
      memory,
      commit: { auditIds: new Set(), entities: new Set(), isLocalEdit: false },
      syncState: state,
    };
  }

  async function commitTask<Result>(task: Task<Result>): Promise<Result> {
    const tx = createTransaction();
    const result = await runTransaction(connection, () => task(tx)).catch(
      (error: unknown) => {
        // The task may have cached answers that were then rolled back.
        memory.answerMarks.clear();
        throw error;
      },
    );
    state = tx.syncState;
    if (tx.commit.entities.size > 0) {
      listeners.forEach((listener) => listener(tx.commit));
    }
    return result;
  }

  await commitTask(runStartupMaintenance);

  return {
    userId,
    companyId,
    clientId: state.clientId,
    now,
    createId,
    getRole: () => state.role,
    getSyncState: () => state,
    read: (task) => serialize(() => task(createTransaction())),
    write: (task) => serialize(() => commitTask(task)),
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
    close: () => serialize(() => connection.close()),
  };
}
