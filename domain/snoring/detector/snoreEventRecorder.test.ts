import { buildQuiet, buildSnores, runDetector } from '@/dev/signals/audio/detectorSteps';

describe('clips', () => {
  const countSnoreSec = (clip) => clip.filter((sample) => sample > 1000).length / 8000;

  it('starts 1 s before the first snore and lasts 15 s', () => {
    const [clip] = runDetector([buildSnores(10)]).clips;
    expect(clip.length).toBe(240_000);
    expect(clip.indexOf(-1036)).toBe(16_000);
  });

  it('ends 1 s after the last snore', () => {
    expect(runDetector([buildSnores(3), buildQuiet(30)]).clips[0].length).toBe(176_000);
  });

  it('contains the confirming snore when snores are far apart', () => {
    expect(countSnoreSec(runDetector([buildSnores(3, { gapSec: 25 })]).clips[0])).toBe(1);
  });

  it('keeps its audio across a long skip', () => {
    expect(countSnoreSec(runDetector([buildSnores(3), { skippedSec: 3600 }]).clips[0])).toBe(3);
  });
});
