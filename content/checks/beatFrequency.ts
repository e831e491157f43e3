import { createSpectrumAnalyzer } from './spectrum';
import type { StereoAudio } from '../pack/types';
import type { BeatSpec, Range } from '../sounds/synthesis/types';

const CARRIER_RANGE_HZ: Range = [80, 400];
const MIN_BEAT_HZ = 0.5;
const MAX_BEAT_HZ = 15;
const TOLERANCE_HZ = 0.1;

/** Binaural: the distance between the ears' tones. Isochronic: from the tone to its sideband. */
function measureBeatHz({ left, right, sampleRate }: StereoAudio, mode: BeatSpec['mode']): number {
  const size = 2 ** Math.floor(Math.log2(left.length));
  const binHz = sampleRate / size;
  const analyzeSpectrum = createSpectrumAnalyzer(size);
  const findPeakHz = (powers: Float64Array, [lowHz, highHz]: Range): number => {
    const firstBin = Math.round(lowHz / binHz);
    const band = powers.subarray(firstBin, Math.round(highHz / binHz));
    return (firstBin + band.indexOf(Math.max(...band))) * binHz;
  };
  const carrierHz = findPeakHz(analyzeSpectrum(left), CARRIER_RANGE_HZ);
  const searchRangeHz: Range =
    mode === 'binaural' ? CARRIER_RANGE_HZ : [carrierHz + MIN_BEAT_HZ, carrierHz + MAX_BEAT_HZ];
  return findPeakHz(analyzeSpectrum(right), searchRangeHz) - carrierHz;
}

export function checkBeatFrequency(audio: StereoAudio, { mode, beatHz }: BeatSpec): string[] {
  const measuredHz = measureBeatHz(audio, mode);
  if (Math.abs(measuredHz - beatHz) <= TOLERANCE_HZ) return [];
  return [`${mode} beat is ${measuredHz.toFixed(1)} Hz; expected ${beatHz}`];
}
