import { Accelerometer } from 'expo-sensors';
import { Platform } from 'react-native';

import { sleepTrackingModule } from '@/modules/sleep-tracking';
import type { MotionSensor } from '@/types/platform/tracking';

import { createMotionDownsampler } from './motionDownsampler';

const IOS_SAMPLING_PERIOD_MS = 20;

export function createMotionSensor(): MotionSensor {
  const subscriptions: { remove(): void }[] = [];

  return {
    async start(listener) {
      const downsampler = createMotionDownsampler();
      const startTime = Date.now();
      // On Android, expo-sensors unsubscribes in the background, so the ticks carry the samples.
      if (Platform.OS === 'ios') {
        Accelerometer.setUpdateInterval(IOS_SAMPLING_PERIOD_MS);
        subscriptions.push(Accelerometer.addListener(downsampler.addSample));
      }
      subscriptions.push(
        sleepTrackingModule.addListener('onTrackingTick', ({ elapsedMs, samples }) => {
          samples?.forEach(downsampler.addSample);
          const end = startTime + Math.round(elapsedMs);
          return listener({ end, magnitudesMg: downsampler.takeMagnitudesMg() });
        }),
      );
      await sleepTrackingModule.startTicks();
    },
    async stop() {
      for (const subscription of subscriptions.splice(0)) subscription.remove();
      await sleepTrackingModule.stopTicks();
    },
  };
}
