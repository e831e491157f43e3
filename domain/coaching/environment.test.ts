import { buildSleepDays } from '@/dev/testing/nightSeries';

import { findRecurringNoise, summarizeEnvironment } from './environment';

/** A night from 23:00 to 07:00. */
function buildNightEpochs(...noisyIndexes) {
  const epochs = Array.from({ length: 960 }, (_, index) => ({
    start: Date.parse('2025-03-09T23:00Z') + index * 30_000,
    motion: null,
    sound: {
      levelDb: 30,
      snoreSec: 0,
      usableSec: 30,
      noiseSec: noisyIndexes.includes(index) ? 20 : 0,
    },
  }));
  return { epochs, timeZone: 'UTC' };
}

describe('summarizeEnvironment', () => {
  it('rates the average of the measured nights', () => {
    const nights = buildSleepDays('2025-03-10', [{ noiseDbAvg: 40 }, {}, { noiseDbAvg: 46 }]);

    expect(summarizeEnvironment(nights).noise).toEqual({
      levelDb: 43,
      rating: 'moderate',
      nightCount: 2,
    });
  });

  it('lists actionable tags by frequency', () => {
    const nights = buildSleepDays('2025-03-10', [
      { tags: ['caffeine', 'warmRoom'] },
      { tags: ['warmRoom', 'exercise'] },
    ]);

    expect(summarizeEnvironment(nights).tags).toEqual([
      { tag: 'warmRoom', nightCount: 2 },
      { tag: 'caffeine', nightCount: 1 },
    ]);
  });
});

describe('findRecurringNoise', () => {
  it('finds an hour that was noisy on three nights', () => {
    const nights = [730, 780, 830].map((index) => buildNightEpochs(index));

    expect(findRecurringNoise(nights)).toEqual({ hour: 5, nightCount: 3 });
  });

  it('counts several noises of one night once', () => {
    expect(findRecurringNoise([buildNightEpochs(730, 780, 830)])).toBeNull();
  });

  it('ignores the sound of getting into bed', () => {
    expect(findRecurringNoise([1, 2, 3].map((index) => buildNightEpochs(index)))).toBeNull();
  });
});
