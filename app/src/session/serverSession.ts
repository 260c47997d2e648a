import { type AccountApi, createAccountApi } from "@/api/accountApi";
import { ApiError, hasErrorCode } from "@/api/ApiError";
import { type Authorizer, createAuthorizer } from "@/api/authorizer";
import type { HttpClient } from "@/api/httpClient";
import type { ResponseBody } from "@/api/operations";
import { createPublicApi } from "@/api/publicApi";
import type { User } from "@/domain/records";

import type { AccountStorage, Tokens } from "./accountStorage";
import type { Credentials } from "./SessionManager";

/** The tokens of a signed-in user. */
export interface ServerSession {
  authorize: Authorizer;
  api: AccountApi;
  /** Deletes the tokens and asks the server to revoke them. */
  end(): Promise<void>;
}

interface ServerSessionOptions {
  http: HttpClient;
  storage: AccountStorage;
  userId: string;
  tokens: Tokens | null;
  /** From an offline sign-in. Kept in memory until exchanged for tokens. */
  credentials: Credentials | null;
  onRenewed: (user: User) => void;
  onRefused: (isPasswordRefused: boolean) => void;
}

export const createServerSession = (
  options: ServerSessionOptions,
): ServerSession => {
  const { http, storage, userId, onRenewed, onRefused } = options;
  const publicApi = createPublicApi(http);
  let { tokens, credentials } = options;
  let hasEnded = false;

  // If the server is unreachable the token expires unused: no copy remains.
  const revokeTokens = ({ refreshToken }: Tokens): void =>
    void publicApi.signOut({ refreshToken }).catch(() => undefined);

  const requestSession = async (): Promise<ResponseBody<"signIn">> => {
    if (tokens) {
      return publicApi.refreshSession({ refreshToken: tokens.refreshToken });
    }
    if (credentials) return publicApi.signIn(credentials);
    // Relaunched after an offline sign-in. Asking for the password is useful
    // only once the server can check it.
    await publicApi.getLiveness();
    throw new ApiError("unauthenticated");
  };

  const renewSessionToken = async (): Promise<string> => {
    if (hasEnded) throw new ApiError("unauthenticated");
    const session = await requestSession().catch((error: unknown) => {
      if (!hasErrorCode(error, "unauthenticated", "invalid_credentials")) {
        throw error;
      }
      onRefused(error.code === "invalid_credentials");
      throw new ApiError("unauthenticated", error.status);
    });
    return acceptSession(session);
  };

  const acceptSession = async (
    session: ResponseBody<"signIn">,
  ): Promise<string> => {
    // Another user id means that the address now names a different account.
    if (hasEnded || session.user.id !== userId) {
      revokeTokens(session);
      onRefused(false);
      throw new ApiError("unauthenticated");
    }
    // Saved before first use, which invalidates the previous refresh token.
    await storage.saveTokens(userId, session);
    tokens = session;
    credentials = null;
    onRenewed(session.user);
    return session.sessionToken;
  };

  const authorize = createAuthorizer({
    getSessionToken: () => tokens?.sessionToken ?? null,
    renewSessionToken,
  });

  return {
    authorize,
    api: createAccountApi(http, authorize),
    async end() {
      hasEnded = true;
      if (tokens) revokeTokens(tokens);
      tokens = null;
      credentials = null;
      await storage.deleteTokens(userId);
    },
  };
};
