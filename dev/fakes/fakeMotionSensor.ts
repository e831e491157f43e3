import { DAY_MS } from '@/domain/time/units';
import { MOTION_SAMPLE_RATE_HZ } from '@/types/epoch';
import type { Clock, Unsubscribe } from '@/types/platform/system';
import type { MotionSensor } from '@/types/platform/tracking';
import type { StoreApi } from 'zustand';

import type { PhoneConditions } from './phoneConditions';
import { createMotionSimulator } from '../signals/motionSimulator';

function generateSensorNoise(): number[] {
  return Array.from({ length: MOTION_SAMPLE_RATE_HZ }, () => 1000 + 3 * Math.random());
}

export function createFakeMotionSensor(
  clock: Clock,
  conditions: StoreApi<PhoneConditions>,
): MotionSensor {
  let unsubscribe: Unsubscribe | undefined;
  return {
    async start(listener) {
      const simulator = createMotionSimulator(Math.floor(clock.getTime() / DAY_MS));
      const generators = {
        mattress: simulator.generateSecond,
        nightstand: generateSensorNoise,
        noSamples: (): number[] => [],
      };
      unsubscribe = clock.subscribeToTicks(() =>
        listener({
          end: clock.getTime(),
          magnitudesMg: generators[conditions.getState().motion](),
        }),
      );
    },
    stop: async () => unsubscribe?.(),
  };
}
