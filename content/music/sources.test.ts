import { existsSync } from 'node:fs';
import path from 'node:path';

import { describe, expect, test } from 'vitest';

import { listMusicSources } from './sources';

const sources = listMusicSources();
const findMetadata = (id) => sources.find(({ metadata }) => metadata.id === id).metadata;
const countDistinct = (getText) => new Set(sources.map(({ metadata }) => getText(metadata))).size;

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
  expect(countDistinct(({ id }) => id)).toBe(sources.length);
});

test('every cover exists', () => {
  expect(sources.map((source) => source.coverPath).filter((file) => !existsSync(file))).toEqual([]);
});

test('the summary names the instruments and the texture', () => {
  expect(findMetadata('music-cat-on-the-chimney')).toMatchObject({
    summary: 'Electric piano, jazz guitar, electric bass and soft drums, with vinyl crackle.',
    localizedSummaries: {
      de: 'E-Piano, Jazzgitarre, E-Bass und sanftes Schlagzeug, dazu Plattenknistern.',
      ja: 'エレクトリックピアノ、ジャズギター、エレキベース、やわらかなドラムの調べに、レコードのノイズを添えて。',
    },
  });
});

test('a piece has its translated title and collection name', () => {
  expect(findMetadata('music-goodnight-swallows')).toMatchObject({
    title: 'Goodnight, Swallows',
    localizedTitles: { it: 'Buonanotte, rondini' },
    series: 'Cloud Lullabies',
    localizedSeries: { ja: '雲の子守唄' },
  });
});

describe.each(['es', 'fr', 'de', 'it', 'ja'])('in %s', (language) => {
  test('titles are unique', () => {
    expect(countDistinct(({ localizedTitles }) => localizedTitles[language])).toBe(sources.length);
  });

  test('collection names are unique', () => {
    expect(countDistinct(({ localizedSeries }) => localizedSeries[language])).toBe(12);
  });
});

test('translations are not part of the audio cache key', () => {
  const fileNames = sources[0].rendererPaths.map((rendererPath) => path.basename(rendererPath));
  expect(fileNames).toContain('renderPiece.ts');
  expect(fileNames).not.toContain('translations');
});
