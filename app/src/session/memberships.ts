import { ApiError } from "@/api/ApiError";
import { dropAllServerRecords } from "@/database/replica/reset";
import type { Company, User } from "@/domain/records";

import type { Account } from "./accountStorage";
import { openWorkspace } from "./openWorkspace";
import type { SessionContext } from "./SessionContext";

export const isMemberOf = (user: User, companyId: string | null): boolean =>
  user.companies.some(({ id }) => id === companyId);

export const withCompanies = (user: User, companies: Company[]): User => ({
  ...user,
  companies,
  companyIds: companies.map(({ id }) => id),
});

/** Deletes the server's records and files, and keeps the user's own work. */
const dropCompanyData = async (
  context: SessionContext,
  userId: string,
  company: Company,
): Promise<void> => {
  if (!(await context.storage.findKeys(userId, company.id))) return;
  const workspace = await openWorkspace(context, {
    userId,
    company,
    authorize: () => Promise.reject(new ApiError("not_a_member")),
    onMembershipEnded: () => undefined,
  });
  const { store, media } = workspace.services;
  try {
    await store.write(dropAllServerRecords);
    await media.reconcileFiles(new AbortController().signal);
  } finally {
    await workspace.close();
  }
};

/**
 * Stores the server's `user` in `account` and drops the data of each company
 * that the user has left. None of those companies may be open.
 */
export const applyUser = async (
  context: SessionContext,
  account: Account,
  user: User,
): Promise<Account> => {
  const hasLeft = ({ id }: Company) => !isMemberOf(user, id);
  const leftCompanies = account.user.companies.filter(hasLeft);
  for (const company of leftCompanies) {
    // A damaged database must not keep the user out of their other companies.
    await dropCompanyData(context, user.id, company).catch((error: unknown) => {
      context.core.errorLog.logError(error, "session");
    });
  }
  const updatedAccount = {
    ...account,
    user,
    formerCompanies: [
      ...account.formerCompanies.filter(hasLeft),
      ...leftCompanies,
    ],
  };
  await context.storage.saveAccount(updatedAccount);
  return updatedAccount;
};
