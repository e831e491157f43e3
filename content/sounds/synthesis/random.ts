import { createHash } from 'node:crypto';

/** Returns a uniform value in [0, 1). */
export type Random = () => number;

const UINT32_RANGE = 2 ** 32;

/** Xorshift32, which is fast enough to draw every sample of a noise layer. */
export function createRandom(seed: string): Random {
  const state = Int32Array.of(createHash('sha256').update(seed).digest().readInt32LE() | 1);
  return () => {
    let value = state[0];
    value ^= value << 13;
    value ^= value >>> 17;
    value ^= value << 5;
    state[0] = value;
    return (value >>> 0) / UINT32_RANGE;
  };
}

/** Returns a uniform value in [-1, 1). */
export function drawSigned(random: Random): number {
  return 2 * random() - 1;
}

export function drawLogUniform(random: Random, [minimum, maximum]: [number, number]): number {
  return minimum * (maximum / minimum) ** random();
}

export function drawItem<Item>(random: Random, items: Item[]): Item {
  return items[Math.floor(random() * items.length)];
}
