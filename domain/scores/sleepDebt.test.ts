import { buildSleepSession, SCHEDULE } from '@/dev/testing/builders';

import { computeSleepDebtMinutes } from './sleepDebt';
import { groupSleepDays } from '../analytics/sleepDays';

function buildNight(day, asleepMinutes, overrides = {}) {
  return buildSleepSession({
    start: `2025-03-${day}T00:00Z`,
    end: `2025-03-${day}T09:00Z`,
    asleepMinutes,
    ...overrides,
  });
}

function computeDebt(sessions) {
  return computeSleepDebtMinutes(groupSleepDays(sessions, SCHEDULE), 8, '2025-03-24');
}

const THREE_NIGHTS = [buildNight(21, 420), buildNight(22, 450), buildNight(23, 510)];

it('lets a surplus offset debt', () => {
  expect(computeDebt(THREE_NIGHTS)).toBe(60);
});

it('is floored at 0', () => {
  expect(computeDebt([...THREE_NIGHTS, buildNight(20, 530), buildNight(24, 530)])).toBe(0);
});

it('has no value with fewer than 3 nights', () => {
  expect(computeDebt(THREE_NIGHTS.slice(1))).toBeNull();
});

it('covers 14 days, today included', () => {
  expect(computeDebt([buildNight(10, 300), buildNight(11, 470), ...THREE_NIGHTS])).toBe(70);
});

it('adds nothing for a date with only a nap', () => {
  const nap = buildSleepSession({ start: '2025-03-24T14:00Z', end: '2025-03-24T14:30Z' });

  expect(computeDebt([...THREE_NIGHTS, nap])).toBe(60);
});

it.each([{ isInterrupted: true }, { gapMinutes: 61 }])('skips an incomplete night: %j', (fault) => {
  expect(computeDebt([...THREE_NIGHTS, buildNight(24, 200, fault)])).toBe(60);
});
