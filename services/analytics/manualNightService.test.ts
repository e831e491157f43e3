import { launchTestApp } from '@/dev/testing/testApp';

const NIGHT = { wakeDate: '2025-03-10', bedtime: '23:00', wakeTime: '07:00' };

let app;
const listSessions = () =>
  app.history.listSessions({ firstDate: '2025-01-01', lastDate: '2025-12-31' });

beforeEach(async () => {
  app = await launchTestApp({ time: '2025-03-10T12:00Z' });
});

it.each([
  ['tooShort', { bedtime: '06:41' }],
  ['tooShort', { bedtime: '07:00' }],
  ['tooLong', { bedtime: '14:59' }],
  ['endsInFuture', { wakeTime: '12:01' }],
  ['dateLocked', { wakeDate: '2025-02-24' }],
])('returns %s for %j and stores nothing', async (code, changes) => {
  expect(await app.manualNights.addNight({ ...NIGHT, ...changes })).toEqual({
    isOk: false,
    error: { code },
  });
  expect(await listSessions()).toEqual([]);
});

it.each([
  [20, '06:40'],
  [960, '15:00'],
])('stores a night of exactly %i minutes', async (asleepMinutes, bedtime) => {
  await app.manualNights.addNight({ ...NIGHT, bedtime });

  expect(await listSessions()).toMatchObject([{ source: 'manual', asleepMinutes }]);
});

it('refuses an overlap with a session of another date', async () => {
  await app.manualNights.addNight(NIGHT);

  const result = await app.manualNights.addNight({
    wakeDate: '2025-03-09',
    bedtime: '20:00',
    wakeTime: '23:01',
  });

  expect(result).toMatchObject({
    error: { code: 'overlap', session: { sleepDate: '2025-03-10' } },
  });
});

it('accepts a session that starts as another ends', async () => {
  await app.manualNights.addNight(NIGHT);

  expect(
    await app.manualNights.addNight({ ...NIGHT, bedtime: '07:00', wakeTime: '08:00' }),
  ).toMatchObject({ isOk: true });
});

it('stores one night when it is saved twice at once', async () => {
  await Promise.all([app.manualNights.addNight(NIGHT), app.manualNights.addNight(NIGHT)]);

  expect(await listSessions()).toHaveLength(1);
});
