import type { DeviceVoice, SpeechSynthesizer } from '@/types/platform/audio';
import { encodeWav } from '@/utils/wav';
import type { StoreApi } from 'zustand';

import type { FakeContext } from './fakeContext';

const SAMPLE_RATE_HZ = 4000;
const CHARACTERS_PER_SEC = 15;
const RENDER_MS_PER_SENTENCE = 10;
const HUM_HZ = 180;
const HUM_AMPLITUDE = 2000;

interface VoiceState {
  /** Null is a phone with no offline voice. */
  quality: DeviceVoice['quality'] | null;
  isFailing: boolean;
}

type Timings = Awaited<ReturnType<SpeechSynthesizer['renderToFile']>>;

export type FakeSpeechSynthesizer = SpeechSynthesizer & { state: StoreApi<VoiceState> };

function renderHum(timings: Timings, durationSec: number): Uint8Array {
  const samples = new Int16Array(Math.ceil(durationSec * SAMPLE_RATE_HZ));
  for (const { startSec, endSec } of timings) {
    const endIndex = endSec * SAMPLE_RATE_HZ;
    for (let index = Math.ceil(startSec * SAMPLE_RATE_HZ); index < endIndex; index++) {
      samples[index] = HUM_AMPLITUDE * Math.sin((2 * Math.PI * HUM_HZ * index) / SAMPLE_RATE_HZ);
    }
  }
  return encodeWav(samples, SAMPLE_RATE_HZ);
}

/** Its voice hums for as long as each sentence would take to say. */
export function createFakeSpeechSynthesizer({
  createState,
  fileStore,
}: FakeContext): FakeSpeechSynthesizer {
  const state = createState<VoiceState>('voice', { quality: null, isFailing: false });
  return {
    state,
    async listVoices(language) {
      const { quality } = state.getState();
      return quality === null ? [] : [{ id: `${language}.${quality}`, name: 'Simulated', quality }];
    },
    async renderToFile({ voiceId, sentences, destination, signal, onProgress }) {
      const timings: Timings = [];
      let durationSec = 0;
      for (const { text, pauseAfterSec } of sentences) {
        await new Promise((resolve) => setTimeout(resolve, RENDER_MS_PER_SENTENCE));
        if (signal.aborted) throw new Error('Speech synthesis was aborted.');
        if (state.getState().isFailing) throw new Error(`Voice "${voiceId}" is set to fail.`);
        const endSec = durationSec + Math.ceil(text.length / CHARACTERS_PER_SEC);
        timings.push({ startSec: durationSec, endSec });
        durationSec = endSec + pauseAfterSec;
        onProgress(timings.length);
      }
      await fileStore.write(destination, renderHum(timings, durationSec));
      return timings;
    },
  };
}
