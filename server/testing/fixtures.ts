import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { test as baseTest, vi } from 'vitest';

import { type PackFiles, writePack } from './packBuilder.ts';
import { startTestServer, type TestServer } from './testServer.ts';
import { readDevSettings } from '../dev/devSettings.ts';
import { createTemporaryStorage } from '../dev/devStorage.ts';
import type { AppDependencies } from '../src/app.ts';
import { runWithClient } from '../src/database/database.ts';
import { importPack } from '../src/packs/importPack.ts';
import type { StorageSettings } from '../src/settings.ts';

interface Fixtures {
  clusterUrl: string;
  fileStorage: StorageSettings;
  /** An empty database and media directory. `Date` is frozen at 2030-01-01T00:00:00Z. */
  storage: StorageSettings;
  packDirectory: string;
  /** Starts another instance on the test's storage. */
  startServer(overrides?: Partial<AppDependencies>): Promise<TestServer>;
  server: TestServer;
  importTracks(tracks: object[], extraFiles?: PackFiles): ReturnType<typeof importPack>;
}

export const test = baseTest.extend<Fixtures>({
  clusterUrl: [readDevSettings().DATABASE_URL, { scope: 'file' }],
  fileStorage: [
    async ({ clusterUrl }, provide) => {
      const storage = await createTemporaryStorage(clusterUrl);
      await provide(storage.settings);
      await storage.remove();
    },
    { scope: 'file' },
  ],
  storage: async ({ fileStorage }, provide) => {
    await runWithClient(fileStorage.DATABASE_URL, (client) =>
      client.query(`DELETE FROM accounts; DELETE FROM subscriptions; DELETE FROM sign_in_codes;
                    DELETE FROM rate_limits; DELETE FROM tracks`),
    );
    const mediaDirectory = await mkdtemp(path.join(fileStorage.MEDIA_DIRECTORY, 'test-'));
    vi.useFakeTimers({ toFake: ['Date'], now: new Date('2030-01-01T00:00:00Z') });
    await provide({ ...fileStorage, MEDIA_DIRECTORY: mediaDirectory });
    vi.useRealTimers();
  },
  packDirectory: async ({ task }, provide) => {
    const parentDirectory = await mkdtemp(path.join(tmpdir(), `moonwake-pack-${task.id}-`));
    await provide(path.join(parentDirectory, 'pack'));
    await rm(parentDirectory, { recursive: true });
  },
  startServer: async ({ storage }, provide) => {
    const servers: TestServer[] = [];
    await provide(async (overrides) => {
      const server = await startTestServer(storage, overrides);
      servers.push(server);
      return server;
    });
    await Promise.all(servers.map((server) => server.close()));
  },
  server: async ({ startServer }, provide) => provide(await startServer()),
  importTracks: async ({ server, packDirectory }, provide) =>
    provide(async (tracks, extraFiles) => {
      await writePack(packDirectory, tracks, extraFiles);
      return importPack(server, packDirectory);
    }),
});
