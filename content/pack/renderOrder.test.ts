import { expect, test } from 'vitest';

import { sortForRendering } from './renderOrder';
import { buildSource } from './testBuilders';

test('orders recordings, free tracks round-robin, other loops, then other music', () => {
  const sources = [
    buildSource(
      { id: 'jazz-premium', category: 'jazz', premium: true },
      { audio: { type: 'piece' } },
    ),
    buildSource({ id: 'rain-1' }),
    buildSource({ id: 'rain-2' }),
    buildSource({ id: 'rain-premium', premium: true }),
    buildSource({ id: 'fire-1', category: 'fire' }),
    buildSource({ id: 'jazz-1', category: 'jazz' }, { audio: { type: 'piece' } }),
    buildSource({ id: 'story', premium: true }, { audio: { type: 'recording' } }),
  ];
  const sorted = sortForRendering(sources.map((source) => ({ source })));
  expect(sorted.map(({ source }) => source.metadata.id)).toEqual([
    'story',
    'rain-1',
    'fire-1',
    'jazz-1',
    'rain-2',
    'rain-premium',
    'jazz-premium',
  ]);
});
