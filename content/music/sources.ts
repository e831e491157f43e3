import { readdirSync } from 'node:fs';
import path from 'node:path';

import { COLLECTIONS } from './collections';
import { STYLES } from './styles';
import { getCollectionNames, getPieceTitles } from './translations';
import { buildSummaries } from './translations/summaries';
import type { Collection, PieceDefinition } from './types';
import { NEUTRAL_LANGUAGE, type TrackMetadata, type TrackSource } from '../pack/types';

const FREE_PIECES_PER_COLLECTION = 2;
const COVERS_DIRECTORY = path.join(import.meta.dirname, '../covers');
/** Editing a piece renders only that piece again, and editing metadata renders nothing. */
const NON_RENDERER_FILE_NAMES = ['collections', 'translations', 'sources.ts'];

function listRendererPaths(): string[] {
  const fileNames = readdirSync(import.meta.dirname).filter(
    (name) => !NON_RENDERER_FILE_NAMES.includes(name) && !/test|alarm/i.test(name),
  );
  return [...fileNames, '../sounds/synthesis'].map((name) => path.join(import.meta.dirname, name));
}

function createSlug(text: string): string {
  return text.toLowerCase().replace(/[^a-z0-9]+/g, '-');
}

function buildMetadata(
  { name, category }: Collection,
  piece: PieceDefinition,
  index: number,
): TrackMetadata {
  const { en: title, ...localizedTitles } = getPieceTitles(piece.title);
  const { en: summary, ...localizedSummaries } = buildSummaries(piece);
  const { en: series, ...localizedSeries } = getCollectionNames(name);
  return {
    id: `music-${createSlug(piece.title)}`,
    title,
    localizedTitles,
    kind: 'music',
    category,
    language: NEUTRAL_LANGUAGE,
    premium: index >= FREE_PIECES_PER_COLLECTION,
    summary,
    localizedSummaries,
    series,
    localizedSeries,
    position: index + 1,
  };
}

function listCollectionSources(collection: Collection, rendererPaths: string[]): TrackSource[] {
  const { name, category, pieces } = collection;
  return pieces.map((piece, index) => ({
    metadata: buildMetadata(collection, piece, index),
    audio: {
      type: 'piece',
      async render() {
        // Imported on demand because the renderer loads the soundfont.
        const { renderPiece } = await import('./renderPiece');
        return renderPiece(piece, STYLES[category]);
      },
    },
    coverPath: path.join(COVERS_DIRECTORY, `music-${createSlug(name)}.svg`),
    definition: { category, piece },
    rendererPaths,
  }));
}

export function listMusicSources(): TrackSource[] {
  const rendererPaths = listRendererPaths();
  return COLLECTIONS.flatMap((collection) => listCollectionSources(collection, rendererPaths));
}
