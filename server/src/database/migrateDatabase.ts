import { fileURLToPath } from 'node:url';

import { noop } from 'es-toolkit';
import { runner } from 'node-pg-migrate';

import { runWithClient } from './database.ts';

const MIGRATIONS_DIRECTORY = fileURLToPath(new URL('../../migrations', import.meta.url));

/** Applies up to `maxCount` pending migrations and returns their count. */
export async function migrateDatabase(databaseUrl: string, maxCount = Infinity): Promise<number> {
  const migrations = await runWithClient(databaseUrl, (dbClient) =>
    runner({
      dbClient,
      dir: MIGRATIONS_DIRECTORY,
      direction: 'up',
      count: maxCount,
      migrationsTable: 'pgmigrations',
      singleTransaction: true,
      advisoryLockMode: 'wait',
      logger: { info: noop, warn: console.warn, error: console.error },
    }),
  );
  return migrations.length;
}
