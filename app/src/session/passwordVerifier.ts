import { scryptAsync } from "@noble/hashes/scrypt.js";
import { bytesToHex } from "@noble/hashes/utils.js";

import type { Random } from "@/platform/core/Random";

/** scrypt's N. An interpreter without a JIT needs about a second for it. */
const SCRYPT_COST = 4096;
const SALT_BYTE_COUNT = 16;
const YIELD_INTERVAL_MS = 50;

export interface PasswordVerifier {
  cost: number;
  salt: string;
  hash: string;
}

const hashPassword = async (
  password: string,
  salt: string,
  cost: number,
): Promise<string> =>
  bytesToHex(
    await scryptAsync(password, salt, {
      N: cost,
      r: 8,
      p: 1,
      asyncTick: YIELD_INTERVAL_MS,
    }),
  );

export const createPasswordVerifier = async (
  password: string,
  random: Random,
): Promise<PasswordVerifier> => {
  const salt = bytesToHex(random.getBytes(SALT_BYTE_COUNT));
  const hash = await hashPassword(password, salt, SCRYPT_COST);
  return { cost: SCRYPT_COST, salt, hash };
};

export const verifyPassword = async (
  password: string,
  { cost, salt, hash }: PasswordVerifier,
): Promise<boolean> => (await hashPassword(password, salt, cost)) === hash;
