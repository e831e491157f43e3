import { buildManualSession } from './manualNight';

it('starts 22:00–09:00 on the previous date, with durations and no phases or quality', () => {
  const input = { wakeDate: '2023-04-11', bedtime: '22:00', wakeTime: '09:00' };

  expect(buildManualSession('id', input, 'UTC')).toMatchObject({
    start: Date.parse('2023-04-10T22:00Z'),
    sleepDate: '2023-04-11',
    inBedMinutes: 660,
    asleepMinutes: 660,
    phaseMinutes: null,
    efficiency: null,
    qualityScore: null,
  });
});

it('starts a bedtime after midnight on the wake date', () => {
  const input = { wakeDate: '2023-04-11', bedtime: '01:30', wakeTime: '09:00' };

  expect(buildManualSession('id', input, 'UTC').start).toBe(Date.parse('2023-04-11T01:30Z'));
});

it('includes the repeated hour of a clock change', () => {
  const input = { wakeDate: '2024-10-27', bedtime: '23:00', wakeTime: '07:00' };

  expect(buildManualSession('id', input, 'Europe/Berlin').asleepMinutes).toBe(540);
});
