import { and, eq, getTableColumns, not, sql } from "drizzle-orm";

import { assertPlanner } from "@/domain/access";
import type { ManagementSystem, SystemCategory } from "@/domain/records";
import { assertRule } from "@/domain/RuleError";
import { parseRequiredText, TEXT_LIMITS } from "@/domain/text";

import type { LocalStore } from "../LocalStore";
import { queueChange, queueDelete } from "../replica/queueChange";
import { selectRecord } from "../replica/recordTables";
import { audits, systems } from "../schema/records";
import { assertUnusedByAudits, requireLiveRecord } from "./guards";

export interface SystemSummary extends ManagementSystem {
  auditCount: number;
}

export function listSystems(store: LocalStore): Promise<SystemSummary[]> {
  return store.read(({ db }) =>
    db
      .select({
        ...getTableColumns(systems),
        auditCount: db.$count(
          audits,
          and(eq(audits.systemId, systems.id), not(audits.deleted)),
        ),
      })
      .from(systems)
      .where(not(systems.deleted))
      .orderBy(sql`${systems.name} collate nocase`),
  );
}

/** Creates or edits a management system. Returns its id. */
export function saveSystem(
  store: LocalStore,
  input: { id?: string; name: string; category: SystemCategory },
): Promise<string> {
  return store.write(async (tx) => {
    assertPlanner(tx);
    const id = input.id ?? tx.createId();
    const name = parseRequiredText("name", input.name, TEXT_LIMITS.name);
    const current = await selectRecord(tx, "systems", id);
    assertRule(!current?.deleted, "not_found", `system ${id} is deleted`);
    await queueChange(tx, current, {
      entity: "system",
      entityId: id,
      op: "upsert",
      payload: { id, name, category: input.category },
    });
    return id;
  });
}

export function deleteSystem(store: LocalStore, id: string): Promise<void> {
  return store.write(async (tx) => {
    assertPlanner(tx);
    const system = await requireLiveRecord(tx, "systems", id);
    await assertUnusedByAudits(tx, "systemId", id);
    await queueDelete(tx, "system", system, null);
  });
}
