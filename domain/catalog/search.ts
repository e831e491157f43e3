import type { CatalogTrack } from '@/types/media';

const ACCENTS_AND_APOSTROPHES = /[\u0300-\u036f'‘’]/g;
/** Letters that Unicode does not decompose. */
const LIGATURES: Record<string, string> = { ß: 'ss', œ: 'oe', æ: 'ae' };
/** A Japanese keyboard shows hiragana until the word is converted. */
const KATAKANA = /[\u30a1-\u30f6]/g;
const KATAKANA_OFFSET = 0x60;

type SearchIndex = { track: CatalogTrack; title: string; text: string }[];
/** Supplies text that the track does not carry, such as its category's label. */
type GetKeywords = (track: CatalogTrack) => string;

function normalizeText(text: string): string {
  return text
    .normalize('NFKD')
    .toLowerCase()
    .replace(ACCENTS_AND_APOSTROPHES, '')
    .replace(/[ßœæ]/g, (letter) => LIGATURES[letter])
    .replace(KATAKANA, (letter) => String.fromCharCode(letter.charCodeAt(0) - KATAKANA_OFFSET));
}

function buildSearchIndex(tracks: CatalogTrack[], getKeywords: GetKeywords): SearchIndex {
  return tracks.map((track) => {
    const { title, series, summary, credits } = track;
    const fields = [title, series, summary, credits.narrator, credits.author, getKeywords(track)];
    return { track, title: normalizeText(title), text: normalizeText(fields.join(' ')) };
  });
}

/** The tracks that contain every word of `query`, with matches in the title first. */
function searchTracks(index: SearchIndex, query: string): CatalogTrack[] {
  const words = normalizeText(query).split(/\s+/);
  const hasEveryWord = (text: string): boolean => words.every((word) => text.includes(word));
  const matches = index.filter(({ text }) => hasEveryWord(text));
  return [
    ...matches.filter(({ title }) => hasEveryWord(title)),
    ...matches.filter(({ title }) => !hasEveryWord(title)),
  ].map(({ track }) => track);
}

/** Indexes `tracks` once, at the first query. */
export function createTrackSearch(
  tracks: CatalogTrack[],
  getKeywords: GetKeywords,
): (query: string) => CatalogTrack[] {
  let index: SearchIndex | null = null;
  return (query) => {
    index ??= buildSearchIndex(tracks, getKeywords);
    return searchTracks(index, query);
  };
}
