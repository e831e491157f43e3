import { readFileSync, statSync } from 'node:fs';

import { WaveFile } from 'wavefile';
import { z } from 'zod';

import { AUDIO_SAMPLE_RATE_HZ } from '@/types/epoch';

const INTEGER_PCM_FORMAT = 1;
const FLOAT_PCM_FORMAT = 3;
const EXTENSIBLE_FORMAT = 0xfffe;
/** The data chunk size in RF64 files and in files that were written to a pipe. */
const UNKNOWN_CHUNK_SIZE = 0xffff_ffff;
const CONVERSION_COMMAND = `ffmpeg -i <file> -ac 1 -ar ${AUDIO_SAMPLE_RATE_HZ} converted.wav`;

const formatChunkSchema = z.object({
  audioFormat: z.number(),
  numChannels: z.number(),
  sampleRate: z.number(),
  subformat: z.array(z.number()),
});
const dataChunkSchema = z.object({
  chunkSize: z.number(),
  samples: z.object({ byteLength: z.number() }),
});

function createConversionError(filePath: string, reason: string, options?: ErrorOptions): Error {
  return new Error(`${filePath}: ${reason}. Convert it with: ${CONVERSION_COMMAND}`, options);
}

function parseWavFile(filePath: string): WaveFile {
  const stats = statSync(filePath, { throwIfNoEntry: false });
  if (!stats?.isFile()) throw new Error(`${filePath}: no such file`);
  if (stats.size === 0) throw new Error(`${filePath}: the file is empty`);
  const bytes = readFileSync(filePath);
  try {
    return new WaveFile(bytes);
  } catch (cause) {
    const reason = cause instanceof Error ? cause.message : String(cause);
    throw createConversionError(filePath, `not a readable WAV file (${reason})`, { cause });
  }
}

function validateFormatChunk(wav: WaveFile, filePath: string): void {
  const { audioFormat, numChannels, sampleRate, subformat } = formatChunkSchema.parse(wav.fmt);
  if (sampleRate !== AUDIO_SAMPLE_RATE_HZ || numChannels !== 1) {
    throw createConversionError(
      filePath,
      `expected ${AUDIO_SAMPLE_RATE_HZ} Hz mono, found sample rate ${sampleRate} Hz and channel count ${numChannels}`,
    );
  }
  if (audioFormat === FLOAT_PCM_FORMAT) return;
  // wavefile decodes every other format as linear integers, even mu-law and extensible floats.
  const formatTag = audioFormat === EXTENSIBLE_FORMAT ? subformat[0] : audioFormat;
  if (formatTag !== INTEGER_PCM_FORMAT) {
    const encoding = formatTag === FLOAT_PCM_FORMAT ? 'extensible floating-point' : 'compressed';
    throw createConversionError(
      filePath,
      `${encoding} samples (format tag ${formatTag}) are not supported`,
    );
  }
}

function validateDataChunk(wav: WaveFile, filePath: string): void {
  const { chunkSize, samples } = dataChunkSchema.parse(wav.data);
  if (samples.byteLength === 0) throw new Error(`${filePath}: the file has no samples`);
  if (chunkSize !== UNKNOWN_CHUNK_SIZE && samples.byteLength < chunkSize) {
    throw createConversionError(
      filePath,
      `truncated after ${samples.byteLength} of ${chunkSize} bytes of samples`,
    );
  }
}

/** Reads a 16 kHz mono WAV file as 16-bit samples. */
export function readWavSamples(filePath: string): Int16Array {
  const wav = parseWavFile(filePath);
  validateFormatChunk(wav, filePath);
  validateDataChunk(wav, filePath);
  if (wav.bitDepth !== '16') wav.toBitDepth('16');
  // wavefile's typings declare Float64Array whichever constructor is passed.
  return wav.getSamples(true, Int16Array) as unknown as Int16Array;
}
