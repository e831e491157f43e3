import { fileURLToPath } from 'node:url';

import { noop } from 'es-toolkit';
import { runner } from 'node-pg-migrate';

import { runWithClient } from './database.ts';

const MIGRATIONS_DIRECTORY = fileURLToPath(new URL('../../migrations', import.meta.url));

/** Applies the pending migrations and returns their count. */
export async function migrateDatabase(databaseUrl: string): Promise<number> {
  const migrations = await runWithClient(databaseUrl, (dbClient) =>
    runner({
      dbClient,
      dir: MIGRATIONS_DIRECTORY,
      direction: 'up',
      migrationsTable: 'pgmigrations',
      singleTransaction: true,
      advisoryLockMode: 'wait',
      logger: { info: noop, warn: console.warn, error: console.error },
    }),
  );
  return migrations.length;
}
