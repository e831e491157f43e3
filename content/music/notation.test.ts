import { expect, test } from 'vitest';

import { parseTheme } from './notation';
import { buildTheme } from './testBuilders';

test('applies the key signature, accidentals and octave marks', () => {
  const { melody } = parseTheme(["D: F =F ^G _B A, c'"], 'D major', 6);
  expect(melody.map((note) => note.pitch)).toEqual([66, 65, 68, 70, 57, 85]);
});

test('skips rests and extends a tied note across the bar line', () => {
  expect(buildTheme('C: z2 c6 | F: -3 z5').melody).toEqual([
    { pitch: 72, startStep: 2, stepCount: 9 },
  ]);
});

test('divides a bar evenly between its chords and reads a slash bass', () => {
  expect(buildTheme('C G7/B: d8').chords[1]).toEqual({
    symbol: 'G7/B',
    startStep: 4,
    stepCount: 4,
    bassChroma: 11,
    chromas: [7, 11, 2, 5],
  });
});

test.each([
  ['C: c4 d3', 'bar "c4 d3" has 7 eighth notes, expected 8'],
  ['Cxyz: c8', 'chord "Cxyz" is unknown'],
  ['C: h8', 'note "h8" is invalid'],
  ['C: c2 z2 -4', 'tie in bar "c2 z2 -4" follows no note'],
  ['c8', 'bar "c8" is not in the form "chords: notes"'],
])('rejects "%s"', (bars, expectedMessage) => {
  expect(() => buildTheme(bars)).toThrow(expectedMessage);
});
