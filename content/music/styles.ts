import type { Acoustics } from '../sounds/synthesis/types';

export interface Style {
  /** How much a phrase slows toward its edges, as a fraction of the tempo. */
  rubato: number;
  /** MIDI velocity of the melody. Lower values select softer samples. */
  velocity: number;
  /** Loudness of the background texture relative to the melody. */
  textureLevelDb: number;
  acoustics: Acoustics;
}

export const STYLES = {
  sleep: {
    rubato: 0.07,
    velocity: 54,
    textureLevelDb: -18,
    acoustics: { lowpassHz: 5200, reverb: { decaySec: 3.2, wet: 0.24 } },
  },
  lofi: {
    rubato: 0,
    velocity: 62,
    textureLevelDb: -19,
    acoustics: { lowpassHz: 4600, reverb: { decaySec: 1.3, wet: 0.1 } },
  },
  cello: {
    rubato: 0.08,
    velocity: 62,
    textureLevelDb: -18,
    acoustics: { lowpassHz: 5000, reverb: { decaySec: 2.4, wet: 0.2 } },
  },
  jazz: {
    rubato: 0,
    velocity: 62,
    textureLevelDb: -19,
    acoustics: { lowpassHz: 7500, reverb: { decaySec: 1.5, wet: 0.11 } },
  },
  meditation: {
    rubato: 0.05,
    velocity: 54,
    textureLevelDb: -14,
    acoustics: { lowpassHz: 4400, reverb: { decaySec: 4.5, wet: 0.32 } },
  },
  asmr: {
    rubato: 0.04,
    velocity: 46,
    textureLevelDb: -8,
    acoustics: { lowpassHz: 4200, reverb: { decaySec: 1.4, wet: 0.1 } },
  },
} satisfies Record<string, Style>;

export type MusicCategory = keyof typeof STYLES;
