import { buildSleepSession, SCHEDULE } from '@/dev/testing/builders';

import { groupSleepDays, isNap } from './sleepDays';

const NAP = buildSleepSession({ start: '2025-03-10T14:00Z', end: '2025-03-10T14:30Z' });

describe('groupSleepDays', () => {
  it('sums a split night and takes its first start as the bedtime', () => {
    const sessions = [
      buildSleepSession({ start: '2025-03-09T23:00Z', end: '2025-03-10T02:00Z' }),
      buildSleepSession({ start: '2025-03-10T03:00Z', end: '2025-03-10T07:00Z' }),
    ];

    expect(groupSleepDays(sessions, SCHEDULE)).toMatchObject([
      { date: '2025-03-10', asleepMinutes: 420, bedtimeMinute: 23 * 60 },
    ]);
  });

  it('adds a nap to the sleep time but not to the bed and wake times', () => {
    expect(groupSleepDays([buildSleepSession(), NAP], SCHEDULE)).toMatchObject([
      { asleepMinutes: 510, bedtimeMinute: 23 * 60, wakeMinute: 7 * 60 },
    ]);
  });

  it.each([
    ['a long afternoon sleep', '2025-03-10T13:00Z', '2025-03-10T16:30Z'],
    ['a session that ends before the next midnight', '2025-03-10T22:30Z', '2025-03-10T23:45Z'],
  ])('does not take the wake time from %s', (_, start, end) => {
    const sessions = [buildSleepSession(), buildSleepSession({ start, end })];

    expect(groupSleepDays(sessions, SCHEDULE)).toMatchObject([{ wakeMinute: 7 * 60 }]);
  });

  it('keeps a night complete when the next evening’s session is interrupted', () => {
    const eveningSession = buildSleepSession({
      start: '2025-03-10T22:30Z',
      end: '2025-03-10T23:45Z',
      isInterrupted: true,
    });

    expect(groupSleepDays([buildSleepSession(), eveningSession], SCHEDULE)).toMatchObject([
      { isComplete: true },
    ]);
  });

  it('leaves out aborted sessions', () => {
    const session = buildSleepSession({ start: '2025-03-09T23:00Z', end: '2025-03-09T23:10Z' });

    expect(groupSleepDays([session], SCHEDULE)).toEqual([]);
  });
});

describe('isNap', () => {
  it('is false inside the usual sleep period of a night-shift worker', () => {
    expect(isNap(NAP, { goalHours: 8, targetBedtime: '08:00', targetWake: '16:00' })).toBe(false);
  });

  it('is false for 3 hours in the daytime', () => {
    const session = buildSleepSession({ start: '2025-03-10T13:00Z', end: '2025-03-10T16:00Z' });

    expect(isNap(session, SCHEDULE)).toBe(false);
  });
});
