import { expect, test } from 'vitest';

import { buildTheme } from './testBuilders';
import { voiceChords } from './voicing';

function listVoicings(bars) {
  const { chords, melody } = buildTheme(bars);
  return voiceChords(chords, melody, [28, 96]).map((chord) => chord.pitches);
}

test('keeps the common tones of Dm7 and G7 at the same pitches', () => {
  const [first, second] = listVoicings('Dm7: f8 | G7: d8');
  expect(first.filter((pitch) => second.includes(pitch))).toEqual([53, 62]);
});

test('omits a major seventh that would lie a semitone or minor ninth under the melody', () => {
  const [pitches] = listVoicings('Cmaj7: c8');
  expect(pitches.filter((pitch) => pitch === 59 || pitch === 71)).toEqual([]);
});
