import { generateWatchSamples } from '@/dev/sampleHistory/watchSamples';
import { buildSleepSession } from '@/dev/testing/builders';
import { buildInterval, buildSample } from '@/dev/testing/healthBuilders';
import { launchTestApp, type TestApp } from '@/dev/testing/testApp';
import type { HealthSample } from '@/types/platform/health';

const WATCH_NIGHT = buildSample('asleep', '23:10', '06:50');
let app: TestApp;

beforeEach(async () => {
  app = await launchTestApp();
});

const listSessions = () =>
  app.history.listSessions({ firstDate: '2020-01-01', lastDate: '2030-01-01' });

async function importSamples(foreignSamples: HealthSample[]) {
  await app.platform.permissions.request('health');
  app.platform.healthStore.state.setState({ foreignSamples });
  await app.healthSync.syncNights();
  // Waits for the run that the imported nights queued.
  await app.healthSync.syncNights();
  return listSessions();
}

test('imports a night with its source and without invented scores', async () => {
  expect(await importSamples([WATCH_NIGHT])).toMatchObject([
    {
      source: 'healthStore',
      sourceName: 'Watch',
      sleepDate: '2025-03-10',
      asleepMinutes: 460,
      qualityScore: null,
      snoreMinutes: null,
    },
  ]);
});

test('first imports 90 whole nights across pages', async () => {
  const sessions = await importSamples(generateWatchSamples(app.platform.clock, 100));

  expect(sessions.map((session) => session.asleepMinutes)).toEqual(Array(90).fill(430));
});

test('follows the cursor of an empty page', async () => {
  const samplesOutsideWindow = Array(50).fill({ ...WATCH_NIGHT, start: 0, end: 1 });

  expect(await importSamples([...samplesOutsideWindow, WATCH_NIGHT])).toHaveLength(1);
});

test('later reads only the recent weeks', async () => {
  await importSamples([]);
  const readSamples = jest.spyOn(app.platform.healthStore, 'readSamples');

  await app.healthSync.syncNights();

  expect(readSamples.mock.calls[0][0].start).toBe(Date.parse('2025-02-22T23:00Z'));
});

test('imports every night of a long absence', async () => {
  await importSamples([]);
  await app.platform.clock.jumpTo(Date.parse('2025-04-19T12:00Z'));

  expect(await importSamples(generateWatchSamples(app.platform.clock, 40))).toHaveLength(40);
});

test('never writes an imported night back', async () => {
  await importSamples([WATCH_NIGHT]);

  expect(app.platform.healthStore.state.getState().writeCount).toBe(0);
});

test('prefers the app’s own session to a longer night', async () => {
  await app.history.addSession(buildSleepSession({ start: '2025-03-10T02:00Z' }), []);

  expect(await importSamples([WATCH_NIGHT])).toMatchObject([{ source: 'tracked' }]);
});

test('does not match an aborted session', async () => {
  await app.history.addSession(
    buildSleepSession({ start: '2025-03-09T23:10Z', end: '2025-03-09T23:20Z' }),
    [],
  );

  expect(await importSamples([WATCH_NIGHT])).toMatchObject([{ source: 'healthStore' }]);
});

test('replaces an imported night with a manual one, also with reading off', async () => {
  await importSamples([WATCH_NIGHT]);
  app.healthSync.setReadOn(false);

  await app.history.addSession(buildSleepSession({ source: 'manual' }), []);

  expect(await listSessions()).toMatchObject([{ source: 'manual' }]);
});

test('replaces an imported night when the tracked session finishes', async () => {
  app = await launchTestApp({ time: '2025-03-09T23:00Z' });
  await app.startNight();
  await app.advanceTo('23:25');
  expect(await importSamples([buildSample('asleep', '22:00', '23:20')])).toHaveLength(1);

  await app.tracking.stopSession();

  expect(await listSessions()).toMatchObject([{ source: 'tracked' }]);
});

test('updates a night when its source adds samples, and keeps the check-in', async () => {
  const firstSample = buildSample('light', '23:30', '03:00');
  const [{ id }] = await importSamples([firstSample]);
  await app.history.saveCheckIn(id, { mood: 4, tags: ['stress'] });

  const sessions = await importSamples([firstSample, buildSample('light', '23:00', '07:00')]);

  expect(sessions).toMatchObject([{ id, asleepMinutes: 480, mood: 4, tags: ['stress'] }]);
  expect(await app.history.listSegments(id)).toEqual([
    { ...buildInterval('23:00', '07:00'), phase: 'light' },
  ]);
});

test('merges two imports that a late sample joins, and still updates the result', async () => {
  const samples = [
    buildSample('asleep', '23:00', '02:00'),
    buildSample('asleep', '04:00', '07:00'),
  ];
  await importSamples(samples);
  await importSamples([...samples, buildSample('asleep', '02:00', '04:00')]);

  const sessions = await importSamples([...samples, buildSample('asleep', '02:00', '08:00')]);

  expect(sessions).toMatchObject([{ asleepMinutes: 540 }]);
});

test('keeps the check-ins of two imports that a late sample joins', async () => {
  const [first, second] = await importSamples([
    buildSample('asleep', '23:10', '02:00'),
    buildSample('asleep', '04:00', '06:50'),
  ]);
  await app.history.saveCheckIn(first.id, { mood: null, tags: ['noise'] });
  await app.history.saveCheckIn(second.id, { mood: 2, tags: ['noise', 'stress'] });

  expect(await importSamples([WATCH_NIGHT])).toMatchObject([
    { mood: 2, tags: ['noise', 'stress'] },
  ]);
});

test('keeps the second check-in when writing the joined night fails once', async () => {
  const [, second] = await importSamples([
    buildSample('asleep', '23:10', '02:00'),
    buildSample('asleep', '04:00', '06:50'),
  ]);
  await app.history.saveCheckIn(second.id, { mood: 2, tags: [] });
  await app.database.query(
    "CREATE TRIGGER rejectInsert BEFORE INSERT ON sessions BEGIN SELECT RAISE(ABORT, 'disk full'); END",
  );
  await importSamples([WATCH_NIGHT]);
  await app.database.query('DROP TRIGGER rejectInsert');

  expect(await importSamples([WATCH_NIGHT])).toMatchObject([{ mood: 2 }]);
});

test('keeps the phases of a night whose update cannot be written', async () => {
  const [{ id }] = await importSamples([buildSample('light', '23:00', '03:00')]);
  await app.database.query(
    "CREATE TRIGGER rejectUpdate BEFORE UPDATE ON sessions BEGIN SELECT RAISE(ABORT, 'disk full'); END",
  );

  await importSamples([buildSample('light', '23:00', '07:00')]);

  expect(await app.history.listSegments(id)).toEqual([
    { ...buildInterval('23:00', '03:00'), phase: 'light' },
  ]);
});

test('publishes one history change for a first import', async () => {
  await importSamples(generateWatchSamples(app.platform.clock, 90));

  expect(app.history.store.getState().revision).toBe(1);
});

test('does not import a deleted night again, from any source', async () => {
  const [{ id }] = await importSamples([WATCH_NIGHT]);

  await app.history.deleteSession(id);

  expect(
    await importSamples([WATCH_NIGHT, buildSample('asleep', '22:00', '07:00', 'Ring')]),
  ).toEqual([]);
});

test('does not import the night of a deleted tracked session', async () => {
  await app.history.addSession(buildSleepSession({ id: 'night' }), []);

  await app.history.deleteSession('night');

  expect(await importSamples([WATCH_NIGHT])).toEqual([]);
});

test('keeps an imported night when the store returns no samples', async () => {
  await importSamples([WATCH_NIGHT]);

  expect(await importSamples([])).toHaveLength(1);
});
