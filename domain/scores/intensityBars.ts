import { chunk, max, median } from 'simple-statistics';

import { EPOCH_MS, type Epoch } from '@/types/epoch';
import type { IntensityBar, SnoreEvent } from '@/types/sleep';

import { getSnoreInterval } from '../snoring/snoreEvents';

const MOVEMENT_BAR_COUNT = 72;
const SNORE_RANGE_DB = 30;
const MIN_SNORE_INTENSITY = 0.2;

/** The strongest movement in each part of the night, on a logarithmic scale above stillness. */
export function buildMovementBars(epochs: Epoch[]): IntensityBar[] {
  const deviationsMg = epochs.flatMap(({ motion }) => motion?.standardDeviationMg ?? []);
  if (deviationsMg.length === 0) return [];
  const stillnessLevel = Math.log1p(median(deviationsMg));
  const range = Math.log1p(max(deviationsMg)) - stillnessLevel;

  return chunk(epochs, Math.ceil(epochs.length / MOVEMENT_BAR_COUNT))
    .map((group) => {
      const peakMg = max(group.map(({ motion }) => motion?.standardDeviationMg ?? 0));
      const { start } = group[0];
      return {
        start,
        end: start + EPOCH_MS,
        intensity: (Math.log1p(peakMg) - stillnessLevel) / range,
      };
    })
    .filter(({ intensity }) => intensity > 0);
}

export function buildSnoringBars(events: SnoreEvent[]): IntensityBar[] {
  const loudestDb = Math.max(...events.map(({ peakDb }) => peakDb));
  return events.map((event) => ({
    ...getSnoreInterval(event),
    intensity: Math.max(MIN_SNORE_INTENSITY, 1 - (loudestDb - event.peakDb) / SNORE_RANGE_DB),
  }));
}
