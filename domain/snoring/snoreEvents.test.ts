import { buildSegments } from '@/dev/testing/builders';

import { summarizeSnoringByPhase } from './snoreEvents';

it('splits an event between the phases that it overlaps', () => {
  const segments = buildSegments([
    ['light', 10],
    ['deep', 10],
    ['rem', 10],
  ]);
  const events = [
    { start: 60_000, durationSec: 60, peakDb: 61 },
    { start: 9 * 60_000, durationSec: 120, peakDb: 55 },
  ];

  expect(summarizeSnoringByPhase(events, segments)).toEqual([
    { phase: 'light', minutes: 2, peakDb: 61 },
    { phase: 'deep', minutes: 1, peakDb: 55 },
  ]);
});
