import {
  buildQuiet,
  buildSnores,
  buildSound,
  buildZeros,
  markPlayback,
  runDetector,
} from '@/dev/signals/audio/detectorSteps';

describe('breathing pauses', () => {
  const detectPausesAround = (...steps) =>
    runDetector([buildSnores(3), ...steps, buildSnores(3)]).pauses;

  it.each([10, 60, 120])('reports %d s of quiet between snores', (durationSec) => {
    expect(detectPausesAround(buildQuiet(durationSec))).toEqual([{ startSec: 29, durationSec }]);
  });

  it.each([9.95, 120.05])('ignores %d s of quiet between snores', (durationSec) => {
    expect(detectPausesAround(buildQuiet(durationSec))).toEqual([]);
  });

  it('allows sound within 6 dB of the baseline', () => {
    expect(detectPausesAround(buildQuiet(7), buildSound(1, 35.5), buildQuiet(7))).toEqual([
      { startSec: 29, durationSec: 15 },
    ]);
  });

  it('starts after the exhalation', () => {
    expect(detectPausesAround(buildQuiet(0.5), buildSound(1, 38), buildQuiet(12))).toEqual([
      { startSec: 30.5, durationSec: 12 },
    ]);
  });

  it.each([
    ['sound 7 dB above the baseline', buildSound(1, 37)],
    ['all-zero audio', buildZeros(1)],
    ['missing audio', { skippedSec: 1 }],
    ['playback', markPlayback(buildQuiet(1))],
  ])('does not span %s', (_, step) => {
    expect(detectPausesAround(buildQuiet(12), step, buildQuiet(12))).toEqual([]);
  });

  it('reports none when snoring stops for the night', () => {
    expect(runDetector([buildSnores(10), buildQuiet(600)]).pauses).toEqual([]);
  });

  it('reports none when samples turn to zero for the night', () => {
    expect(runDetector([buildSnores(10), buildZeros(600)]).pauses).toEqual([]);
  });

  it('must end with confirmed snoring', () => {
    expect(runDetector([buildSnores(3), buildQuiet(90), buildSnores(2)]).pauses).toEqual([]);
  });

  it('must follow confirmed snoring', () => {
    expect(runDetector([buildSnores(1), buildQuiet(90), buildSnores(3)]).pauses).toEqual([]);
  });
});
