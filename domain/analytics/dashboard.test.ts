import { buildSleepDays } from '@/dev/testing/nightSeries';

import { buildDashboard } from './dashboard';
import { toTimeOfDay } from '../time/timeOfDay';

const SUNDAY = '2025-03-09';

it('averages bedtimes around midnight', () => {
  const bedtimes = ['22:57', '23:29', '23:57', '00:07', '00:14', '00:56', '01:07'];
  const days = buildSleepDays(
    SUNDAY,
    bedtimes.map((bedtime) => ({ bedtime })),
  );

  expect(toTimeOfDay(buildDashboard(days, []).summary.bedtimeMinute)).toBe('00:07');
});

it('counts nights that end on Saturday and Sunday as the weekend', () => {
  const days = buildSleepDays(SUNDAY, [{}, { wakeTime: '08:00' }, { wakeTime: '09:00' }]);

  expect(buildDashboard(days, []).weekSplit).toMatchObject({
    weekdays: { nightCount: 1, asleepMinutes: 480 },
    weekend: { nightCount: 2, asleepMinutes: 570 },
  });
});

it('averages phases over the nights that have them', () => {
  const phaseMinutes = { awake: 20, rem: 100, light: 280, deep: 80 };

  expect(
    buildDashboard(buildSleepDays(SUNDAY, [{ phaseMinutes }, {}]), []).averagePhaseMinutes,
  ).toEqual(phaseMinutes);
});

it('splits snoring at midnight and averages it over the measured nights', () => {
  const days = buildSleepDays(SUNDAY, [{}, { snoreMinutes: 0 }, { snoreMinutes: 30 }]);
  const event = {
    id: 'id',
    sessionId: days[2].mainSession.id,
    start: Date.parse('2025-03-08T23:50Z'),
    durationSec: 1800,
    peakDb: 50,
    clip: null,
  };

  const { snoringByHour } = buildDashboard(days, [event]);

  expect(snoringByHour.map(({ hour }) => hour)).toEqual([23, 0, 1, 2, 3, 4, 5, 6, 7]);
  expect(snoringByHour.map(({ minutes }) => minutes)).toEqual([5, 10, 0, 0, 0, 0, 0, 0, 0]);
});

it('is null without a complete night', () => {
  expect(buildDashboard(buildSleepDays(SUNDAY, [{ isInterrupted: true }]), [])).toBeNull();
});
