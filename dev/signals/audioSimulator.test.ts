import { createSnoreDetector } from '@/domain/snoring/detector/snoreDetector';

import { createAudioSimulator } from './audioSimulator';

it('generates the same audio for the same seed', () => {
  expect(createAudioSimulator(7).generateSecond('snoring')).toEqual(
    createAudioSimulator(7).generateSecond('snoring'),
  );
});

describe.each([1, 2, 42])('with seed %i', (seed) => {
  function simulateScene(scene, epochCount) {
    const simulator = createAudioSimulator(seed);
    const events = [];
    const pauses = [];
    const detector = createSnoreDetector({
      onSnoreEvent: (event) => events.push(event),
      onBreathingPause: (pause) => pauses.push(pause),
    });
    // The detector needs background audio for its baseline.
    detector.processSamples(simulator.generateSecond('quiet'), { isAppAudible: false });
    detector.takeEpochSound();
    const epochs = Array.from({ length: epochCount }, () => {
      for (let second = 0; second < 30; second++) {
        detector.processSamples(simulator.generateSecond(scene), { isAppAudible: false });
      }
      return detector.takeEpochSound();
    });
    detector.flush();
    return { events, pauses, epochs };
  }

  it('generates a quiet room without noise or snoring', () => {
    expect(simulateScene('quiet', 1).epochs).toEqual([
      { levelDb: expect.closeTo(32, -0.5), snoreSec: 0, noiseSec: 0, usableSec: 30 },
    ]);
  });

  it('generates uninterrupted snoring that the detector confirms', () => {
    const { events, pauses } = simulateScene('snoring', 4);
    expect(events.map(({ durationSec }) => Math.round(durationSec))).toEqual([117]);
    expect(pauses).toEqual([]);
  });

  it('varies the loudness of snores by more than 6 dB', () => {
    const simulator = createAudioSimulator(seed);
    const peaks = Array.from({ length: 400 }, () => simulator.generateSecond('snoring'))
      .filter((_, second) => second % 4 === 0)
      .map((samples) => Math.max(...samples));
    expect(Math.max(...peaks) / Math.min(...peaks)).toBeGreaterThan(2);
  });

  it('generates one breathing pause a minute', () => {
    expect(simulateScene('snoringWithPauses', 7).pauses).toHaveLength(3);
  });

  it('generates over 5 s of noise per epoch that is not snoring', () => {
    const { events, epochs } = simulateScene('noise', 6);
    expect(Math.min(...epochs.map(({ noiseSec }) => noiseSec))).toBeGreaterThan(5);
    expect(events).toHaveLength(0);
  });
});
