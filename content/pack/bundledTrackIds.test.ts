import { expect, test } from 'vitest';

import { BUNDLED_TRACK_IDS } from './bundledTrackIds';
import { listTrackSources } from './sources';

test('bundles only tracks that exist and are free', () => {
  const freeIds = listTrackSources()
    .filter(({ metadata }) => !metadata.premium)
    .map(({ metadata }) => metadata.id);
  expect(BUNDLED_TRACK_IDS.filter((id) => !freeIds.includes(id))).toEqual([]);
});
