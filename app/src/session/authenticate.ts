import { hasErrorCode } from "@/api/ApiError";
import type { ResponseBody } from "@/api/operations";
import { createPublicApi } from "@/api/publicApi";

import type { Account, Tokens } from "./accountStorage";
import { applyUser } from "./memberships";
import { authenticateOffline } from "./offlineSignIn";
import { createPasswordVerifier } from "./passwordVerifier";
import type { SessionContext } from "./SessionContext";
import type { Credentials } from "./SessionManager";

/** A verified user. Offline, `credentials` stand in for `tokens`. */
export interface Authentication {
  account: Account;
  tokens: Tokens | null;
  credentials: Credentials | null;
}

/** Stores a session that the server issued for `password`. */
export const saveServerSession = async (
  context: SessionContext,
  session: ResponseBody<"signIn">,
  password: string,
): Promise<Authentication> => {
  const { user } = session;
  const stored = await context.storage.findAccount(user.email);
  const previous =
    stored?.user.id === user.id
      ? stored
      : { user, activeCompanyId: null, formerCompanies: [] };
  const verifier = await createPasswordVerifier(password, context.core.random);
  const account = await applyUser(
    context,
    { ...previous, verifier, failures: null },
    user,
  );
  await context.storage.saveTokens(user.id, session);
  return { account, tokens: session, credentials: null };
};

/** Asks the server, or this device's verifier if the server cannot answer. */
export const authenticate = async (
  context: SessionContext,
  credentials: Credentials,
): Promise<Authentication> => {
  const { core, http, storage } = context;
  if (core.network.isOnline()) {
    try {
      const session = await createPublicApi(http).signIn(credentials);
      return await saveServerSession(context, session, credentials.password);
    } catch (error) {
      if (!hasErrorCode(error, "network", "unavailable", "internal")) {
        throw error;
      }
    }
  }
  const account = await authenticateOffline(storage, credentials);
  await storage.saveAccount(account);
  return { account, tokens: null, credentials };
};
