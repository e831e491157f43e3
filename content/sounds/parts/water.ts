import { BREEZE, type PartTable, ROOM, shareMotion, SPRAY } from './common';
import type { Motion } from '../synthesis/types';

const EDDIES: Motion = { periodSec: 0.6, floor: 0.45 };
const STROKE = [0, 0.7, 1, 0.6, 0.25, 0.1, 0.04, 0];

export const WATER_PARTS = {
  trickle: shareMotion(EDDIES, [
    { type: 'bubbles', rateHz: 45, bandHz: [700, 5200], rise: 0.06, burstSize: 4 },
    SPRAY,
  ]),
  brook: [
    {
      type: 'bubbles',
      rateHz: 260,
      bandHz: [420, 4200],
      rise: 0.045,
      burstSize: 4,
      motion: EDDIES,
    },
    { type: 'bubbles', rateHz: 1500, bandHz: [1200, 10000], rise: 0.03, levelDb: -6 },
    { ...SPRAY, motion: EDDIES },
  ],
  creek: {
    type: 'bubbles',
    rateHz: 900,
    bandHz: [600, 8000],
    rise: 0.035,
    burstSize: 3,
    motion: EDDIES,
  },
  gurgle: { type: 'bubbles', rateHz: 20, bandHz: [190, 1000], rise: 0.1, burstSize: 5 },
  riverFlow: [
    { type: 'noise', bandHz: [110, 2200], slopeDb: -3, motion: { periodSec: 4, floor: 0.75 } },
    { type: 'bubbles', rateHz: 450, bandHz: [220, 1900], rise: 0.05, motion: EDDIES },
  ],
  rapids: [
    { type: 'noise', bandHz: [220, 7500], slopeDb: -3, flutterHz: 5 },
    { type: 'bubbles', rateHz: 1800, bandHz: [300, 4500], rise: 0.06, motion: EDDIES },
  ],
  waterfall: [
    { type: 'noise', bandHz: [50, 7000], slopeDb: -4 },
    { type: 'impacts', rateHz: 1100, bandHz: [150, 3000], decayMs: 6, ring: 0.1, levelDb: -5 },
  ],
  splashes: {
    type: 'impacts',
    rateHz: 60,
    bandHz: [900, 8000],
    decayMs: 12,
    ring: 0.05,
    burstSize: 3,
  },
  slowDrips: { type: 'bubbles', rateHz: 2.2, bandHz: [550, 2200], rise: 0.16 },
  thawDrips: { type: 'bubbles', rateHz: 9, bandHz: [1300, 4200], rise: 0.12 },
  largeBubbles: { type: 'bubbles', rateHz: 7, bandHz: [85, 380], rise: 0.16, burstSize: 2 },
  airStone: { type: 'bubbles', rateHz: 85, bandHz: [520, 1400], rise: 0.1, reverb: ROOM },
  jets: { type: 'bubbles', rateHz: 420, bandHz: [130, 1200], rise: 0.09, motion: EDDIES },
  simmer: { type: 'bubbles', rateHz: 40, bandHz: [300, 2200], rise: 0.25, reverb: ROOM },
  steam: { type: 'noise', bandHz: [2200, 7500], slopeDb: -3, motion: BREEZE },
  paddleStrokes: shareMotion({ periodSec: 4, shape: STROKE, floor: 0.12, jitter: 0.25 }, [
    { type: 'bubbles', rateHz: 150, bandHz: [240, 2800], rise: 0.07, burstSize: 3 },
    SPRAY,
    { type: 'noise', bandHz: [180, 3600], slopeDb: -3, sweepOctaves: 1.5, levelDb: -4 },
  ]),
  wheelBuckets: shareMotion({ periodSec: 1.3, shape: [0, 1, 0.6, 0.2], floor: 0.3, jitter: 0.2 }, [
    { type: 'bubbles', rateHz: 500, bandHz: [300, 4200], rise: 0.07 },
    { type: 'noise', bandHz: [300, 6000], slopeDb: -3, sweepOctaves: 1, levelDb: -3 },
  ]),
  diverBreaths: [
    {
      type: 'bubbles',
      rateHz: 260,
      bandHz: [140, 1100],
      rise: 0.1,
      motion: { periodSec: 8, shape: [0, 0, 0, 0, 1, 0.9, 0.5, 0.15] },
    },
    {
      type: 'noise',
      bandHz: [900, 3200],
      slopeDb: -2,
      levelDb: -7,
      motion: { periodSec: 8, shape: [0, 1, 0.8, 0, 0, 0, 0, 0] },
    },
  ],
} satisfies PartTable;
