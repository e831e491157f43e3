import { setImmediate as flushPromises } from 'node:timers/promises';

import { generateWatchSamples } from '@/dev/sampleHistory/watchSamples';
import { buildSleepSession, SCHEDULE } from '@/dev/testing/builders';
import { launchTestApp, type TestApp } from '@/dev/testing/testApp';
import { createTestPhone } from '@/dev/testing/testPhone';

import { createServices } from '../createServices';

const MARCH = { firstDate: '2025-03-01', lastDate: '2025-03-31' };
const OWN_NIGHT = buildSleepSession({ start: '2025-03-01T00:00Z', end: '2025-03-01T07:00Z' });
let app: TestApp;

function connectWatch({ clock, healthStore, permissions }: TestApp['platform']) {
  permissions.state.setState({ health: 'granted' });
  healthStore.state.setState({ foreignSamples: generateWatchSamples(clock, 3) });
}

async function getSyncedCounts() {
  await flushPromises();
  const sessions = await app.history.listSessions(MARCH);
  return {
    importCount: sessions.filter(({ source }) => source === 'healthStore').length,
    writeCount: app.platform.healthStore.state.getState().writeCount,
  };
}

beforeEach(async () => {
  app = await launchTestApp();
  await app.history.addSession(OWN_NIGHT, []);
  await flushPromises();
  connectWatch(app.platform);
});

test('syncs both directions at launch', async () => {
  app = await app.relaunch();

  expect(await getSyncedCounts()).toEqual({ importCount: 3, writeCount: 1 });
});

test('syncs when the history changes', async () => {
  await app.history.saveCheckIn(OWN_NIGHT.id, { mood: 3, tags: [] });

  expect(await getSyncedCounts()).toEqual({ importCount: 3, writeCount: 1 });
});

test('waits for the foreground', async () => {
  await app.platform.setInForeground(false);
  await app.healthSync.syncNights();
  expect(await getSyncedCounts()).toEqual({ importCount: 0, writeCount: 0 });

  await app.platform.setInForeground(true);

  expect(await getSyncedCounts()).toEqual({ importCount: 3, writeCount: 1 });
});

test('imports when Onboarding ends', async () => {
  const platform = createTestPhone().startProcess(Date.parse('2025-03-10T12:00Z'));
  connectWatch(platform);
  const { history, profile } = await createServices(platform);
  await flushPromises();

  await profile.createProfile({ ...SCHEDULE, language: 'en' });
  await flushPromises();

  expect(await history.listSessions(MARCH)).toHaveLength(3);
});

test('does not run without access', async () => {
  app.platform.permissions.state.setState({ health: 'denied' });

  await app.healthSync.syncNights();

  expect(app.healthSync.store.getState().lastResult).toBeNull();
});

test.each([
  ['setReadOn', { importCount: 0, writeCount: 1 }],
  ['setWriteOn', { importCount: 3, writeCount: 0 }],
] as const)(
  '%s(false) stops only its direction, also after a relaunch',
  async (setter, expected) => {
    app.healthSync[setter](false);
    await flushPromises();
    app = await app.relaunch();

    expect(await getSyncedCounts()).toEqual(expected);
  },
);

test.each([
  [
    'shouldFailReads',
    { importCount: 0, writeCount: 1 },
    { hasReadFailed: true, hasWriteFailed: false },
  ],
  [
    'shouldFailWrites',
    { importCount: 3, writeCount: 0 },
    { hasReadFailed: false, hasWriteFailed: true },
  ],
])('%s fails only its direction', async (flag, expectedCounts, expectedResult) => {
  app.platform.healthStore.state.setState({ [flag]: true });

  await app.healthSync.syncNights();

  expect(await getSyncedCounts()).toEqual(expectedCounts);
  expect(app.healthSync.store.getState().lastResult).toMatchObject(expectedResult);
});

test('answers simultaneous requests with one run, and its imports with one more', async () => {
  const readSamples = jest.spyOn(app.platform.healthStore, 'readSamples');

  await Promise.all([1, 2, 3, 4].map(() => app.healthSync.syncNights()));
  await flushPromises();

  expect(readSamples.mock.calls.filter(([, cursor]) => cursor === null)).toHaveLength(2);
});

test('stores nothing once disposed during a read', async () => {
  jest.spyOn(app.platform.healthStore, 'readSamples').mockImplementationOnce(async () => {
    void app.healthSync.dispose();
    return { samples: [], nextCursor: '0' };
  });

  await app.healthSync.syncNights();

  expect((await getSyncedCounts()).importCount).toBe(0);
  expect(app.healthSync.settingsStore.getState().lastReadAt).toBeNull();
});
