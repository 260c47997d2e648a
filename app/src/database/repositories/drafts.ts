import { desc, eq, sql } from "drizzle-orm";

import type { LocalStore } from "../LocalStore";
import { drafts } from "../schema/local";
import { markChanged, type Transaction } from "../Transaction";

/** `value` is any JSON. An older build may have written it, so validate it. */
export type Draft = typeof drafts.$inferSelect;

/** Null if there is no draft. */
export async function getDraft(
  store: LocalStore,
  key: string,
): Promise<unknown> {
  const draft = await store.read(({ db }) =>
    db.select().from(drafts).where(eq(drafts.key, key)).get(),
  );
  return draft?.value ?? null;
}

/** Newest first. */
export function listDrafts(
  store: LocalStore,
  keyPrefix: string,
): Promise<Draft[]> {
  return store.read(({ db }) =>
    db
      .select()
      .from(drafts)
      .where(sql`instr(${drafts.key}, ${keyPrefix}) = 1`)
      .orderBy(desc(drafts.updatedAt)),
  );
}

export function saveDraft(
  store: LocalStore,
  { key, value }: Pick<Draft, "key" | "value">,
): Promise<void> {
  return store.write(async (tx) => {
    const fields = { value, updatedAt: tx.timestamp };
    await tx.db
      .insert(drafts)
      .values({ key, ...fields })
      .onConflictDoUpdate({ target: drafts.key, set: fields });
    markChanged(tx, "drafts");
  });
}

export async function removeDraftRow(
  tx: Transaction,
  key: string,
): Promise<void> {
  await tx.db.delete(drafts).where(eq(drafts.key, key));
  markChanged(tx, "drafts");
}

export function deleteDraft(store: LocalStore, key: string): Promise<void> {
  return store.write((tx) => removeDraftRow(tx, key));
}
