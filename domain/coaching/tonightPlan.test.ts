import { SCHEDULE } from '@/dev/testing/builders';
import { buildSleepDays, repeatNight } from '@/dev/testing/nightSeries';

import { getTonightDate, planTonight } from './tonightPlan';
import { toTimeOfDay } from '../time/timeOfDay';

const TODAY = '2025-03-10';

function buildPlan(nights, schedule = SCHEDULE) {
  const plan = planTonight(buildSleepDays(TODAY, nights), schedule, TODAY);
  return {
    ...plan,
    bedtime: toTimeOfDay(plan.bedtimeMinute),
    idealBedtime: toTimeOfDay(plan.idealBedtimeMinute),
  };
}

describe('planTonight', () => {
  it.each([0, 1, 2])('plans from the profile with %i nights', (nightCount) => {
    expect(buildPlan(repeatNight(nightCount, { bedtime: '02:00' }))).toMatchObject({
      bedtime: '23:00',
      debtMinutes: null,
      recoveryMinutes: 0,
    });
  });

  it('moves a profile bedtime that leaves less than the goal', () => {
    expect(buildPlan([], { ...SCHEDULE, goalHours: 9 })).toMatchObject({
      bedtime: '22:30',
      idealBedtime: '22:00',
    });
  });

  it('recovers the 60 minutes of debt from nights of 420, 450 and 510 minutes tonight', () => {
    const nights = ['06:00', '06:30', '07:30'].map((wakeTime) => ({ wakeTime }));

    expect(buildPlan(nights)).toMatchObject({
      debtMinutes: 60,
      recoveryMinutes: 60,
      unreachedTarget: 'recovery',
      bedtime: '22:30',
    });
  });

  it('moves bedtime earlier, not later, after one very late night', () => {
    expect(buildPlan([...repeatNight(3), { bedtime: '03:00' }])).toMatchObject({
      bedtime: '22:30',
    });
  });

  it('moves a late sleeper 30 minutes toward the wake time', () => {
    expect(buildPlan(repeatNight(5, { bedtime: '01:00', wakeTime: '09:00' }))).toMatchObject({
      bedtime: '00:30',
      unreachedTarget: 'idealBedtime',
      idealBedtime: '23:00',
    });
  });

  it('centers the goal on an early mid-sleep time', () => {
    expect(buildPlan(repeatNight(5, { bedtime: '21:00', wakeTime: '05:40' }))).toMatchObject({
      bedtime: '21:20',
      midSleepMinute: 80,
    });
  });

  it('allows for the time spent awake in bed', () => {
    expect(buildPlan(repeatNight(3, { bedtime: '22:40', asleepMinutes: 480 })).bedtime).toBe(
      '22:40',
    );
  });

  it('keeps the bedtime of a rested night-shift worker', () => {
    const schedule = { goalHours: 8, targetBedtime: '08:00', targetWake: '16:00' };

    expect(
      buildPlan(repeatNight(5, { bedtime: '08:00', wakeTime: '16:00' }), schedule).bedtime,
    ).toBe('08:00');
  });
});

describe('getTonightDate', () => {
  it.each([
    ['2025-03-07T22:00Z', '2025-03-07'],
    ['2025-03-08T01:00Z', '2025-03-07'],
    ['2025-03-08T06:45Z', '2025-03-08'],
  ])('at %s is %s', (time, expected) => {
    expect(getTonightDate(180, Date.parse(time), 'UTC')).toBe(expected);
  });
});
