import { File } from 'expo-file-system';
import { openDatabaseAsync } from 'expo-sqlite';

import { createDatabaseFile } from './databaseFile';

jest.mock('expo-file-system', () => ({ File: jest.fn() }));
jest.mock('expo-sqlite', () => ({ openDatabaseAsync: jest.fn() }));
jest.mock('./storageDirectory', () => ({
  ensureStorageDirectory: () => ({ uri: 'file:///database/' }),
}));

function createFixture({ storedKey = null, fileExists = false, hasSqlCipher = true } = {}) {
  const database = {
    execAsync: jest.fn(),
    getFirstAsync: async () => (hasSqlCipher ? { cipher_version: '4.7.0' } : null),
    closeAsync: jest.fn(),
  };
  const secretStore = { get: jest.fn(async () => storedKey), set: jest.fn() };
  File.mockImplementation(() => ({ exists: fileExists }));
  openDatabaseAsync.mockResolvedValue(database);
  const databaseFile = createDatabaseFile({
    secretStore,
    cipher: { generateKey: async () => 'aa11' },
  });
  return { databaseFile, database, secretStore };
}

test('stores a new key on first use', async () => {
  const { databaseFile, secretStore } = createFixture();
  await databaseFile.open();
  expect(secretStore.set).toHaveBeenCalledWith('databaseKey', 'aa11');
});

test('applies the stored key as the first statement', async () => {
  const { databaseFile, database } = createFixture({ storedKey: 'bb22', fileExists: true });
  await databaseFile.open();
  expect(database.execAsync).toHaveBeenNthCalledWith(1, `PRAGMA key = "x'bb22'"`);
});

test('keeps the stored key when it cannot be read', async () => {
  const { databaseFile, secretStore } = createFixture();
  secretStore.get.mockRejectedValue(new Error('Locked'));
  await expect(databaseFile.open()).rejects.toThrow('Locked');
  expect(secretStore.set).not.toHaveBeenCalled();
});

test('creates no key for an existing database', async () => {
  const { databaseFile, secretStore } = createFixture({ fileExists: true });
  await expect(databaseFile.open()).rejects.toThrow('Secret "databaseKey" is missing');
  expect(secretStore.set).not.toHaveBeenCalled();
});

test('closes the database in a build without SQLCipher', async () => {
  const { databaseFile, database } = createFixture({ hasSqlCipher: false });
  await expect(databaseFile.open()).rejects.toThrow('built without useSQLCipher');
  expect(database.closeAsync).toHaveBeenCalledTimes(1);
});
