import { expect, test } from 'vitest';

import { createLayout } from './layout';
import { buildPiece } from './testBuilders';

test.each([
  [60, 7],
  [90, 10],
])('a piece at %i bpm has %i sections', (tempoBpm, expectedCount) => {
  expect(createLayout(buildPiece({ tempoBpm }), 0).sections).toHaveLength(expectedCount);
});

test('rejects a theme that is not eight bars long', () => {
  expect(() => createLayout(buildPiece({ themeB: ['C: c8 | G: d8'] }), 0)).toThrow(
    'themeB has 2 bars, expected 8',
  );
});

test('rejects a tempo at which the form ends too early', () => {
  expect(() => createLayout(buildPiece({ tempoBpm: 200 }), 0)).toThrow(
    'tempoBpm 200 is too fast to fill 181 s',
  );
});
