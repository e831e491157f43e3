import { expect, test } from 'vitest';

import { buildTheme } from './testBuilders';
import { voiceChords } from './voicing';

function listVoicings(bars) {
  const { chords, melody } = buildTheme(bars);
  return voiceChords(chords, melody, [28, 96]).map((chord) => chord.pitches);
}

test('moves no voice by more than a whole tone from Dm7 to G7', () => {
  const [first, second] = listVoicings('Dm7: f8 | G7: d8');
  const motions = first.map((pitch, index) => Math.abs(pitch - second[index]));
  expect(Math.max(...motions)).toBe(2);
});

test('omits a major seventh that would lie a semitone or minor ninth under the melody', () => {
  const [pitches] = listVoicings('Cmaj7: c8');
  expect(pitches.filter((pitch) => pitch === 59 || pitch === 71)).toEqual([]);
});
