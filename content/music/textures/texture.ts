import type { Layer, Motion } from '../../sounds/synthesis/types';

export interface Texture {
  /** Pitched layers are written in C and transposed to the piece's key. */
  layers: Layer[];
}

export function createStrokes(periodSec: number, floor: number): Motion {
  return { periodSec, shape: [0, 1, 0.6], jitter: 0.35, floor };
}
