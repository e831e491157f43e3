import type { InstrumentName } from './instruments';

export interface AlarmVoice {
  instrument: InstrumentName;
  velocity: number;
  bars: string[];
}

export interface AlarmTone {
  id: string;
  key: string;
  stepsPerBar: number;
  stepSec: number;
  voices: AlarmVoice[];
}

// Phone speakers reproduce little below 400 Hz, so every voice stays at or above G4.
// Each tone ends in a rest, so that it has decayed when the loop restarts.
export const ALARM_TONES: AlarmTone[] = [
  {
    id: 'alarm_sunrise',
    key: 'D major',
    stepsPerBar: 8,
    stepSec: 0.29,
    voices: [
      {
        instrument: 'flute',
        velocity: 72,
        bars: [
          'D: d3 f a4 | G: g3 a b4 | Em: e3 g b2 a2 | A: a6 z2',
          "D: f3 a d'4 | G: b3 c' d'4 | A: e'3 d' c'2 a2 | D: d'5 z3",
        ],
      },
      {
        instrument: 'piano',
        velocity: 76,
        bars: [
          'D: A d f a f d A d | G: B d g b g d B d | Em: B e g b g e B e | A: A c e a e c A c',
          'D: A d f a f d A d | G: B d g b g d B d | A: A c e a e c e g | D: f a d2 z4',
        ],
      },
    ],
  },
  {
    id: 'alarm_chimes',
    key: 'E major',
    stepsPerBar: 8,
    stepSec: 0.42,
    voices: [
      {
        instrument: 'chimes',
        velocity: 78,
        bars: ['E: g2 e2 B2 e2 | A: c2 e2 a4 | B: f2 B2 g2 f2 | E: e4 z4'],
      },
      {
        instrument: 'celesta',
        velocity: 70,
        bars: [
          "E: z b z g' z e' z b | A: z a z c' z e' c' a | B: z b z f' z e' z d' | E: z b e' z5",
        ],
      },
    ],
  },
  {
    id: 'alarm_harp',
    key: 'Ab major',
    stepsPerBar: 12,
    stepSec: 0.16,
    voices: [
      {
        instrument: 'harp',
        velocity: 100,
        bars: [
          "Ab: A c e a e a c'3 a e c | Db: A d f a f a d'3 a f d",
          'Bbm: B d f b a f d f b3 f | Eb: G B e g e g b6',
          "Fm: c' a f c A c f a c'3 a | Db: d' a f d A d f a d'3 a",
          'Eb: b g e B G B e f g a b g | Ab: a e a4 z6',
        ],
      },
    ],
  },
  {
    id: 'alarm_marimba',
    key: 'C major',
    stepsPerBar: 8,
    stepSec: 0.21,
    voices: [
      {
        instrument: 'marimba',
        velocity: 96,
        bars: [
          "C: e g z c' z g a g | F: f a z c' z a g f | C: e g z c' z d' e' c' | G: d' z b z g z3",
          "Am: e a z c' z a e' c' | F: f a z c' z a d' c' | G: b g z d z g a b | C: c' g c' z5",
        ],
      },
      {
        instrument: 'marimba',
        velocity: 76,
        bars: [
          'C: c2 G2 e2 c2 | F: c2 A2 f2 c2 | C: c2 G2 e2 g2 | G: B2 d2 B2 G2',
          'Am: c2 A2 e2 a2 | F: c2 A2 f2 a2 | G: d2 B2 G2 d2 | C: e2 c z5',
        ],
      },
    ],
  },
  {
    id: 'alarm_music_box',
    key: 'F major',
    stepsPerBar: 6,
    stepSec: 0.3,
    voices: [
      {
        instrument: 'musicBox',
        velocity: 100,
        bars: [
          "F: a c' f'2 e' f' | Bb: d'2 b2 d'2 | F: c' d' c' a f a | C: g4 c'2",
          "F: a c' f'2 g' a' | Bb: f'2 d'2 b d' | C7: c' b g c' e' g' | F: f'3 z3",
        ],
      },
      {
        instrument: 'musicBox',
        velocity: 74,
        bars: [
          'F: f2 a2 c2 | Bb: B2 f2 d2 | F: A2 f2 c2 | C: c2 e2 g2',
          'F: f2 a2 c2 | Bb: B2 f2 d2 | C7: c2 e2 b2 | F: a3 z3',
        ],
      },
    ],
  },
];
