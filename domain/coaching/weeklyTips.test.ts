import { SCHEDULE } from '@/dev/testing/builders';
import { buildSleepDays, repeatNight } from '@/dev/testing/nightSeries';
import { i18n } from '@/i18n';

import { planTonight } from './tonightPlan';
import { selectWeeklyTips } from './weeklyTips';

const SATURDAY = '2025-03-08';

function selectTips({ nights = [], schedule = SCHEDULE, recurringNoise = null }) {
  const days = buildSleepDays(SATURDAY, nights);
  return selectWeeklyTips({
    nights: days,
    schedule,
    recurringNoise,
    plan: planTonight(days, schedule, SATURDAY),
  });
}

describe.each([
  ['breathingPauses', { nights: [{ apneaRisk: 'elevated' }, {}] }, { nightCount: 1 }],
  [
    'shortSchedule',
    { schedule: { ...SCHEDULE, goalHours: 9 } },
    { durationsMinutes: { inBed: 480, goal: 540 } },
  ],
  [
    'shortSleep',
    { nights: [{ asleepMinutes: 400 }] },
    { durationsMinutes: { asleep: 400, goal: 480 } },
  ],
  ['goalMet', { nights: repeatNight(2) }, { nightCount: 2 }],
  [
    'recurringNoise',
    { recurringNoise: { hour: 5, nightCount: 3 } },
    { minutesOfDay: { start: 300, end: 360 } },
  ],
  [
    'irregularBedtime',
    { nights: [{}, {}, ...repeatNight(2, { bedtime: '01:00' })] },
    { durationsMinutes: { deviation: expect.closeTo(60) } },
  ],
  ['weekendShift', { nights: [{}, { wakeTime: '08:30' }] }, { durationsMinutes: { shift: 90 } }],
  [
    'slowOnset',
    { nights: [{ sleepLatencyMinutes: 40 }, {}] },
    { durationsMinutes: { latency: 40 } },
  ],
  ['lowEfficiency', { nights: [{ efficiency: 80 }] }, { percentages: { percent: 80 } }],
  ['snoring', { nights: [{ snoreMinutes: 25 }] }, { durationsMinutes: { snoring: 25 } }],
  ['windDown', {}, { minutesOfDay: { start: 22.5 * 60 } }],
  ['caffeineCutoff', {}, { minutesOfDay: { cutoff: 15 * 60 } }],
  ['morningLight', {}, { minutesOfDay: { wake: 7 * 60 } }],
])('the %s tip', (id, context, expected) => {
  const findTip = () => selectTips(context).find((tip) => tip.id === id);

  it('cites the numbers of the user', () => {
    expect(findTip()).toMatchObject(expected);
  });

  it('fills every placeholder of its message', () => {
    const { nightCount, durationsMinutes, minutesOfDay, percentages } = findTip();
    const values = { count: nightCount, ...durationsMinutes, ...minutesOfDay, ...percentages };

    expect(i18n.t(`coach.tips.${id}.message`, values)).toMatch(/^[^{]*\d[^{]*$/);
  });
});

it('raises no problem for a week of regular nights', () => {
  const nights = repeatNight(7, { efficiency: 95, sleepLatencyMinutes: 10, snoreMinutes: 2 });

  expect(selectTips({ nights }).map(({ id }) => id)).toEqual([
    'goalMet',
    'windDown',
    'caffeineCutoff',
    'morningLight',
  ]);
});
