/** General MIDI percussion keys. `brushTap` and `brushSwirl` need the brush kit. */
export const DRUM_PITCHES = {
  kick: 36,
  rim: 37,
  snare: 38,
  brushTap: 38,
  brushSwirl: 40,
  closedHat: 42,
  pedalHat: 44,
  ride: 51,
  shaker: 82,
} as const;

export type BassLineName = 'sustained' | 'twoFeel' | 'walking' | 'syncopated' | 'bossa';

/** A drum and its hits: one symbol per sixteenth note, `1` (softest) to `9`, or `.` for none. */
export type DrumLine = [drum: keyof typeof DRUM_PITCHES, hits: string];

export interface Groove {
  kit: 'drumKit' | 'brushKit';
  /** The first eighth note's share of a beat: 0.5 is straight, 0.67 a triplet. */
  swing: number;
  bassLines: { light: BassLineName; full: BassLineName };
  light: DrumLine[];
  /** Added to `light` in full sections. */
  full: DrumLine[];
  /** Added in the last bar of a section. */
  fill: DrumLine;
}

const LOFI = { kit: 'drumKit', bassLines: { light: 'sustained', full: 'syncopated' } } as const;
const BRUSHES = { kit: 'brushKit', bassLines: { light: 'twoFeel', full: 'walking' } } as const;

export const GROOVES = {
  backbeat: {
    ...LOFI,
    swing: 0.57,
    light: [
      ['closedHat', '7.5.7.5.7.5.7.5.'],
      ['rim', '....8.......8...'],
    ],
    full: [['kick', '8.........7.....8.....5...7.....']],
    fill: ['rim', '..............45'],
  },
  lazy: {
    ...LOFI,
    swing: 0.61,
    light: [
      ['closedHat', '7.4.7.4.7.4.7.54'],
      ['kick', '8.........6.....'],
    ],
    full: [['snare', '....6.......6.......6....3..6...']],
    fill: ['kick', '......5.......5.'],
  },
  shaker: {
    ...LOFI,
    swing: 0.56,
    light: [
      ['shaker', '5.435.4.5.435.43'],
      ['kick', '8.........6.....'],
    ],
    full: [['rim', '....8.......8.......8.......8..4']],
    fill: ['snare', '..........3...43'],
  },
  halfTime: {
    ...LOFI,
    swing: 0.59,
    light: [
      ['closedHat', '7.4.6.4.7.4.6.44'],
      ['rim', '........8.......'],
    ],
    full: [['kick', '8.........5.....8..5......5...4.']],
    fill: ['rim', '............4.5.'],
  },
  skipping: {
    ...LOFI,
    swing: 0.63,
    light: [
      ['pedalHat', '7...7.5.7...7.5.'],
      ['rim', '....8.......8...'],
    ],
    full: [
      ['kick', '8.....5...7.....8.........7...5.'],
      ['shaker', '..4...3...4...3.'],
    ],
    fill: ['snare', '..........3...4.'],
  },
  brushBallad: {
    ...BRUSHES,
    swing: 0.64,
    light: [
      ['brushSwirl', '7...6...7...6...'],
      ['pedalHat', '....6.......6...'],
    ],
    full: [['brushTap', '....6.......6.4.']],
    fill: ['ride', '........4...4.3.'],
  },
  brushSwing: {
    ...BRUSHES,
    swing: 0.66,
    light: [
      ['brushSwirl', '7.......7.......'],
      ['brushTap', '....6.4.....6.4.'],
      ['pedalHat', '....6.......6...'],
    ],
    full: [['ride', '4...5.3.4...5.3.']],
    fill: ['brushTap', '..4.......5.....'],
  },
  brushWaltz: {
    ...BRUSHES,
    swing: 0.64,
    light: [
      ['brushSwirl', '7...........'],
      ['brushTap', '....6.4.5...'],
    ],
    full: [
      ['ride', '5...4.3.4...'],
      ['pedalHat', '....6.......'],
    ],
    fill: ['brushTap', '..4.......5.'],
  },
  brushFive: {
    ...BRUSHES,
    swing: 0.63,
    light: [
      ['brushSwirl', '7...........7.......'],
      ['brushTap', '....6.4.5.......6.4.'],
    ],
    full: [['ride', '5...4.3.4...5...4...']],
    fill: ['brushTap', '..........4...5.....'],
  },
  bossa: {
    kit: 'brushKit',
    swing: 0.5,
    bassLines: { light: 'twoFeel', full: 'bossa' },
    light: [
      ['brushSwirl', '7...6...7...6...'],
      ['brushTap', '..4...5...4...5.'],
    ],
    full: [['rim', '5.....5.....5.......5.....5.....']],
    fill: ['shaker', '........3.3.4.4.'],
  },
} satisfies Record<string, Groove>;

export type GrooveName = keyof typeof GROOVES;
