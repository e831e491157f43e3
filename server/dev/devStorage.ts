import { randomUUID } from 'node:crypto';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';

import pg from 'pg';

import { runWithClient } from '../src/database/database.ts';
import { migrateDatabase } from '../src/database/migrateDatabase.ts';
import { getErrorMessage } from '../src/errors.ts';
import type { StorageSettings } from '../src/settings.ts';

const MAINTENANCE_DATABASE_NAME = 'postgres';
/** The file copies of an aborted import can still be finishing. */
const REMOVAL_RETRY_COUNT = 5;

interface TemporaryStorage {
  settings: StorageSettings;
  remove(): Promise<void>;
}

function replaceDatabaseName(databaseUrl: string, databaseName: string): string {
  const url = new URL(databaseUrl);
  url.pathname = databaseName;
  return url.href;
}

function runMaintenanceQuery(
  databaseUrl: string,
  statement: string,
  values?: string[],
): Promise<pg.QueryResult> {
  const maintenanceUrl = replaceDatabaseName(databaseUrl, MAINTENANCE_DATABASE_NAME);
  return runWithClient(maintenanceUrl, (client) => client.query(statement, values));
}

async function createMissingDatabase(databaseUrl: string): Promise<void> {
  const name = decodeURIComponent(new URL(databaseUrl).pathname.slice(1));
  const lookupStatement = 'SELECT FROM pg_database WHERE datname = $1';
  const { rowCount } = await runMaintenanceQuery(databaseUrl, lookupStatement, [name]);
  if (rowCount === 1) return;
  try {
    await runMaintenanceQuery(
      databaseUrl,
      `CREATE DATABASE ${pg.escapeIdentifier(name)} TEMPLATE template0 ENCODING 'UTF8'`,
    );
  } catch (error) {
    throw new Error(`Cannot create "${name}" at DATABASE_URL: ${getErrorMessage(error)}`);
  }
}

/** Creates the database if it does not exist, and migrates it. */
export async function prepareDatabase(
  databaseUrl: string,
  maxMigrationCount?: number,
): Promise<void> {
  await createMissingDatabase(databaseUrl);
  await migrateDatabase(databaseUrl, maxMigrationCount);
}

/** Creates an empty media directory, and a migrated database in the cluster of `clusterUrl`. */
export async function createTemporaryStorage(
  clusterUrl: string,
  maxMigrationCount?: number,
): Promise<TemporaryStorage> {
  const databaseName = `moonwake_temporary_${randomUUID().replaceAll('-', '')}`;
  const databaseUrl = replaceDatabaseName(clusterUrl, databaseName);
  await prepareDatabase(databaseUrl, maxMigrationCount);
  const mediaDirectory = await mkdtemp(path.join(tmpdir(), 'moonwake-media-'));
  return {
    settings: { DATABASE_URL: databaseUrl, MEDIA_DIRECTORY: mediaDirectory },
    async remove() {
      await rm(mediaDirectory, { recursive: true, force: true, maxRetries: REMOVAL_RETRY_COUNT });
      await runMaintenanceQuery(clusterUrl, `DROP DATABASE ${databaseName}`);
    },
  };
}
