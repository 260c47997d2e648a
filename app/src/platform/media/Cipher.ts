/** A ciphertext is a 12-byte nonce, the encrypted bytes and a 16-byte tag. */
export const CIPHER_OVERHEAD_BYTES = 28;

/** AES-256-GCM under one key. */
export interface Cipher {
  encrypt(
    plaintext: Uint8Array,
    additionalData: Uint8Array,
  ): Promise<Uint8Array>;
  /** Rejects if `ciphertext` or `additionalData` was changed. */
  decrypt(
    ciphertext: Uint8Array,
    additionalData: Uint8Array,
  ): Promise<Uint8Array>;
}

export type CreateCipher = (hexKey: string) => Promise<Cipher>;
