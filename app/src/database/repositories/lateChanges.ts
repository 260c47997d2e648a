import { eq, sql } from "drizzle-orm";

import { assertPlanner } from "@/domain/access";
import type { Change, LateChange } from "@/domain/records";

import type { LocalStore } from "../LocalStore";
import { queueChange } from "../replica/queueChange";
import { lateChanges } from "../schema/records";
import { requireEditableAudit, requireLiveRecord } from "./guards";

export interface LateChangeItem extends LateChange {
  change: Change;
}

/** The changes received after Close, in the order of their arrival. */
export async function listLateChanges(
  store: LocalStore,
  auditId: string,
): Promise<LateChangeItem[]> {
  const rows = await store.read(({ db }) =>
    db
      .select()
      .from(lateChanges)
      .where(eq(lateChanges.auditId, auditId))
      .orderBy(lateChanges.receivedAt, lateChanges.id),
  );
  return rows.map((row) => ({
    ...row,
    change: JSON.parse(row.changeJson) as Change,
  }));
}

export async function hasLateChange(
  store: LocalStore,
  entityId: string,
): Promise<boolean> {
  const rowCount = await store.read(({ db }) =>
    db.$count(
      lateChanges,
      sql`${lateChanges.changeJson} ->> 'entityId' = ${entityId}`,
    ),
  );
  return rowCount > 0;
}

/**
 * Asks the server to apply late changes to a reopened audit, in the order of
 * `ids`. Their content appears with the next sync.
 */
export function applyLateChanges(
  store: LocalStore,
  ids: readonly string[],
): Promise<void> {
  return store.write(async (tx) => {
    assertPlanner(tx);
    for (const id of ids) {
      const lateChange = await requireLiveRecord(tx, "lateChanges", id);
      await requireEditableAudit(tx, lateChange.auditId);
      if (lateChange.appliedAt === null) {
        await queueChange(tx, lateChange, {
          entity: "lateChangeApply",
          entityId: id,
          op: "upsert",
          payload: { id, auditId: lateChange.auditId },
        });
      }
    }
  });
}
