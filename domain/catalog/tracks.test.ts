import { buildTrack } from '@/dev/testing/mediaServer';

import { fromServerTrack, indexTracks } from './tracks';

const OASIS = buildTrack('oasis', {
  title: 'Oasis',
  localizedTitles: { ja: 'オアシス' },
  summary: 'Harp.',
  localizedSummaries: { ja: 'ハープの調べ。' },
  series: 'Desert',
  localizedSeries: { ja: '砂漠' },
});

test.each([
  ['ja', { title: 'オアシス', summary: 'ハープの調べ。', series: '砂漠' }],
  ['de', { title: 'Oasis', summary: 'Harp.', series: 'Desert' }],
])('in %s, a track translated to Japanese reads %j', (language, expected) => {
  expect(indexTracks([fromServerTrack(OASIS)], language).get('oasis')).toMatchObject(expected);
});

test('an untranslated track stays in its translated series', () => {
  const tracks = [buildTrack('dunes', { series: 'Desert' }), OASIS].map(fromServerTrack);

  expect(indexTracks(tracks, 'ja').get('dunes').series).toBe('砂漠');
});
