import { sha256 } from "@noble/hashes/sha2.js";
import { bytesToHex, utf8ToBytes } from "@noble/hashes/utils.js";

import type { Company, User } from "@/domain/records";
import type { CorePlatform } from "@/platform/core/CorePlatform";
import type { KeyValueStore } from "@/platform/core/KeyValueStore";

import type { PasswordVerifier } from "./passwordVerifier";

const KEY_BYTE_COUNT = 32;

/** A user who has signed in on this device. */
export interface Account {
  user: User;
  activeCompanyId: string | null;
  /** Companies that removed the user. Their queues stay on the device. */
  formerCompanies: Company[];
  /** Null once the server has refused the password that it was made from. */
  verifier: PasswordVerifier | null;
  /** Consecutive wrong passwords given offline. */
  failures: { count: number; lastTimeMs: number } | null;
}

export interface Tokens {
  sessionToken: string;
  refreshToken: string;
}

/** Names and encrypts the database and media of one user in one company. */
export interface WorkspaceKeys {
  /**
   * Random, so that files restored from a backup without their keys are never
   * opened with other keys.
   */
  storageName: string;
  databaseKeyHex: string;
  mediaKeyHex: string;
}

interface LastUse {
  accountKey: string;
  isSignedIn: boolean;
}

export interface AccountStorage {
  findAccount(email: string): Promise<Account | null>;
  saveAccount(account: Account): Promise<void>;
  findLastUse(): Promise<{ account: Account; isSignedIn: boolean } | null>;
  saveLastUse(account: Account, isSignedIn: boolean): Promise<void>;
  deleteLastUse(): Promise<void>;
  findTokens(userId: string): Promise<Tokens | null>;
  saveTokens(userId: string, tokens: Tokens): Promise<void>;
  deleteTokens(userId: string): Promise<void>;
  findKeys(userId: string, companyId: string): Promise<WorkspaceKeys | null>;
  getOrCreateKeys(userId: string, companyId: string): Promise<WorkspaceKeys>;
}

const readJson = async <Value>(
  store: KeyValueStore,
  key: string,
): Promise<Value | null> =>
  JSON.parse((await store.getItem(key)) ?? "null") as Value | null;

const writeJson = (store: KeyValueStore, key: string, value: object) =>
  store.setItem(key, JSON.stringify(value));

const getAccountKey = (email: string): string =>
  `account.${bytesToHex(sha256(utf8ToBytes(email.trim().toLowerCase())))}`;

export const createAccountStorage = ({
  secureStore,
  preferenceStore,
  random,
}: CorePlatform): AccountStorage => {
  const findKeys: AccountStorage["findKeys"] = (userId, companyId) =>
    readJson(secureStore, `keys.${userId}.${companyId}`);

  return {
    findAccount: (email) => readJson(secureStore, getAccountKey(email)),
    saveAccount: (account) =>
      writeJson(secureStore, getAccountKey(account.user.email), account),

    // The iOS keychain outlives an uninstall and `preferenceStore` does not,
    // so a reinstalled app starts signed out.
    async findLastUse() {
      const lastUse = await readJson<LastUse>(preferenceStore, "lastUse");
      if (!lastUse) return null;
      const account = await readJson<Account>(secureStore, lastUse.accountKey);
      return account && { account, isSignedIn: lastUse.isSignedIn };
    },
    saveLastUse: ({ user }, isSignedIn) =>
      writeJson(preferenceStore, "lastUse", {
        accountKey: getAccountKey(user.email),
        isSignedIn,
      } satisfies LastUse),
    deleteLastUse: () => preferenceStore.removeItem("lastUse"),

    findTokens: (userId) => readJson(secureStore, `tokens.${userId}`),
    saveTokens: (userId, { sessionToken, refreshToken }) =>
      writeJson(secureStore, `tokens.${userId}`, {
        sessionToken,
        refreshToken,
      }),
    deleteTokens: (userId) => secureStore.removeItem(`tokens.${userId}`),

    findKeys,
    async getOrCreateKeys(userId, companyId) {
      const storedKeys = await findKeys(userId, companyId);
      if (storedKeys) return storedKeys;
      const keys = {
        storageName: random.createId(),
        databaseKeyHex: bytesToHex(random.getBytes(KEY_BYTE_COUNT)),
        mediaKeyHex: bytesToHex(random.getBytes(KEY_BYTE_COUNT)),
      };
      await writeJson(secureStore, `keys.${userId}.${companyId}`, keys);
      return keys;
    },
  };
};
