import { dropAllServerRecords } from "@/database/replica/reset";
import type { Company, User } from "@/domain/records";

import type { Account } from "./accountStorage";
import { withClosedStore } from "./companyStore";
import type { SessionContext } from "./SessionContext";

export const isMemberOf = (user: User, companyId: string | null): boolean =>
  user.companies.some(({ id }) => id === companyId);

export const withCompanies = (user: User, companies: Company[]): User => ({
  ...user,
  companies,
  companyIds: companies.map(({ id }) => id),
});

/**
 * Stores the server's `user` in `account`. For each company that the user has
 * left, the device drops the server's records and keeps the queue. None of
 * those databases may be open.
 */
export const applyUser = async (
  context: SessionContext,
  account: Account,
  user: User,
): Promise<Account> => {
  const hasLeft = ({ id }: Company) => !isMemberOf(user, id);
  const leftCompanies = account.user.companies.filter(hasLeft);
  for (const company of leftCompanies) {
    await withClosedStore(context, user.id, company, (store) =>
      store.write(dropAllServerRecords),
    );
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
