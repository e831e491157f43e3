import { max } from 'simple-statistics';

import { convertPowerToDb, measurePower } from '../audio/levels';
import type { StereoAudio } from '../pack/types';

const CLICK_CONTEXT_SEC = 0.05;
const MAX_CURVATURE_RATIO = 1.5;
const LEVEL_WINDOW_SEC = 0.25;
const LEVEL_STEP_MARGIN_DB = 3;

function measureMaxCurvature(samples: ArrayLike<number>): number {
  let curvature = 0;
  for (let index = 2; index < samples.length; index++) {
    curvature = Math.max(
      curvature,
      Math.abs(samples[index] - 2 * samples[index - 1] + samples[index - 2]),
    );
  }
  return curvature;
}

function hasClick(samples: Float32Array, sampleRate: number): boolean {
  const contextFrames = CLICK_CONTEXT_SEC * sampleRate;
  const atSeam = measureMaxCurvature([...samples.subarray(-2), ...samples.subarray(0, 2)]);
  const nearSeam = Math.max(
    measureMaxCurvature(samples.subarray(-contextFrames)),
    measureMaxCurvature(samples.subarray(0, contextFrames)),
  );
  return atSeam > MAX_CURVATURE_RATIO * nearSeam;
}

function hasLevelStep(samples: Float32Array, sampleRate: number): boolean {
  const windowFrames = LEVEL_WINDOW_SEC * sampleRate;
  const levels = Array.from({ length: samples.length / windowFrames }, (_, index) =>
    convertPowerToDb(
      measurePower(samples.subarray(index * windowFrames, (index + 1) * windowFrames)),
    ),
  );
  const [seamStep, ...innerSteps] = levels.map((level, index) =>
    Math.abs(level - levels[(index + levels.length - 1) % levels.length]),
  );
  return seamStep > max(innerSteps) + LEVEL_STEP_MARGIN_DB;
}

/** The transition from the end to the start must look like any other point of the loop. */
export function checkLoopSeam({ left, right, sampleRate }: StereoAudio): string[] {
  const problems: string[] = [];
  if (hasClick(left, sampleRate) || hasClick(right, sampleRate))
    problems.push('loop seam has a click');
  if (hasLevelStep(left, sampleRate) || hasLevelStep(right, sampleRate)) {
    problems.push('loop seam has a level step');
  }
  return problems;
}
