import { uniformFloat64 } from 'pure-rand/distribution/uniformFloat64';
import { mersenne } from 'pure-rand/generator/mersenne';

/** Returns a uniform value from 0 up to, but excluding, 1. */
export type RandomSource = () => number;

export function createRandomSource(seed: number): RandomSource {
  const generator = mersenne(seed);
  return () => uniformFloat64(generator);
}

/** Draws zero-mean normal values by the Box-Muller transform. */
export function drawNormalValues(random: RandomSource, count: number, sigma: number): number[] {
  return Array.from(
    { length: count },
    () => sigma * Math.sqrt(-2 * Math.log(1 - random())) * Math.cos(2 * Math.PI * random()),
  );
}
