import { buildSleepSession } from '@/dev/testing/builders';
import { createMemoryDatabaseFile } from '@/dev/testing/memoryDatabaseFile';

import { openDatabase } from './database';
import { createEpochRepository } from './epochRepository';
import { createSessionRepository } from './sessionRepository';

it('tells a gap from an epoch whose measurements are zero', async () => {
  const database = await openDatabase(createMemoryDatabaseFile());
  await createSessionRepository(database).save(buildSleepSession({ id: 'night' }));
  const repository = createEpochRepository(database);
  const epochs = [
    { start: 0, motion: null, sound: null },
    {
      start: 30_000,
      motion: { standardDeviationMg: 0, meanAbsoluteDeltaMg: 0, maxAbsoluteDeltaMg: 0 },
      sound: { levelDb: null, snoreSec: 0, noiseSec: 0, usableSec: 0 },
    },
  ];

  await repository.save('night', epochs);

  expect(await repository.list('night')).toEqual(epochs);
});
