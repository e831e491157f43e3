import { expect, test } from 'vitest';

import { buildPiece } from './testBuilders';
import { createTimeline } from './timeline';

test('swing delays the second eighth note and keeps the beat', () => {
  const timeline = createTimeline(buildPiece({ groove: 'brushSwing' }), 8, 0);
  expect([1, 2].map(timeline.getTimeSec)).toEqual([0.66, 1]);
});

test('stretches the last bar of four seconds', () => {
  const timeline = createTimeline(buildPiece(), 8, 0);
  expect(timeline.getTimeSec(64) - timeline.getTimeSec(56)).toBeCloseTo(5.07);
});
