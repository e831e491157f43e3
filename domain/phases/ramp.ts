import { clamp } from '@/utils/clamp';

/** A soft threshold: 0 up to `start`, 1 from `end`, and linear between them. */
export function computeRamp(value: number, start: number, end: number): number {
  return clamp((value - start) / (end - start), 0, 1);
}
