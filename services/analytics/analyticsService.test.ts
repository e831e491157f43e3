import { buildNightSeries, repeatNight } from '@/dev/testing/nightSeries';
import { launchTestApp } from '@/dev/testing/testApp';
import { FREE_LIMITS, PREMIUM_LIMITS } from '@/domain/entitlement/limits';

const TODAY = '2025-03-10';

async function loadPeriod(
  nights,
  { unit = 'week', lastDate = null, limits = FREE_LIMITS, today = TODAY } = {},
) {
  const app = await launchTestApp();
  for (const session of buildNightSeries(TODAY, nights)) await app.history.addSession(session, []);
  return app.analytics.loadPeriod({ unit, lastDate }, { today, limits });
}

describe('metrics', () => {
  it.each([
    ['no session', null],
    ['an aborted session', { bedtime: '01:00', wakeTime: '01:10' }],
    ['only a nap', { bedtime: '14:00', wakeTime: '14:30' }],
    ['an interrupted night', { isInterrupted: true, asleepMinutes: 100 }],
    ['over an hour of gaps', { gapMinutes: 61, asleepMinutes: 100 }],
  ])('leave a date with %s out of the series, average and debt', async (_, night) => {
    const { report } = await loadPeriod([
      { asleepMinutes: 420 },
      { asleepMinutes: 450 },
      night,
      { wakeTime: '07:30' },
    ]);

    expect(report.metrics).toMatchObject({
      asleep: { series: [null, null, null, 420, 450, null, 510], value: 460, change: null },
      debt: { value: 60 },
    });
  });

  it('compare with the previous period', async () => {
    const { report } = await loadPeriod([
      ...repeatNight(7, { qualityScore: 80, efficiency: 89, snoreMinutes: 17 }),
      ...repeatNight(7, { qualityScore: 83, efficiency: 92, snoreMinutes: 11, asleepMinutes: 470 }),
    ]);

    expect(report.metrics).toMatchObject({
      asleep: { value: 470, change: -10 },
      quality: { value: 83, change: 3 },
      efficiency: { value: 92, change: 3 },
      consistency: { value: 100, change: 0 },
      debt: { value: 70, change: 70 },
      snoring: { value: 11, change: -6 },
    });
  });

  it('distinguish no snoring from no measurement', async () => {
    const { report } = await loadPeriod([{ snoreMinutes: 10 }, {}, { snoreMinutes: 0 }]);

    expect(report.metrics.snoring).toMatchObject({
      series: [null, null, null, null, 10, null, 0],
      value: 5,
    });
  });
});

describe('locked history', () => {
  const NIGHTS = [...repeatNight(26, { asleepMinutes: 300 }), ...repeatNight(14)];

  it('is absent from the month of a free user and from its comparison', async () => {
    const period = await loadPeriod(NIGHTS, { unit: 'month' });

    expect(period).toMatchObject({
      hasLockedNights: true,
      report: {
        range: { firstDate: '2025-02-25', lastDate: TODAY },
        metrics: { asleep: { value: 480, change: null } },
        dashboard: null,
      },
    });
    expect(JSON.stringify(period)).not.toContain('"asleepMinutes":300');
  });

  it('does not make a constant debt appear to grow', async () => {
    const { report } = await loadPeriod(repeatNight(30, { asleepMinutes: 470 }));

    expect(report.metrics.debt).toMatchObject({
      series: [140, 140, 140, 140, 140, 140, 140],
      change: 0,
    });
  });

  it('has no report and ends paging', async () => {
    expect(await loadPeriod(NIGHTS, { lastDate: '2025-02-24' })).toMatchObject({
      report: null,
      hasEarlierNights: false,
    });
  });

  it('is visible with premium', async () => {
    const { report } = await loadPeriod(NIGHTS, { unit: 'month', limits: PREMIUM_LIMITS });

    expect(report).toMatchObject({
      metrics: { asleep: { value: 384, change: 84 } },
      dashboard: { summary: { nightCount: 30 } },
    });
  });

  it('is not announced when no older night exists', async () => {
    expect(await loadPeriod(repeatNight(14), { unit: 'month' })).toMatchObject({
      hasLockedNights: false,
      hasEarlierNights: false,
    });
  });
});

describe('the latest period', () => {
  it('is the latest night for the day unit', async () => {
    expect(await loadPeriod([{}, null, null], { unit: 'day' })).toMatchObject({
      range: { lastDate: '2025-03-08' },
      maximumDate: TODAY,
    });
  });

  it('includes a night dated tomorrow after travel to the west', async () => {
    const { range } = await loadPeriod([{}], { today: '2025-03-09' });

    expect(range).toEqual({ firstDate: '2025-03-04', lastDate: TODAY });
  });
});
