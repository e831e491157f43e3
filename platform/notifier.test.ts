import { getPermissionsAsync, scheduleNotificationAsync } from 'expo-notifications';

import { createNotifier } from './notifier';

jest.mock('react-native', () => ({ Platform: { OS: 'ios' } }));
jest.mock('expo-notifications', () => ({
  SchedulableTriggerInputTypes: { DATE: 'date' },
  getPermissionsAsync: jest.fn(),
  scheduleNotificationAsync: jest.fn(async () => 'notification-1'),
  setNotificationHandler: jest.fn(),
}));

beforeEach(() => {
  jest.spyOn(Date, 'now').mockReturnValue(10_000);
  getPermissionsAsync.mockResolvedValue({ status: 'granted' });
});

test('schedules a silent notification for a future time', async () => {
  await createNotifier().schedule(60_000, 'Bedtime');
  expect(scheduleNotificationAsync).toHaveBeenLastCalledWith({
    content: { body: 'Bedtime', sound: false },
    trigger: { type: 'date', date: 60_000, channelId: 'general' },
  });
});

test('shows a notification for the current time immediately', async () => {
  await createNotifier().schedule(10_000, 'Battery low');
  expect(scheduleNotificationAsync.mock.lastCall[0].trigger).toEqual({ channelId: 'general' });
});

test('returns null without permission', async () => {
  getPermissionsAsync.mockResolvedValue({ status: 'denied', canAskAgain: false });
  expect(await createNotifier().schedule(60_000, 'Bedtime')).toBeNull();
});
