import { expect, test } from 'vitest';

import { buildTheme } from '../testBuilders';
import { arrangeBass } from './bass';

test('a walking line outlines the chord and reaches the next root by step', () => {
  const chords = buildTheme('Gm7: z8 | C7: z8').chords.map((chord) => ({
    ...chord,
    line: 'walking',
  }));
  const notes = arrangeBass(chords, [28, 55], [5, 7, 9, 10, 0, 2, 4]);
  expect(notes.slice(0, 5).map((note) => note.pitch)).toEqual([43, 46, 50, 46, 48]);
});
