import { readFileSync } from 'node:fs';

import wavefile from 'wavefile';

/** Reads a 16-bit mono WAV file. */
export function readWavSamples(wavPath: string): Int16Array {
  return new Int16Array(new wavefile.WaveFile(readFileSync(wavPath)).getSamples());
}
