import type { Phase } from '../epoch';
import type { TimeInterval } from '../time';

/** `asleep` is sleep of unknown phase. */
export type HealthStage = Phase | 'asleep' | 'inBed';

export interface HealthSample extends TimeInterval {
  stage: HealthStage;
  /** Display name of the app or device that wrote the sample. */
  sourceName: string;
}

/** One night to write: an in-bed interval with its stages. */
export interface HealthNight extends TimeInterval {
  sessionId: string;
  stages: (TimeInterval & { stage: Exclude<HealthStage, 'inBed'> })[];
}

export interface HealthSamplePage {
  samples: HealthSample[];
  /** Null on the last page. */
  nextCursor: string | null;
}

/** HealthKit on iOS and Health Connect on Android. Use it only in the foreground. */
export interface HealthStore {
  id: 'appleHealth' | 'healthConnect';
  /** Replaces whatever was written earlier for the same `sessionId`. */
  writeNight(night: HealthNight): Promise<void>;
  deleteNight(sessionId: string): Promise<void>;
  /** Samples written by other apps that overlap `interval`. Pass null for the first page. */
  readSamples(interval: TimeInterval, cursor: string | null): Promise<HealthSamplePage>;
}
