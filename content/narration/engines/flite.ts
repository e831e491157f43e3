import path from 'node:path';

import type { SpeechEngine } from './types';
import { readWavSamples } from './wavSamples';
import { runProgram } from '../../conversion/programs';

export const fliteEngine: SpeechEngine = {
  sampleRate: 16_000,
  voiceFiles: [],
  async synthesizeClips(utterances, { temporaryDirectory }) {
    const wavPath = path.join(temporaryDirectory, 'sentence.wav');
    const clips: Int16Array[] = [];
    for (const { text, rate } of utterances) {
      await runProgram('flite', [
        ...['-voice', 'rms'],
        ...['--setf', `duration_stretch=${1 / rate}`],
        ...['-t', text],
        ...['-o', wavPath],
      ]);
      clips.push(readWavSamples(wavPath));
    }
    return clips;
  },
};
