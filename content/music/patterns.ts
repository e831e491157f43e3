/**
 * Accompaniment figures: one string per bar, one symbol per eighth note. A figure restarts at each
 * chord, and its notes ring until the chord ends.
 *
 * `1` to `4`: one voice, from the lowest. `L`, `U`: the lower or upper two voices.
 * `C`: the chord. `R`: the chord, rolled. `-`: no new note. `.`: release all notes.
 */
export const PATTERNS = {
  held: ['C'],
  rolled: ['R', 'R---3-4-'],
  halves: ['R---U---', 'R---U-2-'],
  rising: ['-1234---', '-1243-2-'],
  wave: ['-1234321', '-1324232'],
  rocking: ['-1U1U1U1', '-1U1U-2-'],
  quarters: ['1-2-4-3-', '1-3-4-2-'],
  pulse: ['C-U-C-U-'],
  picking: ['-3142314', '-31423-2'],
  tresillo: ['L--3--4-', 'L--4-23-'],
  scattered: ['L--4----', '1-3--42-'],
  afterbeat: ['--C---', '--C--3'],
  waltz: ['--C-U-', '--C-C-'],
  sarabande: ['L-R---', 'L-R--2'],
  barcarolle: ['-12421', '-13432'],
  lilt: ['1-2U-2', '1-3U--'],
  fiveWave: ['-1234-2-3-', '-1243-1-2-'],
  fiveChords: ['R-----U-2-', 'R---3-C---'],
  fiveComping: ['-C-.C.C-C.', 'C-.C-.C---'],
  laidBack: ['R----C--', 'R--U--3-'],
  charleston: ['C-.C---.', 'C-.C-.U-'],
  offbeat: ['-C--.C-.', '-C-.U---'],
  fourToBar: ['C.C.C.C.'],
  jazzWaltz: ['-C-.C.', 'C-.C--'],
  bossa: ['C-.C-.C.', '-C.C-.U-'],
} satisfies Record<string, string[]>;

export type PatternName = keyof typeof PATTERNS;
