import type { BundledTrack, Track, Transcript } from './catalog';
import type { AudioSource } from './platform/audio';

/** A bundled or served track. `indexTracks` translates its `title`, `summary` and `series`. */
export interface CatalogTrack extends Omit<Track, 'url'> {
  origin: { url: string } | Omit<BundledTrack, 'metadata'>;
}

/** `offline` has no network; `unreachable` has one, but the server does not answer. */
export type CatalogStatus = 'loading' | 'ready' | 'offline' | 'unreachable';

export type Availability = 'playable' | 'locked' | 'unavailableOffline';

/** Why a track was not played or downloaded. */
export type TrackRefusal = 'locked' | 'unavailableOffline' | 'signInRequired' | 'failed';

export type TransferOutcome = 'done' | 'cancelled' | TrackRefusal;

export type MediaOutcome = TransferOutcome | 'layerLimit';

export type MediaResult<Value> =
  { outcome: 'done'; value: Value } | { outcome: 'cancelled' | TrackRefusal };

export interface TrackMedia {
  source: AudioSource;
  /** Timed to `source`. */
  transcript: Transcript | null;
}

export interface LoadOptions {
  signal: AbortSignal;
  /** `fraction` is from 0 to 1. */
  onProgress(fraction: number): void;
}
