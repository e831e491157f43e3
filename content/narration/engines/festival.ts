import { writeFileSync } from 'node:fs';
import path from 'node:path';

import type { SpeechEngine, Utterance } from './types';
import { readWavSamples } from './wavSamples';
import { runProgram } from '../../conversion/programs';

const VOICE_NAME = 'cmu_us_slt_arctic_hts';
const PITCH_SHIFT_SEMITONES = -1;

/** A JSON string literal is also a Scheme string literal. */
function createCommands({ text, rate }: Utterance, wavPath: string): string[] {
  const parameters = `'(("-r" ${rate}) ("-fm" ${PITCH_SHIFT_SEMITONES}))`;
  const utterance = `(Utterance Text ${JSON.stringify(text)})`;
  return [
    `(set! hts_engine_params (append ${VOICE_NAME}::hts_engine_params ${parameters}))`,
    `(utt.save.wave (utt.synth ${utterance}) ${JSON.stringify(wavPath)} 'riff)`,
  ];
}

export const festivalEngine: SpeechEngine = {
  sampleRate: 32_000,
  voiceFiles: [],
  // Festival starts slowly, so one process reads the whole title.
  async synthesizeClips(utterances, { temporaryDirectory }) {
    const wavPaths = utterances.map((_, index) => path.join(temporaryDirectory, `${index}.wav`));
    const commands = utterances.flatMap((utterance, index) =>
      createCommands(utterance, wavPaths[index]),
    );
    const programPath = path.join(temporaryDirectory, 'title.scm');
    writeFileSync(programPath, [`(voice_${VOICE_NAME})`, ...commands].join('\n'));
    await runProgram('festival', ['--batch', programPath]);
    return wavPaths.map(readWavSamples);
  },
};
