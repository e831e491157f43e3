import type { ImpactsSpec, Layer, Motion, Reverb } from '../synthesis/types';

/** A part is one audible source, such as a tin roof or an owl: a layer, or several that belong together. */
export type PartTable = Record<string, Layer | Layer[]>;

export const ROOM: Reverb = { decaySec: 0.45, wet: 0.08 };
export const TILED_ROOM: Reverb = { decaySec: 1, wet: 0.35 };
export const FOREST: Reverb = { decaySec: 1.5, wet: 0.18 };
export const VALLEY: Reverb = { decaySec: 2.8, wet: 0.55 };
export const CAVE: Reverb = { decaySec: 4, wet: 0.6 };
export const VAST: Reverb = { decaySec: 7, wet: 0.8 };

export const BREEZE: Motion = { periodSec: 11, floor: 0.4 };
export const GUSTS: Motion = { periodSec: 7, floor: 0.25 };
export const SLIGHT_DRIFT: Motion = { periodSec: 9, floor: 0.75 };

/** The droplets that moving water throws up. Bubbles alone sound synthetic. */
export const SPRAY: Layer & ImpactsSpec = {
  type: 'impacts',
  rateHz: 350,
  bandHz: [1500, 11000],
  decayMs: 5,
  ring: 0.05,
  burstSize: 3,
  levelDb: -10,
};

/** A symmetric rise and fall. */
export function createSwell(periodSec: number, floor: number, jitter = 0): Motion {
  return { periodSec, shape: [0, 1], floor, jitter };
}

/** Gives all layers the same motion. */
export function shareMotion(motion: Motion, layers: Layer[]): Layer[] {
  return layers.map((layer) => ({ ...layer, motion }));
}
