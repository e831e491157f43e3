import { AppState } from 'react-native';

import { trackingActivity } from '@/widgets/TrackingActivity';

import { createLiveStatus } from './liveStatus.ios';

jest.mock('react-native', () => ({ AppState: {} }));
jest.mock('@/widgets/TrackingActivity', () => ({ trackingActivity: {} }));

const CONTENT = { start: 0, title: 'Tracking', phaseText: 'Deep sleep', alarmText: 'Alarm 7:00' };
const buildError = (code) => Object.assign(new Error(code), { code });

function createFixture({ time = 10_000, isActive = false, appState = 'active' } = {}) {
  const activity = { update: jest.fn(), end: jest.fn() };
  jest.spyOn(Date, 'now').mockReturnValue(time);
  AppState.currentState = appState;
  trackingActivity.start = jest.fn(() => activity);
  trackingActivity.getInstances = () => (isActive ? [activity] : []);
  return { activity, liveStatus: createLiveStatus() };
}

test('starts an activity that becomes stale after 90 seconds', async () => {
  await createFixture().liveStatus.show(CONTENT);
  expect(trackingActivity.start).toHaveBeenCalledWith(CONTENT, undefined, new Date(100_000));
});

test('moves the stale date with each update', async () => {
  const { activity, liveStatus } = createFixture({ time: 40_000, isActive: true });
  await liveStatus.show(CONTENT);
  expect(activity.update).toHaveBeenCalledWith(CONTENT, new Date(130_000));
});

test('removes the phase before iOS ends the activity at 8 hours', async () => {
  const { activity, liveStatus } = createFixture({ time: 28_740_000, isActive: true });
  await liveStatus.show(CONTENT);
  expect(activity.update.mock.calls[0][0].phaseText).toBeNull();
});

test('starts no activity in the background', async () => {
  await createFixture({ appState: 'background' }).liveStatus.show(CONTENT);
  expect(trackingActivity.start).not.toHaveBeenCalled();
});

test('does not restart an activity that the user removed', async () => {
  const { liveStatus } = createFixture();
  await liveStatus.show(CONTENT);
  await liveStatus.show(CONTENT);
  expect(trackingActivity.start).toHaveBeenCalledTimes(1);
});

test('resolves when Live Activities are turned off', async () => {
  const { liveStatus } = createFixture();
  trackingActivity.start.mockImplementation(() => {
    throw buildError('ERR_LIVE_ACTIVITIES_NOT_SUPPORTED');
  });
  await expect(liveStatus.show(CONTENT)).resolves.toBeUndefined();
});

test('ends an activity left by a killed process', async () => {
  const { activity, liveStatus } = createFixture({ isActive: true });
  await liveStatus.hide();
  expect(activity.end).toHaveBeenCalledWith('immediate');
});

test('hides without an error after the user removed the activity', async () => {
  const { activity, liveStatus } = createFixture();
  activity.end.mockRejectedValue(buildError('ERR_LIVE_ACTIVITY_NOT_FOUND'));
  await liveStatus.show(CONTENT);
  await expect(liveStatus.hide()).resolves.toBeUndefined();
});
