import { type LocalStore, openLocalStore } from "@/database/LocalStore";
import { countQueue } from "@/database/repositories/queue";
import type { Company } from "@/domain/records";

import type { SessionContext } from "./SessionContext";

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

/** Rejected changes count: colleagues cannot see them either. */
export const countUnsent = async (store: LocalStore): Promise<number> => {
  const { pendingCount, rejectedCount } = await countQueue(store);
  return pendingCount + rejectedCount;
};

export const countUnsentInClosedStore = async (
  context: SessionContext,
  userId: string,
  company: Company,
): Promise<number> => {
  if (!(await context.storage.findKeys(userId, company.id))) return 0;
  try {
    const store = await openCompanyStore(context, userId, company);
    return await countUnsent(store).finally(() => store.close());
  } catch (error) {
    // A damaged database must not prevent a logout, which deletes nothing.
    context.core.crashReporter.recordError(error, "session");
    return 0;
  }
};
