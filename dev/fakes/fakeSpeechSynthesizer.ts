import type { SpeechSynthesizer } from '@/types/platform/audio';

import type { FakeContext } from './fakeContext';

export type FakeSpeechSynthesizer = SpeechSynthesizer;

/** A phone with no offline voice installed. */
export function createFakeSpeechSynthesizer(_context: FakeContext): FakeSpeechSynthesizer {
  return {
    listVoices: async () => [],
    renderToFile: ({ voiceId }) =>
      Promise.reject(new Error(`Voice "${voiceId}" is not installed.`)),
  };
}
