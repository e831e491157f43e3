import { buildTrack } from '@/dev/testing/mediaServer';

import { getSeriesProgress, selectTracks } from './collections';
import { fromServerTrack } from '../catalog/tracks';

test.each([
  ['en', ['en-GB', 'zxx']],
  ['all', ['en-GB', 'pt', 'zxx']],
])('the language filter "%s" selects %j', (language, expectedIds) => {
  const tracks = ['en-GB', 'pt', 'zxx'].map((tag) =>
    fromServerTrack(buildTrack(tag, { language: tag })),
  );

  expect(selectTracks(tracks, { kind: 'story' }, language).map(({ id }) => id)).toEqual(
    expectedIds,
  );
});

test('a course continues with its first part that is not completed', () => {
  const tracks = ['one', 'two', 'three'].map((id) => fromServerTrack(buildTrack(id)));
  const progress = new Map(['one', 'three'].map((id) => [id, { isCompleted: true }]));

  expect(getSeriesProgress(tracks, progress)).toMatchObject({
    completedCount: 2,
    nextTrack: { id: 'two' },
  });
});
