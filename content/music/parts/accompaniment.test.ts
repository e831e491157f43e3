import { expect, test } from 'vitest';

import { arrangeChord } from './accompaniment';

test('notes ring until a release symbol or the end of the chord', () => {
  const chord = { startStep: 0, stepCount: 8, pitches: [52, 55, 60, 64] };
  expect(arrangeChord(chord, ['1-.4'], 8)).toMatchObject([
    { pitch: 52, startStep: 0, stepCount: 2 },
    { pitch: 64, startStep: 3, stepCount: 5 },
  ]);
});
