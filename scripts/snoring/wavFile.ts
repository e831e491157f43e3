import { readFileSync } from 'node:fs';

import { WaveFile } from 'wavefile';
import { z } from 'zod';

import { AUDIO_SAMPLE_RATE_HZ } from '@/types/epoch';

const INTEGER_PCM_FORMAT = 1;

const formatSchema = z.object({
  numChannels: z.number(),
  sampleRate: z.number(),
  subformat: z.array(z.number()),
});

function parseWavFile(filePath: string): WaveFile {
  try {
    return new WaveFile(readFileSync(filePath));
  } catch (error) {
    const reason = error instanceof Error ? error.message : String(error);
    throw new Error(`${filePath}: not a readable WAV file (${reason})`, { cause: error });
  }
}

/** Reads a 16 kHz mono WAV file as 16-bit samples. */
export function readWavSamples(filePath: string): Int16Array {
  const wav = parseWavFile(filePath);
  const { numChannels, sampleRate, subformat } = formatSchema.parse(wav.fmt);
  if (sampleRate !== AUDIO_SAMPLE_RATE_HZ || numChannels !== 1) {
    throw new Error(
      `${filePath}: expected ${AUDIO_SAMPLE_RATE_HZ} Hz mono, found sample rate ${sampleRate} Hz and channel count ${numChannels}`,
    );
  }
  // wavefile decodes every WAVE_FORMAT_EXTENSIBLE file as integers, whatever its subformat.
  if (subformat.length > 0 && subformat[0] !== INTEGER_PCM_FORMAT) {
    throw new Error(
      `${filePath}: extensible subformat ${subformat[0]} is not supported; convert the file to 16-bit PCM`,
    );
  }
  if (wav.bitDepth !== '16') wav.toBitDepth('16');
  // wavefile's typings declare Float64Array whichever constructor is passed.
  return wav.getSamples(true, Int16Array) as unknown as Int16Array;
}
