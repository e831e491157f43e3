import type { CatalogTrack } from '@/types/media';

const ACCENTS_AND_APOSTROPHES = /[\u0300-\u036f'‘’]/g;
/** Letters that Unicode does not decompose. */
const LIGATURES: Record<string, string> = { ß: 'ss', œ: 'oe', æ: 'ae' };

export type SearchIndex = { track: CatalogTrack; title: string; text: string }[];

function normalizeText(text: string): string {
  return text
    .normalize('NFKD')
    .toLowerCase()
    .replace(ACCENTS_AND_APOSTROPHES, '')
    .replace(/[ßœæ]/g, (letter) => LIGATURES[letter]);
}

/** `getKeywords` supplies text that the track does not carry, such as its category's label. */
export function buildSearchIndex(
  tracks: CatalogTrack[],
  getKeywords: (track: CatalogTrack) => string,
): SearchIndex {
  return tracks.map((track) => {
    const { title, series, summary, credits } = track;
    const fields = [title, series, summary, credits.narrator, credits.author, getKeywords(track)];
    return { track, title: normalizeText(title), text: normalizeText(fields.join(' ')) };
  });
}

/** The tracks that contain every word of `query`, with matches in the title first. */
export function searchTracks(index: SearchIndex, query: string): CatalogTrack[] {
  const words = normalizeText(query).split(/\s+/);
  const hasEveryWord = (text: string): boolean => words.every((word) => text.includes(word));
  const matches = index.filter(({ text }) => hasEveryWord(text));
  return [
    ...matches.filter(({ title }) => hasEveryWord(title)),
    ...matches.filter(({ title }) => !hasEveryWord(title)),
  ].map(({ track }) => track);
}
