import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';

import { sleepTrackingModule } from '@/modules/sleep-tracking';
import { AUDIO_SAMPLE_RATE_HZ } from '@/types/epoch';
import type { Microphone } from '@/types/platform/tracking';

const KEEP_AWAKE_TAG = 'microphoneFailure';

export function createMicrophone(): Microphone {
  let subscription: { remove(): void } | null = null;

  return {
    async start(listener) {
      try {
        await sleepTrackingModule.startMicrophone(AUDIO_SAMPLE_RATE_HZ);
      } catch (error) {
        // Without capture, auto-lock would suspend the process and end motion tracking too.
        await activateKeepAwakeAsync(KEEP_AWAKE_TAG);
        throw error;
      }
      subscription = sleepTrackingModule.addListener('onTrackingAudio', ({ pcm }) => {
        const sampleCount = pcm.byteLength / Int16Array.BYTES_PER_ELEMENT;
        listener(new Int16Array(pcm.buffer, pcm.byteOffset, sampleCount));
      });
    },
    async stop() {
      subscription?.remove();
      subscription = null;
      await sleepTrackingModule.stopMicrophone();
      await deactivateKeepAwake(KEEP_AWAKE_TAG);
    },
  };
}
