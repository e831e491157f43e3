import { EPOCH_SEC, type EpochSignals } from '@/types/epoch';
import type { SignalQuality } from '@/types/sleep';

import { observeNight, type Observation } from './observations';

const EPOCHS_PER_HOUR = 3600 / EPOCH_SEC;
// Handling the phone at either end of the night says nothing about where it lay in between.
const HANDLING_EPOCHS = 60;
const MAX_HANDLING_SHARE = 0.2;
// Peaks of white noise stay under twice their floor.
const DETECTABLE_PEAK_RATIO = 2.5;
const CLEAR_PEAK_RATIO = 10;
const MIN_DETECTABLE_MOVEMENTS_PER_HOUR = 0.3;
const MIN_CLEAR_MOVEMENTS_PER_HOUR = 1;

/** Counts runs of epochs above `minPeakRatio`, so that long use of the phone is one movement. */
function countMovements(observations: readonly Observation[], minPeakRatio: number): number {
  const isMoving = observations.map(({ peakRatio }) => peakRatio >= minPeakRatio);
  // A run already under way at index 0 continues the initial handling.
  return isMoving.filter((value, index) => value && index > 0 && !isMoving[index - 1]).length;
}

export function assessSignalQuality(epochs: readonly EpochSignals[]): SignalQuality {
  const observations = observeNight(epochs);
  if (observations.length === 0) return 'none';

  const margin = Math.min(HANDLING_EPOCHS, Math.floor(observations.length * MAX_HANDLING_SHARE));
  const interior = observations.slice(margin, observations.length - margin);
  const hours = interior.length / EPOCHS_PER_HOUR;

  const detectablePerHour = countMovements(interior, DETECTABLE_PEAK_RATIO) / hours;
  if (detectablePerHour < MIN_DETECTABLE_MOVEMENTS_PER_HOUR) return 'none';
  const clearPerHour = countMovements(interior, CLEAR_PEAK_RATIO) / hours;
  return clearPerHour < MIN_CLEAR_MOVEMENTS_PER_HOUR ? 'weak' : 'good';
}
