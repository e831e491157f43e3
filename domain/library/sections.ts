import { LIBRARY_CATEGORIES, type LibraryKind, type Series } from '@/types/library';
import type { CatalogTrack } from '@/types/media';
import type { LocalDate } from '@/types/time';

import { groupTracks, listSeries } from './collections';
import { DAY_MS } from '../time/units';

/** Smaller categories share one shelf, as a shelf of one or two covers looks empty. */
const MIN_SHELF_TRACK_COUNT = 3;

export type LibrarySection =
  | { type: 'featured' | 'kidsStory'; track: CatalogTrack }
  | { type: 'continue' | 'favorites' | 'breathing' }
  | { type: 'series'; series: Series }
  | { type: 'musicCollections'; category: string; collections: Series[] }
  | { type: 'category'; category: string; tracks: CatalogTrack[] }
  | { type: 'others'; tracks: CatalogTrack[] };

interface SectionContext {
  today: LocalDate;
  isPlayable(track: CatalogTrack): boolean;
}

export function getSectionKey(section: LibrarySection): string {
  if ('track' in section) return `${section.type} ${section.track.id}`;
  if ('series' in section) return `${section.type} ${section.series.name}`;
  return 'category' in section ? `${section.type} ${section.category}` : section.type;
}

/** Categories that the app does not know come last. */
export function groupByCategory(tracks: CatalogTrack[]): [string, CatalogTrack[]][] {
  const groups = groupTracks(tracks, ({ category }) => category);
  return [...new Set([...LIBRARY_CATEGORIES, ...groups.keys()])].flatMap((category) => {
    const group = groups.get(category);
    return group ? [[category, group]] : [];
  });
}

/** Changes daily, among the tracks that the user can play if there are any. */
function selectFeatured(
  tracks: CatalogTrack[],
  { today, isPlayable }: SectionContext,
): LibrarySection[] {
  const playableTracks = tracks.filter(isPlayable);
  const candidates = playableTracks.length > 0 ? playableTracks : tracks;
  if (candidates.length === 0) return [];
  return [
    { type: 'featured', track: candidates[(Date.parse(today) / DAY_MS) % candidates.length] },
  ];
}

function buildShelves(tracks: CatalogTrack[]): LibrarySection[] {
  const groups = groupByCategory(tracks).filter(
    ([, group]) => group.length >= MIN_SHELF_TRACK_COUNT,
  );
  const shelves = groups.map(([category, group]): LibrarySection => ({
    type: 'category',
    category,
    tracks: group,
  }));
  const shelvedCategories = new Set(groups.map(([category]) => category));
  const others = tracks.filter(({ category }) => !shelvedCategories.has(category));
  return others.length > 0 ? [...shelves, { type: 'others', tracks: others }] : shelves;
}

function buildMusicShelves(tracks: CatalogTrack[]): LibrarySection[] {
  return groupByCategory(tracks.filter(({ series }) => series !== null)).map(
    ([category, group]) => ({
      type: 'musicCollections',
      category,
      collections: listSeries(group),
    }),
  );
}

/** Lays out one tab of the Library. What the user can play comes first in each section. */
export function buildSections(
  kind: LibraryKind,
  tracks: CatalogTrack[],
  context: SectionContext,
): LibrarySection[] {
  if (tracks.length === 0) return kind === 'meditation' ? [{ type: 'breathing' }] : [];
  const singles = tracks
    .filter(({ series }) => series === null)
    .sort(
      (first, second) => Number(context.isPlayable(second)) - Number(context.isPlayable(first)),
    );
  const personal: LibrarySection[] = [{ type: 'continue' }, { type: 'favorites' }];
  if (kind === 'music') {
    return [
      ...selectFeatured(tracks, context),
      ...personal,
      ...buildMusicShelves(tracks),
      ...buildShelves(singles),
    ];
  }

  const seriesCards = listSeries(tracks).map((series): LibrarySection => ({
    type: 'series',
    series,
  }));
  if (kind === 'kidsStory') {
    const cards = singles.map((track): LibrarySection => ({ type: 'kidsStory', track }));
    cards.splice(singles.filter(context.isPlayable).length, 0, ...seriesCards);
    return [...personal, ...cards];
  }
  const exercises: LibrarySection[] = kind === 'meditation' ? [{ type: 'breathing' }] : [];
  return [
    ...selectFeatured(singles, context),
    ...personal,
    ...seriesCards,
    ...exercises,
    ...buildShelves(singles),
  ];
}
