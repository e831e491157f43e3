import { uniformFloat32 } from 'pure-rand/distribution/uniformFloat32';
import { xoroshiro128plus } from 'pure-rand/generator/xoroshiro128plus';

export interface Random {
  drawUniform(min: number, max: number): number;
  drawLogUniform(min: number, max: number): number;
  drawBoolean(probability: number): boolean;
  drawItem<Item>(items: readonly Item[]): Item;
}

export function createRandom(seed: number): Random {
  const generator = xoroshiro128plus(seed);
  // Without a jump, similar seeds start with similar values.
  generator.jump();
  const drawUniform = (min: number, max: number): number =>
    min + (max - min) * uniformFloat32(generator);
  return {
    drawUniform,
    drawLogUniform: (min, max) => min * (max / min) ** drawUniform(0, 1),
    drawBoolean: (probability) => drawUniform(0, 1) < probability,
    drawItem: (items) => items[Math.floor(drawUniform(0, items.length))],
  };
}
