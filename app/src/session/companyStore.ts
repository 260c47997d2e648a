import { type LocalStore, openLocalStore } from "@/database/LocalStore";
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

/** Runs `task` on a database that is not open. Null if there is none. */
export const withClosedStore = async <Result>(
  context: SessionContext,
  userId: string,
  company: Company,
  task: (store: LocalStore) => Promise<Result>,
): Promise<Result | null> => {
  if (!(await context.storage.findKeys(userId, company.id))) return null;
  const store = await openCompanyStore(context, userId, company);
  try {
    return await task(store);
  } finally {
    await store.close();
  }
};
