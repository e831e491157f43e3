import { launchTestApp } from '@/dev/testing/testApp';

test('favorites survive a relaunch, newest first', async () => {
  const app = await launchTestApp();
  for (const trackId of ['first', 'removed', 'second', 'removed']) {
    await app.library.toggleFavorite(trackId);
    await app.platform.clock.advance(1000);
  }

  const { library } = await app.relaunch();

  expect(library.store.getState().favoriteIds).toEqual(['second', 'first']);
});

test('a completed track stays completed when it is started again', async () => {
  const { library } = await launchTestApp();
  library.saveProgress('story', { positionSec: 0, isCompleted: true });

  library.saveProgress('story', { positionSec: 50 });

  expect(library.store.getState().progressByTrackId.get('story').isCompleted).toBe(true);
});
