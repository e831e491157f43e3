import { getMembership, getTrialReminderTime } from './membership';

const END = '2025-03-13T23:00:00.000Z';
const BEFORE_END = Date.parse('2025-03-10T23:00Z');
const TRIAL = { premium: true, trialEndsAt: END, expiresAt: END, source: 'appStore' };

test.each([
  ['no entitlement', 'free', null, BEFORE_END],
  ['a running trial', 'trial', TRIAL, BEFORE_END],
  ['a paid period', 'premium', { ...TRIAL, trialEndsAt: null }, BEFORE_END],
  ['a cached trial at its end', 'expired', TRIAL, Date.parse(END)],
])('%s has status %s', (_, expectedStatus, entitlement, time) => {
  expect(getMembership(entitlement, time).status).toBe(expectedStatus);
});

test('the trial reminder is due 24 hours before the end', () => {
  expect(getTrialReminderTime(TRIAL, BEFORE_END)).toBe(Date.parse('2025-03-12T23:00Z'));
});

test('there is no reminder during the last day of the trial', () => {
  expect(getTrialReminderTime(TRIAL, Date.parse('2025-03-13T08:00Z'))).toBeNull();
});

test('there is no reminder for a paid period', () => {
  expect(getTrialReminderTime({ ...TRIAL, trialEndsAt: null }, BEFORE_END)).toBeNull();
});
