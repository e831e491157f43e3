import { AudioModule, type AudioStream } from 'expo-audio';

import { AUDIO_SAMPLE_RATE_HZ } from '@/types/epoch';
import type { Microphone } from '@/types/platform/tracking';

const STREAM_OPTIONS = { sampleRate: AUDIO_SAMPLE_RATE_HZ, channels: 1, encoding: 'int16' };

/** Captures on a locked phone only while the service of modules/sleep-tracking runs. */
export function createMicrophone(): Microphone {
  let stream: AudioStream | null = null;

  async function stop(): Promise<void> {
    stream?.removeAllListeners('audioStreamBuffer');
    stream?.stop();
    stream?.release();
    stream = null;
  }

  return {
    async start(listener) {
      const newStream = new AudioModule.AudioStream(STREAM_OPTIONS);
      stream = newStream;
      try {
        await newStream.start();
        // expo-audio substitutes another rate when the hardware rejects the requested one.
        if (newStream.sampleRate !== AUDIO_SAMPLE_RATE_HZ) {
          throw new Error(
            `Microphone sampleRate is ${newStream.sampleRate}; expected ${AUDIO_SAMPLE_RATE_HZ}.`,
          );
        }
      } catch (error) {
        await stop();
        throw error;
      }
      newStream.addListener('audioStreamBuffer', ({ data }) => listener(new Int16Array(data)));
    },
    stop,
  };
}
