import { describe, expect, test } from 'vitest';

import { COLLECTIONS } from '.';
import { arrangePiece } from '../arrangement';
import { isClash, listConsonantChromas, listHeldPitches } from '../harmony';
import { INSTRUMENTS } from '../instruments';
import { createLayout } from '../layout';
import { listScaleChromas, parseTheme } from '../notation';
import { STYLES } from '../styles';
import { STEPS_PER_BAR } from '../types';

const PIECES = COLLECTIONS.flatMap(({ category, pieces }) =>
  pieces.map((piece) => ({ ...piece, category })),
);

function parseThemes({ themeA, themeB, key, meter }) {
  return [themeA, themeB].map((lines) => parseTheme(lines, key, STEPS_PER_BAR[meter]));
}

function listDuplicateTitles(createFingerprint) {
  const entries = PIECES.flatMap((piece) =>
    parseThemes(piece).map((theme) => [piece.title, createFingerprint(theme).join(' ')]),
  );
  const fingerprints = entries.map(([, fingerprint]) => fingerprint);
  return entries
    .filter(([, fingerprint], index) => fingerprints.indexOf(fingerprint) !== index)
    .map(([title]) => title);
}

test('no two themes have the same progression in any key', () => {
  const titles = listDuplicateTitles(({ chords }) =>
    chords.map((chord) =>
      [chord.bassChroma, ...chord.chromas].map(
        (chroma) => (chroma + 12 - chords[0].bassChroma) % 12,
      ),
    ),
  );
  expect(titles).toEqual([]);
});

test('no two themes open with the same eight notes in any key', () => {
  const titles = listDuplicateTitles(({ melody }) =>
    melody.slice(0, 8).map((note) => [note.startStep, note.pitch - melody[0].pitch]),
  );
  expect(titles).toEqual([]);
});

describe.each(PIECES)('$title', (piece) => {
  const { sections, timeline } = createLayout(piece, STYLES[piece.category].rubato);
  const parts = arrangePiece(piece, sections);
  const scaleChromas = listScaleChromas(piece.key);
  const listNotes = (roles) =>
    parts.filter(({ role }) => roles.includes(role)).flatMap(({ notes }) => notes);

  test('lasts 180 to 215 seconds', () => {
    expect(timeline.durationSec).toBeGreaterThan(180);
    expect(timeline.durationSec).toBeLessThan(215);
  });

  test('ends on the tonic', () => {
    expect(sections.at(-1).chords.at(-1).bassChroma).toBe(scaleChromas[0]);
  });

  test('holds only melody notes that agree with their chord', () => {
    const dissonances = parseThemes(piece).flatMap(({ chords, melody }) =>
      chords.flatMap((chord) =>
        listHeldPitches(melody, chord)
          .filter((pitch) => !listConsonantChromas(chord, scaleChromas).includes(pitch % 12))
          .map((pitch) => `pitch ${pitch} over ${chord.symbol}`),
      ),
    );
    expect(dissonances).toEqual([]);
  });

  test('has no inner voice that clashes with a held melody note', () => {
    const melody = listNotes(['lead', 'second']);
    const clashes = listNotes(['countermelody', 'accompaniment', 'pad']).filter((note) =>
      listHeldPitches(melody, note).some((pitch) => isClash(pitch, note.pitch)),
    );
    expect(clashes).toEqual([]);
  });

  test('keeps every instrument in its range', () => {
    const outliers = parts.flatMap(({ instrument, notes }) => {
      const [lowest, highest] = INSTRUMENTS[instrument].range;
      return notes
        .filter(({ pitch }) => pitch < lowest || pitch > highest)
        .map(({ pitch }) => `${instrument} ${pitch}`);
    });
    expect(outliers).toEqual([]);
  });
});
