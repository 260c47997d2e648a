import type { Account, AccountStorage } from "./accountStorage";
import { verifyPassword } from "./passwordVerifier";
import type { Credentials } from "./SessionManager";

const FAILURES_BEFORE_DELAY = 5;
const FIRST_DELAY_MS = 30_000;
const MAX_DELAY_MS = 15 * 60_000;

export class OfflineSignInError extends Error {
  override readonly name = "OfflineSignInError";

  constructor(
    readonly code: "unknown_account" | "wrong_password" | "delayed",
    /** For `delayed`, the time until the next attempt is accepted. */
    readonly remainingDelayMs = 0,
  ) {
    super(`Offline sign-in failed: code=${code}`);
  }
}

const getRemainingDelayMs = ({ failures }: Account, nowMs: number): number => {
  if (!failures || failures.count < FAILURES_BEFORE_DELAY) return 0;
  const elapsedMs = nowMs - failures.lastTimeMs;
  // A clock that was set back must not lock the user out until it catches up.
  if (elapsedMs < 0) return 0;
  const delayMs =
    FIRST_DELAY_MS * 2 ** (failures.count - FAILURES_BEFORE_DELAY);
  return Math.max(0, Math.min(delayMs, MAX_DELAY_MS) - elapsedMs);
};

/** Checks `credentials` against this device's verifier. */
export const authenticateOffline = async (
  storage: AccountStorage,
  { email, password }: Credentials,
): Promise<Account> => {
  const account = await storage.findAccount(email);
  if (!account?.verifier) throw new OfflineSignInError("unknown_account");

  const nowMs = Date.now();
  const remainingDelayMs = getRemainingDelayMs(account, nowMs);
  if (remainingDelayMs > 0) {
    throw new OfflineSignInError("delayed", remainingDelayMs);
  }

  // Counted first, so that ending the app during the check saves no attempt.
  const count = (account.failures?.count ?? 0) + 1;
  await storage.saveAccount({
    ...account,
    failures: { count, lastTimeMs: nowMs },
  });
  if (!(await verifyPassword(password, account.verifier))) {
    throw new OfflineSignInError("wrong_password");
  }
  return { ...account, failures: null };
};
