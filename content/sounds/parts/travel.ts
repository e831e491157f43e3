import { createSwell, type PartTable, ROOM, SLIGHT_DRIFT, VAST } from './common';
import type { Layer, Range } from '../synthesis/types';

const PASS_BY = [0, 0.08, 0.3, 1, 0.5, 0.18, 0.05];
/** The two axles of a bogie, then those of the next car. */
const AXLES = [1, 0.8, 0, 0.7, 0.6, 0, 0, 0, 0, 0, 0, 0];

function createRailJoints(periodSec: number, bandHz: Range): Layer {
  return {
    type: 'rhythm',
    periodSec,
    steps: AXLES,
    jitter: 0.15,
    bandHz,
    decayMs: 42,
    ring: 0.4,
    modeCount: 12,
    motion: SLIGHT_DRIFT,
    reverb: ROOM,
  };
}

function createPistons(firingHz: number, bandHz: Range): Layer {
  return {
    type: 'pulses',
    ratesHz: [0.9 * firingHz, firingHz],
    bandHz,
    decayMs: 20,
    ring: 0.5,
    modeCount: 8,
    motion: SLIGHT_DRIFT,
  };
}

export const TRAVEL_PARTS = {
  railJoints: createRailJoints(2, [80, 1100]),
  slowRailJoints: createRailJoints(3.6, [55, 650]),
  tramJoints: createRailJoints(2.7, [190, 2300]),
  freightJoints: createRailJoints(1.35, [65, 1600]),
  carriageRumble: {
    type: 'noise',
    bandHz: [80, 1500],
    slopeDb: -5.5,
    motion: { periodSec: 2.2, floor: 0.72 },
  },
  railResonance: {
    type: 'whistle',
    modesHz: [480, 830],
    q: 16,
    sweepOctaves: 0.3,
    motion: SLIGHT_DRIFT,
  },
  steamExhaust: {
    type: 'noise',
    bandHz: [160, 3600],
    slopeDb: -3,
    sweepOctaves: 1,
    motion: { periodSec: 0.42, shape: [0, 1, 0.55, 0.25, 0.08], floor: 0.15, jitter: 0.2 },
  },
  trainHorn: {
    type: 'tones',
    notesHz: [311, 370, 466],
    harmonics: [1, 0.5, 0.2],
    reverb: VAST,
    motion: {
      periodSec: 24,
      shape: [0, 0, 0, 0, 0, 1, 0.9, 0, 0.8, 0, 0, 0, 0, 0, 0, 0],
      jitter: 0.5,
    },
  },
  jetCabin: [
    { type: 'noise', bandHz: [50, 1100], slopeDb: -3 },
    { type: 'noise', bandHz: [900, 6000], slopeDb: -4, levelDb: -12 },
    { type: 'tones', notesHz: [104, 104.4], harmonics: [1, 0.3, 0.1], levelDb: -14 },
  ],
  propellers: {
    type: 'tones',
    notesHz: [78, 78.7],
    harmonics: [1, 0.8, 0.55, 0.3, 0.2, 0.1, 0.06],
  },
  airshipEngines: createPistons(44, [70, 420]),
  rotorBlades: createPistons(17, [60, 900]),
  dieselEngine: createPistons(29, [45, 520]),
  shipEngine: createPistons(9, [38, 260]),
  canalBoatEngine: createPistons(5.5, [75, 700]),
  roadNoise: {
    type: 'noise',
    bandHz: [45, 950],
    slopeDb: -5,
    sweepOctaves: 1,
    motion: SLIGHT_DRIFT,
  },
  tireHum: { type: 'whistle', modesHz: [210, 880], q: 6, sweepOctaves: 0.4, motion: SLIGHT_DRIFT },
  roadJoints: {
    type: 'rhythm',
    periodSec: 1.6,
    steps: [1, 0.8, 0, 0, 0, 0, 0, 0, 0],
    jitter: 0.2,
    bandHz: [50, 260],
    decayMs: 40,
    ring: 0.5,
  },
  gravelUnderTires: {
    type: 'impacts',
    rateHz: 330,
    bandHz: [450, 3800],
    decayMs: 3,
    ring: 0.4,
    burstSize: 3,
    motion: { periodSec: 1.5, floor: 0.55 },
  },
  wipers: [
    {
      type: 'noise',
      bandHz: [350, 1700],
      slopeDb: -2,
      sweepOctaves: 1,
      motion: { periodSec: 2.67, shape: [0, 1, 0.1, 0.8, 0, 0] },
    },
    {
      type: 'rhythm',
      periodSec: 2.67,
      steps: [0, 0.7, 0, 1, 0, 0],
      bandHz: [80, 420],
      decayMs: 25,
      ring: 0.5,
      levelDb: -3,
    },
  ],
  passingCars: {
    type: 'noise',
    bandHz: [110, 2000],
    slopeDb: -2.5,
    sweepOctaves: 1.3,
    panPeriodSec: 9.6,
    motion: { periodSec: 9.6, shape: PASS_BY, floor: 0.15, jitter: 0.8 },
  },
  wetTires: {
    type: 'noise',
    bandHz: [500, 8500],
    slopeDb: -2,
    sweepOctaves: 1.3,
    panPeriodSec: 12,
    motion: { periodSec: 12, shape: PASS_BY, floor: 0.1, jitter: 0.8 },
  },
  cityHum: {
    type: 'noise',
    bandHz: [50, 1400],
    slopeDb: -4,
    sweepOctaves: 0.6,
    motion: { periodSec: 6, floor: 0.65 },
  },
  tunnelResonance: {
    type: 'whistle',
    modesHz: [140, 320, 610],
    q: 5,
    sweepOctaves: 0.4,
    motion: createSwell(2.9, 0.7, 0.4),
  },
  hooves: {
    type: 'rhythm',
    periodSec: 1.15,
    steps: [1, 0.6, 0, 0.9, 0.55, 0],
    jitter: 0.35,
    bandHz: [420, 1700],
    decayMs: 15,
    ring: 0.72,
    reverb: ROOM,
  },
  balloonBurner: {
    type: 'noise',
    bandHz: [90, 3000],
    slopeDb: -3,
    sweepOctaves: 1,
    flutterHz: 22,
    motion: { periodSec: 16, shape: [0, 0, 1, 1, 0, 0, 0], jitter: 0.4 },
  },
} satisfies PartTable;
