import { parseTheme, type Theme } from './notation';
import type { PieceDefinition } from './types';

/** Parses bars in C major and 4/4. */
export function buildTheme(bars: string): Theme {
  return parseTheme([bars], 'C major', 8);
}

export function buildPiece(overrides: Partial<PieceDefinition> = {}): PieceDefinition {
  return {
    title: 'Test Piece',
    key: 'C major',
    meter: '4/4',
    tempoBpm: 60,
    form: 'song',
    soloists: { lead: 'piano', second: 'flute' },
    accompaniment: { instrument: 'piano', themeA: 'rising', themeB: 'held' },
    bass: 'piano',
    themeA: ['C: e8 | F: f8 | C: e8 | G: d8', 'C: e8 | F: f8 | G: d8 | C: c8'],
    themeB: ['Am: c8 | Em: B8 | F: A8 | C: G8', 'Am: c8 | Em: B8 | F: A8 | G: B8'],
    ...overrides,
  };
}
