import { FOREST, type PartTable, VALLEY } from './common';
import type { CallsSpec, Layer, Syllable } from '../synthesis/types';

function createBirds(
  periodSec: number,
  phrase: Syllable[],
  overrides: Partial<Layer & CallsSpec> = {},
): Layer {
  return {
    type: 'calls',
    phrase,
    periodSec,
    voiceCount: 3,
    harmonics: [1, 0.06],
    reverb: FOREST,
    ...overrides,
  };
}

const LOW_VOICE = { voiceCount: 2, harmonics: [1, 0.16, 0.05], jitter: 0.3 };
const DISTANT_VOICE = { ...LOW_VOICE, reverb: VALLEY };

export const BIRD_PARTS = {
  robins: createBirds(
    8,
    [
      { pitchHz: [2200, 3300, 2400], durationMs: 210, gapMs: 170 },
      { pitchHz: [3000, 1900, 2900], durationMs: 240, gapMs: 200 },
      { pitchHz: [2300, 2500, 3400, 2600], durationMs: 190, gapMs: 160, count: 2 },
      { pitchHz: [3100, 2200], durationMs: 220 },
    ],
    { jitter: 1 },
  ),
  finches: createBirds(10, [
    { pitchHz: [5200, 3900], durationMs: 55, gapMs: 45, count: 6 },
    { pitchHz: [4300, 3000], durationMs: 60, gapMs: 35, count: 6 },
    { pitchHz: [2800, 5200, 2600], durationMs: 220 },
  ]),
  sparrows: createBirds(
    3.6,
    [{ pitchHz: [3100, 5200, 3300], durationMs: 85, gapMs: 240, count: 2 }],
    { voiceCount: 4, jitter: 1 },
  ),
  blackbirds: createBirds(
    9,
    [
      { pitchHz: [1500, 2100, 1800], durationMs: 300, gapMs: 60 },
      { pitchHz: [2400, 1500, 2300, 1900], durationMs: 380, gapMs: 80 },
      { pitchHz: [1700, 2700], durationMs: 160, gapMs: 60, count: 2 },
      { pitchHz: [4200, 3200], durationMs: 45, gapMs: 30, count: 3 },
    ],
    { voiceCount: 2, jitter: 1 },
  ),
  nightingales: createBirds(
    9.6,
    [
      { pitchHz: [2300, 2500], durationMs: 330, gapMs: 130, count: 4 },
      { pitchHz: [3400, 1400], durationMs: 50, gapMs: 55, count: 9 },
      { pitchHz: [2000, 4000], durationMs: 120 },
    ],
    { voiceCount: 2, jitter: 1 },
  ),
  larks: createBirds(
    4.5,
    [
      { pitchHz: [3200, 4600], durationMs: 60, gapMs: 30, count: 6 },
      { pitchHz: [4800, 2800, 4200], durationMs: 110, gapMs: 25, count: 5 },
      { pitchHz: [3900, 3000], durationMs: 40, gapMs: 25, count: 9 },
    ],
    { jitter: 1 },
  ),
  chickadees: createBirds(
    8,
    [
      { pitchHz: [3950, 3800], durationMs: 380, gapMs: 110 },
      { pitchHz: [3350, 3300], durationMs: 400 },
    ],
    { jitter: 0.3 },
  ),
  tropicalBirds: createBirds(
    11,
    [
      { pitchHz: [900, 1000, 1900], durationMs: 420, gapMs: 260, count: 2 },
      { pitchHz: [2100, 1200], durationMs: 130, gapMs: 70, count: 6 },
    ],
    { reverb: VALLEY },
  ),
  whipPoorWills: createBirds(
    2.4,
    [
      { pitchHz: [1500, 2600], durationMs: 110, gapMs: 170 },
      { pitchHz: [1400, 1700], durationMs: 45, gapMs: 15, count: 3 },
      { pitchHz: [1500, 3200, 1900], durationMs: 300 },
    ],
    DISTANT_VOICE,
  ),
  doves: createBirds(
    10,
    [
      { pitchHz: [420, 760, 560, 500], durationMs: 950, gapMs: 350 },
      { pitchHz: [500, 520, 480], durationMs: 520, gapMs: 330, count: 3 },
    ],
    LOW_VOICE,
  ),
  cuckoos: createBirds(
    4.8,
    [
      { pitchHz: [660, 740, 680], durationMs: 170, gapMs: 190 },
      { pitchHz: [560, 570, 545], durationMs: 300 },
    ],
    { ...DISTANT_VOICE, voiceCount: 1, motion: { periodSec: 24, floor: 0.2 } },
  ),
  owls: createBirds(
    15,
    [
      { pitchHz: [310, 370, 330], durationMs: 300, gapMs: 220 },
      { pitchHz: [330, 370, 340], durationMs: 130, gapMs: 70, count: 2 },
      { pitchHz: [330, 360, 305], durationMs: 520, gapMs: 330, count: 2 },
    ],
    DISTANT_VOICE,
  ),
  loons: createBirds(
    22,
    [
      { pitchHz: [560, 680, 680, 690], durationMs: 900, gapMs: -200 },
      { pitchHz: [900, 1020, 980, 860], durationMs: 2100 },
    ],
    DISTANT_VOICE,
  ),
  woodpecker: {
    type: 'pulses',
    ratesHz: [15, 17],
    bandHz: [600, 1700],
    decayMs: 9,
    ring: 0.8,
    modeCount: 4,
    reverb: VALLEY,
    motion: { periodSec: 12, shape: [0, 0, 0, 0, 0, 0, 1, 0, 0, 0, 0, 0, 0, 0], jitter: 0.8 },
  },
} satisfies PartTable;
