import { buildSegments, buildSleepSession } from '@/dev/testing/builders';
import { createMemoryDatabaseFile } from '@/dev/testing/memoryDatabaseFile';

import { openDatabase } from './database';
import { createSessionRepository } from './sessionRepository';

let repository;
beforeEach(async () => {
  repository = createSessionRepository(await openDatabase(createMemoryDatabaseFile()));
});

it('reads back every field of a session', async () => {
  const session = buildSleepSession({
    soundTitle: `Rain'); DROP TABLE sessions; -- "🌧"`,
    isInterrupted: true,
    phaseMinutes: { awake: 20.5, rem: 90, light: 280, deep: 89.5 },
    efficiency: 95.625,
    mood: 4,
    tags: ['caffeine', 'noise'],
  });

  await repository.save(session);

  expect(await repository.findEnded(session.id)).toEqual(session);
});

it('lists only finished sessions within the date range', async () => {
  const sessions = [
    buildSleepSession({ id: 'before', start: '2025-03-08T23:00Z', end: '2025-03-09T07:00Z' }),
    buildSleepSession({ id: 'within' }),
    buildSleepSession({ id: 'aborted', start: '2025-03-10T14:00Z', end: '2025-03-10T14:10Z' }),
  ];
  for (const session of sessions) await repository.save(session);

  const found = await repository.listFinished({ firstDate: '2025-03-10', lastDate: '2025-03-10' });

  expect(found.map(({ id }) => id)).toEqual(['within']);
});

it('refuses a second recording session', async () => {
  await repository.save(buildSleepSession({ state: 'recording' }));

  await expect(repository.save(buildSleepSession({ state: 'recording' }))).rejects.toThrow(
    'UNIQUE',
  );
});

it('replaces the segments when a session is saved again', async () => {
  const session = buildSleepSession();
  await repository.save(session, buildSegments([['light', 1]]));

  await repository.save(session, buildSegments([['deep', 1]], 30_000));

  expect(await repository.listSegments(session.id)).toEqual([
    { phase: 'deep', start: 30_000, end: 90_000 },
  ]);
});

it('deletes the segments with their session', async () => {
  const session = buildSleepSession();
  await repository.save(session, buildSegments([['light', 1]]));

  await repository.delete(session.id);

  expect(await repository.listSegments(session.id)).toEqual([]);
});
