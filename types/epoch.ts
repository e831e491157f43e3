import type { Timestamp } from './time';

export const EPOCH_SEC = 30;
export const EPOCH_MS = EPOCH_SEC * 1000;
export const MOTION_SAMPLE_RATE_HZ = 10;
export const AUDIO_SAMPLE_RATE_HZ = 16_000;

/** In hypnogram order, top to bottom. */
export const PHASES = ['awake', 'rem', 'light', 'deep'] as const;
export type Phase = (typeof PHASES)[number];

/** Statistics of one epoch's acceleration magnitude, in thousandths of g. */
export interface MotionStatistics {
  standardDeviationMg: number;
  meanAbsoluteDeltaMg: number;
  maxAbsoluteDeltaMg: number;
}

/** What the microphone measured during one epoch. */
export interface EpochSound {
  /** Room level without snoring or the app's playback, in approximate dB SPL; null if unmeasured. */
  levelDb: number | null;
  /** Seconds inside confirmed snoring. */
  snoreSec: number;
  /** Seconds of sound 10 dB or more above the baseline that is neither snoring nor playback. */
  noiseSec: number;
  /** Seconds in which a breathing pause could have been detected. */
  usableSec: number;
}

export interface EpochSignals {
  /** Null when too few samples arrived: the epoch is a gap. */
  motion: MotionStatistics | null;
  /** Null when no audio arrived. */
  sound: EpochSound | null;
}

/** A stored epoch, with everything needed to score a night again. */
export interface Epoch extends EpochSignals {
  start: Timestamp;
}

/** Assigns phases during the night from past epochs only. */
export interface LivePhaseClassifier {
  /** Call once for every consecutive epoch, gaps included. Returns null for a gap. */
  classifyEpoch(signals: EpochSignals): Phase | null;
}
