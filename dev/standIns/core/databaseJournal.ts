import { openDB } from "idb";

import type { SqlValue } from "@/platform/core/SqlConnection";

/** `parameters` is null for a script, which may hold several statements. */
export interface Statement {
  sql: string;
  parameters: SqlValue[] | null;
}

interface DatabaseJournal {
  /** Absent for a new database. */
  file: Uint8Array | undefined;
  /** What was committed after `file` was exported, in order. */
  statements: Statement[];
  /** Resolves once the transaction is in IndexedDB. */
  append: (transaction: Statement[]) => Promise<void>;
}

/** Bounds the time that a launch spends replaying statements. */
const MAX_JOURNAL_LENGTH = 1_000_000;

const getLength = (statements: Statement[]) =>
  JSON.stringify(statements).length;

/**
 * Keeps a database in IndexedDB as one exported file followed by the
 * transactions since, so that the cost of a commit does not depend on the size
 * of the database. Replay needs statements that use no clock or random function.
 */
export async function openDatabaseJournal(
  name: string,
  exportFile: () => Uint8Array,
): Promise<DatabaseJournal> {
  const storage = await openDB(`clausemark-database-${name}`, 1, {
    upgrade: (created) =>
      void created.createObjectStore("entries", { autoIncrement: true }),
  });
  const { store } = storage.transaction("entries");
  let lastKey = (await store.getAllKeys()).at(-1);
  const [file, ...transactions] = (await store.getAll()) as [
    Uint8Array?,
    ...Statement[][],
  ];
  const statements = transactions.flat();
  let journalLength = getLength(statements);

  async function append(transaction: Statement[]): Promise<void> {
    const expectedKey = lastKey;
    lastKey = undefined;
    const tx = storage.transaction("entries", "readwrite");
    const storedKey = (await tx.store.openKeyCursor(null, "prev"))?.key;
    // The keys differ after another tab's write or a failed write of this one.
    const isCurrent = storedKey !== undefined && storedKey === expectedKey;
    journalLength += getLength(transaction);
    if (isCurrent && journalLength <= MAX_JOURNAL_LENGTH) {
      [lastKey] = await Promise.all([tx.store.add(transaction), tx.done]);
      return;
    }
    const bytes = exportFile();
    [, lastKey] = await Promise.all([
      tx.store.clear(),
      tx.store.add(bytes),
      tx.done,
    ]);
    journalLength = 0;
  }

  return { file, statements, append };
}
