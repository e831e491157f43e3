export interface Instrument {
  /** Zero-based General MIDI program. */
  program: number;
  /** Lowest and highest MIDI pitch that a part may use. */
  range: readonly [number, number];
  /** A sustained instrument is bowed, blown or sung, so its long notes swell. */
  envelope: 'decaying' | 'sustained' | 'percussion';
  /** How much quieter the preset's samples are at C6 than at C5. */
  trebleLossDb?: number;
}

export const INSTRUMENTS = {
  piano: { program: 0, range: [28, 96], envelope: 'decaying' },
  electricPiano: { program: 4, range: [33, 88], envelope: 'decaying' },
  bellPiano: { program: 5, range: [36, 91], envelope: 'decaying' },
  celesta: { program: 8, range: [60, 100], envelope: 'decaying' },
  musicBox: { program: 10, range: [69, 100], envelope: 'decaying' },
  vibraphone: { program: 11, range: [53, 84], envelope: 'decaying', trebleLossDb: 12 },
  marimba: { program: 12, range: [36, 96], envelope: 'decaying' },
  chimes: { program: 14, range: [60, 84], envelope: 'decaying' },
  guitar: { program: 24, range: [38, 81], envelope: 'decaying', trebleLossDb: 8 },
  jazzGuitar: { program: 26, range: [40, 82], envelope: 'decaying' },
  uprightBass: { program: 32, range: [28, 55], envelope: 'decaying' },
  electricBass: { program: 33, range: [28, 55], envelope: 'decaying' },
  viola: { program: 41, range: [48, 81], envelope: 'sustained' },
  cello: { program: 42, range: [36, 69], envelope: 'sustained' },
  contrabass: { program: 43, range: [28, 55], envelope: 'sustained' },
  pizzicato: { program: 45, range: [36, 81], envelope: 'decaying' },
  harp: { program: 46, range: [28, 91], envelope: 'decaying', trebleLossDb: 11 },
  strings: { program: 49, range: [36, 84], envelope: 'sustained' },
  choir: { program: 52, range: [43, 79], envelope: 'sustained' },
  mutedTrumpet: { program: 59, range: [54, 81], envelope: 'sustained' },
  horn: { program: 60, range: [41, 72], envelope: 'sustained' },
  saxophone: { program: 66, range: [44, 72], envelope: 'sustained' },
  clarinet: { program: 71, range: [50, 82], envelope: 'sustained' },
  flute: { program: 73, range: [59, 88], envelope: 'sustained' },
  panFlute: { program: 75, range: [55, 86], envelope: 'sustained' },
  shakuhachi: { program: 77, range: [57, 84], envelope: 'sustained' },
  ocarina: { program: 79, range: [57, 86], envelope: 'sustained' },
  warmPad: { program: 89, range: [33, 84], envelope: 'sustained' },
  glassPad: { program: 92, range: [36, 88], envelope: 'sustained' },
  haloPad: { program: 94, range: [36, 84], envelope: 'sustained' },
  koto: { program: 107, range: [43, 86], envelope: 'decaying' },
  kalimba: { program: 108, range: [53, 88], envelope: 'decaying' },
  drumKit: { program: 32, range: [35, 82], envelope: 'percussion' },
  brushKit: { program: 40, range: [35, 82], envelope: 'percussion' },
} as const satisfies Record<string, Instrument>;

export type InstrumentName = keyof typeof INSTRUMENTS;
