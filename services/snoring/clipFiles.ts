import type { PlatformServices } from '@/types/platform';

type Dependencies = Pick<PlatformServices, 'cipher' | 'fileStore' | 'secretStore'>;

/** The `clips` directory, whose files are encrypted with a key that never leaves the phone. */
export interface ClipFiles {
  write(fileName: string, plaintext: Uint8Array): Promise<void>;
  read(fileName: string): Promise<Uint8Array>;
  delete(fileName: string): Promise<void>;
}

export function createClipFiles({ cipher, fileStore, secretStore }: Dependencies): ClipFiles {
  async function createKey(): Promise<string> {
    const key = await cipher.generateKey();
    await secretStore.set('clipKey', key);
    return key;
  }

  return {
    async write(name, plaintext) {
      const key = (await secretStore.get('clipKey')) ?? (await createKey());
      await fileStore.write({ directory: 'clips', name }, await cipher.encrypt(plaintext, key));
    },
    async read(name) {
      const key = await secretStore.get('clipKey');
      if (key === null) throw new Error(`Cannot decrypt clip "${name}": clipKey does not exist.`);
      return cipher.decrypt(await fileStore.read({ directory: 'clips', name }), key);
    },
    delete: (name) => fileStore.delete({ directory: 'clips', name }),
  };
}
