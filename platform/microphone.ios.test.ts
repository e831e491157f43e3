import { activateKeepAwakeAsync } from 'expo-keep-awake';

import { sleepTrackingModule } from '@/modules/sleep-tracking';

import { createMicrophone } from './microphone.ios';

jest.mock('expo-keep-awake', () => ({ activateKeepAwakeAsync: jest.fn() }));
jest.mock('@/modules/sleep-tracking', () => ({
  sleepTrackingModule: { startMicrophone: jest.fn(), addListener: jest.fn() },
}));

beforeEach(() => jest.resetAllMocks());

test('decodes PCM bytes as little-endian int16', async () => {
  const listener = jest.fn();
  await createMicrophone().start(listener);
  const emitAudio = sleepTrackingModule.addListener.mock.calls[0][1];
  emitAudio({ pcm: Uint8Array.of(1, 1, 255, 255) });
  expect(listener).toHaveBeenCalledWith(Int16Array.of(257, -1));
});

test('keeps the screen on when capture cannot start', async () => {
  sleepTrackingModule.startMicrophone.mockRejectedValue(new Error('In use'));
  await expect(createMicrophone().start(jest.fn())).rejects.toThrow('In use');
  expect(activateKeepAwakeAsync).toHaveBeenCalledTimes(1);
});
