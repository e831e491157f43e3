import pLimit from 'p-limit';

import type { DatabaseFile, SqlConnection } from '@/types/platform/storage';

import { MIGRATIONS } from './migrations';

export interface Database extends Pick<SqlConnection, 'query' | 'close'> {
  /** `task` must query through its argument: every other query waits until it has settled. */
  runTransaction(task: (transaction: SqlConnection) => Promise<void>): Promise<void>;
}

/** One connection serves the whole app, so a queue keeps other queries out of a transaction. */
function serializeAccess(connection: SqlConnection): Database {
  const enqueue = pLimit(1);

  async function runTransaction(
    task: (transaction: SqlConnection) => Promise<void>,
  ): Promise<void> {
    await connection.executeScript('BEGIN');
    try {
      await task(connection);
      await connection.executeScript('COMMIT');
    } catch (error) {
      // After some errors, such as a full disk, SQLite has already rolled back.
      await connection.executeScript('ROLLBACK').catch((rollbackError) => {
        throw new Error(`${error}; ROLLBACK then failed with ${rollbackError}`, { cause: error });
      });
      throw error;
    }
  }

  return {
    query: (sql, parameters) => enqueue(() => connection.query(sql, parameters)),
    runTransaction: (task) => enqueue(runTransaction, task),
    close: () => enqueue(() => connection.close()),
  };
}

export async function applyMigrations(database: Database, migrations: string[]): Promise<void> {
  const [{ user_version: storedVersion }] = await database.query<{ user_version: number }>(
    'PRAGMA user_version',
  );
  if (storedVersion > migrations.length) {
    throw new Error(
      `Database version ${storedVersion} is newer than the supported version ${migrations.length}.`,
    );
  }
  for (let version = storedVersion + 1; version <= migrations.length; version++) {
    await database.runTransaction(async (transaction) => {
      await transaction.executeScript(migrations[version - 1]);
      await transaction.executeScript(`PRAGMA user_version = ${version}`);
    });
  }
}

export async function openDatabase(file: DatabaseFile): Promise<Database> {
  const connection = await file.open();
  try {
    await connection.executeScript('PRAGMA foreign_keys = ON');
    const database = serializeAccess(connection);
    await applyMigrations(database, MIGRATIONS);
    return database;
  } catch (error) {
    await connection.close();
    throw error;
  }
}
