import type { Phase } from './epoch';
import type { LocalDate, TimeInterval, Timestamp } from './time';

export type SessionState = 'recording' | 'finished' | 'aborted';
export type SessionSource = 'tracked' | 'manual' | 'healthStore';
export type ApneaRisk = 'low' | 'moderate' | 'elevated' | 'insufficient';

/** How clearly the sleeper's movement rose above sensor noise. */
export type SignalQuality = 'good' | 'weak' | 'none';

export const MOODS = [1, 2, 3, 4, 5] as const;
export type Mood = (typeof MOODS)[number];

export const SLEEP_TAGS = [
  'caffeine',
  'alcohol',
  'noise',
  'lateMeal',
  'exercise',
  'stress',
  'screenTime',
  'warmRoom',
  'brightRoom',
  'unwell',
] as const;
export type SleepTag = (typeof SLEEP_TAGS)[number];

export type PhaseMinutes = Record<Phase, number>;

/** A measurement that the session's source cannot supply is null. */
export interface SleepSession {
  id: string;
  source: SessionSource;
  /** The app or device that recorded a night read from the health store. */
  sourceName: string | null;
  state: SessionState;
  start: Timestamp;
  end: Timestamp | null;
  /** The IANA time zone in force at `start`. */
  timeZone: string;
  /** The local date on which the session ended. */
  sleepDate: LocalDate | null;
  smartWindowMin: number;
  alarmAt: Timestamp | null;
  /** Title of the mix or track chosen in Session Setup. */
  soundTitle: string | null;
  isSnoreDetectionOn: boolean;
  /** True when the process died and the session was closed at its last epoch. */
  isInterrupted: boolean;
  /** Excludes `gapMinutes`. */
  inBedMinutes: number;
  asleepMinutes: number;
  gapMinutes: number;
  phaseMinutes: PhaseMinutes | null;
  sleepLatencyMinutes: number | null;
  awakeningCount: number | null;
  signalQuality: SignalQuality | null;
  efficiency: number | null;
  qualityScore: number | null;
  consistencyScore: number | null;
  snoreMinutes: number | null;
  usableAudioMinutes: number;
  breathingPauseCount: number;
  apneaRisk: ApneaRisk;
  noiseDbAvg: number | null;
  mood: Mood | null;
  tags: SleepTag[];
  syncedToHealth: boolean;
}

/** A session that is finished or aborted. */
export interface EndedSession extends SleepSession {
  end: Timestamp;
  sleepDate: LocalDate;
}

export type CheckIn = Pick<SleepSession, 'mood' | 'tags'>;

export interface PhaseSegment extends TimeInterval {
  phase: Phase;
}

/** A run of consecutive snores. */
export interface SnoreEvent {
  id: string;
  sessionId: string;
  start: Timestamp;
  durationSec: number;
  /** Approximate dB SPL. */
  peakDb: number;
  /** Null when the clip was not among the night's loudest, or could not be written. */
  clip: SnoreClip | null;
}

export interface RecordedSnoreEvent extends SnoreEvent {
  clip: SnoreClip;
}

/** An AES-GCM encrypted WAV file in the `clips` directory. */
export interface SnoreClip {
  fileName: string;
  durationSec: number;
  /** Bar heights from 0 to 1. */
  waveform: number[];
}

export interface BreathingPause {
  sessionId: string;
  start: Timestamp;
  durationSec: number;
}

/** Something about a night that Home shows until the user dismisses it. */
export interface Notice {
  sessionId: string;
  type: 'interrupted' | 'stoppedAutomatically' | 'apneaElevated';
}

export interface IntensityBar extends TimeInterval {
  /** From 0 to 1, relative to the night's strongest. */
  intensity: number;
}
