import { max } from 'simple-statistics';

import { convertPowerToDb, measurePeak } from '../audio/levels';
import { convertPowerToLufs, integrateLoudness, LOUDNESS_HOP_SEC } from '../audio/loudness';
import type { StereoAudio } from '../pack/types';

const LOUDNESS_TOLERANCE_LU = 1.5;
const MAX_PEAK_DBFS = -1;
const MAX_MOMENTARY_EXCESS_LU = 10;
const MAX_SUDDEN_RISE_LU = 7;
const RISE_SEC = 0.4;
const RISE_CONTEXT_SEC = 3;

// Each check returns a description of every problem that it finds.

export function checkLoudness(blockPowers: number[], targetLufs: number): string[] {
  const loudnessLufs = integrateLoudness(blockPowers);
  if (Math.abs(loudnessLufs - targetLufs) <= LOUDNESS_TOLERANCE_LU) return [];
  return [
    `loudness is ${loudnessLufs.toFixed(1)} LUFS; expected ${targetLufs} ± ${LOUDNESS_TOLERANCE_LU}`,
  ];
}

export function checkClipping(audio: StereoAudio): string[] {
  const peakDbfs = convertPowerToDb(measurePeak(audio) ** 2);
  if (peakDbfs <= MAX_PEAK_DBFS) return [];
  return [`sample peak is ${peakDbfs.toFixed(1)} dBFS; the limit is ${MAX_PEAK_DBFS}`];
}

export function checkLoudestMoment(blockPowers: number[]): string[] {
  const excessLu = convertPowerToLufs(max(blockPowers)) - integrateLoudness(blockPowers);
  if (excessLu <= MAX_MOMENTARY_EXCESS_LU) return [];
  return [
    `loudest moment is ${excessLu.toFixed(1)} LU above average; the limit is ${MAX_MOMENTARY_EXCESS_LU}`,
  ];
}

/** A sound startles when it jumps above both the track's average and the preceding seconds. */
export function checkSuddenRise(blockPowers: number[]): string[] {
  const averageLufs = integrateLoudness(blockPowers);
  const levels = blockPowers.map(convertPowerToLufs);
  const contextBlocks = Math.round(RISE_CONTEXT_SEC / LOUDNESS_HOP_SEC);
  const riseBlocks = Math.round(RISE_SEC / LOUDNESS_HOP_SEC);
  const wrapped = [...levels.slice(-contextBlocks), ...levels];
  const riseLu = max(
    levels.map(
      (level, index) =>
        level -
        Math.max(averageLufs, ...wrapped.slice(index, index + contextBlocks - riseBlocks + 1)),
    ),
  );
  if (riseLu <= MAX_SUDDEN_RISE_LU) return [];
  return [
    `loudness rises ${riseLu.toFixed(1)} LU in ${RISE_SEC} s; the limit is ${MAX_SUDDEN_RISE_LU}`,
  ];
}
