import { FRAME_SAMPLE_COUNT, FULL_SCALE_AMPLITUDE } from '@/domain/snoring/detector/levels';

const MAX_PCM_AMPLITUDE = FULL_SCALE_AMPLITUDE - 1;

/** 16 kHz mono audio in which 1 is full scale. */
export type Signal = Float32Array;

function measureRms(signal: Signal): number {
  let sumOfSquares = 0;
  for (let index = 0; index < signal.length; index++) sumOfSquares += signal[index] * signal[index];
  return Math.sqrt(sumOfSquares / signal.length);
}

function measurePeakFrameRms(signal: Signal): number {
  let peakRms = 0;
  for (let offset = 0; offset < signal.length; offset += FRAME_SAMPLE_COUNT) {
    peakRms = Math.max(peakRms, measureRms(signal.subarray(offset, offset + FRAME_SAMPLE_COUNT)));
  }
  return peakRms;
}

/** Adds as much of `source` as fits to `target`, in place. */
export function mixSignal(target: Signal, source: Signal, offset = 0, gain = 1): void {
  const sampleCount = Math.min(source.length, target.length - offset);
  for (let index = 0; index < sampleCount; index++) target[offset + index] += source[index] * gain;
}

function scaleSignal(signal: Signal, currentRms: number, targetDbfs: number): Signal {
  const scaled = new Float32Array(signal.length);
  if (currentRms > 0) mixSignal(scaled, signal, 0, 10 ** (targetDbfs / 20) / currentRms);
  return scaled;
}

export function normalizeRms(signal: Signal, targetDbfs: number): Signal {
  return scaleSignal(signal, measureRms(signal), targetDbfs);
}

/** Sets the level of the loudest 50 ms frame. */
export function normalizePeak(signal: Signal, targetDbfs: number): Signal {
  return scaleSignal(signal, measurePeakFrameRms(signal), targetDbfs);
}

/** Applies a raised-cosine fade in and fade out, whose lengths are in samples. */
export function applyFades(signal: Signal, fadeInCount: number, fadeOutCount: number): Signal {
  const faded = signal.slice();
  for (let index = 0; index < fadeInCount; index++) {
    faded[index] *= (1 - Math.cos((Math.PI * index) / fadeInCount)) / 2;
  }
  for (let index = 0; index < fadeOutCount; index++) {
    faded[faded.length - 1 - index] *= (1 - Math.cos((Math.PI * index) / fadeOutCount)) / 2;
  }
  return faded;
}

export function convertToPcm(signal: Signal): Int16Array {
  const samples = new Int16Array(signal.length);
  for (let index = 0; index < signal.length; index++) {
    samples[index] = Math.round(Math.max(-1, Math.min(1, signal[index])) * MAX_PCM_AMPLITUDE);
  }
  return samples;
}
