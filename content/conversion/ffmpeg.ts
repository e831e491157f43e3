import { readFile } from 'node:fs/promises';
import path from 'node:path';

import { runProgram, runWithTemporaryDirectory } from './programs';
import { convertDbToGain } from '../audio/levels';

interface Levels {
  loudnessLufs: number;
  peakDbfs: number;
}

export interface AudioFormat {
  extension: 'm4a' | 'flac';
  encoderArgs: string[];
}

interface NormalizationOptions {
  inputArgs: string[];
  /** Applied before loudness is measured. */
  filters: string;
  targetLufs: number;
  format: AudioFormat;
}

const CEILING_DBFS = -3;
/** The absolute gate of EBU R 128, which FFmpeg reports for silence. */
const SILENCE_LUFS = -70;
const QUIET_ARGS = ['-nostdin', '-hide_banner', '-nostats'];
const SUMMARY_PATTERN = /Summary:.*?I:\s+(\S+) LUFS.*?Peak:\s+(\S+) dBFS/gs;

/** `level` would undo the ceiling with make-up gain; `latency` removes the look-ahead delay. */
const LIMITER_FILTER = `alimiter=limit=${convertDbToGain(CEILING_DBFS)}:level=false:latency=true`;

export const FLAC_FORMAT: AudioFormat = {
  extension: 'flac',
  encoderArgs: ['-c:a', 'flac', '-sample_fmt', 's16'],
};

export function createAacFormat(bitrateKbps: number): AudioFormat {
  return {
    extension: 'm4a',
    encoderArgs: ['-c:a', 'aac', '-b:a', `${bitrateKbps}k`, '-movflags', '+faststart'],
  };
}

export async function runFfmpeg(args: string[]): Promise<void> {
  await runProgram('ffmpeg', [...QUIET_ARGS, '-v', 'error', '-y', ...args]);
}

/** Measures integrated loudness (EBU R 128) and the sample peak. */
export async function measureLevels(audioPath: string): Promise<Levels> {
  const { stderr } = await runProgram('ffmpeg', [
    ...QUIET_ARGS,
    ...['-i', audioPath],
    ...['-af', 'ebur128=peak=sample:framelog=verbose'],
    ...['-f', 'null', '-'],
  ]);
  const summary = [...stderr.matchAll(SUMMARY_PATTERN)].at(-1);
  if (!summary) throw new Error(`ffmpeg printed no loudness summary for ${audioPath}`);
  return { loudnessLufs: Number(summary[1]), peakDbfs: Number(summary[2]) };
}

/** Filters, normalizes, limits and encodes the input's first audio stream. */
export function encodeNormalizedAudio(options: NormalizationOptions): Promise<Buffer> {
  const { inputArgs, filters, targetLufs, format } = options;
  return runWithTemporaryDirectory(async (directory) => {
    const filteredPath = path.join(directory, 'filtered.wav');
    const outputPath = path.join(directory, `output.${format.extension}`);
    await runFfmpeg([
      ...inputArgs,
      ...['-map', '0:a:0', '-map_metadata', '-1', '-af', filters],
      ...['-c:a', 'pcm_f32le', '-rf64', 'auto', filteredPath],
    ]);
    const { loudnessLufs } = await measureLevels(filteredPath);
    if (loudnessLufs <= SILENCE_LUFS)
      throw new Error('the audio is silent or too short to measure');
    // A constant gain keeps the level steady across pauses, which dynamic normalization does not.
    await runFfmpeg([
      ...['-i', filteredPath],
      ...['-af', `volume=${targetLufs - loudnessLufs}dB,${LIMITER_FILTER}`],
      ...format.encoderArgs,
      outputPath,
    ]);
    return readFile(outputPath);
  });
}
