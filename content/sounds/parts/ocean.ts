import { createSwell, FOREST, type PartTable, shareMotion, SPRAY, VALLEY, VAST } from './common';
import type { Layer, Motion } from '../synthesis/types';

interface Surf {
  periodSec: number;
  /** Upper edge of the breaker's spectrum. Large or distant waves are darker. */
  breakerHz: number;
  /** Intensity between waves. */
  floor: number;
  /** What the water runs back over. */
  shore: Layer;
  swellDb?: number;
}

const SWELL = [0, 0.25, 0.65, 1, 0.75, 0.45, 0.25, 0.12, 0.05, 0];
const BREAKER = [0, 0.04, 0.25, 1, 0.85, 0.6, 0.38, 0.2, 0.08, 0.02];
const WASH = [0.1, 0, 0, 0.25, 0.75, 1, 0.9, 0.7, 0.45, 0.25];
const LAP = [0, 0.5, 1, 0.45, 0.5, 0.15, 0.05];

const SAND: Layer = {
  type: 'noise',
  bandHz: [1600, 10000],
  slopeDb: -3,
  flutterHz: 2,
  levelDb: -9,
};
const FOAM: Layer = {
  type: 'bubbles',
  rateHz: 2500,
  bandHz: [2800, 12000],
  rise: 0.02,
  levelDb: -1,
};
const PEBBLES: Layer = {
  type: 'impacts',
  rateHz: 260,
  bandHz: [1200, 5500],
  decayMs: 3,
  ring: 0.7,
  burstSize: 3,
  levelDb: 0,
};
const COBBLES: Layer = {
  type: 'impacts',
  rateHz: 70,
  bandHz: [350, 1900],
  decayMs: 7,
  ring: 0.65,
  burstSize: 4,
  levelDb: 0,
};
const ROCK_POOLS: Layer = {
  type: 'bubbles',
  rateHz: 70,
  bandHz: [220, 1600],
  rise: 0.08,
  burstSize: 4,
  levelDb: -3,
};

/** A wave swells, breaks into bubbles and washes back over the shore. */
function createSurf({ periodSec, breakerHz, floor, shore, swellDb = -5 }: Surf): Layer[] {
  const createMotion = (shape: number[]): Motion => ({ periodSec, shape, floor, jitter: 0.55 });
  return [
    {
      type: 'noise',
      bandHz: [55, 700],
      slopeDb: -3,
      sweepOctaves: 1,
      levelDb: swellDb,
      motion: createMotion(SWELL),
    },
    {
      type: 'noise',
      bandHz: [280, breakerHz],
      slopeDb: -3.5,
      sweepOctaves: 1.7,
      levelDb: -2,
      motion: createMotion(BREAKER),
    },
    {
      type: 'bubbles',
      rateHz: 900,
      bandHz: [350, breakerHz],
      rise: 0.03,
      levelDb: -7,
      motion: createMotion(BREAKER),
      panPeriodSec: 1.5 * periodSec,
    },
    // The crest collapses in sections along the shore.
    {
      type: 'noise',
      bandHz: [450, 1.5 * breakerHz],
      slopeDb: -3.5,
      sweepOctaves: 0.8,
      flutterHz: 0.8,
      motion: createMotion(BREAKER),
      panPeriodSec: 0.7 * periodSec,
    },
    { ...SPRAY, rateHz: 700, levelDb: -12, motion: createMotion(WASH) },
    { ...shore, motion: createMotion(WASH) },
  ];
}

export const OCEAN_PARTS = {
  slowSurf: createSurf({ periodSec: 12, breakerHz: 6000, floor: 0.2, shore: SAND }),
  smallSurf: createSurf({
    periodSec: 5.4,
    breakerHz: 8000,
    floor: 0.17,
    shore: SAND,
    swellDb: -14,
  }),
  bigSurf: createSurf({ periodSec: 15, breakerHz: 3800, floor: 0.28, shore: SAND, swellDb: 3 }),
  stormSurf: createSurf({ periodSec: 6.8, breakerHz: 7000, floor: 0.45, shore: SAND, swellDb: 1 }),
  foamSurf: createSurf({ periodSec: 9.6, breakerHz: 5000, floor: 0.18, shore: FOAM, swellDb: -10 }),
  pebbleSurf: createSurf({ periodSec: 8, breakerHz: 5000, floor: 0.2, shore: PEBBLES }),
  cobbleSurf: createSurf({ periodSec: 11, breakerHz: 3200, floor: 0.2, shore: COBBLES }),
  rockSurf: createSurf({
    periodSec: 7,
    breakerHz: 4500,
    floor: 0.2,
    shore: ROCK_POOLS,
    swellDb: -1,
  }),
  farSurf: {
    type: 'noise',
    bandHz: [70, 1300],
    slopeDb: -3,
    sweepOctaves: 1,
    motion: { periodSec: 10, shape: SWELL, floor: 0.45, jitter: 0.6 },
  },
  reefRoar: {
    type: 'noise',
    bandHz: [120, 2800],
    slopeDb: -3,
    sweepOctaves: 1,
    motion: { periodSec: 8, floor: 0.6 },
  },
  lapping: shareMotion({ periodSec: 2.7, shape: LAP, floor: 0.15, jitter: 0.8 }, [
    { type: 'bubbles', rateHz: 130, bandHz: [280, 3400], rise: 0.05, burstSize: 4 },
    { type: 'noise', bandHz: [200, 6000], slopeDb: -3, sweepOctaves: 2, flutterHz: 7, levelDb: -1 },
    { ...SPRAY, levelDb: -6 },
  ]),
  hullSlaps: shareMotion({ periodSec: 3.6, shape: LAP, floor: 0.2, jitter: 0.8 }, [
    { type: 'bubbles', rateHz: 30, bandHz: [130, 1100], rise: 0.07, burstSize: 4 },
    { type: 'noise', bandHz: [70, 3000], slopeDb: -4, sweepOctaves: 2, flutterHz: 5, levelDb: -2 },
    SPRAY,
  ]),
  underwaterSwell: {
    type: 'noise',
    bandHz: [40, 420],
    slopeDb: -4,
    sweepOctaves: 1.4,
    motion: createSwell(8, 0.4, 0.6),
  },
  shrimp: { type: 'impacts', rateHz: 70, bandHz: [2000, 8000], decayMs: 0.6, ring: 0.2 },
  bellBuoy: {
    type: 'chimes',
    notesHz: [392],
    partialRatios: [1, 2, 2.4, 3, 4.1],
    decaySec: 1.1,
    rateHz: 0.2,
    attackMs: 8,
    reverb: VALLEY,
  },
  foghorn: {
    type: 'calls',
    phrase: [{ pitchHz: [112, 116, 115, 110], durationMs: 4200 }],
    harmonics: [1, 0.8, 0.4, 0.2, 0.08],
    periodSec: 24,
    voiceCount: 1,
    jitter: 0,
    reverb: VAST,
  },
  gulls: {
    type: 'calls',
    phrase: [
      { pitchHz: [900, 1700, 1250, 950], durationMs: 480, gapMs: 180 },
      { pitchHz: [1000, 1500, 900], durationMs: 190, gapMs: 130, count: 4 },
    ],
    harmonics: [0.6, 1, 0.5, 0.2],
    periodSec: 17,
    voiceCount: 3,
    lowpassHz: 2800,
    reverb: FOREST,
  },
  whales: {
    type: 'calls',
    phrase: [
      { pitchHz: [140, 150, 380, 330], durationMs: 2600, gapMs: 900 },
      { pitchHz: [460, 560, 300, 210], durationMs: 2200 },
    ],
    harmonics: [1, 0.45, 0.2, 0.08],
    periodSec: 16,
    voiceCount: 2,
    reverb: VAST,
  },
} satisfies PartTable;
