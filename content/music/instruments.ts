export interface Instrument {
  /** Lower-case name for track summaries. */
  label: string;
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
  piano: { label: 'piano', program: 0, range: [28, 96], envelope: 'decaying' },
  electricPiano: { label: 'electric piano', program: 4, range: [33, 88], envelope: 'decaying' },
  bellPiano: { label: 'bell piano', program: 5, range: [36, 91], envelope: 'decaying' },
  celesta: { label: 'celesta', program: 8, range: [60, 100], envelope: 'decaying' },
  musicBox: { label: 'music box', program: 10, range: [69, 100], envelope: 'decaying' },
  vibraphone: {
    label: 'vibraphone',
    program: 11,
    range: [53, 84],
    envelope: 'decaying',
    trebleLossDb: 12,
  },
  marimba: { label: 'marimba', program: 12, range: [36, 96], envelope: 'decaying' },
  chimes: { label: 'chimes', program: 14, range: [60, 84], envelope: 'decaying' },
  guitar: {
    label: 'nylon guitar',
    program: 24,
    range: [38, 81],
    envelope: 'decaying',
    trebleLossDb: 8,
  },
  jazzGuitar: { label: 'jazz guitar', program: 26, range: [40, 82], envelope: 'decaying' },
  uprightBass: { label: 'upright bass', program: 32, range: [28, 55], envelope: 'decaying' },
  electricBass: { label: 'electric bass', program: 33, range: [28, 55], envelope: 'decaying' },
  viola: { label: 'viola', program: 41, range: [48, 81], envelope: 'sustained' },
  cello: { label: 'cello', program: 42, range: [36, 69], envelope: 'sustained' },
  contrabass: { label: 'double bass', program: 43, range: [28, 55], envelope: 'sustained' },
  pizzicato: { label: 'plucked strings', program: 45, range: [36, 81], envelope: 'decaying' },
  harp: { label: 'harp', program: 46, range: [28, 91], envelope: 'decaying', trebleLossDb: 11 },
  strings: { label: 'strings', program: 49, range: [36, 84], envelope: 'sustained' },
  choir: { label: 'choir', program: 52, range: [43, 79], envelope: 'sustained' },
  mutedTrumpet: { label: 'muted trumpet', program: 59, range: [54, 81], envelope: 'sustained' },
  horn: { label: 'horn', program: 60, range: [41, 72], envelope: 'sustained' },
  saxophone: { label: 'tenor saxophone', program: 66, range: [44, 72], envelope: 'sustained' },
  clarinet: { label: 'clarinet', program: 71, range: [50, 82], envelope: 'sustained' },
  flute: { label: 'flute', program: 73, range: [59, 88], envelope: 'sustained' },
  panFlute: { label: 'pan flute', program: 75, range: [55, 86], envelope: 'sustained' },
  shakuhachi: { label: 'shakuhachi', program: 77, range: [57, 84], envelope: 'sustained' },
  ocarina: { label: 'ocarina', program: 79, range: [57, 86], envelope: 'sustained' },
  warmPad: { label: 'warm synthesizer', program: 89, range: [33, 84], envelope: 'sustained' },
  glassPad: { label: 'bowed glass', program: 92, range: [36, 88], envelope: 'sustained' },
  haloPad: { label: 'airy synthesizer', program: 94, range: [36, 84], envelope: 'sustained' },
  koto: { label: 'koto', program: 107, range: [43, 86], envelope: 'decaying' },
  kalimba: { label: 'kalimba', program: 108, range: [53, 88], envelope: 'decaying' },
  drumKit: { label: 'soft drums', program: 32, range: [35, 82], envelope: 'percussion' },
  brushKit: { label: 'brushes', program: 40, range: [35, 82], envelope: 'percussion' },
} as const satisfies Record<string, Instrument>;

export type InstrumentName = keyof typeof INSTRUMENTS;
