import { buildTrack } from '@/dev/testing/mediaServer';

import { buildSections, getSectionKey } from './sections';
import { fromServerTrack } from '../catalog/tracks';

const STORIES = [
  buildTrack('locked', { premium: true }),
  buildTrack('train'),
  buildTrack('barge'),
  buildTrack('oak', { category: 'nature', premium: true }),
].map(fromServerTrack);

const buildStorySections = (today = '2025-03-10') =>
  buildSections('story', STORIES, { today, isPlayable: ({ premium }) => !premium });

test('features a different playable story each day', () => {
  const dates = ['2025-03-10', '2025-03-11', '2025-03-12'];

  expect(dates.map((date) => buildStorySections(date)[0].track.id)).toEqual([
    'barge',
    'train',
    'barge',
  ]);
});

test('a category of fewer than three stories has no shelf of its own', () => {
  expect(buildStorySections().map(getSectionKey).slice(3)).toEqual(['category journeys', 'others']);
});

test('a shelf lists playable stories first', () => {
  expect(buildStorySections()[3].tracks.map(({ id }) => id)).toEqual(['train', 'barge', 'locked']);
});
