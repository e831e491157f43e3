import { activateKeepAwakeAsync } from 'expo-keep-awake';

import { sleepTrackingModule } from '@/modules/sleep-tracking';

import { createBackgroundExecution } from './backgroundExecution.ios';

jest.mock('expo-keep-awake', () => ({ activateKeepAwakeAsync: jest.fn() }));
jest.mock('@/modules/sleep-tracking', () => ({
  sleepTrackingModule: { setInterruptionText: jest.fn() },
}));

beforeEach(() => jest.resetAllMocks());

test('passes the interruption text to the native module when the microphone is used', async () => {
  await createBackgroundExecution().start({ usesMicrophone: true, interruptionText: 'Paused' });
  expect(sleepTrackingModule.setInterruptionText).toHaveBeenCalledWith('Paused');
});

test('keeps the screen on when the microphone is not used', async () => {
  await createBackgroundExecution().start({ usesMicrophone: false });
  expect(activateKeepAwakeAsync).toHaveBeenCalledWith('tracking');
});
