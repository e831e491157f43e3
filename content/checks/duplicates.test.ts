import { expect, test } from 'vitest';

import { findNearDuplicates } from './duplicates';
import { measureTexture } from './texture';
import { renderPatch } from '../sounds/synthesis/renderPatch';

function buildLoop(id, overrides = {}) {
  const layer = { type: 'noise', bandHz: [100, 5000], slopeDb: -3, ...overrides };
  const texture = measureTexture(renderPatch({ seed: id, durationSec: 12, layers: [layer] }));
  return { id, fingerprint: { type: 'texture', texture } };
}

const buildPiece = (id, amplitudes) => ({ id, fingerprint: { type: 'contour', amplitudes } });

test('reports loops that differ only by seed and gain', () => {
  expect(findNearDuplicates([buildLoop('a'), buildLoop('b', { levelDb: -9 })])).toEqual([
    expect.stringContaining('b: near-duplicate of a'),
  ]);
});

test('accepts loops with different spectra', () => {
  expect(findNearDuplicates([buildLoop('a'), buildLoop('b', { slopeDb: -6 })])).toEqual([]);
});

test('accepts loops with the same spectrum and different motion', () => {
  const motion = { periodSec: 2, shape: [0, 1], floor: 0.3 };
  expect(findNearDuplicates([buildLoop('a'), buildLoop('b', { motion })])).toEqual([]);
});

test('reports pieces with the same loudness contour', () => {
  const pieces = [
    buildPiece('a', [1, 3, 2, 5]),
    buildPiece('b', [4, 1, 3, 2]),
    buildPiece('c', [2, 6, 4, 10]),
  ];
  expect(findNearDuplicates(pieces)).toEqual(['c: near-duplicate of a (contour correlation 1.00)']);
});
