import type { StereoAudio } from '../pack/types';

/** Test builder: the same sine wave in both channels. */
export function buildTone({
  frequencyHz = 1000,
  amplitude = 0.1,
  durationSec = 2,
  sampleRate = 32_000,
} = {}): StereoAudio {
  const left = new Float32Array(Math.round(durationSec * sampleRate)).map(
    (_, index) => amplitude * Math.sin((2 * Math.PI * frequencyHz * index) / sampleRate),
  );
  return { sampleRate, left, right: left.slice() };
}
