import { uniformFloat32 } from 'pure-rand/distribution/uniformFloat32';
import { xoroshiro128plus } from 'pure-rand/generator/xoroshiro128plus';

/** Returns a uniform value from 0 up to, but excluding, 1. */
export type RandomSource = () => number;

export function createRandomSource(seed: number): RandomSource {
  const generator = xoroshiro128plus(seed);
  // Without a jump, small seeds start with similar values.
  generator.jump();
  return () => uniformFloat32(generator);
}

/** Draws zero-mean normal values by the Box-Muller transform. */
export function drawNormalValues(random: RandomSource, count: number, sigma: number): number[] {
  const values: number[] = [];
  while (values.length < count) {
    const radius = sigma * Math.sqrt(-2 * Math.log(1 - random()));
    values.push(radius * Math.cos(2 * Math.PI * random()));
  }
  return values;
}
