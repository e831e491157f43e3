import { NEUTRAL_LANGUAGE, type BundledTrack, type Track } from '@/types/catalog';
import type { CatalogTrack } from '@/types/media';

export function fromServerTrack({ url, ...metadata }: Track): CatalogTrack {
  return { ...metadata, origin: { url } };
}

export function fromBundledTrack({ metadata, ...origin }: BundledTrack): CatalogTrack {
  return { ...metadata, coverUrl: null, previewUrl: null, transcriptUrl: null, origin };
}

/** One track's translation applies to its whole series, because tracks are grouped by that name. */
function collectSeriesNames(tracks: CatalogTrack[], language: string): Map<string, string> {
  const names = new Map<string, string>();
  for (const { series, localizedSeries } of tracks) {
    const name = localizedSeries?.[language];
    if (series !== null && name !== undefined) names.set(series, name);
  }
  return names;
}

/** Of tracks that share an id, the first decides the order and the last supplies the data. */
export function indexTracks(tracks: CatalogTrack[], language: string): Map<string, CatalogTrack> {
  const seriesNames = collectSeriesNames(tracks, language);
  const translateTrack = (track: CatalogTrack): CatalogTrack => ({
    ...track,
    title: track.localizedTitles[language] ?? track.title,
    summary: track.localizedSummaries?.[language] ?? track.summary,
    series: track.series && (seriesNames.get(track.series) ?? track.series),
  });
  return new Map(tracks.map((track) => [track.id, translateTrack(track)]));
}

export function isBundled(track: CatalogTrack): boolean {
  return 'audioAssetId' in track.origin;
}

export function hasTranscript({ origin, transcriptUrl }: CatalogTrack): boolean {
  return ('transcript' in origin ? origin.transcript : transcriptUrl) !== null;
}

export function isNarrated({ kind }: Pick<Track, 'kind'>): boolean {
  return kind === 'story' || kind === 'kidsStory' || kind === 'meditation';
}

/** True for the tracks that loop as the layers of a mix. */
export function isSound({ kind }: Pick<Track, 'kind'>): boolean {
  return kind === 'sound' || kind === 'brainwave';
}

/** `en` for a track in `en-GB`. */
export function getPrimaryLanguage(track: Pick<Track, 'language'>): string {
  return track.language.split('-')[0];
}

export function matchesLanguage(track: Pick<Track, 'language'>, language: string): boolean {
  return track.language === NEUTRAL_LANGUAGE || getPrimaryLanguage(track) === language;
}

/** Tracks without a position come last. */
export function sortByPosition(tracks: CatalogTrack[]): CatalogTrack[] {
  const getPosition = (track: CatalogTrack): number => track.position ?? Number.MAX_SAFE_INTEGER;
  return [...tracks].sort((first, second) => getPosition(first) - getPosition(second));
}
