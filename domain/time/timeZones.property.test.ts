import fc from 'fast-check';

import { SCHEDULE } from '@/dev/testing/builders';
import { buildNightSeries, repeatNight } from '@/dev/testing/nightSeries';

import { listDates } from './calendar';
import { addDays } from './localDate';
import { getCircularDifference, toTimeOfDay } from './timeOfDay';
import { getLocalDate, getMinuteOfDay, getUtcOffsetMinutes, toTimestamp } from './zonedTime';
import { buildManualSession } from '../analytics/manualNight';
import { groupSleepDays } from '../analytics/sleepDays';
import { computeSnoringByHour } from '../analytics/snoringByHour';
import { listReminderTimes } from '../coaching/reminderTimes';
import { planTonight } from '../coaching/tonightPlan';

const SETTINGS = { seed: 20_241_027, numRuns: 200 };

/** Clock changes in both directions, at midnight and of 30 minutes, and unusual fixed offsets. */
const ZONE_DATES = [
  ['Europe/Berlin', '2024-03-31'],
  ['Europe/Berlin', '2024-10-27'],
  ['America/Los_Angeles', '2024-03-10'],
  ['America/Los_Angeles', '2024-11-03'],
  ['America/Santiago', '2024-04-07'],
  ['America/Santiago', '2024-09-08'],
  ['Australia/Lord_Howe', '2024-04-07'],
  ['Australia/Lord_Howe', '2024-10-06'],
  ['Asia/Kathmandu', '2024-02-29'],
  ['Pacific/Kiritimati', '2025-01-01'],
];
const DATES_AROUND_CHANGES = ZONE_DATES.flatMap(([timeZone, date]) =>
  [-1, 0, 1].map((dayOffset) => ({ timeZone, date: addDays(date, dayOffset) })),
);
const zoneDateArbitrary = fc.constantFrom(...DATES_AROUND_CHANGES);
const minuteArbitrary = fc.integer({ min: 0, max: 1439 });

it('agrees with Intl on the local date and time of an instant', () => {
  fc.assert(
    fc.property(zoneDateArbitrary, minuteArbitrary, ({ timeZone, date }, minute) => {
      const time = Date.parse(date) + minute * 60_000;
      const expected = new Date(time).toLocaleString('sv-SE', { timeZone }).slice(0, 16);

      expect(`${getLocalDate(time, timeZone)} ${toTimeOfDay(getMinuteOfDay(time, timeZone))}`).toBe(
        expected,
      );
    }),
    SETTINGS,
  );
});

it('gives a manual night its wake date and its elapsed duration', () => {
  const bedtimeArbitrary = fc.integer({ min: 1200, max: 1439 });
  const wakeArbitrary = fc.integer({ min: 240, max: 600 });
  fc.assert(
    fc.property(
      zoneDateArbitrary,
      bedtimeArbitrary,
      wakeArbitrary,
      ({ timeZone, date }, bedtimeMinute, wakeMinute) => {
        const input = {
          wakeDate: date,
          bedtime: toTimeOfDay(bedtimeMinute),
          wakeTime: toTimeOfDay(wakeMinute),
        };
        const session = buildManualSession('id', input, timeZone);
        const offsetChangeMinutes =
          getUtcOffsetMinutes(session.end, timeZone) - getUtcOffsetMinutes(session.start, timeZone);

        expect(session.sleepDate).toBe(date);
        expect(session.asleepMinutes).toBe(1440 - bedtimeMinute + wakeMinute - offsetChangeMinutes);
      },
    ),
    SETTINGS,
  );
});

it('keeps one night per date and the local bedtime after travel between any two zones', () => {
  fc.assert(
    fc.property(zoneDateArbitrary, zoneDateArbitrary, (origin, { timeZone, date }) => {
      const sessions = buildNightSeries(date, [
        ...repeatNight(3, { timeZone: origin.timeZone }),
        null,
        ...repeatNight(3, { timeZone }),
      ]);

      expect(planTonight(groupSleepDays(sessions, SCHEDULE), SCHEDULE, date)).toMatchObject({
        nightCount: 6,
        usualBedtimeMinute: 23 * 60,
      });
    }),
    SETTINGS,
  );
});

it('moves bedtime at most 30 minutes and adds at most 60, for any schedule', () => {
  const nightArbitrary = fc
    .tuple(minuteArbitrary, fc.integer({ min: 240, max: 720 }))
    .map(([minute, duration]) => ({
      bedtime: toTimeOfDay(minute),
      wakeTime: toTimeOfDay(minute + duration),
    }));
  const scheduleArbitrary = fc.record({
    goalHours: fc.integer({ min: 4, max: 12 }),
    targetBedtime: minuteArbitrary.map(toTimeOfDay),
    targetWake: minuteArbitrary.map(toTimeOfDay),
  });
  fc.assert(
    fc.property(
      zoneDateArbitrary,
      fc.array(nightArbitrary),
      scheduleArbitrary,
      ({ timeZone, date }, nights, schedule) => {
        const sessions = buildNightSeries(
          date,
          nights.map((night) => ({ ...night, timeZone })),
        );
        const plan = planTonight(groupSleepDays(sessions, schedule), schedule, date);

        expect(
          Math.abs(getCircularDifference(plan.usualBedtimeMinute, plan.bedtimeMinute)),
        ).toBeLessThanOrEqual(30);
        expect(
          plan.nightlyRecoveryMinutes.filter((minutes) => minutes <= 0 || minutes > 60),
        ).toEqual([]);
      },
    ),
    SETTINGS,
  );
});

it.each(DATES_AROUND_CHANGES)(
  'reminds daily at 22:30 around $date in $timeZone',
  ({ timeZone, date }) => {
    const firstDate = addDays(date, -6);
    const times = listReminderTimes(23 * 60, toTimestamp(firstDate, '12:00', timeZone), timeZone);

    expect(times.map((time) => getLocalDate(time, timeZone))).toEqual(
      listDates({ firstDate, lastDate: addDays(firstDate, 13) }),
    );
    expect(new Set(times.map((time) => getMinuteOfDay(time, timeZone)))).toEqual(
      new Set([22.5 * 60]),
    );
  },
);

it('preserves total snore minutes when splitting by hour', () => {
  const durationArbitrary = fc.integer({ min: 1, max: 200 });
  fc.assert(
    fc.property(
      zoneDateArbitrary,
      durationArbitrary,
      durationArbitrary,
      ({ timeZone, date }, delayMinutes, snoreMinutes) => {
        const [session] = buildNightSeries(date, [{ timeZone, snoreMinutes }]);
        const event = {
          id: 'id',
          sessionId: session.id,
          start: session.start + delayMinutes * 60_000,
          durationSec: snoreMinutes * 60,
          peakDb: 50,
          clip: null,
        };

        const hours = computeSnoringByHour(groupSleepDays([session], SCHEDULE), [event]);

        expect(hours.reduce((total, { minutes }) => total + minutes, 0)).toBeCloseTo(snoreMinutes);
      },
    ),
    SETTINGS,
  );
});
