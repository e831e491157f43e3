import { createMemoryDatabaseFile } from '@/dev/testing/memoryDatabaseFile';

import { applyMigrations, openDatabase } from './database';
import { MIGRATIONS } from './migrations';

const INSERT_PROFILE = "INSERT INTO profiles VALUES ('a', 8, '23:00', '07:00', 'en', 0)";

let database;
beforeEach(async () => {
  database = await openDatabase(createMemoryDatabaseFile());
});

it('applies a new migration to stored rows', async () => {
  await database.query(INSERT_PROFILE);

  await applyMigrations(database, [...MIGRATIONS, 'ALTER TABLE profiles ADD age DEFAULT 30']);

  expect(await database.query('SELECT id, age FROM profiles')).toEqual([{ id: 'a', age: 30 }]);
});

it('keeps the data when a migration fails halfway', async () => {
  await database.query(INSERT_PROFILE);

  const migration = applyMigrations(database, [...MIGRATIONS, 'DELETE FROM profiles; NOT SQL']);

  await expect(migration).rejects.toThrow('syntax error');
  expect(await database.query('SELECT id FROM profiles')).toEqual([{ id: 'a' }]);
});

it('refuses a database written by a newer app', async () => {
  await expect(applyMigrations(database, [])).rejects.toThrow('newer than the supported version 0');
});

it('closes a database that it refuses', async () => {
  const connection = await createMemoryDatabaseFile().open();
  await connection.executeScript('PRAGMA user_version = 999');
  const close = jest.spyOn(connection, 'close');

  await expect(openDatabase({ open: async () => connection })).rejects.toThrow('version 999');

  expect(close).toHaveBeenCalledTimes(1);
});

it('reports a full disk, after which SQLite has already rolled back', async () => {
  await database.query('PRAGMA max_page_count = 1');

  const transaction = database.runTransaction((connection) =>
    connection.query("INSERT INTO downloads VALUES ('track', zeroblob(100000))"),
  );

  await expect(transaction).rejects.toThrow('disk is full');
});

it("keeps a concurrent write out of another task's failed transaction", async () => {
  const transaction = database.runTransaction((connection) => connection.query('NOT SQL'));

  await Promise.allSettled([transaction, database.query(INSERT_PROFILE)]);

  expect(await database.query('SELECT id FROM profiles')).toEqual([{ id: 'a' }]);
});
