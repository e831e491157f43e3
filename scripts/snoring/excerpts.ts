import { mixSignal, type Signal } from '@/dev/signals/audio/signal';
import { convertSecToSamples } from '@/domain/snoring/detector/levels';

/** Returns the highest-energy `durationSec` of `signal`, or all of a shorter signal. */
export function findLoudestExcerpt(signal: Signal, durationSec: number): Signal {
  const sampleCount = convertSecToSamples(durationSec);
  let relativeEnergy = 0;
  let maxRelativeEnergy = 0;
  let bestOffset = 0;
  for (let offset = 1; offset + sampleCount <= signal.length; offset++) {
    relativeEnergy += signal[offset + sampleCount - 1] ** 2 - signal[offset - 1] ** 2;
    if (relativeEnergy > maxRelativeEnergy) {
      maxRelativeEnergy = relativeEnergy;
      bestOffset = offset;
    }
  }
  return signal.subarray(bestOffset, bestOffset + sampleCount);
}

export function loopSignal(signal: Signal, sampleCount: number): Signal {
  if (signal.length === 0) throw new RangeError('Cannot loop a signal of 0 samples');
  const output = new Float32Array(sampleCount);
  for (let offset = 0; offset < sampleCount; offset += signal.length)
    mixSignal(output, signal, offset);
  return output;
}
