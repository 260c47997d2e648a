import { type LocalStore, openLocalStore } from "@/database/LocalStore";
import {
  listPendingMedia,
  MAX_ATTEMPTS,
  retryUpload,
} from "@/database/repositories/media";
import { countQueue } from "@/database/repositories/queue";
import type { Company } from "@/domain/records";

import type { SessionContext } from "./SessionContext";
import type { UnsentChanges } from "./SessionManager";

/** Opens the database of one user in one company, creating it if absent. */
export const openCompanyStore = async (
  { core, storage }: SessionContext,
  userId: string,
  company: Company,
): Promise<LocalStore> => {
  const keys = await storage.getOrCreateKeys(userId, company.id);
  const connection = await core.databases.open(
    keys.storageName,
    keys.databaseKeyHex,
  );
  try {
    return await openLocalStore({
      connection,
      userId,
      companyId: company.id,
      role: company.role,
      now: () => Date.now(),
      createId: () => core.random.createId(),
    });
  } catch (error) {
    await connection.close();
    throw error;
  }
};

export type UnsentCounts = Pick<UnsentChanges, "count" | "rejectedCount">;

const NO_COUNTS: UnsentCounts = { count: 0, rejectedCount: 0 };

/** Rejected changes count: colleagues cannot see them either. */
export const countUnsent = async (store: LocalStore): Promise<UnsentCounts> => {
  const { pendingCount, rejectedCount } = await countQueue(store);
  return { count: pendingCount + rejectedCount, rejectedCount };
};

/** Makes the next sync send the files that have no attempts left. */
export const resetUploadAttempts = async (store: LocalStore): Promise<void> => {
  for (const { evidenceId, attempts } of await listPendingMedia(store)) {
    if (attempts >= MAX_ATTEMPTS) await retryUpload(store, evidenceId);
  }
};

export const countUnsentInClosedStore = async (
  context: SessionContext,
  userId: string,
  company: Company,
): Promise<UnsentCounts> => {
  if (!(await context.storage.findKeys(userId, company.id))) return NO_COUNTS;
  try {
    const store = await openCompanyStore(context, userId, company);
    return await countUnsent(store).finally(() => store.close());
  } catch (error) {
    // A damaged database must not prevent a logout, which deletes nothing.
    context.core.errorLog.logError(error, "session");
    return NO_COUNTS;
  }
};
