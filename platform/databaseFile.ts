import { File } from 'expo-file-system';
import { openDatabaseAsync, type SQLiteDatabase } from 'expo-sqlite';

import type { Cipher, DatabaseFile, SecretStore } from '@/types/platform/storage';

import { toSqlConnection } from './sqliteConnection';
import { ensureStorageDirectory } from './storageDirectory';

const DATABASE_NAME = 'moonwake.db';

interface Dependencies {
  secretStore: SecretStore;
  cipher: Cipher;
}

async function applyKey(database: SQLiteDatabase, hexKey: string): Promise<void> {
  // The x'…' form is a raw key, which skips SQLCipher's slow passphrase derivation.
  await database.execAsync(`PRAGMA key = "x'${hexKey}'"`);
  // Plain SQLite ignores the key and would store health data unencrypted.
  if ((await database.getFirstAsync('PRAGMA cipher_version')) === null) {
    throw new Error('PRAGMA cipher_version is empty: expo-sqlite was built without useSQLCipher.');
  }
}

export function createDatabaseFile({ secretStore, cipher }: Dependencies): DatabaseFile {
  async function getOrCreateKey(file: File): Promise<string> {
    const storedKey = await secretStore.get('databaseKey');
    if (storedKey !== null) return storedKey;
    if (file.exists)
      throw new Error(`Secret "databaseKey" is missing, but "${DATABASE_NAME}" exists.`);
    const key = await cipher.generateKey();
    await secretStore.set('databaseKey', key);
    return key;
  }

  return {
    async open() {
      const directory = ensureStorageDirectory('database');
      const key = await getOrCreateKey(new File(directory, DATABASE_NAME));
      // A cached connection could still refer to a deleted file.
      const database = await openDatabaseAsync(
        DATABASE_NAME,
        { useNewConnection: true },
        directory.uri,
      );
      try {
        await applyKey(database, key);
      } catch (error) {
        await database.closeAsync();
        throw error;
      }
      return toSqlConnection(database);
    },
    // Deleting the directory also removes the journal and write-ahead log.
    delete: async () => ensureStorageDirectory('database').delete(),
  };
}
