import { extent } from 'simple-statistics';

import { countCycles, SAMPLE_RATE } from './loop';
import { createRandom, drawSigned, type Random } from './random';
import type { Motion } from './types';

const CONTROL_RATE_HZ = 500;
/** Gusts carry smaller, faster eddies. */
const DRIFT_OCTAVES = [
  { speed: 1, weight: 1 },
  { speed: 2.3, weight: 0.45 },
  { speed: 5.1, weight: 0.18 },
];
const MAX_CYCLE_SHIFT = 0.35;
const MAX_HEIGHT_LOSS = 0.7;

/** Interpolates `points` as a closed curve with zero slope at each point. `phase` is in [0, 1). */
function interpolateCycle(points: number[], phase: number): number {
  const index = Math.floor(phase * points.length);
  const fraction = phase * points.length - index;
  const eased = fraction * fraction * (3 - 2 * fraction);
  return points[index] + (points[(index + 1) % points.length] - points[index]) * eased;
}

function createDrift(pointCount: number, cycleCount: number, random: Random): number[] {
  const curve = new Array<number>(pointCount).fill(0);
  for (const { speed, weight } of DRIFT_OCTAVES) {
    const knots = Array.from({ length: Math.round(2 * cycleCount * speed) }, random);
    for (let index = 0; index < pointCount; index++) {
      curve[index] += weight * interpolateCycle(knots, index / pointCount);
    }
  }
  const [minimum, maximum] = extent(curve);
  return curve.map((value) => (value - minimum) / (maximum - minimum));
}

function repeatShape(
  pointCount: number,
  cycleCount: number,
  { shape, jitter }: { shape: number[]; jitter: number },
  random: Random,
): number[] {
  const curve: number[] = [];
  for (let cycle = 1; cycle <= cycleCount; cycle++) {
    const shift = cycle === cycleCount ? 0 : MAX_CYCLE_SHIFT * jitter * drawSigned(random);
    const length = Math.round(((cycle + shift) / cycleCount) * pointCount) - curve.length;
    const height = 1 - MAX_HEIGHT_LOSS * jitter * random();
    for (let index = 0; index < length; index++) {
      // Scaling about the first point keeps consecutive cycles continuous.
      curve.push(shape[0] + height * (interpolateCycle(shape, index / length) - shape[0]));
    }
  }
  return curve;
}

/** Returns one intensity per frame. Equal `seed`, `periodSec` and `jitter` give equal timing. */
export function renderMotion(motion: Motion, durationSec: number, seed: string): Float32Array {
  const { periodSec, shape, jitter = 0, floor = 0 } = motion;
  const random = createRandom(`${seed}/motion/${periodSec}`);
  const pointCount = durationSec * CONTROL_RATE_HZ;
  const cycleCount = countCycles(durationSec, periodSec);
  const curve = shape
    ? repeatShape(pointCount, cycleCount, { shape, jitter }, random)
    : createDrift(pointCount, cycleCount, random);

  const framesPerPoint = SAMPLE_RATE / CONTROL_RATE_HZ;
  const intensity = new Float32Array(pointCount * framesPerPoint);
  for (let point = 0; point < pointCount; point++) {
    const start = floor + (1 - floor) * curve[point];
    const step = ((1 - floor) * (curve[(point + 1) % pointCount] - curve[point])) / framesPerPoint;
    for (let offset = 0; offset < framesPerPoint; offset++) {
      intensity[point * framesPerPoint + offset] = start + step * offset;
    }
  }
  return intensity;
}
