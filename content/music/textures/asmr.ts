import { createStrokes, type Texture } from './texture';
import type { Layer, Motion } from '../../sounds/synthesis/types';

const PAGE_TURNS: Motion = {
  periodSec: 6,
  shape: [0, 0.5, 1, 0.3, 0.6, 0, 0],
  jitter: 0.3,
  floor: 0.15,
};
/** Fills the gaps between impacts, which would otherwise arrive out of silence. */
const ROOM_TONE: Layer = { type: 'noise', bandHz: [100, 2500], slopeDb: -4, levelDb: -9 };

export const ASMR_TEXTURES = {
  brushing: {
    layers: [
      {
        type: 'noise',
        bandHz: [700, 8000],
        slopeDb: -2,
        sweepOctaves: 1,
        flutterHz: 60,
        motion: createStrokes(2.4, 0.1),
        panPeriodSec: 9,
      },
    ],
  },
  fabric: {
    layers: [
      {
        type: 'noise',
        bandHz: [200, 4000],
        slopeDb: -3,
        sweepOctaves: 1.2,
        flutterHz: 24,
        motion: createStrokes(3.6, 0.15),
        panPeriodSec: 13,
      },
    ],
  },
  tapping: {
    layers: [
      {
        type: 'rhythm',
        bandHz: [180, 1400],
        decayMs: 16,
        ring: 0.7,
        modeCount: 5,
        periodSec: 2.3,
        steps: [0.6, 0.8, 0.7, 1, 0, 0, 0.7, 0, 0.6, 0.9, 0.7, 0, 0, 0],
        jitter: 0.4,
        panPeriodSec: 11,
      },
      ROOM_TONE,
    ],
  },
  glassTapping: {
    layers: [
      {
        type: 'rhythm',
        bandHz: [1200, 4500],
        decayMs: 18,
        ring: 0.8,
        modeCount: 4,
        periodSec: 2.9,
        steps: [0.7, 0.9, 0.6, 0, 0.8, 0, 0.6, 1, 0.7, 0.6, 0, 0],
        jitter: 0.4,
        panPeriodSec: 14,
      },
      ROOM_TONE,
    ],
  },
  clock: {
    layers: [
      {
        type: 'rhythm',
        bandHz: [1500, 5000],
        decayMs: 7,
        ring: 0.7,
        modeCount: 5,
        periodSec: 0.5,
        steps: [1, 0.7],
        panPeriodSec: 22,
      },
    ],
  },
  typing: {
    layers: [
      {
        type: 'impacts',
        bandHz: [250, 2600],
        decayMs: 10,
        ring: 0.5,
        rateHz: 11,
        motion: createStrokes(5, 0.3),
      },
      ROOM_TONE,
    ],
  },
  sand: {
    layers: [
      {
        type: 'impacts',
        bandHz: [2000, 8000],
        decayMs: 1,
        ring: 0.2,
        rateHz: 900,
        motion: createStrokes(7, 0.25),
        panPeriodSec: 15,
      },
    ],
  },
  crinkle: {
    layers: [
      {
        type: 'impacts',
        bandHz: [1200, 7000],
        decayMs: 2,
        ring: 0.2,
        rateHz: 70,
        burstSize: 6,
        motion: createStrokes(3.2, 0.2),
        panPeriodSec: 11,
      },
    ],
  },
  foam: {
    layers: [
      {
        type: 'bubbles',
        bandHz: [2800, 9000],
        rateHz: 420,
        rise: 0.05,
        motion: createStrokes(6, 0.35),
        panPeriodSec: 15,
      },
    ],
  },
  embers: {
    layers: [
      { type: 'impacts', bandHz: [800, 5500], decayMs: 2, ring: 0.2, rateHz: 30, burstSize: 4 },
      { type: 'noise', bandHz: [70, 700], slopeDb: -4, flutterHz: 9 },
    ],
  },
  pages: {
    layers: [
      {
        type: 'noise',
        bandHz: [500, 7000],
        slopeDb: -2,
        sweepOctaves: 1.5,
        flutterHz: 35,
        motion: PAGE_TURNS,
        panPeriodSec: 11,
      },
      {
        type: 'impacts',
        bandHz: [1000, 6000],
        decayMs: 2,
        ring: 0.15,
        rateHz: 90,
        motion: PAGE_TURNS,
        levelDb: -5,
      },
    ],
  },
  pencil: {
    layers: [
      {
        type: 'noise',
        bandHz: [1400, 6500],
        slopeDb: -2,
        sweepOctaves: 0.6,
        flutterHz: 110,
        motion: {
          periodSec: 1.7,
          shape: [0, 1, 0.2, 0.8, 0.1, 0.9, 0.5, 0, 0],
          jitter: 0.6,
          floor: 0.05,
        },
        panPeriodSec: 22,
      },
    ],
  },
  purring: {
    layers: [
      {
        type: 'pulses',
        bandHz: [70, 600],
        decayMs: 12,
        ring: 0.4,
        modeCount: 4,
        ratesHz: [22, 27],
        motion: createStrokes(2.8, 0.3),
      },
    ],
  },
} satisfies Record<string, Texture>;
