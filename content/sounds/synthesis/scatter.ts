import { addGrain, FRAMES_PER_MS, SAMPLE_RATE } from './loop';
import { drawItem, drawLogUniform, drawSigned } from './random';
import type { Range, RenderContext } from './types';
import { createSilence } from '../../audio/levels';
import type { StereoAudio } from '../../pack/types';

export interface Scatter {
  rateHz: number;
  burstSize?: number;
  burstGapMs: Range;
}

const MAX_GRAIN_COUNT = 600;
const STEREO_WIDTH = 0.9;
/** Events per second that fall within the nearest distance and so stand out of the texture. */
const FOREGROUND_RATE_HZ = 0.8;
const MIN_FOREGROUND_SHARE = 0.006;

/** Returns how many distinct grains keep repetitions inaudible. */
export function countGrains(
  { rateHz, burstSize = 1 }: Omit<Scatter, 'burstGapMs'>,
  durationSec: number,
): number {
  return Math.min(MAX_GRAIN_COUNT, Math.ceil(rateHz * burstSize * durationSec));
}

/**
 * Adds grains at random times, spread uniformly over a disc around the listener. Amplitude falls
 * with distance, which gives a few near events over many distant ones.
 */
export function scatterGrains(
  grains: Float32Array[],
  { rateHz, burstSize = 1, burstGapMs }: Scatter,
  { durationSec, frameCount, random, intensity }: RenderContext,
): StereoAudio {
  const audio = createSilence(frameCount, SAMPLE_RATE);
  const foregroundShare = Math.max(MIN_FOREGROUND_SHARE, FOREGROUND_RATE_HZ / rateHz);
  for (let event = 0; event < rateHz * durationSec; event++) {
    let frame = Math.floor(random() * frameCount);
    if (random() >= intensity[frame]) continue;
    let gain = Math.sqrt((intensity[frame] * foregroundShare) / (foregroundShare + random()));
    const pan = STEREO_WIDTH * drawSigned(random);
    for (let remaining = Math.ceil(random() * burstSize); remaining > 0; remaining--) {
      addGrain(audio, drawItem(random, grains), { frame, gain, pan });
      frame += drawLogUniform(random, burstGapMs) * FRAMES_PER_MS;
      gain *= drawLogUniform(random, [0.55, 1.15]);
    }
  }
  return audio;
}
