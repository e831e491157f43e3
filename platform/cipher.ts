import { aesDecryptAsync, aesEncryptAsync, AESEncryptionKey, AESSealedData } from 'expo-crypto';

import type { Cipher } from '@/types/platform/storage';

export function createCipher(): Cipher {
  return {
    async generateKey() {
      const key = await AESEncryptionKey.generate();
      return key.encoded('hex');
    },
    async encrypt(plaintext, key) {
      const sealedData = await aesEncryptAsync(
        plaintext,
        await AESEncryptionKey.import(key, 'hex'),
      );
      return sealedData.combined();
    },
    async decrypt(ciphertext, key) {
      const sealedData = AESSealedData.fromCombined(ciphertext);
      return aesDecryptAsync(sealedData, await AESEncryptionKey.import(key, 'hex'));
    },
  };
}
