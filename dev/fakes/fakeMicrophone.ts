import { AUDIO_SAMPLE_RATE_HZ } from '@/types/epoch';
import type { Clock, Unsubscribe } from '@/types/platform/system';
import type { Microphone } from '@/types/platform/tracking';
import type { StoreApi } from 'zustand';

import type { PhoneConditions } from './phoneConditions';
import { createAudioSimulator, type AudioSimulator } from '../signals/audioSimulator';

const ZERO_SAMPLES = new Int16Array(AUDIO_SAMPLE_RATE_HZ);

export interface FakeMicrophone extends Microphone {
  isOpen(): boolean;
}

export function createFakeMicrophone(
  clock: Clock,
  conditions: StoreApi<PhoneConditions>,
): FakeMicrophone {
  let unsubscribe: Unsubscribe | null = null;
  return {
    async start(listener) {
      let simulator: AudioSimulator | undefined;
      unsubscribe = clock.subscribeToTicks(() => {
        const { roomSound } = conditions.getState();
        if (roomSound === 'noSamples') return;
        if (roomSound === 'zeros') return listener(ZERO_SAMPLES);
        simulator ??= createAudioSimulator(1);
        listener(simulator.generateSecond(roomSound));
      });
    },
    async stop() {
      unsubscribe?.();
      unsubscribe = null;
    },
    isOpen: () => unsubscribe !== null,
  };
}
