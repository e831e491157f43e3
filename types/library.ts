import type { Timestamp } from './time';

export interface ListeningProgress {
  trackId: string;
  /** Where to resume, in the recording's timeline; 0 once the track has been heard to its end. */
  positionSec: number;
  /** Stays true when the track is started again. */
  isCompleted: boolean;
  /** True when `positionSec` is where the listener fell asleep. */
  didFallAsleep: boolean;
  updatedAt: Timestamp;
}
