import { and, desc, eq, inArray, type SQL, sql } from "drizzle-orm";

import type { RejectionReason } from "@/domain/records";

import type { LocalStore } from "../LocalStore";
import { changes } from "../schema/local";

export interface CloseRequest {
  /** Null while the change is pending. */
  rejectionReason: RejectionReason | null;
}

/** Matches the `changes` rows that close the audit. */
export function matchCloseChanges(auditId: string): SQL | undefined {
  return and(
    eq(changes.auditId, auditId),
    sql`${changes.change} ->> 'entity' = 'auditClose'`,
  );
}

/** This device's newest Close of the audit, unless the server accepted it. */
export async function getCloseRequest(
  store: LocalStore,
  auditId: string,
): Promise<CloseRequest | null> {
  const request = await store.read(({ db }) =>
    db
      .select({ rejectionReason: changes.reason })
      .from(changes)
      .where(
        and(
          inArray(changes.state, ["pending", "rejected"]),
          matchCloseChanges(auditId),
        ),
      )
      .orderBy(desc(changes.sequence))
      .get(),
  );
  return request ?? null;
}
