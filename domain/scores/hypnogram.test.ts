import { buildSegments } from '@/dev/testing/builders';

import { buildPhaseSegments, findAwakenings, findGaps } from './hypnogram';

describe('buildPhaseSegments', () => {
  it('joins equal epochs and leaves a hole at a gap', () => {
    expect(buildPhaseSegments(0, ['light', 'light', null, 'light'])).toEqual([
      { phase: 'light', start: 0, end: 60_000 },
      { phase: 'light', start: 90_000, end: 120_000 },
    ]);
  });
});

describe('findAwakenings', () => {
  it.each([
    [2, 1],
    [1.5, 0],
  ])('counts %d minutes of Awake between sleep as %d', (awakeMinutes, expectedCount) => {
    const segments = buildSegments([
      ['light', 60],
      ['awake', awakeMinutes],
      ['light', 60],
    ]);

    expect(findAwakenings(segments)).toHaveLength(expectedCount);
  });

  it('ignores the time before sleep onset and after final waking', () => {
    expect(
      findAwakenings(
        buildSegments([
          ['awake', 15],
          ['light', 60],
          ['awake', 10],
        ]),
      ),
    ).toEqual([]);
  });

  it('finds none in a night without sleep', () => {
    expect(findAwakenings(buildSegments([['awake', 30]]))).toEqual([]);
  });
});

describe('findGaps', () => {
  it('finds the epochs without a phase, also at either end', () => {
    const segments = buildPhaseSegments(0, [null, 'light', null, null, 'deep', null]);

    expect(findGaps({ start: 0, end: 180_000 }, segments)).toEqual([
      { start: 0, end: 30_000 },
      { start: 60_000, end: 120_000 },
      { start: 150_000, end: 180_000 },
    ]);
  });

  it('ignores an incomplete last epoch', () => {
    expect(findGaps({ start: 0, end: 59_000 }, buildPhaseSegments(0, ['light']))).toEqual([]);
  });
});
