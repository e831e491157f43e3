import type { Cipher } from '@/types/platform/storage';

const NONCE_BYTES = 12;

function importKey(hexKey: string): Promise<CryptoKey> {
  const bytes = Uint8Array.from(hexKey.match(/../g) ?? [], (pair) => parseInt(pair, 16));
  return crypto.subtle.importKey('raw', bytes, 'AES-GCM', false, ['encrypt', 'decrypt']);
}

/** AES-GCM through Web Crypto, because expo-crypto does not load under Jest. */
export function createWebCipher(): Cipher {
  return {
    async generateKey() {
      const bytes = crypto.getRandomValues(new Uint8Array(32));
      return Array.from(bytes, (byte) => byte.toString(16).padStart(2, '0')).join('');
    },
    async encrypt(plaintext, key) {
      const iv = crypto.getRandomValues(new Uint8Array(NONCE_BYTES));
      const ciphertext = await crypto.subtle.encrypt(
        { name: 'AES-GCM', iv },
        await importKey(key),
        plaintext.slice(),
      );
      return new Uint8Array(await new Blob([iv, ciphertext]).arrayBuffer());
    },
    async decrypt(sealedBytes, key) {
      const algorithm = { name: 'AES-GCM', iv: sealedBytes.slice(0, NONCE_BYTES) };
      return new Uint8Array(
        await crypto.subtle.decrypt(
          algorithm,
          await importKey(key),
          sealedBytes.slice(NONCE_BYTES),
        ),
      );
    },
  };
}
