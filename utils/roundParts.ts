import { sum } from 'simple-statistics';

/** Rounds by largest remainder, so that the parts add up to their rounded sum. */
export function roundParts(parts: number[]): number[] {
  const roundedParts = parts.map(Math.floor);
  const missingCount = Math.round(sum(parts)) - sum(roundedParts);
  const indexesByRemainder = [...parts.keys()].sort((a, b) => (parts[b] % 1) - (parts[a] % 1));
  for (const index of indexesByRemainder.slice(0, missingCount)) roundedParts[index] += 1;
  return roundedParts;
}
