import { expect, onTestFinished } from 'vitest';

import { migrateDatabase } from './migrateDatabase.ts';
import { createTemporaryStorage } from '../../dev/devStorage.ts';
import { test } from '../../testing/fixtures.ts';
import { startTestServer } from '../../testing/testServer.ts';

async function startOutdatedServer(clusterUrl, migrationCount) {
  const { settings, remove } = await createTemporaryStorage(clusterUrl, migrationCount);
  const server = await startTestServer(settings);
  onTestFinished(async () => {
    await server.close();
    await remove();
  });
  return { ...server, databaseUrl: settings.DATABASE_URL };
}

test('applies no migration twice', async ({ storage }) => {
  expect(await migrateDatabase(storage.DATABASE_URL)).toBe(0);
});

test.for([0, 3])(
  'fails the health check after %d migrations and logs the command to run',
  async (migrationCount, { clusterUrl }) => {
    const server = await startOutdatedServer(clusterUrl, migrationCount);
    await server.api.get('/health').expect(503);
    expect(server.logLines.join('')).toContain('npm run migrate');
  },
);

test('keeps a track that was stored without the translation columns', async ({ clusterUrl }) => {
  const server = await startOutdatedServer(clusterUrl, 3);
  await server.database.query(
    `INSERT INTO tracks (id, title, kind, category, language, premium, localized_titles, summary,
                         credits, series, audio_file, audio_size_bytes, search_text)
     VALUES ('oasis', 'Oasis', 'music', 'sleep', 'zxx', false, '{"de": "Oase"}', 'Harp.',
             '{}', 'Desert', 'audio.m4a', 1000, 'oasis oase')`,
  );

  await migrateDatabase(server.databaseUrl);

  expect((await server.api.get('/tracks?q=oase')).body.tracks).toEqual([
    expect.objectContaining({
      localizedTitles: { de: 'Oase' },
      summary: 'Harp.',
      localizedSummaries: {},
      series: 'Desert',
      localizedSeries: {},
    }),
  ]);
});
