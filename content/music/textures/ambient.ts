import { createStrokes, type Texture } from './texture';
import type { Motion } from '../../sounds/synthesis/types';

const DRIFT: Motion = { periodSec: 9, floor: 0.5 };

export const AMBIENT_TEXTURES = {
  vinyl: {
    layers: [
      { type: 'impacts', bandHz: [900, 6000], decayMs: 0.8, ring: 0.1, rateHz: 22 },
      {
        type: 'noise',
        bandHz: [120, 5000],
        slopeDb: -3,
        levelDb: -2,
        motion: { periodSec: 1.8, shape: [0, 1], floor: 0.75 },
      },
    ],
  },
  tape: {
    layers: [
      { type: 'noise', bandHz: [200, 7000], slopeDb: -3, motion: { periodSec: 5, floor: 0.85 } },
      { type: 'impacts', bandHz: [600, 3500], decayMs: 1, ring: 0.1, rateHz: 8, levelDb: -7 },
    ],
  },
  rain: {
    layers: [
      { type: 'impacts', bandHz: [900, 6000], decayMs: 4, ring: 0.3, rateHz: 160, motion: DRIFT },
      { type: 'noise', bandHz: [300, 6000], slopeDb: -3, levelDb: -4 },
    ],
  },
  stream: {
    layers: [
      { type: 'bubbles', bandHz: [450, 3000], rateHz: 140, rise: 0.08, motion: DRIFT },
      { type: 'noise', bandHz: [300, 4000], slopeDb: -3, levelDb: -8 },
    ],
  },
  drops: {
    layers: [
      {
        type: 'bubbles',
        bandHz: [600, 1900],
        rateHz: 5,
        rise: 0.12,
        reverb: { decaySec: 1.2, wet: 0.4 },
      },
      { type: 'bubbles', bandHz: [1200, 4000], rateHz: 50, rise: 0.08, levelDb: -5 },
    ],
  },
  wind: {
    layers: [{ type: 'noise', bandHz: [120, 1600], slopeDb: -4, sweepOctaves: 1.2, motion: DRIFT }],
  },
  waves: {
    layers: [
      {
        type: 'noise',
        bandHz: [100, 3500],
        slopeDb: -3,
        sweepOctaves: 2,
        motion: createStrokes(10, 0.2),
      },
    ],
  },
  bowl: {
    layers: [
      {
        type: 'chimes',
        notesHz: [130.81, 196, 261.63],
        partialRatios: [1, 1.006, 3],
        decaySec: 7,
        rateHz: 0.25,
        attackMs: 120,
      },
    ],
  },
} satisfies Record<string, Texture>;
