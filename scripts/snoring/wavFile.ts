import { readFileSync } from 'node:fs';

import { WaveFile } from 'wavefile';
import { z } from 'zod';

import { AUDIO_SAMPLE_RATE_HZ } from '@/types/epoch';

const formatSchema = z.object({ numChannels: z.number(), sampleRate: z.number() });

function parseWavFile(filePath: string): WaveFile {
  try {
    return new WaveFile(readFileSync(filePath));
  } catch (error) {
    const reason = error instanceof Error ? error.message : String(error);
    throw new Error(`${filePath}: not a readable WAV file (${reason})`, { cause: error });
  }
}

/** Reads a 16 kHz mono WAV file of any bit depth as 16-bit samples. */
export function readWavSamples(filePath: string): Int16Array {
  const wav = parseWavFile(filePath);
  const { numChannels, sampleRate } = formatSchema.parse(wav.fmt);
  if (sampleRate !== AUDIO_SAMPLE_RATE_HZ || numChannels !== 1) {
    throw new Error(
      `${filePath}: expected ${AUDIO_SAMPLE_RATE_HZ} Hz mono, found sample rate ${sampleRate} Hz and channel count ${numChannels}`,
    );
  }
  if (wav.bitDepth !== '16') wav.toBitDepth('16');
  // wavefile's typings declare Float64Array whichever constructor is passed.
  return wav.getSamples(true, Int16Array) as unknown as Int16Array;
}
