import { chunk, mean, rootMeanSquare, sum } from 'simple-statistics';

import { createSpectrumAnalyzer } from './spectrum';
import { convertPowerToDb } from '../audio/levels';
import type { StereoAudio } from '../pack/types';

/** Time-averaged statistics in dB. They do not depend on gain, and barely on the random seed. */
export interface Texture {
  /** Each half-octave band's share of the power. */
  spectrum: number[];
  /** How much each band's level changes, at each time scale. */
  modulation: number[];
  /** How much the left-right balance changes, at each time scale. */
  panning: number[];
}

const FRAME_SIZE = 1024;
const BAND_EDGE_BINS = [1, 3, 4, 6, 8, 11, 16, 23, 32, 45, 64, 91, 128, 181, 256, 362, 512];
const TIME_SCALE_FRAMES = [1, 3, 9, 27, 81];
/** A band with less than this share of the power is masked by the others. */
const MASKED_SHARE = 0.001;
/** A change of rhythm is easier to hear than a change of equalization of the same size. */
const MODULATION_WEIGHT = 2;

/** Returns powers indexed by band, then frame. */
function measureBandPowers(samples: Float32Array): number[][] {
  const analyzeSpectrum = createSpectrumAnalyzer(FRAME_SIZE);
  const bands = BAND_EDGE_BINS.slice(1).map((): number[] => []);
  for (let start = 0; start + FRAME_SIZE <= samples.length; start += FRAME_SIZE) {
    const powers = analyzeSpectrum(samples.subarray(start));
    bands.forEach((band, index) => {
      const bins = powers.subarray(BAND_EDGE_BINS[index], BAND_EDGE_BINS[index + 1]);
      band.push(bins.reduce((total, power) => total + power));
    });
  }
  return bands;
}

function addSeries(first: number[], second: number[]): number[] {
  return first.map((value, index) => value + second[index]);
}

function subtractSeries(first: number[], second: number[]): number[] {
  return first.map((value, index) => value - second[index]);
}

function measureMeanStep(levels: number[]): number {
  return mean(subtractSeries(levels.slice(1), levels).map(Math.abs));
}

export function measureTexture({ left, right }: StereoAudio): Texture {
  const [leftBands, rightBands] = [left, right].map(measureBandPowers);
  const bands = leftBands.map((band, index) => addSeries(band, rightBands[index]));
  const totalPower = sum(bands.map(mean));
  const convertToLevel = (powers: number[]): number =>
    convertPowerToDb(mean(powers) / totalPower + MASKED_SHARE);
  const getLevels = (powers: number[], frameCount: number): number[] =>
    chunk(powers, frameCount).map(convertToLevel);
  const [leftPowers, rightPowers] = [leftBands.reduce(addSeries), rightBands.reduce(addSeries)];
  return {
    spectrum: bands.map(convertToLevel),
    modulation: bands.flatMap((band) =>
      TIME_SCALE_FRAMES.map((scale) => measureMeanStep(getLevels(band, scale))),
    ),
    panning: TIME_SCALE_FRAMES.map((scale) =>
      measureMeanStep(subtractSeries(getLevels(leftPowers, scale), getLevels(rightPowers, scale))),
    ),
  };
}

export function measureTextureDistanceDb(first: Texture, second: Texture): number {
  const measureDistance = (key: keyof Texture): number =>
    rootMeanSquare(subtractSeries(first[key], second[key]));
  return Math.hypot(
    measureDistance('spectrum'),
    MODULATION_WEIGHT * measureDistance('modulation'),
    measureDistance('panning'),
  );
}
