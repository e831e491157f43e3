import { sampleCorrelation } from 'simple-statistics';

import { measureTextureDistanceDb, type Texture } from './texture';
import type { BeatSpec } from '../sounds/synthesis/types';

/**
 * A loop is identified by its texture. Pieces and recordings share instruments and voices, so they
 * are identified by their loudness contour, which survives a change of gain or key.
 */
export type Fingerprint =
  | { type: 'texture'; texture: Texture; beat?: BeatSpec }
  | { type: 'contour'; amplitudes: number[] };

const MIN_TEXTURE_DISTANCE_DB = 1.5;
const MAX_CONTOUR_CORRELATION = 0.95;

function describeSimilarity(first: Fingerprint, second: Fingerprint): string | null {
  if (first.type === 'texture' && second.type === 'texture') {
    // The bands are too wide to resolve a beat, which has its own check.
    if (first.beat?.beatHz !== second.beat?.beatHz) return null;
    const distanceDb = measureTextureDistanceDb(first.texture, second.texture);
    return distanceDb < MIN_TEXTURE_DISTANCE_DB
      ? `texture distance ${distanceDb.toFixed(1)} dB`
      : null;
  }
  if (first.type === 'contour' && second.type === 'contour') {
    const length = Math.min(first.amplitudes.length, second.amplitudes.length);
    const correlation = sampleCorrelation(
      first.amplitudes.slice(0, length),
      second.amplitudes.slice(0, length),
    );
    return correlation > MAX_CONTOUR_CORRELATION
      ? `contour correlation ${correlation.toFixed(2)}`
      : null;
  }
  return null;
}

export function findNearDuplicates(tracks: { id: string; fingerprint?: Fingerprint }[]): string[] {
  return tracks.flatMap((first, index) =>
    tracks.slice(index + 1).flatMap((second) => {
      if (!first.fingerprint || !second.fingerprint) return [];
      const similarity = describeSimilarity(first.fingerprint, second.fingerprint);
      return similarity ? `${second.id}: near-duplicate of ${first.id} (${similarity})` : [];
    }),
  );
}
