import {
  aesDecryptAsync,
  aesEncryptAsync,
  AESEncryptionKey,
  AESSealedData,
} from "expo-crypto";

import type { Cipher } from "./Cipher";

export async function createExpoCipher(hexKey: string): Promise<Cipher> {
  // eslint-disable-next-line @typescript-eslint/no-unsafe-class-instance-assignment -- `import` is typed with the native base class.
  const key: AESEncryptionKey = await AESEncryptionKey.import(hexKey, "hex");
  return {
    async encrypt(plaintext, additionalData) {
      const sealed = await aesEncryptAsync(plaintext, key, { additionalData });
      return sealed.combined();
    },
    decrypt: (ciphertext, additionalData) =>
      aesDecryptAsync(AESSealedData.fromCombined(ciphertext), key, {
        additionalData,
      }),
  };
}
