import type { ChannelSample } from './activityChannels';

const HALF_LIVES_EPOCHS = [2, 6, 16, 48];
const UPDATE_RATES = HALF_LIVES_EPOCHS.map(computeUpdateRate);
// Pulls an average that has seen little data toward the channel's overall rate.
const SHRINKAGE_WEIGHT = 0.1;
// Keeps the logarithm of an idle channel finite.
const RATE_OFFSET = 0.03;

/** Logarithms of one channel's weighted averages. */
export interface ActivityRates {
  /** Over the last 1, 3, 8 and 24 minutes (half-lives). */
  recent: number[];
  /** Over every epoch so far. */
  overall: number;
}

/** The coefficient of an exponential moving average with the given half-life. */
export function computeUpdateRate(halfLifeEpochs: number): number {
  return 1 - 0.5 ** (1 / halfLifeEpochs);
}

export function createRateTracker(): (sample: ChannelSample) => ActivityRates {
  const averages = UPDATE_RATES.map((updateRate) => ({ updateRate, sum: 0, weight: 0 }));
  let totalSum = 0;
  let totalWeight = 0;

  return ({ value, weight }) => {
    totalSum += value * weight;
    totalWeight += weight;
    const overallRate = totalWeight > 0 ? totalSum / totalWeight : 0;

    const recent = averages.map((average) => {
      average.sum += average.updateRate * (value * weight - average.sum);
      average.weight += average.updateRate * (weight - average.weight);
      const shrunkSum = average.sum + SHRINKAGE_WEIGHT * overallRate;
      return Math.log(shrunkSum / (average.weight + SHRINKAGE_WEIGHT) + RATE_OFFSET);
    });
    return { recent, overall: Math.log(overallRate + RATE_OFFSET) };
  };
}
