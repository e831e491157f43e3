import {
  buildQuiet,
  buildSnores,
  buildSound,
  buildZeros,
  markPlayback,
  ROOM_DB,
  runDetector,
  startDetector,
} from '@/dev/signals/audio/detectorSteps';

describe('epoch sound', () => {
  const UNUSABLE = { levelDb: null, snoreSec: 0, noiseSec: 0, usableSec: 0 };

  it('is null when no audio arrived', () => {
    expect(runDetector([{ skippedSec: 30 }]).sound).toBeNull();
  });

  it('excludes snoring from the room level and noise', () => {
    expect(runDetector([buildSnores(5), buildQuiet(13)]).sound).toEqual({
      levelDb: expect.closeTo(30, 0),
      snoreSec: 17,
      noiseSec: 0,
      usableSec: 30,
    });
  });

  it('counts other loud sound as noise', () => {
    expect(runDetector([buildSound(12, 50), buildQuiet(18)]).sound).toEqual({
      levelDb: expect.closeTo(46, 0),
      snoreSec: 0,
      noiseSec: 12,
      usableSec: 30,
    });
  });

  it('ignores a DC offset', () => {
    expect(runDetector([buildSound(30, ROOM_DB, 2000)]).sound.levelDb).toBeCloseTo(30, 0);
  });

  it('carries over snoring that was confirmed late', () => {
    const { playSteps } = startDetector();
    playSteps(buildSnores(2, { gapSec: 19 }), buildQuiet(9));
    const sounds = [
      playSteps(buildQuiet(10), buildSnores(1), buildQuiet(19)),
      playSteps(buildQuiet(30)),
    ];
    expect(sounds.map(({ snoreSec }) => snoreSec)).toEqual([30, 11]);
  });

  it('treats all-zero audio as unusable', () => {
    expect(runDetector([buildZeros(30)]).sound).toEqual(UNUSABLE);
  });

  it('treats playback as unusable', () => {
    expect(runDetector([markPlayback(buildQuiet(22), buildSound(8, 70))]).sound).toEqual(UNUSABLE);
  });

  it.each([
    ['all-zero audio', buildZeros(60)],
    ['playback', markPlayback(buildSound(60, 70))],
  ])('keeps the room baseline across %s', (_, step) => {
    expect(runDetector([step, buildSound(4, 45), buildQuiet(6)]).sound.noiseSec).toBe(4);
  });
});
