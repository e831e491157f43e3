import { existsSync } from 'node:fs';

import { expect, test } from 'vitest';

import { listMusicSources } from './sources';

const sources = listMusicSources();

test.each(['sleep', 'lofi', 'cello', 'jazz', 'meditation', 'asmr'])(
  '%s has 17 pieces in 2 collections, 4 of them free',
  (category) => {
    const tracks = sources
      .map((source) => source.metadata)
      .filter((track) => track.category === category);
    expect(tracks).toHaveLength(17);
    expect(new Set(tracks.map((track) => track.series)).size).toBe(2);
    expect(tracks.filter((track) => !track.premium)).toHaveLength(4);
  },
);

test('ids are unique', () => {
  expect(new Set(sources.map((source) => source.metadata.id)).size).toBe(sources.length);
});

test('every cover exists', () => {
  expect(sources.map((source) => source.coverPath).filter((file) => !existsSync(file))).toEqual([]);
});

test('the summary names the instruments and the texture', () => {
  const source = sources.find(({ metadata }) => metadata.id === 'music-cat-on-the-chimney');
  expect(source.metadata.summary).toBe(
    'Electric piano, jazz guitar, electric bass and soft drums, with vinyl crackle.',
  );
});
