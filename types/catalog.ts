import type { components } from './api.generated';

type ApiTrack = components['schemas']['Track'];
/** Absent from a catalog cache or download record that version 1.0 stored. */
type OptionalFields = 'localizedSummaries' | 'localizedSeries';

export type Track = Omit<ApiTrack, OptionalFields> & Partial<Pick<ApiTrack, OptionalFields>>;
export type Transcript = components['schemas']['Transcript'];

/** The language of sounds and music, which pass every language filter. */
export const NEUTRAL_LANGUAGE = 'zxx';

type ServerFileFields = 'url' | 'coverUrl' | 'previewUrl' | 'transcriptUrl';

/** A track that ships inside the app and needs no server. */
export interface BundledTrack {
  metadata: Omit<Track, ServerFileFields>;
  audioAssetId: number;
  coverAssetId: number | null;
  transcript: Transcript | null;
}
