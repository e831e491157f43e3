import fc from 'fast-check';

import {
  buildQuiet,
  buildSnores,
  buildSound,
  markPlayback,
  runDetector,
  startDetector,
} from '@/dev/signals/audio/detectorSteps';

describe('snore events', () => {
  it('spans the first snore to the end of the last', () => {
    expect(runDetector([buildSnores(3)]).events).toEqual([
      { startSec: 20, durationSec: 9, peakDb: expect.closeTo(60) },
    ]);
  });

  it.each([
    [{ durationSec: 0.45 }, 0],
    [{ durationSec: 0.5 }, 1],
    [{ durationSec: 3 }, 1],
    [{ durationSec: 3.05 }, 0],
    [{ durationSec: 6 }, 0],
    [{ levelDb: 39.5 }, 0],
    [{ levelDb: 40.5 }, 1],
    [{ gapSec: 29 }, 1],
    [{ gapSec: 29.5 }, 0],
    [{ durationSec: 0.5, gapSec: 0.5 }, 0],
  ])('counts three sounds with %j as %i events', (options, expectedCount) => {
    expect(runDetector([buildSnores(3, options)]).events).toHaveLength(expectedCount);
  });

  it('ignores two snores', () => {
    expect(runDetector([buildSnores(2)]).events).toEqual([]);
  });

  it('ignores sounds that the classifier rejects', () => {
    expect(runDetector([buildSnores(5)], () => 0.1).events).toEqual([]);
  });

  it('ignores a few accepted sounds among many rejected ones', () => {
    let candidateIndex = 0;
    expect(runDetector([buildSnores(15)], () => Number(candidateIndex++ % 5 === 0)).events).toEqual(
      [],
    );
  });

  it('separates a snore from the audible breathing that follows it', () => {
    const breath = [buildSound(1.5, 50), buildSound(2, 37), buildQuiet(2)];
    expect(runDetector([breath, breath, breath]).events).toMatchObject([
      { startSec: 20, durationSec: 12.5 },
    ]);
  });

  it('splits a long run into events of at most 120 s', () => {
    expect(runDetector([buildSnores(40)]).events).toMatchObject([
      { startSec: 20, durationSec: 117 },
      { startSec: 140, durationSec: 37 },
    ]);
  });

  it('reports an event without a flush once snoring has stopped', () => {
    const { events, playSteps } = startDetector();
    playSteps(buildSnores(3), buildQuiet(65));
    expect(events).toHaveLength(1);
  });

  it('ends an event at missing audio and counts the skipped time', () => {
    expect(runDetector([buildSnores(3), { skippedSec: 20 }, buildSnores(3)]).events).toMatchObject([
      { startSec: 20, durationSec: 9 },
      { startSec: 49, durationSec: 9 },
    ]);
  });

  it('rejects a negative skipped duration', () => {
    expect(() => runDetector([{ skippedSec: -1 }])).toThrow(
      'durationSec must be finite and not negative, received -1',
    );
  });

  it('gives the same results for any chunk size', () => {
    const steps = [buildSnores(3), buildQuiet(12), buildSnores(2)].flat();
    const { clips: expectedClips, ...expected } = runDetector(steps);
    const property = fc.property(fc.integer({ min: 50, max: 20_000 }), (size) => {
      const chunks = steps.flatMap((step) =>
        Array.from({ length: Math.ceil(step.samples.length / size) }, (_, index) => ({
          ...step,
          samples: step.samples.subarray(index * size, (index + 1) * size),
        })),
      );
      const { clips, ...results } = runDetector(chunks);
      expect(results).toEqual(expected);
      expect(Buffer.from(clips[0].buffer).equals(Buffer.from(expectedClips[0].buffer))).toBe(true);
    });
    fc.assert(property, { seed: 1, numRuns: 10 });
  });
});

describe('under playback', () => {
  const detectEvents = (steps, probability = 1) =>
    runDetector([markPlayback(buildQuiet(20), ...steps)], () => probability).events;

  it('reports six regular snores', () => {
    expect(detectEvents([buildSnores(6)])).toMatchObject([{ startSec: 40, durationSec: 21 }]);
  });

  it('ignores five snores', () => {
    expect(detectEvents([buildSnores(5)])).toEqual([]);
  });

  it('ignores irregular sounds', () => {
    expect(detectEvents([buildSnores(4), buildQuiet(8), buildSnores(4)])).toEqual([]);
  });

  it('ignores sounds of moderate probability', () => {
    expect(detectEvents([buildSnores(10)], 0.7)).toEqual([]);
  });

  it('does not extend a run with the alarm', () => {
    expect(
      runDetector([buildSnores(3), buildQuiet(3), markPlayback(buildSnores(3))]).events,
    ).toMatchObject([{ startSec: 20, durationSec: 9 }]);
  });
});
