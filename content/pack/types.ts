export const NARRATED_KINDS = ['story', 'kidsStory', 'meditation'] as const;
export const TRACK_KINDS = ['sound', 'music', ...NARRATED_KINDS, 'brainwave'] as const;
export type TrackKind = (typeof TRACK_KINDS)[number];

export const AGE_RANGES = ['2-4', '5-7', '8-10'] as const;

export const LANGUAGES = ['en', 'es', 'fr', 'de', 'it', 'ja'] as const;
export type Language = (typeof LANGUAGES)[number];

/** The ISO 639 code for "no linguistic content". Such tracks pass every language filter. */
export const NEUTRAL_LANGUAGE = 'zxx';

export interface TrackCredits {
  narrator?: string;
  author?: string;
  license?: string;
  sourceUrl?: string;
  isSyntheticVoice?: boolean;
}

export interface TrackMetadata {
  id: string;
  title: string;
  kind: TrackKind;
  category: string;
  language: string;
  premium: boolean;
  /** Title by language code, for language-neutral tracks. */
  localizedTitles?: Record<string, string>;
  summary?: string;
  localizedSummaries?: Record<string, string>;
  /** An Ionicons glyph name, for sounds. */
  icon?: string;
  credits?: TrackCredits;
  ageRange?: (typeof AGE_RANGES)[number];
  /** Display name of the series, course or music collection. */
  series?: string;
  localizedSeries?: Record<string, string>;
  /** One-based order within `series`, or within `category` when there is no series. */
  position?: number;
}

/** One entry of a pack's `manifest.json`. */
export interface ManifestTrack extends TrackMetadata {
  /** Null for a loop. */
  durationSec: number | null;
  /** Paths relative to the pack directory. */
  files: { audio: string; preview?: string; cover?: string; transcript?: string };
}

export interface Transcript {
  sentences: { text: string; startSec: number; endSec: number; paragraphIndex: number }[];
}

export interface StereoAudio {
  sampleRate: number;
  left: Float32Array;
  right: Float32Array;
}

/** The pack builder normalizes and encodes a loop or a piece, and copies a recording unchanged. */
export type AudioSource =
  | { type: 'loop'; render(): StereoAudio }
  | { type: 'piece'; render(): Promise<StereoAudio> }
  | { type: 'recording'; audioPath: string; transcriptPath?: string };

/** Everything that the pack builder needs to produce one track. All paths are absolute. */
export interface TrackSource {
  metadata: TrackMetadata;
  audio: AudioSource;
  /** An SVG file. */
  coverPath?: string;
  /** JSON-serializable input of `audio.render`. Part of the cache key. */
  definition?: unknown;
  /** Files or directories of the code behind `audio.render`. Part of the cache key. */
  rendererPaths?: string[];
}
