import { classifyNight } from '@/domain/phases/finalClassifier';
import { createLivePhaseClassifier } from '@/domain/phases/liveClassifier';
import { computeMotionStatistics } from '@/domain/phases/motionStatistics';
import { assessSignalQuality } from '@/domain/phases/signalQuality';

import { createMotionSimulator } from './motionSimulator';

function simulateNight(seed) {
  const simulator = createMotionSimulator(seed);
  return Array.from({ length: 960 }, () => {
    const magnitudesMg = Array.from({ length: 30 }, () => simulator.generateSecond()).flat();
    return { motion: computeMotionStatistics(magnitudesMg), sound: null };
  });
}

it('generates ten samples a second', () => {
  expect(createMotionSimulator(1).generateSecond()).toHaveLength(10);
});

it('repeats a signal only for the same seed', () => {
  const samples = createMotionSimulator(1).generateSecond();

  expect(createMotionSimulator(1).generateSecond()).toEqual(samples);
  expect(createMotionSimulator(2).generateSecond()).not.toEqual(samples);
});

describe.each([0, 1, 2, 3, 42, 20270108])('an 8-hour night of seed %d', (seed) => {
  const epochs = simulateNight(seed);
  const finalPhases = classifyNight(epochs);

  it('has good signal quality', () => {
    expect(assessSignalQuality(epochs)).toBe('good');
  });

  it.each([
    ['awake', 0.02, 0.2],
    ['rem', 0.1, 0.3],
    ['light', 0.4, 0.7],
    ['deep', 0.08, 0.3],
  ])('has a share of %s between %d and %d', (phase, minShare, maxShare) => {
    const share = finalPhases.filter((other) => other === phase).length / finalPhases.length;

    expect(share).toBeGreaterThan(minShare);
    expect(share).toBeLessThan(maxShare);
  });

  it('has ten unbroken minutes of live sleep within its first 40', () => {
    const classifier = createLivePhaseClassifier();
    const asleepFlags = epochs
      .slice(0, 80)
      .map((epoch) => Number(classifier.classifyEpoch(epoch) !== 'awake'));

    expect(asleepFlags.join('')).toContain('1'.repeat(20));
  });
});
