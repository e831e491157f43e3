import { convertDbToGain, createSilence, measurePeak, mixInto } from './levels';
import { computeNormalizationGain } from './loudness';
import type { AudioSource, StereoAudio } from '../pack/types';

/** Loops are the quietest because the mixer sums several, often under a voice. */
export const TARGET_LUFS: Record<AudioSource['type'], number> = {
  loop: -24,
  piece: -22,
  recording: -21,
};

const CEILING_DBFS = -3;
const LIMITER_BLOCK_FRAMES = 64;
const LIMITER_RELEASE_DB_PER_SEC = 120;

function computeLimiterGains(audio: StereoAudio): number[] {
  const ceiling = convertDbToGain(CEILING_DBFS);
  const frameCount = audio.left.length;
  const maxGains: number[] = [];
  for (let start = 0; start < frameCount; start += LIMITER_BLOCK_FRAMES) {
    const peak = measurePeak(audio, start, Math.min(start + LIMITER_BLOCK_FRAMES, frameCount));
    maxGains.push(Math.min(1, ceiling / peak));
  }
  const blockSec = LIMITER_BLOCK_FRAMES / audio.sampleRate;
  const release = convertDbToGain(LIMITER_RELEASE_DB_PER_SEC * blockSec);
  const gains = [...maxGains];
  // The second pass carries the release across the loop seam.
  for (let step = 1; step <= 2 * gains.length; step++) {
    const index = step % gains.length;
    const previous = (step - 1) % gains.length;
    gains[index] = Math.min(gains[index], maxGains[previous], gains[previous] * release);
  }
  return gains;
}

/** A look-ahead limiter with a periodic gain curve. */
function limitPeaks(audio: StereoAudio): void {
  const gains = computeLimiterGains(audio);
  for (let index = 0; index < audio.left.length; index++) {
    const block = Math.floor(index / LIMITER_BLOCK_FRAMES);
    const fraction = index / LIMITER_BLOCK_FRAMES - block;
    const gain = gains[block] + (gains[(block + 1) % gains.length] - gains[block]) * fraction;
    audio.left[index] *= gain;
    audio.right[index] *= gain;
  }
}

/** Returns a copy at `targetLufs` whose sample peaks do not exceed `CEILING_DBFS`. */
export function masterAudio(audio: StereoAudio, targetLufs: number): StereoAudio {
  const output = createSilence(audio.left.length, audio.sampleRate);
  mixInto(output, audio, computeNormalizationGain(audio, targetLufs));
  limitPeaks(output);
  return output;
}
