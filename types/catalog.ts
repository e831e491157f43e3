import type { components } from './api.generated';

export type Track = components['schemas']['Track'];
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
