import type { Random } from './random';

export type Range = [minimum: number, maximum: number];

/** Intensity over time, from `floor` to 1. Layers of a sound with equal timing move together. */
export interface Motion {
  periodSec: number;
  /** Evenly spaced intensities of one cycle. Without it, intensity drifts at random. */
  shape?: number[];
  /** Random variation of each cycle's length and height, from 0 to 1. */
  jitter?: number;
  floor?: number;
}

/** Turbulence: a band of noise with a constant spectral slope. */
export interface NoiseSpec {
  type: 'noise';
  bandHz: Range;
  /** In dB per octave: 0 is white, -3 pink and -6 brown. */
  slopeDb: number;
  /** How far the upper band edge falls at zero intensity. */
  sweepOctaves?: number;
  /** Rate of fast random amplitude modulation, as in a flame. */
  flutterHz?: number;
}

/** Aeolian tones: resonances whose pitch follows the air speed. */
export interface WhistleSpec {
  type: 'whistle';
  modesHz: number[];
  q: number;
  sweepOctaves?: number;
}

/** A struck body: a short noise burst and decaying modes inside `bandHz`. */
export interface Surface {
  bandHz: Range;
  decayMs: number;
  /** The modes' share of the amplitude, from 0 (a splash) to 1 (a pure ring). */
  ring: number;
  /** Number of fixed modes of a single body. Without it, every impact hits a different body. */
  modeCount?: number;
}

/** Impacts at random times: drops, crackle, gravel. */
export interface ImpactsSpec extends Surface {
  type: 'impacts';
  rateHz: number;
  /** Largest number of impacts in one burst. */
  burstSize?: number;
}

/** Impacts in a repeating pattern: clocks, rail joints, footsteps. */
export interface RhythmSpec extends Surface {
  type: 'rhythm';
  periodSec: number;
  /** Gains of evenly spaced steps; 0 is a rest. */
  steps: number[];
  /** Random variation of timing and gain, from 0 to 1. */
  jitter?: number;
}

/** A pulse train whose rate follows the intensity: stick-slip creaks, purring, pistons. */
export interface PulsesSpec extends Surface {
  type: 'pulses';
  ratesHz: Range;
}

/** Air bubbles that ring in water. */
export interface BubblesSpec {
  type: 'bubbles';
  bandHz: Range;
  rateHz: number;
  /** Relative pitch rise per decay time constant, as the bubble nears the surface. */
  rise: number;
  burstSize?: number;
}

/** Tuned bars, bells and bowls. */
export interface ChimesSpec {
  type: 'chimes';
  notesHz: number[];
  partialRatios: number[];
  decaySec: number;
  rateHz: number;
  attackMs?: number;
}

export interface Syllable {
  /** Evenly spaced points of the pitch contour. */
  pitchHz: number[];
  durationMs: number;
  gapMs?: number;
  count?: number;
}

/** Animals or devices that repeat a phrase, each voice at its own pitch and distance. */
export interface CallsSpec {
  type: 'calls';
  phrase: Syllable[];
  periodSec: number;
  voiceCount: number;
  harmonics?: number[];
  /** Rate of the pulses within a syllable, as in a croak. */
  pulseHz?: number;
  /** Random variation of timing and pitch, from 0 to 1. */
  jitter?: number;
}

/** Sustained harmonic tones: motors and drones. */
export interface TonesSpec {
  type: 'tones';
  notesHz: number[];
  harmonics: number[];
  /** Depth of each partial's independent slow fading, from 0 to 1. */
  shimmer?: number;
}

export interface BeatSpec {
  type: 'beat';
  mode: 'binaural' | 'isochronic';
  carrierHz: number;
  beatHz: number;
}

export type GeneratorSpec =
  | NoiseSpec
  | WhistleSpec
  | ImpactsSpec
  | RhythmSpec
  | PulsesSpec
  | BubblesSpec
  | ChimesSpec
  | CallsSpec
  | TonesSpec
  | BeatSpec;

export interface Reverb {
  /** Time to decay by 60 dB. */
  decaySec: number;
  /** The reverberation's share of the power, from 0 to 1. */
  wet: number;
}

/** What lies between a source and the listener. */
export interface Acoustics {
  /** Absorption by distance, a wall or water. */
  lowpassHz?: number;
  reverb?: Reverb;
}

export type Layer = GeneratorSpec &
  Acoustics & {
    /** Loudness relative to the other layers. */
    levelDb?: number;
    motion?: Motion;
    /** Time to move from one ear to the other and back. */
    panPeriodSec?: number;
  };

/** The complete input of one render. */
export interface Patch extends Acoustics {
  seed: string;
  durationSec: number;
  layers: Layer[];
}

export interface RenderContext {
  durationSec: number;
  frameCount: number;
  random: Random;
  /** The layer's motion, one value per frame. */
  intensity: Float32Array;
}
