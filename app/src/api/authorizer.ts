import { hasErrorCode } from "./ApiError";

export interface TokenSource {
  /** Null when the session has no token yet, as after an offline sign-in. */
  getSessionToken(): string | null;
  renewSessionToken(): Promise<string>;
}

/**
 * Calls `send` with the session token. If it rejects with `unauthenticated`,
 * the token is renewed and `send` is called once more.
 */
export type Authorizer = <Result>(
  send: (sessionToken: string) => Promise<Result>,
) => Promise<Result>;

export const createAuthorizer = (tokens: TokenSource): Authorizer => {
  let renewal: Promise<string> | null = null;

  /** Concurrent callers share one renewal, and late callers take its result. */
  const replaceToken = async (staleToken: string | null): Promise<string> => {
    const currentToken = tokens.getSessionToken();
    if (renewal === null && currentToken && currentToken !== staleToken) {
      return currentToken;
    }
    renewal ??= tokens.renewSessionToken().finally(() => {
      renewal = null;
    });
    return renewal;
  };

  return async (send) => {
    const token = tokens.getSessionToken() ?? (await replaceToken(null));
    try {
      return await send(token);
    } catch (error) {
      if (!hasErrorCode(error, "unauthenticated")) throw error;
      return send(await replaceToken(token));
    }
  };
};
