import { buildSleepSession } from '@/dev/testing/builders';
import { buildNightSeries } from '@/dev/testing/nightSeries';
import { addSnoringNight } from '@/dev/testing/snoringNight';
import { launchTestApp } from '@/dev/testing/testApp';
import { FREE_LIMITS } from '@/domain/entitlement/limits';

let app;
beforeEach(async () => {
  app = await launchTestApp();
});

it("scores a night's consistency against the nights before it", async () => {
  await app.history.addSession(
    buildSleepSession({ start: '2025-03-08T23:40Z', end: '2025-03-09T07:00Z' }),
    [],
  );
  const session = buildSleepSession({ start: '2025-03-10T00:20Z' });

  await app.history.addSession(session, []);

  expect(await app.history.findSession(session.id)).toMatchObject({ consistencyScore: 80 });
});

it.each([
  ['its own earlier version', { id: 'imported', source: 'healthStore' }],
  ['an import that it replaces', { id: 'manual', source: 'manual' }],
])("leaves %s out of a night's consistency", async (_, identity) => {
  const sessions = [
    buildSleepSession({ start: '2025-03-08T23:00Z', end: '2025-03-09T07:00Z' }),
    buildSleepSession({ id: 'imported', source: 'healthStore', start: '2025-03-09T21:00Z' }),
    buildSleepSession({ ...identity, start: '2025-03-09T23:00Z' }),
  ];

  for (const session of sessions) await app.history.addSession(session, []);

  expect(await app.history.findSession(identity.id)).toMatchObject({ consistencyScore: 100 });
});

it('scores each night of a batch against the nights up to its date', async () => {
  const sessions = buildNightSeries('2025-03-10', [{ bedtime: '23:40' }, { bedtime: '00:20' }]);

  await app.history.addSessions(sessions.map((session) => ({ session, segments: [] })));

  expect(
    await app.history.listSessions({ firstDate: '2025-03-09', lastDate: '2025-03-10' }),
  ).toMatchObject([{ consistencyScore: 100 }, { consistencyScore: 80 }]);
});

it('keeps the date of a night that was recorded in another time zone', async () => {
  const session = buildSleepSession({
    start: '2025-03-09T23:00+09:00',
    end: '2025-03-10T07:00+09:00',
    timeZone: 'Asia/Tokyo',
  });

  await app.history.addSession(session, []);

  expect(await app.history.findLatestSleepDay('2025-03-10')).toMatchObject({
    date: '2025-03-10',
    bedtimeMinute: 23 * 60,
  });
});

it("deletes a session's clip files with it", async () => {
  const { session } = await addSnoringNight(app);

  await app.history.deleteSession(session.id);

  expect(await app.platform.fileStore.list('clips')).toEqual([]);
});

it("takes a deleted snore event out of the night's snore minutes", async () => {
  const { session, snoreEvents } = await addSnoringNight(app);

  await app.history.deleteSnoreEvent(snoreEvents[0]);

  expect(await app.history.findSession(session.id)).toMatchObject({ snoreMinutes: 0 });
});

it("keeps the night's phases when a snore event is deleted", async () => {
  const { session, snoreEvents } = await addSnoringNight(app);

  await app.history.deleteSnoreEvent(snoreEvents[0]);

  expect(await app.history.listSegments(session.id)).toMatchObject([{ phase: 'light' }]);
});

it('keeps the events when old clips are deleted', async () => {
  const { session } = await addSnoringNight(app);

  await app.history.deleteClipsBefore(session.end);

  expect((await app.history.findSessionDetail(session.id)).snoreEvents).toMatchObject([
    { clip: null },
  ]);
});

describe('findLastNight', () => {
  beforeEach(() =>
    app.history.addSession(
      buildSleepSession({ start: '2025-03-09T23:00Z', end: '2025-03-10T07:00Z' }),
      [],
    ),
  );

  it("finds a night with tomorrow's date, as after travelling west", async () => {
    expect(await app.history.findLastNight('2025-03-09', FREE_LIMITS)).toMatchObject({
      session: { sleepDate: '2025-03-10' },
    });
  });

  it('leaves the day’s nap out of the time asleep', async () => {
    const nap = buildSleepSession({ start: '2025-03-10T14:00Z', end: '2025-03-10T14:30Z' });
    await app.history.addSession({ ...nap, id: 'nap' }, []);

    expect(await app.history.findLastNight('2025-03-10', FREE_LIMITS)).toMatchObject({
      asleepMinutes: 480,
    });
  });

  it('returns null for a night older than the free history', async () => {
    expect(await app.history.findLastNight('2025-03-24', FREE_LIMITS)).toBeNull();
  });
});
