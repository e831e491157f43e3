import { buildSegments } from '@/dev/testing/builders';

import { buildPhaseSegments, findAwakenings } from './hypnogram';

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
