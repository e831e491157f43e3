import { execFileSync } from 'node:child_process';

import { createSilence } from '../audio/levels';
import type { StereoAudio } from '../pack/types';
import { SAMPLE_RATE } from '../sounds/synthesis/loop';

/** A mono file goes to the left channel at unit gain, which preserves its loudness and peak. */
const CHANNEL_MAP = 'pan=stereo|FL=FL+FC|FR=FR';

/** Decodes with FFmpeg, independently of the encoders. Loops are not resampled. */
export function decodeAudio(filePath: string): StereoAudio {
  const outputOptions = ['-af', CHANNEL_MAP, '-ar', `${SAMPLE_RATE}`, '-f', 'f32le'];
  const bytes = execFileSync(
    'ffmpeg',
    ['-v', 'error', '-xerror', '-i', filePath, ...outputOptions, '-'],
    { maxBuffer: Infinity, stdio: 'pipe' },
  );
  const interleaved = new Float32Array(
    bytes.buffer,
    bytes.byteOffset,
    bytes.length / Float32Array.BYTES_PER_ELEMENT,
  );
  const audio = createSilence(interleaved.length / 2, SAMPLE_RATE);
  for (let index = 0; index < audio.left.length; index++) {
    audio.left[index] = interleaved[2 * index];
    audio.right[index] = interleaved[2 * index + 1];
  }
  return audio;
}
