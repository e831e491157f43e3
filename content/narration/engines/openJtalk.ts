import { writeFileSync } from 'node:fs';
import path from 'node:path';

import type { SpeechEngine } from './types';
import { readWavSamples } from './wavSamples';
import { runProgram } from '../../conversion/programs';

/** Installed by Debian's open-jtalk-mecab-naist-jdic. */
const DICTIONARY_DIRECTORY = '/var/lib/mecab/dic/open-jtalk/naist-jdic';
const VOICE_FILE = 'tohoku-f01/tohoku-f01-neutral.htsvoice';
const PITCH_SHIFT_SEMITONES = -1.5;
/** The voice has no headroom at its default gain. */
const GAIN_DB = -8;

export const openJtalkEngine: SpeechEngine = {
  sampleRate: 48_000,
  voiceFiles: [VOICE_FILE],
  async synthesizeClips(utterances, { voicesDirectory, temporaryDirectory }) {
    const textPath = path.join(temporaryDirectory, 'sentence.txt');
    const wavPath = path.join(temporaryDirectory, 'sentence.wav');
    const clips: Int16Array[] = [];
    for (const { text, rate } of utterances) {
      writeFileSync(textPath, text);
      await runProgram('open_jtalk', [
        ...['-x', DICTIONARY_DIRECTORY],
        ...['-m', path.join(voicesDirectory, VOICE_FILE)],
        ...['-r', String(rate)],
        ...['-fm', String(PITCH_SHIFT_SEMITONES)],
        ...['-g', String(GAIN_DB)],
        ...['-ow', wavPath],
        textPath,
      ]);
      clips.push(readWavSamples(wavPath));
    }
    return clips;
  },
};
