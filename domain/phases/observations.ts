import { quantile, quantileSorted } from 'simple-statistics';

import type { EpochSignals, MotionStatistics } from '@/types/epoch';

const NOISE_FLOOR_QUANTILE = 0.2;
// Below any accelerometer's noise; these keep ratios finite when a sensor repeats one value.
const MIN_MEAN_DELTA_MG = 0.1;
const MIN_PEAK_DELTA_MG = 0.4;

interface EpochDeltas {
  epochIndex: number;
  meanDeltaMg: number;
  peakDeltaMg: number;
}

/** A measured epoch. Ratios are to the night's noise floor, so the sensor's gain cancels. */
export interface Observation extends EpochDeltas {
  meanRatio: number;
  peakRatio: number;
}

function getDeltas(epochIndex: number, motion: MotionStatistics): EpochDeltas {
  return {
    epochIndex,
    meanDeltaMg: Math.max(motion.meanAbsoluteDeltaMg, MIN_MEAN_DELTA_MG),
    peakDeltaMg: Math.max(motion.maxAbsoluteDeltaMg, MIN_PEAK_DELTA_MG),
  };
}

function addRatios(deltas: EpochDeltas, meanFloorMg: number, peakFloorMg: number): Observation {
  return {
    ...deltas,
    meanRatio: deltas.meanDeltaMg / meanFloorMg,
    peakRatio: deltas.peakDeltaMg / peakFloorMg,
  };
}

function createRunningFloor(): (valueMg: number) => number {
  const sortedMg: number[] = [];
  return (valueMg) => {
    const index = sortedMg.findIndex((otherMg) => otherMg > valueMg);
    sortedMg.splice(index === -1 ? sortedMg.length : index, 0, valueMg);
    return quantileSorted(sortedMg, NOISE_FLOOR_QUANTILE);
  };
}

/** Relates each epoch to the noise floor of the epochs seen so far. */
export function createLiveObserver(): (
  epochIndex: number,
  motion: MotionStatistics,
) => Observation {
  const updateMeanFloor = createRunningFloor();
  const updatePeakFloor = createRunningFloor();
  return (epochIndex, motion) => {
    const deltas = getDeltas(epochIndex, motion);
    return addRatios(
      deltas,
      updateMeanFloor(deltas.meanDeltaMg),
      updatePeakFloor(deltas.peakDeltaMg),
    );
  };
}

/** Relates each epoch to the noise floor of the whole night. Gaps are omitted. */
export function observeNight(epochs: readonly EpochSignals[]): Observation[] {
  const measured = epochs.flatMap(({ motion }, index) =>
    motion ? [getDeltas(index, motion)] : [],
  );
  if (measured.length === 0) return [];

  const meanDeltasMg = measured.map((deltas) => deltas.meanDeltaMg);
  const peakDeltasMg = measured.map((deltas) => deltas.peakDeltaMg);
  const meanFloorMg = quantile(meanDeltasMg, NOISE_FLOOR_QUANTILE);
  const peakFloorMg = quantile(peakDeltasMg, NOISE_FLOOR_QUANTILE);
  return measured.map((deltas) => addRatios(deltas, meanFloorMg, peakFloorMg));
}
