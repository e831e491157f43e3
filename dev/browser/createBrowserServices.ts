import { version } from '@/package.json';
import { createAppLifecycle } from '@/platform/appLifecycle';
import { createCipher } from '@/platform/cipher';
import { createDeviceLocale } from '@/platform/deviceLocale';
import { createLogger } from '@/platform/logger';
import { toSqlConnection } from '@/platform/sqliteConnection';
import type { SqlConnection } from '@/types/platform/storage';
import { deleteDatabaseAsync, openDatabaseAsync } from 'expo-sqlite';
import { del, get, keys, set } from 'idb-keyval';

import { startAlarmSound } from './alarmSound';
import { createBrowserAudioOutput } from './browserAudioOutput';
import { createBrowserClock } from './browserClock';
import { createBrowserState } from './browserState';
import { createFakeServices, type FakeServices } from '../fakes/createFakeServices';

const DATABASE_NAME = 'moonwake.db';

/** Unencrypted, as the browser's SQLite has no SQLCipher, and unjournaled, to run nights quickly. */
async function openBrowserDatabase(): Promise<SqlConnection> {
  const database = await openDatabaseAsync(DATABASE_NAME);
  await database.execAsync(
    'PRAGMA locking_mode = EXCLUSIVE; PRAGMA journal_mode = MEMORY; PRAGMA synchronous = OFF',
  );
  return toSqlConnection(database);
}

export function createBrowserServices(): FakeServices {
  const clock = createBrowserClock();
  const logger = createLogger();
  const services = createFakeServices({
    clock,
    logger,
    appLifecycle: createAppLifecycle(),
    audioOutput: createBrowserAudioOutput(clock, logger),
    blobStorage: { get, set, delete: del, listPaths: keys<string> },
    cipher: createCipher(),
    configuration: {
      apiUrl:
        localStorage.getItem('phone.apiUrl') ??
        process.env.EXPO_PUBLIC_API_URL ??
        `http://${location.hostname}:4000`,
      supportEmail: 'support@moonwake.test',
      version,
    },
    createState: createBrowserState,
    databaseFile: {
      open: openBrowserDatabase,
      delete: () => deleteDatabaseAsync(DATABASE_NAME),
    },
    deviceLocale: createDeviceLocale(),
    sendRequest: (request) => fetch(request),
  });
  startAlarmSound(services);
  return services;
}
