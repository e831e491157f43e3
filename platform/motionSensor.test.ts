import { Accelerometer } from 'expo-sensors';
import { Platform } from 'react-native';

import { sleepTrackingModule } from '@/modules/sleep-tracking';

import { createMotionSensor } from './motionSensor';

jest.mock('react-native', () => ({ Platform: {} }));
jest.mock('expo-sensors', () => ({
  Accelerometer: { setUpdateInterval: jest.fn(), addListener: jest.fn() },
}));
jest.mock('@/modules/sleep-tracking', () => ({
  sleepTrackingModule: { startTicks: jest.fn(), addListener: jest.fn() },
}));

const SAMPLES = [7.01, 7.11].map((timestamp) => ({ x: 0, y: 0, z: 1, timestamp }));

async function startSensor(operatingSystem) {
  jest.clearAllMocks();
  jest.spyOn(Date, 'now').mockReturnValue(50_000);
  Platform.OS = operatingSystem;
  const listener = jest.fn();
  await createMotionSensor().start(listener);
  return { listener, emitTick: sleepTrackingModule.addListener.mock.calls[0][1] };
}

test('takes Android samples from the tick', async () => {
  const { listener, emitTick } = await startSensor('android');
  emitTick({ elapsedMs: 1000, samples: SAMPLES });
  expect(listener).toHaveBeenCalledWith({ end: 51_000, magnitudesMg: [1000] });
});

test('takes iOS samples from expo-sensors', async () => {
  const { listener, emitTick } = await startSensor('ios');
  SAMPLES.forEach(Accelerometer.addListener.mock.calls[0][0]);
  emitTick({ elapsedMs: 1000.2 });
  expect(listener).toHaveBeenCalledWith({ end: 51_000, magnitudesMg: [1000] });
});

test('ignores a change of the wall clock', async () => {
  const { listener, emitTick } = await startSensor('android');
  Date.now.mockReturnValue(9_000_000);
  emitTick({ elapsedMs: 2000, samples: [] });
  expect(listener).toHaveBeenCalledWith({ end: 52_000, magnitudesMg: [] });
});
