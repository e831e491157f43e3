import { buildSleepSession, SCHEDULE } from '@/dev/testing/builders';

import { summarizePauses, summarizeSleep } from './reportSummary';
import { groupSleepDays } from '../analytics/sleepDays';

const buildNight = (day: number, fields: Parameters<typeof buildSleepSession>[0]) =>
  buildSleepSession({ start: `2025-03-0${day}T00:00Z`, end: `2025-03-0${day}T08:00Z`, ...fields });

test('averages leave out incomplete nights and unmeasured values', () => {
  const sessions = [
    buildNight(1, { asleepMinutes: 420, efficiency: 87.5 }),
    buildNight(2, { source: 'manual' }),
    buildNight(3, { asleepMinutes: 60, efficiency: 10, isInterrupted: true }),
  ];

  expect(summarizeSleep(groupSleepDays(sessions, SCHEDULE))).toMatchObject({
    nightCount: 2,
    asleepMinutes: 450,
    efficiency: 87.5,
    snoreMinutes: null,
  });
});

test('the pause rate pools the usable audio of assessed nights', () => {
  const sessions = [
    buildNight(1, { apneaRisk: 'low', breathingPauseCount: 4, usableAudioMinutes: 480 }),
    buildNight(2, { apneaRisk: 'elevated', breathingPauseCount: 20, usableAudioMinutes: 240 }),
    buildNight(3, { apneaRisk: 'insufficient', breathingPauseCount: 30, usableAudioMinutes: 60 }),
  ];

  expect(summarizePauses(sessions)).toMatchObject({
    pausesPerHour: 2,
    highestRateSession: { sleepDate: '2025-03-02' },
    nightCounts: { low: 1, moderate: 0, elevated: 1 },
  });
});

test('a split night counts once, at its higher risk level', () => {
  const sessions = [
    buildNight(1, {
      end: '2025-03-01T03:30Z',
      apneaRisk: 'low',
      breathingPauseCount: 1,
      usableAudioMinutes: 210,
    }),
    buildNight(1, {
      start: '2025-03-01T04:00Z',
      apneaRisk: 'elevated',
      breathingPauseCount: 20,
      usableAudioMinutes: 240,
    }),
  ];

  expect(summarizePauses(sessions).nightCounts).toEqual({ low: 0, moderate: 0, elevated: 1 });
});
