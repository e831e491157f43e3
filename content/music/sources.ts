import { readdirSync } from 'node:fs';
import path from 'node:path';

import { COLLECTIONS } from './collections';
import { GROOVES } from './grooves';
import { INSTRUMENTS } from './instruments';
import { STYLES } from './styles';
import { TEXTURES } from './textures';
import type { Collection, PieceDefinition } from './types';
import { NEUTRAL_LANGUAGE, type TrackSource } from '../pack/types';

const FREE_PIECES_PER_COLLECTION = 2;
const COVERS_DIRECTORY = path.join(import.meta.dirname, '../covers');

/** Leaves out the collections, so that editing one piece renders only that piece again. */
function listRendererPaths(): string[] {
  const fileNames = readdirSync(import.meta.dirname).filter(
    (name) => name !== 'collections' && !/test|alarm/i.test(name),
  );
  return [...fileNames, '../sounds/synthesis'].map((name) => path.join(import.meta.dirname, name));
}

function createSlug(text: string): string {
  return text.toLowerCase().replace(/[^a-z0-9]+/g, '-');
}

function describePiece({
  soloists,
  accompaniment,
  bass,
  groove,
  texture,
}: PieceDefinition): string {
  const instruments = [soloists.lead, soloists.second, accompaniment.instrument, bass];
  if (groove) instruments.push(GROOVES[groove].kit);
  const labels = [...new Set(instruments)].map((name) => INSTRUMENTS[name].label);
  const list = new Intl.ListFormat('en-GB').format(labels);
  const suffix = texture ? `, with ${TEXTURES[texture].label}` : '';
  return `${list[0].toUpperCase()}${list.slice(1)}${suffix}.`;
}

function listCollectionSources(
  { name, category, pieces }: Collection,
  rendererPaths: string[],
): TrackSource[] {
  return pieces.map((piece, index) => ({
    metadata: {
      id: `music-${createSlug(piece.title)}`,
      title: piece.title,
      kind: 'music',
      category,
      language: NEUTRAL_LANGUAGE,
      premium: index >= FREE_PIECES_PER_COLLECTION,
      summary: describePiece(piece),
      series: name,
      position: index + 1,
    },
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
