import { buildTrack } from '@/dev/testing/mediaServer';

import { createTrackSearch } from './search';
import { fromServerTrack } from './tracks';

const searchTracks = createTrackSearch(
  [
    buildTrack('keeper', { title: 'The Keeper’s Log', summary: 'Far from any canal.' }),
    buildTrack('barge', { title: 'La péniche du canal' }),
    buildTrack('street', { title: 'Die stille Straße', category: 'quiet-places' }),
    buildTrack('cricket', { title: 'コオロギ' }),
  ].map(fromServerTrack),
  ({ category }) => category,
);

test.each([
  ['ignores case and accents', 'PENICHE', ['barge']],
  ['ignores surrounding spaces and word order', '  log keeper ', ['keeper']],
  ['accepts a straight apostrophe', "keeper's", ['keeper']],
  ['reads ss as ß', 'strasse', ['street']],
  ['reads half-width kana', 'ｺｵﾛｷﾞ', ['cricket']],
  ['reads hiragana as katakana', 'こおろぎ', ['cricket']],
  ['finds keywords', 'quiet', ['street']],
  ['ranks a title before a summary', 'canal', ['barge', 'keeper']],
  ['treats pattern characters as text', '.*', []],
])('%s', (_, query, expectedIds) => {
  expect(searchTracks(query).map(({ id }) => id)).toEqual(expectedIds);
});
