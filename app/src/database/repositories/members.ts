import { sql } from "drizzle-orm";

import type { Member } from "@/domain/records";

import type { LocalStore } from "../LocalStore";
import { members } from "../schema/records";

/** Includes removed members, who are still the authors of their work. */
export function listMembers(store: LocalStore): Promise<Member[]> {
  return store.read(({ db }) =>
    db
      .select()
      .from(members)
      .orderBy(sql`${members.displayName} collate nocase`),
  );
}
