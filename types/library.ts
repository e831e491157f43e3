import type { CatalogTrack } from './media';
import type { Language } from './profile';
import type { Timestamp } from './time';

/** The tabs of the Library, in order. */
export const LIBRARY_KINDS = ['music', 'story', 'kidsStory', 'meditation'] as const;
export type LibraryKind = (typeof LIBRARY_KINDS)[number];
export type LibraryTrack = CatalogTrack & { kind: LibraryKind };

/** In display order. An imported pack can have others. */
export const LIBRARY_CATEGORIES = [
  'sleep',
  'lofi',
  'cello',
  'jazz',
  'meditation',
  'asmr',
  'journeys',
  'quiet-places',
  'nature',
  'slow-crafts',
  'animals',
  'wonder',
  'home',
  'course',
  'mind',
  'breath',
  'body',
] as const;

export const AGE_RANGES = ['2-4', '5-7', '8-10'] as const;
export type AgeRange = (typeof AGE_RANGES)[number];

export type LanguageFilter = Language | 'all';

/** A course, a story in parts or a music collection, with its tracks in order. */
export interface Series {
  name: string;
  tracks: CatalogTrack[];
}

/** The parameters of the collection route. */
export type CollectionFilter = {
  kind: LibraryKind;
  category?: string;
  series?: string;
  favorites?: 'true';
};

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
