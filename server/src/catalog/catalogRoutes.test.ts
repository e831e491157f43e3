import { expect } from 'vitest';

import { test } from '../../testing/fixtures.ts';
import { ALL_FILES, buildTrack } from '../../testing/packBuilder.ts';

const TRACKS = [
  buildTrack({
    id: 'rain',
    localizedTitles: { de: 'Weißer Regen', ja: 'ガラスの雨' },
    summary: 'Harp and strings.',
    localizedSummaries: { de: 'Harfe und Streicher.' },
    series: 'Moonlit Piano',
    localizedSeries: { ja: '月夜のピアノ' },
  }),
  buildTrack({
    id: 'cafe',
    title: 'Le Café d’Été',
    kind: 'story',
    language: 'fr-CA',
    durationSec: 60,
  }),
  buildTrack({
    id: 'calm',
    title: '100% Calm',
    kind: 'meditation',
    language: 'en',
    durationSec: 60,
  }),
  buildTrack({ id: 'train', title: 'Night_Train', kind: 'story', language: 'en', durationSec: 60 }),
];
const matchUrl = (path) => expect.stringMatching(new RegExp(`^${path}\\?v=[0-9a-f]{20}$`));

test('lists every key of a track without optional metadata', async ({ server, importTracks }) => {
  await importTracks([buildTrack()]);
  expect((await server.api.get('/tracks')).body.tracks).toEqual([
    {
      id: 'rain',
      title: 'Rain',
      kind: 'sound',
      category: 'nature',
      language: 'zxx',
      durationSec: null,
      premium: false,
      url: matchUrl('/tracks/rain/file'),
      coverUrl: null,
      previewUrl: null,
      transcriptUrl: null,
      fileExtension: 'wav',
      fileSizeBytes: 1000,
      localizedTitles: {},
      summary: null,
      localizedSummaries: {},
      icon: null,
      credits: {},
      ageRange: null,
      series: null,
      localizedSeries: {},
      position: null,
    },
  ]);
});

test("returns the manifest's metadata and file URLs", async ({ server, importTracks }) => {
  const metadata = {
    durationSec: 600,
    localizedTitles: { es: 'Lluvia' },
    summary: 'A quiet evening.',
    localizedSummaries: { es: 'Una tarde tranquila.' },
    icon: 'rainy',
    credits: {
      narrator: 'Narrator',
      author: 'Author',
      license: 'CC0',
      sourceUrl: 'https://example.com/rain',
      isSyntheticVoice: false,
    },
    ageRange: '5-7',
    series: 'Weather',
    localizedSeries: { es: 'El tiempo' },
    position: 2,
  };
  await importTracks([buildTrack({ ...metadata, files: ALL_FILES })]);
  expect((await server.api.get('/tracks')).body.tracks[0]).toMatchObject({
    ...metadata,
    coverUrl: matchUrl('/tracks/rain/cover'),
    previewUrl: matchUrl('/tracks/rain/preview'),
    transcriptUrl: matchUrl('/tracks/rain/transcript'),
  });
});

test.for([
  [{ kind: '', language: '', q: '' }, ['calm', 'rain', 'cafe', 'train']],
  [{ kind: 'story' }, ['cafe', 'train']],
  [{ language: 'fr' }, ['rain', 'cafe']],
  [{ kind: 'story', language: 'EN-us' }, ['train']],
  [{ q: ' ETE  cafe ' }, ['cafe']],
  [{ q: "d'été" }, ['cafe']],
  [{ q: 'cálm' }, ['calm']],
  [{ q: 'weisser' }, ['rain']],
  [{ q: 'ｶﾞﾗｽ' }, ['rain']],
  [{ q: 'がらす' }, ['rain']],
  [{ q: 'カラス' }, []],
  [{ q: 'strings' }, ['rain']],
  [{ q: 'harfe' }, ['rain']],
  [{ q: '月夜' }, ['rain']],
  [{ q: '%' }, ['calm']],
  [{ q: '_' }, ['train']],
  [{ q: '\\"{' }, []],
])('filters by %j', async ([query, expectedIds], { server, importTracks }) => {
  await importTracks(TRACKS);
  const { body } = await server.api.get('/tracks').query(query);
  expect(body.tracks.map(({ id }) => id)).toEqual(expectedIds);
});

test.for(['kind=podcast', 'language=english', 'q=%00', 'q=a&q=b'])(
  'rejects query %s',
  async (query, { server }) => {
    expect((await server.api.get(`/tracks?${query}`)).body.code).toBe('invalidRequest');
  },
);

test.for([
  ['gzip', 'gzip'],
  ['identity', undefined],
])('honors Accept-Encoding %s', async ([accepted, expected], { server }) => {
  const response = await server.api.get('/tracks').set('Accept-Encoding', accepted);
  expect([response.headers['content-encoding'], response.body]).toEqual([expected, { tracks: [] }]);
});

test('revalidates an unchanged catalog on another instance', async ({ server, startServer }) => {
  const { etag } = (await server.api.get('/tracks')).headers;
  const { api } = await startServer();
  await api.get('/tracks').set({ 'If-None-Match': etag, 'Cache-Control': 'no-cache' }).expect(304);
});

test('serves the new catalog after an import', async ({ server, importTracks }) => {
  await importTracks([buildTrack()]);
  const { etag } = (await server.api.get('/tracks')).headers;
  await importTracks([buildTrack({ title: 'Drizzle' })]);
  const { body } = await server.api.get('/tracks').set('If-None-Match', etag);
  expect(body.tracks[0].title).toBe('Drizzle');
});
