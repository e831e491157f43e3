import { buildSegments, buildSleepSession } from '@/dev/testing/builders';
import { buildInterval } from '@/dev/testing/healthBuilders';
import { launchTestApp, type TestApp } from '@/dev/testing/testApp';

let app: TestApp;

beforeEach(async () => {
  app = await launchTestApp();
  await app.platform.permissions.request('health');
});

async function syncAndGetStore() {
  await app.healthSync.syncNights();
  return app.platform.healthStore.state.getState();
}

async function addNight(overrides: Parameters<typeof buildSleepSession>[0] = {}) {
  await app.history.addSession(buildSleepSession({ id: 'night', ...overrides }), []);
  await app.healthSync.syncNights();
}

async function addUnwrittenNights(days: number[]) {
  app.healthSync.setWriteOn(false);
  for (const day of days) {
    await addNight({
      id: `night${day}`,
      start: `2025-03-0${day}T00:00Z`,
      end: `2025-03-0${day}T07:00Z`,
    });
  }
  app.healthSync.settingsStore.setState({ isWriteOn: true });
}

test('writes a finished session with its phases', async () => {
  const session = buildSleepSession({ id: 'night' });

  await app.history.addSession(
    session,
    buildSegments(
      [
        ['awake', 30],
        ['deep', 450],
      ],
      session.start,
    ),
  );

  expect((await syncAndGetStore()).nights).toEqual([
    {
      sessionId: 'night',
      ...buildInterval('23:00', '07:00'),
      stages: [
        { ...buildInterval('23:00', '23:30'), stage: 'awake' },
        { ...buildInterval('23:30', '07:00'), stage: 'deep' },
      ],
    },
  ]);
});

test('writes a manual night as sleep of unknown phase', async () => {
  await addNight({ source: 'manual' });

  expect((await syncAndGetStore()).nights).toMatchObject([{ stages: [{ stage: 'asleep' }] }]);
});

test('writes a night once across a check-in and a relaunch', async () => {
  await addNight();
  await app.history.saveCheckIn('night', { mood: 4, tags: [] });
  app = await app.relaunch();

  expect((await syncAndGetStore()).writeCount).toBe(1);
});

test('never writes an aborted session', async () => {
  await addNight({ end: '2025-03-09T23:10Z' });

  expect((await syncAndGetStore()).nights).toEqual([]);
});

test('retries a failed write after a relaunch', async () => {
  app.platform.healthStore.state.setState({ shouldFailWrites: true });
  await addNight();
  app.platform.healthStore.state.setState({ shouldFailWrites: false });
  app = await app.relaunch();

  expect((await syncAndGetStore()).nights).toHaveLength(1);
});

test('writes the other nights when one is rejected', async () => {
  await addUnwrittenNights([1, 2, 3]);
  jest.spyOn(app.platform.healthStore, 'writeNight').mockRejectedValueOnce(new Error('Rejected.'));

  expect((await syncAndGetStore()).nights).toMatchObject([
    { sessionId: 'night2' },
    { sessionId: 'night1' },
  ]);
});

test('ends a run after three failed writes', async () => {
  await addUnwrittenNights([1, 2, 3, 4, 5]);
  const writeNight = jest
    .spyOn(app.platform.healthStore, 'writeNight')
    .mockRejectedValue(new Error('Rejected.'));

  await app.healthSync.syncNights();

  expect(writeNight).toHaveBeenCalledTimes(3);
});

test('removes the samples of a deleted session, also with writing off', async () => {
  await addNight();
  app.healthSync.setWriteOn(false);

  await app.history.deleteSession('night');

  expect((await syncAndGetStore()).nights).toEqual([]);
});

test('retries a failed removal', async () => {
  await addNight();
  app.platform.healthStore.state.setState({ shouldFailWrites: true });
  await app.history.deleteSession('night');
  expect((await syncAndGetStore()).nights).toHaveLength(1);

  app.platform.healthStore.state.setState({ shouldFailWrites: false });

  expect((await syncAndGetStore()).nights).toEqual([]);
});

test('removes a session that was deleted during its write', async () => {
  const { writeNight } = app.platform.healthStore;
  jest.spyOn(app.platform.healthStore, 'writeNight').mockImplementation(async (night) => {
    await app.history.deleteSession(night.sessionId);
    await writeNight(night);
  });

  await addNight();

  expect(await syncAndGetStore()).toMatchObject({ writeCount: 1, nights: [] });
});
